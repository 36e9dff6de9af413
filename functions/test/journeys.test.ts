import { describe, expect, it } from 'vitest';
import { hasAccess } from '@/domain/access';
import { liveEstimate } from '@/domain/accuracy';
import { DAY } from '@/domain/calendar';
import { questionsOf } from '@/domain/content';
import { todaysTasks } from '@/domain/dailyTasks';
import { sectionOf } from '@/domain/exam';
import { pendingCreditDays } from '@/domain/idleCredit';
import { todayOf } from '@/domain/learner';
import { times } from '@/domain/lists';
import { completionOf, planItems } from '@/domain/planProgress';
import { activeMilestone, levelOf } from '@/domain/roadmap';
import { activeMsOn } from '@/domain/studyDays';
import { ability } from '@/scripts/learners/answers';
import { STORIES } from '@/scripts/learners/stories';
import {
  atCheckpoint,
  CHECKPOINT,
  costOf,
  filledIn,
  groupsOn,
  inVietnam,
  outcomeOf,
  PLACEMENT,
  signUp,
  withRoadmap,
} from './testing/learners';

const scoresOf = ({ state: { summary } }) => [
  summary.milestones[0].fromScore,
  ...summary.milestones.map(({ toScore }) => toScore),
];

const planOf = (learner) => planItems(learner, activeMilestone(learner.state).plan);

const questionIds = (groups) => questionsOf(groups).map(({ id }) => id);

/** 8 of 20 in listening and 10 of 20 in reading convert to 180 and 220. */
function placeAt400(learner) {
  const left = { listening: 8, reading: 10 };
  return learner.sit(PLACEMENT, (part) => left[sectionOf(part)]-- > 0);
}

describe('a target', () => {
  it('needs a baseline', async () => {
    expect(await outcomeOf((await signUp()).setTarget(500))).toBe('baseline-missing');
  });

  it('after a skipped placement gives a roadmap from an estimated 300', async () => {
    const learner = await withRoadmap();
    expect(learner.state.summary.baseline).toEqual({ score: 300, estimated: true });
    expect(scoresOf(learner)).toEqual([300, 325, 350, 400, 450, 500]);
  });

  it('is kept when a later placement replaces the estimate, which no skip brings back', async () => {
    const learner = await withRoadmap();
    await placeAt400(learner);
    await learner.call('skipPlacement', null);
    expect(learner.state.summary.baseline).toEqual({ score: 400, estimated: false });
    expect(scoresOf(learner)).toEqual([400, 425, 450, 500]);
  });

  it.each([
    [500.5, 'target-not-whole'],
    [5, 'target-out-of-range'],
    [995, 'target-out-of-range'],
    [502, 'target-not-step'],
    [300, 'target-not-above-level'],
  ])('of %d is refused as %s, and nothing is saved', async (target, reason) => {
    const learner = await withRoadmap();
    expect(await costOf(learner, () => outcomeOf(learner.setTarget(target)))).toMatchObject({
      value: reason,
      writes: 0,
    });
  });

  it('sent again does not undo a newer one', async () => {
    const learner = await withRoadmap();
    const save = () => learner.call('setTarget', { changeId: 'change-1', target: 600 });
    await save();
    await learner.setTarget(400);
    expect(await costOf(learner, save)).toMatchObject({ writes: 0 });
    expect(scoresOf(learner)).toEqual([300, 325, 350, 400]);
  });

  it('can change without losing the active milestone or its work', async () => {
    const learner = await atCheckpoint();
    const active = activeMilestone(learner.state);
    await learner.setTarget(800);
    expect(activeMilestone(learner.state)).toEqual(active);
    expect(await outcomeOf(learner.call('startTest', CHECKPOINT))).toBe('accepted');
  });
});

