import { describe, expect, it } from 'vitest';
import { findById } from './catalog';
import { todaysTasks } from './dailyTasks';
import { contentAhead, contentKey, contentOfPlan, mediaOf } from './downloads';
import { distinct } from './lists';
import { COURSE } from './testing/course';
import { passMilestones, PLACEMENT, sitTest } from './testing/exams';
import { inEachPart, itemsOf, onRoadmap, signUp, waitDays } from './testing/learner';
import { finish, finishPlan, finishSubtopic, finishVocabTopic, viewWords } from './testing/study';

const weakReader = () => onRoadmap(400, 425, inEachPart([9, 10], [3, 10]));
const keysOfPlan = (learner) => contentOfPlan(itemsOf(learner)).map(contentKey);
const keysAhead = (learner) => contentAhead(learner).map(contentKey);

describe('downloading a plan', () => {
  it('fetches each of its sets, topics and lessons once', () => {
    expect(keysOfPlan(weakReader())).toEqual([
      ...['set:p7-1', 'set:p7-2', 'set:p5-1', 'set:p5-2'],
      ...['vocab:v1', 'vocab:v2', 'subtopic:g1a', 'subtopic:g1b'],
    ]);
  });

  it('leaves out what is finished', () => {
    const learner = weakReader();
    for (const id of ['p7-1', 'p5-1', 'p5-2']) finish(learner, 'set', id);
    finishVocabTopic(learner, 'v1');
    finishSubtopic(learner, 'g1a');
    expect(keysOfPlan(learner)).toEqual(['set:p7-2', 'vocab:v2', 'subtopic:g1b']);
    finishPlan(learner);
    expect(keysOfPlan(learner)).toEqual([]);
  });
});

describe('what is fetched ahead', () => {
  it("is today's work first, then the rest of the plan, with nothing twice", () => {
    const learner = weakReader();
    expect(contentAhead(learner)[0].id).toBe(todaysTasks(learner, 20).next.refId);
    expect(keysAhead(learner)).toEqual(expect.arrayContaining(keysOfPlan(learner)));
    expect(keysAhead(learner)).toEqual(distinct(keysAhead(learner)));
  });

  it('includes the words and mistakes that are due, from outside the plan too', () => {
    const learner = weakReader();
    viewWords(learner, 'v6');
    finish(learner, 'set', 'p1-8', { right: 9 });
    finishSubtopic(learner, 'g3a', 9);
    waitDays(learner, 1);
    expect(keysAhead(learner)).toEqual(
      expect.arrayContaining(['vocab:v6', 'set:p1-8', 'subtopic:g3a']),
    );
  });

  it('is the free study of a learner who has reached the target, or was placed at 990', () => {
    const [reached, placedAtTheTop] = [weakReader(), signUp()];
    passMilestones(reached, 1);
    sitTest(placedAtTheTop, PLACEMENT);
    for (const learner of [reached, placedAtTheTop]) {
      expect(contentAhead(learner)[0].id).toBe(todaysTasks(learner, 20).next.refId);
    }
  });

  it('is nothing before Home opens, or once access has lapsed', () => {
    const lapsed = weakReader();
    waitDays(lapsed, 365);
    expect(contentAhead(lapsed)).toEqual([]);
    expect(contentAhead(signUp())).toEqual([]);
  });
});

describe('the media to fetch', () => {
  it('for a set are the clip and the picture of each group', () => {
    expect(mediaOf(findById(COURSE.sets, 'p1-1'))).toHaveLength(20);
    expect(mediaOf(findById(COURSE.sets, 'p3-1'))).toEqual(
      [1, 4, 7, 10].map((number) => `p3-1-q${number}.mp3`),
    );
  });

  it("for a topic are each word's picture, pronunciation, example and family examples", () => {
    const media = mediaOf(COURSE.vocabTopics[0]);
    const ofLastWord = ['v1-w12.png', 'v1-w12.mp3', 'v1-w12-example.mp3', 'v1-w12ly-example.mp3'];
    expect(media).toHaveLength(12 * 4);
    expect(media).toEqual(expect.arrayContaining(ofLastWord));
  });

  it('are none for a reading set, a lesson or an article', () => {
    const [subtopic] = COURSE.grammarTopics[0].subtopics;
    const contents = [findById(COURSE.sets, 'p7-1'), subtopic, COURSE.articles[0]];
    expect(contents.flatMap(mediaOf)).toEqual([]);
  });
});
