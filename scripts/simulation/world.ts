import type { Course } from '../../domain/content';
import { SERVER_CONFIG } from '../../functions/src/config';
import { openLibrary } from '../../functions/src/library';
import { truthFor } from './ability';
import type { LearnerModel } from './learner-models';
import { seededRandom } from './random';

export type World = ReturnType<typeof createWorld>;

/** What all the learners of one run share. */
export const createWorld = (course: Course, model: LearnerModel, seed: number) => ({
  model,
  library: openLibrary(course, SERVER_CONFIG),
  truth: truthFor(model, course),
  random: seededRandom(seed),
});
