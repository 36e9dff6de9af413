import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, StyleSheet } from 'react-native';
import * as wordDetail from '@/components/vocabulary/WordDetail';
import { colors, fonts } from '@/constants/theme';
import { SECOND } from '@/domain/calendar';
import { PARTS, sectionOf } from '@/domain/exam';
import { i18n } from '@/locales';
import { after, launch, press, tap, wait } from '@/testing/app';
import { CLIP_SECONDS, speaker } from '@/testing/audio';
import { catalog, content, seed } from '@/testing/backend';
import { onlyOn, phone, WINDOW } from '@/testing/phone';

const { t } = i18n;
const topic = content('vocab', catalog.vocabTopics[1].id);
const [word] = topic.words;

const BEGINNER = {
  daysAgo: 1,
  async play(learner) {
    await learner.call('skipPlacement', null);
    await learner.setTarget(650);
  },
};

let elsewhere;
beforeEach(async () => {
  elsewhere = await seed(BEGINNER);
});

async function openSet(part) {
  const set = content('set', catalog.sets.find((outline) => outline.part === part).id);
  await launch('PracticeSet', { setId: set.id });
  if (sectionOf(part) === 'listening') await tap('Start');
  return set.groups[0];
}

const cardOf = ({ id }) => within(screen.getByTestId(`question-${id}`));
const answer = (question) => press(cardOf(question).getAllByRole('radio')[question.answerIndex]);
const openWord = () => launch('Word', { topicId: topic.id, wordId: word.id });
const hostStyleOf = ({ type, props }) => (type === 'View' ? StyleSheet.flatten(props.style) : null);
const filesHeard = () => speaker.sounds().map(({ uri }) => uri.split('/').at(-1));

describe('the question view', () => {
  test.each(PARTS)('asks a question of Part %i and explains its answer', async (part) => {
    const { audio, questions } = await openSet(part);
    const [question] = questions;
    expect(filesHeard()).toEqual(audio ? [audio] : []);
    expect(cardOf(question).getAllByRole('radio')).toHaveLength(part === 2 ? 3 : 4);

    await answer(question);
    expect(cardOf(question).getByText('Correct')).toBeVisible();
    expect(cardOf(question).getByText(question.explanation.en)).toBeVisible();
  });

  test('tells a screen reader of the picture and of the verdict', async () => {
    const { questions } = await openSet(1);
    expect(screen.getByLabelText(t('question.picture'))).toHaveProp('accessible', true);
    await answer(questions[0]);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Correct');
  });

  test('keeps an answer given offline, and sends it when the connection returns', async () => {
    const { questions } = await openSet(5);
    await after(() => phone.connect('none'));
    await answer(questions[0]);
    expect(screen.getByText('Offline · 1')).toBeVisible();

    await after(() => phone.connect('cellular'));
    await elsewhere.openApp();
    expect(elsewhere.state.summary.recent[5]).toHaveLength(1);
  });
});

test('a lesson keeps its styling', async () => {
  const { id, lesson } = catalog.grammarTopics
    .flatMap(({ subtopics }) => subtopics.map((outline) => content('subtopic', outline.id)))
    .find(({ lesson: { en } }) => ['<strong>', '<em>', '<s>'].every((tag) => en.includes(tag)));
  const stylesOf = (tag) =>
    screen
      .getAllByText(new RegExp(`<${tag}>([^<&]+)</${tag}>`).exec(lesson.en)[1])
      .map(({ props }) => Object.assign({}, ...[props.style].flat()));
  const styled = (style) => expect.arrayContaining([expect.objectContaining(style)]);

  await launch('Lesson', { subtopicId: id });
  expect(stylesOf('h2')).toEqual(styled({ fontFamily: fonts.bold, color: colors.brandDeep }));
  expect(stylesOf('strong')).toEqual(styled({ fontFamily: fonts.semibold }));
  expect(stylesOf('em')).toEqual(styled({ fontStyle: 'italic' }));
  expect(stylesOf('s')).toEqual(styled({ textDecorationLine: 'line-through' }));
});

