import { ListRow } from '@/components/ui';
import { EMBLEMS, PART_EMBLEMS } from '@/constants/emblems';
import type { Catalog } from '@/domain/catalog';
import type { WeakSkill } from '@/domain/mistakes';
import { useText } from '@/locales/useText';

interface Props {
  weak: WeakSkill;
  catalog: Catalog;
  onPress(): void;
}

export function SkillRow({ weak: { part, skill, count }, catalog, onPress }: Props) {
  const { t, partTitle, skillName } = useText();
  return (
    <ListRow
      emblem={part ? PART_EMBLEMS[part] : EMBLEMS.grammar}
      title={skillName(catalog, skill)}
      facts={part ? partTitle(part) : t('shortcut.Grammar')}
      status={{ tone: 'wrong', label: t('mistakes.count', { count }) }}
      onPress={onPress}
    />
  );
}
