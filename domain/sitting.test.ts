import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MINUTE, SECOND } from './calendar';
import { sumOf } from './lists';
import { advanceSitting, msLeftIn, NEW_SITTING, pagesOfSection } from './sitting';
import { FULL_TEST, paperFor, PLACEMENT } from './testing/exams';
import { between, check } from './testing/properties';

const { paper: SHORT_PAPER } = paperFor(PLACEMENT);
const { paper: FULL_PAPER } = paperFor(FULL_TEST);
const NOW = SHORT_PAPER.startedAt + 30 * MINUTE;

const choose = (questionId, option) => ({ type: 'choose', questionId, option });
const flag = (questionId) => ({ type: 'flag', questionId });
const turn = (page) => ({ type: 'turn', page });
const spend = (ms) => ({ type: 'spend', ms });
const hear = (position) => ({ type: 'hear', groupId: 'talk', position });
const endSection = (section) => ({ type: 'endSection', section });

const sit = (paper, actions, from = NEW_SITTING, now = NOW) =>
  actions.reduce((sitting, action) => advanceSitting(paper, sitting, action, now), from);

const anyQuestion = fc.constantFrom('q1', 'q2', 'q3');
const anyActions = fc.array(
  fc.oneof(
    fc.tuple(anyQuestion, between(0, 3)).map(([id, option]) => choose(id, option)),
    anyQuestion.map(flag),
    between(0, 20).map(turn),
    between(0, 30 * MINUTE).map(spend),
    fc.constantFrom(3, 8, 'ended').map(hear),
    between(0, 1).map(endSection),
  ),
);

describe('during a test', () => {
  it('an answer can be changed, and a flag taken off again', () => {
    const answers = [choose('q1', 2), choose('q2', 1), choose('q1', 0)];
    const sitting = sit(SHORT_PAPER, [...answers, flag('q1'), flag('q2'), flag('q1'), turn(11)]);
    expect(sitting).toMatchObject({ answers: { q1: 0, q2: 1 }, flagged: ['q2'], page: 11 });
  });

  it('the clock counts down from 20:00 by the time spent, in however many ticks', () => {
    check(
      fc.property(fc.array(between(0, 5 * MINUTE)), (ticks) => {
        const sitting = sit(SHORT_PAPER, ticks.map(spend));
        const left = Math.max(0, 20 * MINUTE - sumOf(ticks, (ms) => ms));
        expect(msLeftIn(SHORT_PAPER, sitting)).toBe(left);
        expect(sitting.finishedAt).toBe(left > 0 ? null : NOW);
      }),
    );
  });

  it('a clip goes on from where it was, and never back', () => {
    expect(sit(SHORT_PAPER, [hear(3), hear(9)]).clips).toEqual({ talk: 9 });
    expect(sit(SHORT_PAPER, [hear(9), hear(1)]).clips).toEqual({ talk: 9 });
  });

  it('a clip that has ended does not play again', () => {
    expect(sit(SHORT_PAPER, [hear(9), hear('ended'), hear(1)]).clips).toEqual({ talk: 'ended' });
  });

  it('a kill at any moment loses no answer, flag, position or time', () => {
    check(
      fc.property(anyActions, anyActions, (before, after) => {
        const restored = JSON.parse(JSON.stringify(sit(FULL_PAPER, before)));
        expect(sit(FULL_PAPER, after, restored)).toEqual(sit(FULL_PAPER, [...before, ...after]));
      }),
    );
  });
});

describe('the paper is frozen', () => {
  it('at zero, with every answer given', () => {
    const lastSecond = [choose('q1', 2), spend(20 * MINUTE - SECOND), choose('q2', 0)];
    expect(sit(SHORT_PAPER, lastSecond).finishedAt).toBeNull();
    expect(sit(SHORT_PAPER, [...lastSecond, spend(SECOND)])).toMatchObject({
      finishedAt: NOW,
      answers: { q1: 2, q2: 0 },
    });
  });

  it('by submitting, after which nothing changes it', () => {
    const frozen = sit(SHORT_PAPER, [choose('q1', 2), endSection(0)]);
    expect(frozen.finishedAt).toBe(NOW);
    check(
      fc.property(anyActions, (actions) => {
        expect(sit(SHORT_PAPER, actions, frozen, NOW + MINUTE)).toEqual(frozen);
      }),
    );
  });
});

describe('in a full test', () => {
  it.each([
    ['runs out', [spend(46 * MINUTE)]],
    ['is ended early', [spend(MINUTE), endSection(0)]],
    ['is ended with a double tap', [endSection(0), endSection(0)]],
  ])('reading opens with all of its 75 minutes when listening %s', (_, ending) => {
    const sitting = sit(FULL_PAPER, [choose('q1', 2), turn(30), ...ending]);
    expect(sitting).toMatchObject({ section: 1, page: 0, answers: { q1: 2 }, finishedAt: null });
    expect(msLeftIn(FULL_PAPER, sitting)).toBe(75 * MINUTE);
  });

  it('the end of reading is the end of the test', () => {
    expect(sit(FULL_PAPER, [spend(45 * MINUTE), spend(75 * MINUTE)]).finishedAt).toBe(NOW);
  });

  it('listening has questions 1 to 100, and reading 101 to 200', () => {
    const numbersIn = (section) => {
      const pages = pagesOfSection(FULL_PAPER, section);
      return [pages[0].number, pages.at(-1).number + pages.at(-1).questions.length - 1];
    };
    expect([0, 1].flatMap(numbersIn)).toEqual([1, 100, 101, 200]);
  });
});
