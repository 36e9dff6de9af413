import { useState } from 'react';
import { NotFound } from '@/components/shell/NotFound';
import { Chips } from '@/components/ui';
import { PARTS, type Part } from '@/domain/exam';
import type { TestChoice } from '@/domain/paper';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import type { ScreenProps } from '../navigation/routes';
import { LatestResult } from './latest-result';
import { TestIntro } from './test-intro';

export function BankTestScreen({ route }: ScreenProps<'BankTest'>) {
  const { t, partTitle } = useText();
  const { formId } = route.params;
  const [part, setPart] = useState<Part | 'all'>('all');
  const number = useLearner().catalog.fullTestIds.indexOf(formId) + 1;
  if (number === 0) return <NotFound />;
  const test: TestChoice =
    part === 'all' ? { kind: 'full', formId } : { kind: 'part', formId, part };
  return (
    <TestIntro
      test={test}
      title={t('bank.test', { number })}
      heading={part === 'all' ? t('bank.whole') : partTitle(part)}
      hint={t(part === 'all' ? 'bank.wholeHint' : 'bank.partHint')}
    >
      <Chips
        label={t('bank.choose')}
        values={['all', ...PARTS]}
        selected={part}
        labelOf={(value) =>
          value === 'all' ? t('bank.whole') : t('part.numbered', { part: value })
        }
        onSelect={setPart}
      />
      <LatestResult test={test} />
    </TestIntro>
  );
}