describe('the word screen', () => {
  const play = t('media.playNamed', { name: word.headword });

  test('plays the word, and then offers it again', async () => {
    await openWord();
    await tap(play);
    expect(filesHeard()).toEqual([word.audio]);
    await wait(CLIP_SECONDS * SECOND);
    await tap(play);
    expect(filesHeard()).toEqual([word.audio]);
  });

  test('says "Audio unavailable" and keeps its text when the file cannot be had', async () => {
    fetch.mockRejectedValue(new TypeError('Network request failed'));
    await openWord();
    await tap(play);
    expect(screen.getByText('Audio unavailable')).toBeVisible();
    expect(screen.getByText(word.meaning.vi)).toBeVisible();
  });

  test('stays clear of the status bar and the home bar', async () => {
    await openWord();
    const padding = (side, view) =>
      view ? padding(side, view.parent) + (hostStyleOf(view)?.[side] ?? 0) : 0;
    const [back, next] = ['Back', t('word.next')].map((name) =>
      screen.getByRole('button', { name }),
    );
    expect(padding('paddingTop', back)).toBeGreaterThanOrEqual(WINDOW.insets.top);
    expect(padding('paddingBottom', next)).toBeGreaterThanOrEqual(WINDOW.insets.bottom);
  });

  test('falls silent when the learner goes back', async () => {
    await openWord();
    await tap(play);
    await tap('Back');
    expect(filesHeard()).toEqual([]);
  });
});

test('a screen that crashes offers a retry that works, and the screens under it live on', async () => {
  const crash = new Error('A fault in one view');
  const view = jest.spyOn(wordDetail, 'WordDetail').mockImplementation(() => {
    throw crash;
  });
  const log = jest.spyOn(console, 'error').mockImplementation();
  await openWord();
  expect(screen.getByText(t('shell.crashed'))).toBeVisible();
  expect(log.mock.calls).toEqual([expect.arrayContaining([crash])]);

  view.mockRestore();
  log.mockRestore();
  await tap('Try again');
  expect(screen.getByText(word.example.text)).toBeVisible();
  await tap('Back');
  expect(screen.getByText(t('home.tasks'))).toBeVisible();
});

describe('a timed test', () => {
  const timeLeft = () => screen.getByRole('timer').props['aria-label'];

  beforeEach(async () => {
    await launch('Placement');
    await tap('Start');
    await tap('B', 'radio');
    await wait(3 * SECOND);
  });

  test('stops its clock and hides its questions from leaving the app until Resume', async () => {
    await after(phone.leaveApp);
    const atLeaving = timeLeft();
    expect(screen.queryAllByRole('radio')).toEqual([]);

    await wait(90 * SECOND);
    await after(phone.returnToApp);
    await wait(5 * SECOND);
    expect(screen.queryAllByRole('radio')).toEqual([]);
    expect(timeLeft()).toBe(atLeaving);

    await tap('Resume');
    await wait(2 * SECOND);
    expect(screen.getByRole('radio', { name: 'B' })).toBeChecked();
    expect(timeLeft()).not.toBe(atLeaving);
  });

  test('keeps its clip silent until Resume, and then goes on from where it was', async () => {
    await after(phone.leaveApp);
    await after(phone.returnToApp);
    expect(speaker.sounds()).toEqual([]);
    await tap('Resume');
    expect(speaker.sounds()).toMatchObject([{ at: 3 }]);
  });

  test('is taken up from Home after the system has killed the app', async () => {
    await after(phone.leaveApp);
    await screen.unmountAsync();
    phone.returnToApp();
    await launch();
    await tap(/Resume/);
    expect(screen.getByRole('radio', { name: 'B' })).toBeChecked();
  });

  test('is submitted from a dialog no taller than its content, and scored', async () => {
    await tap(t('pager.overview'));
    await tap('Submit');
    const dialog = within(screen.getByLabelText(t('runner.test.ask')));
    expect(dialog.UNSAFE_getByType('RCTScrollView')).toHaveStyle({ flexGrow: 0 });
    await tap('Submit');
    expect(screen.getByText(t('result.estimated'))).toBeVisible();
    expect(speaker.sounds()).toEqual([]);
  });

  onlyOn('android', () => {
    test('asks before the back button leaves it', async () => {
      const exit = jest.spyOn(BackHandler, 'exitApp');
      await after(phone.pressBack);
      await tap(t('runner.keepGoing'));
      expect(screen.queryByText(t('runner.leaveAsk'))).toBeNull();
      expect(screen.getByRole('timer')).toBeVisible();

      await after(phone.pressBack);
      await tap(t('runner.leave'));
      expect(screen.getByText(t('home.openTest', { test: t('test.placement') }))).toBeVisible();
      expect(exit).not.toHaveBeenCalled();
    });
  });

  onlyOn('ios', () => {
    test('asks before a swipe back leaves it', async () => {
      const [held] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
      await after(() => held.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));
      expect(screen.getByText(t('runner.leaveAsk'))).toBeVisible();
    });
  });
});
