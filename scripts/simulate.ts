import { runCommand } from './content/command';
import { compileCourse, formatFault } from './content/compile';
import { CONTENT_DIR } from './content/paths';
import { runCohorts } from './simulation/cohorts';
import { measure } from './simulation/figures';
import { LEARNER_MODELS } from './simulation/learner-models';
import { readOptions } from './simulation/options';
import { countMisses, formatGroup } from './simulation/report';
import { createWorld } from './simulation/world';

runCommand(() => {
  const { learners, seed, modelName } = readOptions(process.argv.slice(2));
  const { course, faults } = compileCourse(CONTENT_DIR);
  if (faults[0]) throw new Error(`The course does not compile. ${formatFault(faults[0])}`);

  console.log(`Simulating the ${modelName} learner model with seed ${seed}...`);
  const world = createWorld(course, LEARNER_MODELS[modelName], seed);
  const cohorts = runCohorts(world, learners);
  console.log(`${cohorts.steady.length} steady learners, ${cohorts.improving.length} improving.`);
  const groups = measure(world, cohorts);
  for (const group of groups) console.log(`\n${formatGroup(group)}`);

  const misses = countMisses(groups);
  console.log(misses > 0 ? `\nTargets missed: ${misses}` : '\nEvery target is met.');
  if (misses > 0) process.exitCode = 1;
});
