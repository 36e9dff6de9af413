import { times } from '../../domain/lists';
import { drawAbility, type Ability } from './ability';
import { MILESTONES, travel } from './journey';
import type { World } from './world';

export const GAIN_PER_MILESTONE = 50;
/** Under every model's ceiling, so that each improving learner makes the whole gain. */
const HIGHEST_FINAL_SCORE = 940;
/** The lag is large beside its sampling error, so it needs fewer learners. */
const IMPROVING_PER_STEADY = 0.25;

export type Cohorts = ReturnType<typeof runCohorts>;

function drawWithRoomToImprove({ model, random, truth }: World): Ability {
  for (;;) {
    const ability = drawAbility(model, random);
    const finalScore = truth.score(ability) + MILESTONES * GAIN_PER_MILESTONE;
    if (finalScore <= HIGHEST_FINAL_SCORE) return ability;
  }
}

/** `size` learners whose ability holds still, and some more who improve as they study. */
export const runCohorts = (world: World, size: number) => ({
  steady: times(size, () => travel(world, drawAbility(world.model, world.random), 0)),
  improving: times(Math.ceil(size * IMPROVING_PER_STEADY), () =>
    travel(world, drawWithRoomToImprove(world), GAIN_PER_MILESTONE),
  ),
});
