import { describe, expect, it } from 'vitest';
import { roadmapStops } from './forecast';
import { times } from './lists';
import { setBaseline, setTarget } from './milestones';
import { planDealer } from './planDealer';
import { isTicked } from './planProgress';
import { activeMilestone, levelOf } from './roadmap';
import { ALL_WRONG, passMilestones, workToCheckpoint } from './testing/exams';
import {
  activeOf,
  apply,
  inEachPart,
  itemsOf,
  onRoadmap,
  recordAnswers,
  signUp,
} from './testing/learner';
import { finish, finishSubtopic, finishVocabTopic, readLesson } from './testing/study';

const planFor = (learner, points) => planDealer(learner)({ fromScore: 400, toScore: 400 + points });
const partsIn = (plan) => plan.parts.map(({ part }) => part);
const named = (topics) => topics.map(({ topicId, review }) => topicId + (review ? ' again' : ''));

function failTheory(learner, subtopicId, count) {
  readLesson(learner, subtopicId);
  times(count, () => finish(learner, 'theory', subtopicId, { right: 3 }));
}

describe('the size of a plan', () => {
  it.each([
    [5, [2, 2], 1],
    [25, [2, 2], 1],
    [30, [3, 3, 3], 2],
    [50, [3, 3, 3], 2],
  ])('for %i points is sets %j, two of vocabulary and %i of grammar', (points, sets, grammar) => {
    const plan = planFor(onRoadmap(400, 600, inEachPart([5, 10])), points);
    expect(plan.parts.map((item) => item.sets)).toEqual(sets);
    expect(plan.vocab).toHaveLength(2);
    expect(plan.grammar).toHaveLength(grammar);
  });

  it('takes its set counts from the configuration', () => {
    const learner = signUp({ setsPerPart: { smallStep: 1, largeStep: 5 } });
    expect([25, 50].map((points) => planFor(learner, points).parts[0].sets)).toEqual([1, 5]);
  });
});

describe('the parts of a plan', () => {
  it.each([25, 50])('are 5, 7 and 2 for a step of %i with no answers to go by', (points) => {
    expect(partsIn(planFor(signUp(), points))).toEqual([5, 7, 2]);
  });

  it('differ between a learner weak in listening and one weak in reading', () => {
    const weakListener = onRoadmap(400, 600, inEachPart([6, 20], [18, 20]));
    const weakReader = onRoadmap(400, 600, inEachPart([18, 20], [6, 20]));
    expect(partsIn(planFor(weakListener, 50))).toEqual([3, 4, 2]);
    expect(partsIn(planFor(weakReader, 50))).toEqual([7, 5, 6]);
  });

  it('carry the plain figures that they were picked on', () => {
    const learner = onRoadmap(400, 600, { ...inEachPart([8, 10]), 7: [9, 20] });
    expect(itemsOf(learner)[0]).toMatchObject({
      part: 7,
      rank: 0,
      tally: { correct: 9, total: 20 },
    });
  });
});

describe('the vocabulary of a plan', () => {
  it('is the first two topics that are not yet passed', () => {
    const learner = signUp();
    finishVocabTopic(learner, 'v1');
    finishVocabTopic(learner, 'v2', 9);
    finishVocabTopic(learner, 'v3');
    expect(named(planFor(learner, 25).vocab)).toEqual(['v2', 'v4']);
  });

  it('is filled with the weakest passed topics when new ones run out', () => {
    const learner = signUp();
    Object.entries({ v1: 12, v2: 11, v3: 12, v4: 10, v5: 12 }).forEach(([topicId, right]) =>
      finishVocabTopic(learner, topicId, right),
    );
    expect(named(planFor(learner, 50).vocab)).toEqual(['v6', 'v4 again']);
    finishVocabTopic(learner, 'v6');
    expect(named(planFor(learner, 50).vocab)).toEqual(['v4 again', 'v2 again']);
  });
});

