import { activeMilestone } from '@/domain/roadmap';
import { catalog, content } from './course';

/** The address of every screen that a learner with some history can open. */
export function screensOf({ state }) {
  const topic = content('vocab', catalog.vocabTopics[0].id);
  const [grammar] = catalog.grammarTopics;
  const subtopic = `/subtopics/${grammar.subtopics[0].id}`;
  const { tests } = state.questions;
  return {
    home: '/',
    roadmap: '/roadmap',
    plan: `/roadmap/${(activeMilestone(state) ?? state.summary.milestones[0]).id}`,
    target: '/target',
    pace: '/pace',
    progress: '/progress',
    placement: '/placement',
    checkpoint: '/checkpoint',
    result: `/attempts/${tests.at(-1).attemptId}/result`,
    review: `/attempts/${tests.findLast(({ kind }) => kind !== 'checkpoint')?.attemptId}/review`,
    parts: '/parts',
    part: '/parts/7',
    listeningSet: '/practice/p3-20',
    readingSet: '/practice/p7-20',
    textCompletion: '/practice/p6-08',
    mistakes: '/mistakes',
    mistakeReview: '/mistakes/review',
    vocabulary: '/vocabulary',
    wordSearch: '/words',
    vocabTopic: `/vocabulary/${topic.id}`,
    word: `/vocabulary/${topic.id}/words/${topic.words[0].id}`,
    vocabQuiz: `/vocabulary/${topic.id}/quiz/mid`,
    wordReview: '/words/review',
    grammar: '/grammar',
    grammarTopic: `/grammar/${grammar.id}`,
    subtopic,
    lesson: `${subtopic}/lesson`,
    theoryQuiz: `${subtopic}/theory`,
    grammarPractice: `${subtopic}/practice`,
    testBank: '/tests',
    bankTest: `/tests/${catalog.fullTestIds[0]}`,
    strategies: '/strategies',
    article: `/strategies/${catalog.articles[0].id}`,
    account: '/account',
    points: '/points',
    renew: '/renew',
  };
}
