import { Spoken } from '@/components/media/Spoken';
import { Card, IntoView, Text } from '@/components/ui';
import type { Choice } from '@/domain/events';
import type { Player } from '@/domain/playback';
import type { QuizItem } from '@/domain/quiz';
import { useText } from '@/locales/useText';
import { Feedback, verdictOf } from './Feedback';
import { Options } from './Options';

interface Props {
  item: QuizItem;
  chosen: Choice | undefined;
  player: Player;
  onChoose(choice: Choice): void;
}

export function QuizQuestion({ item, chosen, player, onChoose }: Props) {
  const { t, local } = useText();
  const { id, kind, audio, options, answer } = item;
  const answered = chosen !== undefined;
  const placeOf = (choice: Choice) => options.findIndex((option) => option.choice === choice);
  const onlyHeard = audio && !answered && player.phase !== 'failed';
  const prompt = (
    <Text variant={kind === 'gap' || kind === 'theory' || onlyHeard ? 'lead' : 'heading'}>
      {onlyHeard ? t('quiz.listen') : item.prompt}
    </Text>
  );
  return (
    <Card testID={`question-${id}`}>
      <Text variant="label" color="brand">
        {t(`quiz.ask.${kind}`)}
      </Text>
      {audio ? (
        <Spoken large path={audio} name={t('quiz.theWord')} player={player}>
          {prompt}
        </Spoken>
      ) : (
        prompt
      )}
      <Options
        label={t(`quiz.ask.${kind}`)}
        options={options.map(({ label }) => local(label))}
        chosen={answered ? placeOf(chosen) : undefined}
        answer={answered ? placeOf(answer) : undefined}
        onChoose={(place) => onChoose(options[place]?.choice ?? place)}
      />
      {answered && (
        <IntoView when>
          <Feedback verdict={verdictOf(chosen, answer)} explanation={item.explanation} />
        </IntoView>
      )}
    </Card>
  );
}
