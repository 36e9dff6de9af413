import { Banner, ListRow, Pill, Row, Section } from '@/components/ui';
import { PART_EMBLEMS } from '@/constants/emblems';
import { secondOpinion } from '@/domain/advice';
import type { CheckpointVerdict } from '@/domain/attempts';
import type { Catalog } from '@/domain/catalog';
import type { Tallies } from '@/domain/scoring';
import { useText } from '@/locales/useText';

interface Props {
  verdict: CheckpointVerdict;
  tallies: Tallies;
  catalog: Catalog;
}

export function CheckpointFindings({ verdict, tallies, catalog }: Props) {
  const { t, partTitle, skillName } = useText();
  const { earlier, goal, passed, weakParts, weakSkills } = verdict;
  return (
    <>
      <Banner
        icon="analytics"
        message={t(`result.opinion.${secondOpinion(earlier, goal, passed)}`, { ...earlier })}
      />
      {!passed && (
        <>
          <Section title={t('result.weakParts')} hint={t('result.extraSets')}>
            {weakParts.map((part) => (
              <ListRow
                key={part}
                emblem={PART_EMBLEMS[part]}
                title={partTitle(part)}
                facts={t('common.rightOf', tallies[part])}
              />
            ))}
          </Section>
          <Section title={t('progress.weakSkills')}>
            <Row wrap>
              {weakSkills.map((skill) => (
                <Pill key={skill} tone="waiting" label={skillName(catalog, skill)} />
              ))}
            </Row>
          </Section>
        </>
      )}
    </>
  );
}
