import { Hero, ListRow, ScreenFrame, type PillProps } from '@/components/ui';
import { List } from '@/components/ui/List';
import { EMBLEMS } from '@/constants/emblems';
import { resumableAttemptId } from '@/domain/attempts';
import { sizeOfTest } from '@/domain/paper';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import { Paid } from '../account/expired-gate';
import { useStack } from '../navigation/routes';

export function TestBankScreen() {
  const { t } = useText();
  const { navigate } = useStack();
  const learner = useLearner();
  const { fullTestIds } = learner.catalog;
  const bestOf = (formId: string) => learner.state.questions.slots[formId]?.best;
  const scores = fullTestIds.flatMap((formId) => bestOf(formId) ?? []);

  function statusOf(formId: string): PillProps | undefined {
    const best = bestOf(formId);
    if (best) return { tone: 'right', label: t('status.best', { best }) };
    if (resumableAttemptId(learner, { kind: 'full', formId }))
      return { tone: 'waiting', label: t('status.begun') };
  }

  return (
    <Paid>
      <ScreenFrame title={t('tabs.TestBank')}>
        <List
          header={
            <Hero
              title={t('bank.heading')}
              hint={t('bank.hint')}
              figures={[
                { value: fullTestIds.length, label: t('bank.tests') },
                { value: scores.length, label: t('bank.taken') },
                { value: scores.length ? Math.max(...scores) : '–', label: t('bank.best') },
              ]}
            />
          }
          items={fullTestIds}
          keyOf={(formId) => formId}
          draw={(formId, index) => (
            <ListRow
              emblem={EMBLEMS.test}
              title={t('bank.test', { number: index + 1 })}
              facts={t('intro.size', sizeOfTest({ kind: 'full', formId }))}
              status={statusOf(formId)}
              onPress={() => navigate('BankTest', { formId })}
            />
          )}
        />
      </ScreenFrame>
    </Paid>
  );
}
