import { parseArgs } from 'node:util';
import { LEARNER_MODELS } from './learner-models';

const isModelName = (name: string): name is keyof typeof LEARNER_MODELS =>
  Object.hasOwn(LEARNER_MODELS, name);

function positiveWhole(option: string, text: string) {
  if (!/^[1-9]\d*$/.test(text)) throw new Error(`--${option} must be a whole number above zero.`);
  return Number(text);
}

export function readOptions(args: string[]) {
  const { values } = parseArgs({
    args,
    options: {
      learners: { type: 'string', default: '2000' },
      seed: { type: 'string', default: '1' },
      model: { type: 'string', default: 'typical' },
    },
  });
  if (!isModelName(values.model)) {
    throw new Error(`--model must be one of: ${Object.keys(LEARNER_MODELS).join(', ')}.`);
  }
  return {
    learners: positiveWhole('learners', values.learners),
    seed: positiveWhole('seed', values.seed),
    modelName: values.model,
  };
}