describe('the grammar of a plan', () => {
  it('is the unfinished topics in course order', () => {
    const learner = signUp();
    finishSubtopic(learner, 'g1a');
    finishSubtopic(learner, 'g2a');
    expect(named(planFor(learner, 50).grammar)).toEqual(['g1', 'g3']);
  });

  it('puts the topics with most failed theory quizzes first, and says how many', () => {
    const learner = signUp();
    failTheory(learner, 'g3a', 1);
    failTheory(learner, 'g5a', 2);
    expect(planFor(learner, 50).grammar).toEqual([
      { topicId: 'g5', review: false, failures: 2 },
      { topicId: 'g3', review: false, failures: 1 },
    ]);
  });

  it('brings back at most one finished topic for its failures, and only beside a new one', () => {
    const learner = signUp();
    failTheory(learner, 'g2a', 1);
    failTheory(learner, 'g3a', 2);
    finishSubtopic(learner, 'g2a');
    finishSubtopic(learner, 'g3a');
    expect(named(planFor(learner, 50).grammar)).toEqual(['g3 again', 'g1']);
    expect(named(planFor(learner, 25).grammar)).toEqual(['g1']);
  });

  it('forgets the failures from before a topic last entered a plan', () => {
    const learner = onRoadmap(400, 600);
    failTheory(learner, 'g4a', 3);
    passMilestones(learner, 1);
    expect(named(activeOf(learner).plan.grammar)).toEqual(['g4']);
    passMilestones(learner, 1);
    expect(named(activeOf(learner).plan.grammar)).toEqual(['g2', 'g3']);
  });

  it('keeps a failed topic in front when a rebuild drops the plan that held it', () => {
    const learner = signUp();
    failTheory(learner, 'g4a', 2);
    apply(learner, setBaseline, 300);
    apply(learner, setTarget, 600);
    apply(learner, setBaseline, 400);
    expect(activeOf(learner).plan.grammar).toEqual([{ topicId: 'g4', review: false, failures: 2 }]);
  });

  it('does not ask again, after a rebuild, for a review quiz that was passed', () => {
    const learner = onRoadmap(400, 700);
    failTheory(learner, 'g1a', 1);
    passMilestones(learner, 2);
    expect(named(activeOf(learner).plan.grammar)).toEqual(['g1 again', 'g3']);
    finish(learner, 'theory', 'g1a');
    apply(learner, setBaseline, 500);
    expect(itemsOf(learner).find(({ topicId }) => topicId === 'g1')).toMatchObject({
      stepsDone: 1,
      tasks: [{ refId: 'g1b' }],
    });
  });

  it('is the weakest finished topics when new ones run out', () => {
    const learner = signUp();
    Object.entries({ g1a: 10, g1b: 10, g2a: 7, g3a: 10, g4a: 4, g5a: 9 }).forEach(([id, right]) =>
      finishSubtopic(learner, id, right),
    );
    expect(named(planFor(learner, 50).grammar)).toEqual(['g4 again', 'g2 again']);
  });
});

describe('down the roadmap', () => {
  const topicsByStop = (learner) =>
    roadmapStops(learner).map(({ items }) => named(items.filter(({ topicId }) => topicId)));

  it('topics are dealt without repeats, so locked milestones have a preview', () => {
    expect(topicsByStop(onRoadmap(400, 500))).toEqual([
      ['v1', 'v2', 'g1'],
      ['v3', 'v4', 'g2'],
      ['v5', 'v6', 'g3', 'g4'],
    ]);
  });

  it('the active plan is frozen, while the previews follow the latest work', () => {
    const learner = onRoadmap(400, 450, inEachPart([9, 10], [3, 10]));
    const { plan } = activeOf(learner);
    recordAnswers(learner, inEachPart([6, 60], [60, 60]));
    finishVocabTopic(learner, 'v3');
    failTheory(learner, 'g5a', 1);
    expect(activeOf(learner).plan).toEqual(plan);
    expect(topicsByStop(learner)[1]).toEqual(['v4', 'v5', 'g5']);
  });

  it('a plan is made from the latest answers when its milestone becomes active', () => {
    const learner = onRoadmap(400, 600, inEachPart([9, 10], [3, 10]));
    expect(partsIn(activeOf(learner).plan)).toEqual([7, 5]);
    recordAnswers(learner, inEachPart([6, 60], [60, 60]));
    passMilestones(learner, 1);
    expect(partsIn(activeOf(learner).plan)).toEqual([3, 4]);
  });

  it('from 10 to 990, failing each checkpoint once, no section is empty and no way is shut', () => {
    const learner = onRoadmap(10, 990);
    times(21, () => {
      const kinds = itemsOf(learner).map(({ kind }) => kind);
      expect(new Set(kinds)).toEqual(new Set(['part', 'vocab', 'grammar']));
      expect(itemsOf(learner).filter(isTicked)).toEqual([]);
      expect(workToCheckpoint(learner, ALL_WRONG).checkpoint.passed).toBe(false);
      expect(workToCheckpoint(learner).checkpoint.passed).toBe(true);
    });
    expect(levelOf(learner.state)).toBe(990);
    expect(activeMilestone(learner.state)).toBeUndefined();
  });
});
