import { Button, Column, Hero, Loaded, Screen, StepRow } from '@/components/ui';
import { EMBLEMS } from '@/constants/emblems';
import type { GrammarSubtopic } from '@/domain/content';
import {
  GRAMMAR_STEPS,
  grammarStepStates,
  PASS_PERCENT,
  type GrammarStep,
} from '@/domain/progress';
import { useContent } from '@/hooks/useContent';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import { useStack, type ScreenProps } from '../navigation/routes';

const STEPS = {
  lesson: { route: 'Lesson', emblem: EMBLEMS.lesson },
  theory: { route: 'TheoryQuiz', emblem: EMBLEMS.quiz },
  practice: { route: 'GrammarPractice', emblem: EMBLEMS.practice },
} as const;

function Subtopic({ subtopic }: { subtopic: GrammarSubtopic }) {
  const { t, local } = useText();
  const { navigate } = useStack();
  const { state } = useLearner();
  const states = grammarStepStates(state, subtopic.id);
  const next = GRAMMAR_STEPS.find((step) => states[step] === 'open');
  const open = (step: GrammarStep) => navigate(STEPS[step].route, { subtopicId: subtopic.id });
  const facts = {
    lesson: t('grammar.lessonFacts'),
    theory: t('quiz.size', { count: subtopic.theory.length, percent: PASS_PERCENT }),
    practice: t('grammar.practiceFacts', { count: subtopic.practice.length }),
  };
  return (
    <Screen
      title={t('shortcut.Grammar')}
      footer={
        next && (
          <Button
            label={t(next === 'lesson' ? 'common.start' : 'common.continue')}
            onPress={() => open(next)}
          />
        )
      }
    >
      <Hero title={local(subtopic.title)} hint={t('grammar.stepsHint')} />
      <Column gap="sm">
        {GRAMMAR_STEPS.map((step) => (
          <StepRow
            key={step}
            emblem={STEPS[step].emblem}
            title={t(`grammar.${step}`)}
            facts={facts[step]}
            state={states[step]}
            bestPct={step === 'lesson' ? undefined : state.grammar[step][subtopic.id]?.bestPct}
            onPress={() => open(step)}
          />
        ))}
      </Column>
    </Screen>
  );
}

export function SubtopicScreen({ route }: ScreenProps<'Subtopic'>) {
  const { t } = useText();
  return (
    <Loaded title={t('shortcut.Grammar')} query={useContent('subtopic', route.params.subtopicId)}>
      {(subtopic) => <Subtopic subtopic={subtopic} />}
    </Loaded>
  );
}