describe('the real course', () => {
  it('leads from 10 to 990 in 21 milestones, with no empty section and no dead end', async () => {
    const learner = await signUp();
    await learner.renew('access-180');
    await learner.sit(PLACEMENT, ability(0));
    await learner.setTarget(990);
    const { milestones } = learner.state.summary;
    expect(levelOf(learner.state)).toBe(10);
    expect(milestones).toHaveLength(21);

    for (const { toScore } of milestones) {
      const items = planOf(learner);
      expect(new Set(items.map(({ kind }) => kind))).toEqual(new Set(['part', 'vocab', 'grammar']));
      expect(items.filter(({ tasks }) => tasks.length === 0)).toEqual([]);
      await learner.finishPlan(ability(0.7));
      const { checkpoint } = await learner.sit(CHECKPOINT);
      expect(checkpoint).toMatchObject({ goal: toScore, passed: true });
    }
    expect(levelOf(learner.state)).toBe(990);
    expect(activeMilestone(learner.state)).toBeUndefined();
    expect(todaysTasks(learner, 20).next).toBeDefined();
  });

  it('asks nothing whose key was seen from 400 to 650, failing each checkpoint once', async () => {
    const learner = await signUp();
    const keysSeen = new Set();
    const review = ({ attemptId }) =>
      learner.call('review', { attemptId }).then(({ groups }) => {
        for (const id of questionIds(groups)) keysSeen.add(id);
      });
    await review(await placeAt400(learner));
    await learner.setTarget(650);

    for (const goal of [425, 450, 500, 550, 600, 650]) {
      for (const passed of [false, true]) {
        await learner.finishPlan(ability(0.7));
        const paper = await learner.call('startTest', CHECKPOINT);
        expect(questionIds(groupsOn(paper)).filter((id) => keysSeen.has(id))).toEqual([]);
        const result = await learner.call(
          'submitTest',
          filledIn(learner, paper, passed ? 0.9 : 0.3),
        );
        expect(result.checkpoint).toMatchObject({ goal, passed });
        await outcomeOf(review(paper));
      }
    }
    expect(keysSeen.size).toBe(40 + 6 * 60);
  });
});

describe('the demo learner', () => {
  function isMidPlan(learner, weak, strong) {
    const items = planOf(learner);
    expect(liveEstimate(learner)[weak]).toBeLessThan(liveEstimate(learner)[strong] - 100);
    expect(items.flatMap(({ part }) => (part ? sectionOf(part) : []))).toEqual([weak, weak]);
    expect(completionOf(items)).toBeGreaterThan(0);
    expect(completionOf(items)).toBeLessThan(100);
  }

  const ENDINGS = {
    'weak-listening': (learner) => isMidPlan(learner, 'listening', 'reading'),
    'weak-reading': (learner) => isMidPlan(learner, 'reading', 'listening'),
    async 'checkpoint-ready'(learner) {
      expect(await outcomeOf(learner.call('startTest', CHECKPOINT))).toBe('accepted');
    },
    'one-month'(learner) {
      const month = times(30, (back) => activeMsOn(learner.state, todayOf(learner) - 1 - back));
      expect(month).not.toContain(0);
      expect(liveEstimate(learner).total).toBeGreaterThan(learner.state.summary.baseline.score);
      expect(activeMilestone(learner.state)).toBeDefined();
    },
    async expired(learner) {
      expect(pendingCreditDays(learner)).toBe(8);
      expect((await learner.renew('access-30')).expiresAt).toBe(learner.now + 38 * DAY);
    },
  };

  it.each(Object.entries(STORIES))('"%s" ends as the name says', async (name, story) => {
    const today = inVietnam('2027-03-01T12:00');
    const learner = await signUp({ now: today - story.daysAgo * DAY });
    await story.play(learner);
    expect(learner.now).toBeLessThan(inVietnam('2027-03-01T00:00'));
    learner.now = today;
    await learner.openApp();
    expect(hasAccess(learner)).toBe(name !== 'expired');
    await ENDINGS[name](learner);
  });
});
