import { EXAM_QUESTIONS, PARTS, type Part } from '../../domain/exam';
import { sortedBy, sumOf } from '../../domain/lists';
import type { Journey } from './journey';
import type { World } from './world';

/** The exam questions' worth of true room to gain that the first plan's parts leave out. */
export function roomLost({ truth }: World, journey: Journey) {
  const { startingAbility, placement, firstPlanParts } = journey;
  const trueRoom = (part: Part) => truth.roomToGain(startingAbility, part);
  const unsmoothedRoom = (part: Part) => {
    const { correct, total } = placement.tallies[part];
    return ((total - correct) * EXAM_QUESTIONS[part]) / total;
  };
  // As many parts as the plan has, with its tie-break, so that only the smoothing differs.
  const pickBy = (room: (part: Part) => number) =>
    sortedBy(
      PARTS,
      (part) => -room(part),
      (part) => -EXAM_QUESTIONS[part],
    ).slice(0, firstPlanParts.length);
  const lostBy = (parts: Part[]) => sumOf(pickBy(trueRoom), trueRoom) - sumOf(parts, trueRoom);
  return { smoothed: lostBy(firstPlanParts), unsmoothed: lostBy(pickBy(unsmoothedRoom)) };
}
