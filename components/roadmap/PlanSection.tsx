import { ListRow, Pill, Section, type PillProps } from '@/components/ui';
import { EMBLEMS, PART_EMBLEMS } from '@/constants/emblems';
import type { Catalog } from '@/domain/catalog';
import { EXAM_QUESTIONS } from '@/domain/exam';
import { isTicked, type PlanItem } from '@/domain/planProgress';
import { useText, type Wording } from '@/locales/useText';

/** Why the item is in the plan, from the learner's own figures. */
function reasonFor(item: PlanItem, catalog: Catalog, t: Wording['t']) {
  if ('part' in item) {
    const figures = { ...item.tally, inExam: EXAM_QUESTIONS[item.part] };
    if (item.kind === 'extra') return t('reason.extra', figures);
    if (item.tally.total === 0) return t('reason.untried', figures);
    return t(item.rank === 0 ? 'reason.mostRoom' : 'reason.nextRoom', figures);
  }
  if (item.failures > 0) return t('reason.failures', { count: item.failures });
  if (item.review) return t('reason.review');
  const topics = item.kind === 'vocab' ? catalog.vocabTopics : catalog.grammarTopics;
  const number = topics.findIndex(({ id }) => id === item.topicId) + 1;
  return t('reason.nextTopic', { number, total: topics.length });
}

interface Props {
  kind: PlanItem['kind'];
  items: PlanItem[];
  catalog: Catalog;
  onOpen(item: PlanItem): void;
}

export function PlanSection({ kind, items: all, catalog, onOpen }: Props) {
  const { t, local, partTitle } = useText();
  const items = all.filter((item) => item.kind === kind);
  if (items.length === 0) return null;
  const tick = (done: number, total: number): PillProps =>
    done === total
      ? { tone: 'right', icon: 'checkmark', label: t('status.done') }
      : { tone: 'quiet', label: `${done}/${total}` };
  return (
    <Section
      title={t(`plan.${kind}`)}
      trailing={<Pill {...tick(items.filter(isTicked).length, items.length)} />}
    >
      {items.map((item, index) => (
        <ListRow
          key={index}
          emblem={'part' in item ? PART_EMBLEMS[item.part] : EMBLEMS[item.kind]}
          title={'part' in item ? partTitle(item.part) : local(item.title)}
          facts={reasonFor(item, catalog, t)}
          status={{ ...tick(item.stepsDone, item.steps), label: `${item.stepsDone}/${item.steps}` }}
          onPress={() => onOpen(item)}
        />
      ))}
    </Section>
  );
}
