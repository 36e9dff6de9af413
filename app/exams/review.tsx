import { useMemo, useState } from 'react';
import { Palette } from '@/components/exams/Palette';
import { verdictOf } from '@/components/question/Feedback';
import { Pager } from '@/components/question/Pager';
import { Loaded, ScreenFrame, StateView, Toggle } from '@/components/ui';
import { questionsOf, type QuestionGroup } from '@/domain/content';
import { pagesOf, singlePages } from '@/domain/pages';
import type { Answers } from '@/domain/paper';
import { useLearner } from '@/hooks/useLearner';
import { useReview } from '@/hooks/useTests';
import { useText } from '@/locales/useText';
import { Paid } from '../account/expired-gate';
import { useStack, type ScreenProps } from '../navigation/routes';
import { ExplainedPage } from '../practice/explained-page';

function Review({ groups, answers }: { groups: QuestionGroup[]; answers: Answers }) {
  const { t } = useText();
  const { goBack } = useStack();
  const [{ wrongOnly, index }, setPlace] = useState({ wrongOnly: false, index: 0 });
  const [overview, setOverview] = useState(false);
  const keys = useMemo(
    () => new Map(questionsOf(groups).map(({ id, answerIndex }) => [id, answerIndex])),
    [groups],
  );
  const stateOf = (id: string) => verdictOf(answers[id], keys.get(id));
  const pages = wrongOnly
    ? singlePages(pagesOf(groups), (id) => stateOf(id) !== 'right')
    : pagesOf(groups);
  const page = pages[index];
  const turnTo = (next: number) => setPlace({ wrongOnly, index: next });

  return (
    <ScreenFrame
      title={t('review.title')}
      trailing={
        <Toggle
          label={t('review.wrongOnly')}
          on={wrongOnly}
          onChange={(on) => setPlace({ wrongOnly: on, index: 0 })}
        />
      }
      footer={
        page && (
          <Pager
            position={page.number}
            total={keys.size}
            onPrevious={index > 0 ? () => turnTo(index - 1) : null}
            onOverview={() => setOverview(true)}
            next={
              page === pages.at(-1)
                ? { label: t('common.done'), onPress: goBack }
                : { label: t('pager.next'), onPress: () => turnTo(index + 1) }
            }
          />
        )
      }
    >
      {page ? (
        <ExplainedPage key={page.group.id} page={page} choices={answers} />
      ) : (
        <StateView icon="trophy" title={t('review.noneWrong')} />
      )}
      {page && overview && (
        <Palette
          pages={pages}
          current={page}
          stateOf={stateOf}
          onTurn={turnTo}
          onClose={() => setOverview(false)}
        />
      )}
    </ScreenFrame>
  );
}

function LoadedReview({ attemptId }: { attemptId: string }) {
  const { t } = useText();
  return (
    <Loaded title={t('review.title')} query={useReview(attemptId)}>
      {(review) => <Review {...review} />}
    </Loaded>
  );
}

export function ReviewScreen({ route: { params } }: ScreenProps<'Review'>) {
  const record = useLearner().state.questions.tests.find(
    ({ attemptId }) => attemptId === params.attemptId,
  );
  const review = <LoadedReview {...params} />;
  return record?.kind === 'placement' ? review : <Paid>{review}</Paid>;
}
