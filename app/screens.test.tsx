import { fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';
import { questionsOf } from '@/domain/content';
import { mistakesToReview, wordsToReview } from '@/domain/dailyTasks';
import { activeMilestone, levelOf } from '@/domain/roadmap';
import { i18n } from '@/locales';
import { STORIES } from '@/scripts/learners/stories';
import { launch, tap } from '@/testing/app';
import { ACCOUNT, catalog, content, PASSWORD, seed } from '@/testing/backend';
import { nativeFaultsIn } from '@/testing/nativeRules';
import { STACK_ROUTES } from './navigation/routes';

const { t } = i18n;
const topic = content('vocab', catalog.vocabTopics[0].id);
const [word] = topic.words;
const [grammar] = catalog.grammarTopics;
const subtopic = content('subtopic', grammar.subtopics[0].id);
const set = content('set', catalog.sets.find(({ part }) => part === 5).id);
const [article] = catalog.articles;

const NEWCOMER = { daysAgo: 0, async play() {} };

/** Has every step unlocked, and words and mistakes due. */
const SEASONED = {
  daysAgo: 5,
  async play(learner) {
    await STORIES['checkpoint-ready'].play(learner);
    await learner.study({ kind: 'mid', refId: topic.id });
    await learner.study({ kind: 'theory', refId: subtopic.id });
  },
};

const ofSubtopic = { subtopicId: subtopic.id };
const placementOf = ({ state }) => state.questions.tests[0];

/** For each route, its parameters and words that it shows to this learner. */
const SCREENS = {
  Placement: () => [{}, t('placement.retakeHint')],
  Target: ({ state }) => [{}, t('target.fromLevel', { level: levelOf(state) })],
  Roadmap: ({ state }) => [{}, t('roadmap.start', { score: levelOf(state) })],
  Plan: ({ state }) => [{ milestoneId: activeMilestone(state).id }, t('plan.takeCheckpoint')],
  Pace: () => [{}, t('pace.pickDate')],
  Progress: () => [{}, t('progress.legendEstimate')],
  Checkpoint: ({ state }) => [
    {},
    t('checkpoint.heading', { goal: activeMilestone(state).toScore }),
  ],
  BankTest: () => [{ formId: catalog.fullTestIds[0] }, t('bank.wholeHint')],
  Result: (learner) => [placementOf(learner), String(placementOf(learner).total)],
  Review: (learner) => [placementOf(learner), t('review.wrongOnly')],
  Parts: () => [{}, t('practice.heading')],
  Part: () => [{ part: 7 }, t('practice.set', { number: 1 })],
  PracticeSet: () => [{ setId: set.id }, questionsOf(set.groups)[0].prompt],
  Mistakes: (learner) => [{}, t('mistakes.reviewDue', { count: mistakesToReview(learner).length })],
  MistakeReview: (learner) => [{}, `1/${mistakesToReview(learner).length}`],
  Vocabulary: () => [{}, `1. ${topic.title.en}`],
  WordSearch: () => [{}, word.meaning.vi],
  VocabTopic: () => [{ topicId: topic.id }, topic.words.at(-1).headword],
  Word: () => [{ topicId: topic.id, wordId: word.id }, word.example.text],
  VocabQuiz: () => [{ topicId: topic.id, quiz: 'mid' }, /^1\/\d+$/],
  WordReview: (learner) => [{}, `1/${wordsToReview(learner).length}`],
  Grammar: () => [{}, `1. ${grammar.title.en}`],
  GrammarTopic: () => [{ topicId: grammar.id }, subtopic.title.en],
  Subtopic: () => [ofSubtopic, t('grammar.lessonFacts')],
  Lesson: () => [ofSubtopic, /<h2>([^<&]+)<\/h2>/.exec(subtopic.lesson.en)[1]],
  TheoryQuiz: () => [ofSubtopic, `1/${subtopic.theory.length}`],
  GrammarPractice: () => [ofSubtopic, subtopic.practice[0].prompt],
  Article: () => [{ articleId: article.id }, article.title.en],
  Points: () => [{}, t('home.streak', { count: 1 })],
  Renew: () => [{}, t('renew.buy', { title: catalog.config.products[0].title.en })],
};

describe('a learner with some history', () => {
  // A paper reaches the device only from its introduction, so the runner opens from there.
  test.each(STACK_ROUTES.filter((route) => route !== 'Runner'))('opens %s', async (route) => {
    const [params, words] = SCREENS[route](await seed(SEASONED));
    await launch(route, params);
    expect(screen.getByText(words)).toBeVisible();
  });

  test('opens Runner', async () => {
    await seed(SEASONED);
    await launch('Checkpoint');
    await tap('Start');
    expect(screen.getByRole('timer')).toBeVisible();
    expect(screen.getByText(/^Question 1 · Part 1/)).toBeVisible();
  });

  test.each([
    ['Home', t('plan.completion', { completion: 100 })],
    ['TestBank', t('bank.test', { number: 1 })],
    ['Strategies', article.title.en],
    ['Account', ACCOUNT.email],
  ])('opens the tab %s', async (tab, words) => {
    await seed(SEASONED);
    await launch();
    await tap(t(`tabs.${tab}`), 'tab');
    expect(screen.getByText(words)).toBeVisible();
  });
});

test('every screen is held to rules that catch what only a browser forgives', () => {
  render(
    <View accessible style={{ width: '100vw', color: 'inherit', whiteSpace: 'nowrap' }}>
      {0}
      <Pressable aria-label="Close" />
    </View>,
  );
  expect(nativeFaultsIn(screen.toJSON())).toEqual([
    'View has the style width: 100vw',
    'View has the style color: inherit',
    'View has the style whiteSpace: nowrap',
    '"0" stands outside a Text',
    'A screen reader cannot reach "Close"',
  ]);
});

test('a newcomer signs in, skips the placement, sets a target and arrives at Home', async () => {
  await seed(NEWCOMER);
  await launch(null, null, null);
  fireEvent.changeText(screen.getByLabelText('E-mail'), ACCOUNT.email);
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await tap('Sign in');
  await tap(t('placement.skip'));
  fireEvent.changeText(screen.getByLabelText(t('target.label')), '650');
  await tap(t('target.save'));
  expect(screen.getByText(t('home.tasks'))).toBeVisible();
});

test('a learner whose access has ended meets the gate, and passes it by renewing', async () => {
  await seed(STORIES.expired);
  await launch('Parts');
  expect(screen.getByText(t('gate.heading'))).toBeVisible();
  await tap('Renew');
  await tap(t('renew.buy', { title: catalog.config.products[0].title.en }));
  await tap('Continue');
  expect(screen.getByText(t('practice.heading'))).toBeVisible();
});
