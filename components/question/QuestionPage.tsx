import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Picture } from '@/components/media/Picture';
import { Card, IntoView, Row, Scroll, Text } from '@/components/ui';
import type { Question, SpokenLine } from '@/domain/content';
import type { Choice } from '@/domain/events';
import { hasSpokenOptions, sectionOf } from '@/domain/exam';
import type { Page } from '@/domain/pages';
import { useText } from '@/locales/useText';
import { Feedback, verdictOf } from './Feedback';
import { Options } from './Options';
import { PassagePane } from './PassagePane';
import { PassageView } from './PassageView';
import { Transcript } from './Transcript';

interface Props {
  page: Page;
  choices: Record<string, Choice>;
  onChoose?(questionId: string, option: number): void;
  /** Those of the page's questions whose key and explanation are shown. */
  revealed?: Question[];
  /** Given once what was heard may be read. */
  transcript?: SpokenLine[];
  besideNumber?(questionId: string): ReactNode;
  afterFeedback?(question: Question): ReactNode;
}

/** The one view of a question: for all seven parts, in practice, tests and review. */
export function QuestionPage(props: Props) {
  const { page, choices, onChoose, revealed = [], transcript } = props;
  const { t, partTitle } = useText();
  const { part, image, passages } = page.group;
  const blankOf = (id: string) => page.group.questions.findIndex((other) => other.id === id) + 1;
  const quotes =
    part === 6
      ? page.questions.map(({ id }) => `__(${blankOf(id)})__`)
      : revealed.flatMap(({ evidence }) => evidence);
  const isText = sectionOf(part) === 'reading' && passages.length > 0;
  const spoken = hasSpokenOptions(part);
  const firstOpen = page.questions.findIndex(({ id }) => !(id in choices));

  const cards = page.questions.map(({ id, prompt, options }, index) => {
    const key = revealed.find((question) => question.id === id);
    const label = t('question.number', { number: page.number + index });
    const ask =
      part === 6 ? t('question.fillBlank', { number: blankOf(id) }) : t(`part.directions.${part}`);
    const chosen = id in choices ? Number(choices[id]) : undefined;
    return (
      <Card key={id} testID={`question-${id}`}>
        <Row>
          <Text variant="label" color="brand" fill>
            {label} · {partTitle(part)}
          </Text>
          {props.besideNumber?.(id)}
        </Row>
        {image ? (
          <Picture path={image} label={t('question.picture')} style={styles.picture} />
        ) : null}
        <Text variant={part === 5 ? 'lead' : 'strong'}>
          {prompt || (spoken && transcript?.[0]?.text) || ask}
        </Text>
        <Options
          label={label}
          options={spoken && !transcript ? options.map(() => '') : options}
          chosen={chosen}
          answer={key?.answerIndex}
          onChoose={(option) => onChoose?.(id, option)}
        />
        {key && (
          <IntoView when={onChoose !== undefined && page.questions.length === 1}>
            <Feedback verdict={verdictOf(chosen, key.answerIndex)} explanation={key.explanation} />
          </IntoView>
        )}
        {key && props.afterFeedback?.(key)}
      </Card>
    );
  });

  return (
    <>
      {isText && <PassagePane passages={passages} quotes={quotes} />}
      <Scroll key={page.number}>
        {!isText &&
          passages.map((passage, index) => (
            <Card key={index}>
              <PassageView passage={passage} quotes={quotes} />
            </Card>
          ))}
        {cards.map((card, index) => (
          // With no explanation to read, the next question moves up while the clip plays on.
          <IntoView key={card.key} when={revealed.length === 0 && index > 0 && index === firstOpen}>
            {card}
          </IntoView>
        ))}
        {transcript?.length && !spoken ? <Transcript lines={transcript} quotes={quotes} /> : null}
      </Scroll>
    </>
  );
}

const styles = StyleSheet.create({ picture: { width: '100%', aspectRatio: 4 / 3 } });
