import { useState } from 'react';
import { Palette } from '@/components/exams/Palette';
import { SubmitDialog } from '@/components/exams/SubmitDialog';
import { TimerPill } from '@/components/exams/TimerPill';
import { ExamClipBar } from '@/components/media/ClipBar';
import { Pager } from '@/components/question/Pager';
import { QuestionPage } from '@/components/question/QuestionPage';
import { Banner, Button, IconButton, ScreenFrame } from '@/components/ui';
import { questionsOf } from '@/domain/content';
import { positionOn, type Page } from '@/domain/pages';
import type { Paper } from '@/domain/paper';
import { msLeftIn, type Sitting, type SittingAction } from '@/domain/sitting';
import { useExamClip, useSittingClock } from '@/hooks/useSitting';
import { useText } from '@/locales/useText';
import { useStack } from '../navigation/routes';

interface Props {
  title: string;
  paper: Paper;
  sitting: Sitting;
  pages: Page[];
  page: Page;
  act(action: SittingAction): void;
}

export function RunnerPage({ title, paper, sitting, pages, page, act }: Props) {
  const { t } = useText();
  const { goBack } = useStack();
  const [dialog, setDialog] = useState<'palette' | 'submit' | null>(null);
  const { stalled, ...clip } = useExamClip(page.group, sitting, act);
  useSittingClock(paper.attemptId, !stalled);

  const { answers, flagged, section } = sitting;
  const ids = questionsOf(pages).map(({ id }) => id);
  const answered = ids.filter((id) => id in answers).length;
  const ending = section + 1 < paper.sections.length ? 'section' : 'test';
  const end = { label: t(`runner.${ending}.end`), onPress: () => setDialog('submit') };
  const turnTo = (index: number) => act({ type: 'turn', page: index });
  const close = () => setDialog(null);

  return (
    <ScreenFrame
      title={title}
      trailing={<TimerPill msLeft={msLeftIn(paper, sitting)} running={!stalled} />}
      footer={
        <>
          {stalled && (
            <Banner
              tone="waiting"
              message={t('runner.stalled')}
              action={{ label: t('runner.leave'), onPress: goBack }}
            />
          )}
          <Pager
            position={positionOn(page, answers)}
            total={questionsOf(paper.sections.flatMap(({ groups }) => groups)).length}
            onPrevious={sitting.page > 0 ? () => turnTo(sitting.page - 1) : null}
            onOverview={() => setDialog('palette')}
            next={
              page === pages.at(-1)
                ? end
                : { label: t('pager.next'), onPress: () => turnTo(sitting.page + 1) }
            }
          />
        </>
      }
    >
      {page.group.audio ? <ExamClipBar {...clip} /> : null}
      <QuestionPage
        page={page}
        choices={answers}
        onChoose={(questionId, option) => act({ type: 'choose', questionId, option })}
        besideNumber={(questionId) => {
          const raised = flagged.includes(questionId);
          return (
            <IconButton
              inset
              tone={raised ? 'waiting' : 'bare'}
              icon={raised ? 'flag' : 'flag-outline'}
              label={t(raised ? 'runner.unflag' : 'runner.flag')}
              onPress={() => act({ type: 'flag', questionId })}
            />
          );
        }}
      />
      {dialog === 'palette' && (
        <Palette
          pages={pages}
          current={page}
          stateOf={(id) =>
            flagged.includes(id) ? 'flagged' : id in answers ? 'answered' : 'blank'
          }
          onTurn={turnTo}
          onClose={close}
          actions={<Button {...end} />}
        />
      )}
      {dialog === 'submit' && (
        <SubmitDialog
          ending={ending}
          answered={answered}
          blank={ids.length - answered}
          flagged={ids.filter((id) => flagged.includes(id)).length}
          onConfirm={() => act({ type: 'endSection', section })}
          onClose={close}
        />
      )}
    </ScreenFrame>
  );
}
