import { CheckpointFindings } from '@/components/exams/CheckpointFindings';
import { Confetti } from '@/components/exams/Confetti';
import { PartBars } from '@/components/exams/PartBars';
import { ScoreHero } from '@/components/exams/ScoreHero';
import {
  Banner,
  Button,
  Loaded,
  Screen,
  Section,
  StateView,
  StatTiles,
  Text,
} from '@/components/ui';
import { showsKeys, type TestResult } from '@/domain/attempts';
import { activeMilestone } from '@/domain/roadmap';
import { poolTallies } from '@/domain/scoring';
import { hasManyBlanks } from '@/domain/submission';
import { useLearner } from '@/hooks/useLearner';
import { useResult } from '@/hooks/useTests';
import { useText } from '@/locales/useText';
import { useStack, useStartOver, type ScreenProps } from '../navigation/routes';

function Headline({ result: { score, tallies, checkpoint } }: { result: TestResult }) {
  const { t } = useText();
  const { correct, total } = poolTallies(tallies);
  if (!score)
    return (
      <ScoreHero
        title={t('result.finished')}
        score={`${correct}/${total}`}
        caption={t('result.rightAnswers')}
      />
    );
  const verdict =
    checkpoint &&
    t(checkpoint.passed ? 'result.passed' : 'result.short', {
      goal: checkpoint.goal,
      gap: checkpoint.goal - score.total,
    });
  return (
    <>
      <ScoreHero
        success={checkpoint?.passed}
        title={verdict ?? t('result.finished')}
        score={score.total}
        caption={t('result.estimated')}
        note={t('estimate.range', { ...score })}
      >
        {checkpoint?.passed && <Confetti />}
      </ScoreHero>
      <StatTiles
        stats={[
          { icon: 'headset', color: 'blue', value: score.listening, label: t('section.listening') },
          { icon: 'book', color: 'violet', value: score.reading, label: t('section.reading') },
          {
            icon: 'checkmark-circle',
            color: 'green',
            value: correct,
            label: t('result.rightOfTotal', { total }),
          },
        ]}
      />
    </>
  );
}

function NextStep({ result: { checkpoint } }: { result: TestResult }) {
  const { t } = useText();
  const startOver = useStartOver();
  const milestoneId = activeMilestone(useLearner().state)?.id;
  if (!checkpoint || !milestoneId)
    return <Button label={t('common.continue')} onPress={startOver} />;
  return checkpoint.passed ? (
    <Button label={t('result.toRoadmap')} onPress={() => startOver(['Roadmap', undefined])} />
  ) : (
    <Button label={t('result.toPlan')} onPress={() => startOver(['Plan', { milestoneId }])} />
  );
}

function Result({ result }: { result: TestResult }) {
  const { t } = useText();
  const { navigate, replace } = useStack();
  const { catalog } = useLearner();
  const { attemptId, test, tallies, blanks, checkpoint, loweredFrom, score } = result;
  const retake = { label: t('account.retake'), onPress: () => replace('Placement') };
  return (
    <Screen
      title={t(`test.${test.kind}`)}
      footer={
        <>
          <NextStep result={result} />
          {showsKeys(result) && (
            <Button
              variant="link"
              label={t('review.open')}
              onPress={() => navigate('Review', { attemptId })}
            />
          )}
        </>
      }
    >
      <Headline result={result} />
      {blanks > 0 && (
        <Banner
          tone="waiting"
          message={t('result.blanks', { count: blanks })}
          action={test.kind === 'placement' && hasManyBlanks(result) ? retake : undefined}
        />
      )}
      {loweredFrom !== null && <Banner message={t('result.lowered', { from: loweredFrom })} />}
      {test.kind === 'checkpoint' && !checkpoint && <Banner message={t('result.milestoneGone')} />}
      {checkpoint && (
        <CheckpointFindings verdict={checkpoint} tallies={tallies} catalog={catalog} />
      )}
      <Section title={t('progress.byPart')}>
        <PartBars tallies={tallies} />
      </Section>
      {score && (
        <Text variant="caption" color="muted">
          {t('estimate.caveat')}
        </Text>
      )}
    </Screen>
  );
}

export function ResultScreen({ route }: ScreenProps<'Result'>) {
  const { t, problem } = useText();
  const { query, waiting } = useResult(route.params.attemptId);
  if (waiting && query.error && !query.isFetching) {
    return (
      <Screen title={t('result.title')}>
        <StateView
          icon="cloud-upload"
          title={t('result.saved')}
          hint={`${problem(query.error)} ${t('result.savedHint')}`}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      </Screen>
    );
  }
  return (
    <Loaded title={t('result.title')} query={query}>
      {(result) => <Result result={result} />}
    </Loaded>
  );
}
