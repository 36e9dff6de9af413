import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { activeTimeMeter } from './activeTime';
import { SECOND } from './calendar';
import { times } from './lists';
import { between, check } from './testing/properties';

/** Opens a study screen at second 0, and returns the `[from, to]` seconds that are reported. */
function periodsFrom(...happenings) {
  const periods = [];
  const meter = activeTimeMeter(0, ({ from, to }) => periods.push([from / SECOND, to / SECOND]));
  for (const [what, second] of happenings) {
    if (what === 'settle') meter.settle(second * SECOND);
    else meter.notice(what, second * SECOND);
  }
  return periods;
}

describe('time on a study screen', () => {
  it('counts until the learner leaves', () => {
    expect(periodsFrom(['settle', 45])).toEqual([[0, 45]]);
  });

  it('stops two minutes after the last touch', () => {
    expect(periodsFrom(['touch', 100], ['touch', 220], ['settle', 3600])).toEqual([[0, 340]]);
  });

  it('starts again at the next touch, without the gap', () => {
    expect(periodsFrom(['touch', 600], ['settle', 630])).toEqual([
      [0, 120],
      [600, 630],
    ]);
  });

  it('runs on without a touch while audio plays, and stops just after it', () => {
    const playing = times(300, (index) => ['audio', index + 1]);
    const periods = periodsFrom(...playing, ['settle', 900]);
    expect(periods).toEqual([[0, expect.closeTo(300, -1)]]);
  });

  it('is not cut short by a clip that ends soon after a touch', () => {
    expect(periodsFrom(['touch', 10], ['audio', 11], ['settle', 900])).toEqual([[0, 130]]);
  });

  it('is each second within two minutes of a touch, once, however often it is reported', () => {
    const anySteps = fc.array(fc.tuple(fc.constantFrom('touch', 'settle'), between(0, 200)));
    const property = fc.property(anySteps, (steps) => {
      let end = 0;
      const happenings = steps.map(([what, gap]) => [what, (end += gap)]);
      const touches = [0, ...happenings.flatMap(([what, at]) => (what === 'touch' ? at : []))];
      const isActive = (second) => touches.some((at) => at <= second && second < at + 120);
      const periods = periodsFrom(...happenings, ['settle', end]);
      const reported = periods.flatMap(([from, to]) => times(to - from, (index) => from + index));
      expect(reported).toEqual(times(end, (second) => second).filter(isActive));
      expect(periods.filter(([from, to]) => to <= from)).toEqual([]);
    });
    check(property, 100);
  });
});
