import { useState } from 'react';
import { ExamClipBar, StudyClipBar } from '@/components/media/ClipBar';
import { QuestionPage } from '@/components/question/QuestionPage';
import { Button } from '@/components/ui';
import { findSubtopic } from '@/domain/catalog';
import type { Question, QuestionGroup } from '@/domain/content';
import type { Choice } from '@/domain/events';
import type { Page } from '@/domain/pages';
import { useClip } from '@/hooks/useClip';
import { useLearner } from '@/hooks/useLearner';
import { usePreferences } from '@/hooks/usePreferences';
import { useText } from '@/locales/useText';
import { useStack } from '../navigation/routes';

interface Props {
  page: Page<QuestionGroup>;
  choices: Record<string, Choice>;
  /** Absent in a review, where everything is shown. */
  onChoose?(questionId: string, option: number, assisted: boolean): void;
  /** Allows replay and speed before the answer too. */
  assisted?: boolean;
}

/** A page whose keys are at hand: each answer reveals its explanation. */
export function ExplainedPage({ page, choices, onChoose, assisted = false }: Props) {
  const { t, local } = useText();
  const { push } = useStack();
  const { catalog } = useLearner();
  const { audioSpeed, choose } = usePreferences();
  const { audio, transcript } = page.group;
  const revealed = page.questions.filter(({ id }) => !onChoose || id in choices);
  const finished = revealed.length === page.questions.length;
  const controls = finished || assisted;
  const player = useClip(audio, { speed: controls ? audioSpeed : 1, autoPlay: !finished });
  const [audioFailed, setAudioFailed] = useState(false);
  if (player.phase === 'failed' && !audioFailed) setAudioFailed(true);

  function lessonLink({ id, skill, answerIndex }: Question) {
    const subtopic = findSubtopic(catalog, skill);
    if (!subtopic || choices[id] === answerIndex) return null;
    const label = t('practice.toLesson', { title: local(subtopic.title) });
    return (
      <Button
        variant="link"
        icon="book"
        label={label}
        onPress={() => push('Lesson', { subtopicId: skill })}
      />
    );
  }

  return (
    <>
      {audio && controls ? (
        <StudyClipBar
          path={audio}
          player={player}
          speed={audioSpeed}
          onSpeed={(speed) => choose({ audioSpeed: speed })}
        />
      ) : null}
      {audio && !controls ? (
        <ExamClipBar
          player={player}
          heard={player.phase === 'ended'}
          onPlay={() => player.play(audio, player.position)}
        />
      ) : null}
      <QuestionPage
        page={page}
        choices={choices}
        onChoose={onChoose && ((id, option) => onChoose(id, option, assisted || audioFailed))}
        revealed={revealed}
        transcript={finished || audioFailed ? transcript : undefined}
        afterFeedback={lessonLink}
      />
    </>
  );
}
