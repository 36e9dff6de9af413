import { useForm, useWatch } from 'react-hook-form';
import {
  Banner,
  Button,
  Chips,
  ErrorBanner,
  FormField,
  Hero,
  Screen,
  Section,
} from '@/components/ui';
import { levelOf, milestoneRanges, passedMilestones, typedTargetFault } from '@/domain/roadmap';
import { useSetTarget } from '@/hooks/useDecisions';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import { useStartOver } from '../navigation/routes';

const COMMON_TARGETS = [450, 550, 650, 750, 850, 900, 990];

export function TargetScreen() {
  const { t } = useText();
  const startOver = useStartOver();
  const { state } = useLearner();
  const { baseline, target } = state.summary;
  const level = levelOf(state);
  const save = useSetTarget();
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { target: target && target > level ? String(target) : '' },
  });
  const typed = useWatch({ control, name: 'target' });
  const ranges = typedTargetFault(typed, level)
    ? []
    : milestoneRanges(level, Number(typed), passedMilestones(state).length);

  const submit = handleSubmit(() => save.mutate(Number(typed), { onSuccess: () => startOver() }));

  function faultOf(text: string) {
    const fault = typedTargetFault(text, level);
    if (fault === 'target-not-above-level') return t('target.aboveLevel', { level });
    return fault ? t(`problem.${fault}`) : undefined;
  }

  return (
    <Screen
      title={t('target.title')}
      footer={
        <>
          <ErrorBanner error={save.error} />
          <Button label={t('target.save')} busy={save.isPending} onPress={submit} />
        </>
      }
    >
      <Hero
        title={t('target.heading')}
        hint={t(
          baseline?.estimated && baseline.score === level ? 'target.fromGuess' : 'target.fromLevel',
          { level },
        )}
      />
      <FormField
        control={control}
        name="target"
        label={t('target.label')}
        icon="trophy-outline"
        placeholder={t('target.placeholder')}
        faultOf={faultOf}
        inputMode="numeric"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Section title={t('target.common')}>
        <Chips
          label={t('target.common')}
          values={COMMON_TARGETS.filter((score) => score > level).slice(0, 5)}
          selected={Number(typed)}
          labelOf={String}
          onSelect={(score) => setValue('target', String(score), { shouldValidate: true })}
        />
      </Section>
      {ranges.length > 0 && (
        <Banner
          icon="map"
          title={t('target.preview', { count: ranges.length })}
          message={[level, ...ranges.map(({ toScore }) => toScore)].join(' → ')}
        />
      )}
    </Screen>
  );
}
