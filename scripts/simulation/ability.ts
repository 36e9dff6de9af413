import {
  DIFFICULTIES,
  isOffered,
  questionsOf,
  type Course,
  type Question,
  type QuestionGroup,
} from '../../domain/content';
import { byPart, EXAM_QUESTIONS, partsOf, sectionOf, SECTIONS, type Part } from '../../domain/exam';
import { sumOf } from '../../domain/lists';
import type { Answers } from '../../domain/paper';
import type { LearnerModel } from './learner-models';
import type { Random } from './random';

/** In logits. */
export type Ability = Record<Part, number>;

/** Five Gauss–Hermite points, which average a smooth curve over a standard normal. */
const NORMAL_POINTS = [
  { at: -2.85697, weight: 0.011257 },
  { at: -1.355626, weight: 0.222076 },
  { at: 0, weight: 0.533334 },
  { at: 1.355626, weight: 0.222076 },
  { at: 2.85697, weight: 0.011257 },
];
const LIFT_SEARCH = { firstStep: 4, lastStep: 0.001 };

export function drawAbility({ meanAbility, spread }: LearnerModel, random: Random): Ability {
  const overall = meanAbility + random.normal(spread.learners);
  const sections = {
    listening: overall + random.normal(spread.sections),
    reading: overall + random.normal(spread.sections),
  };
  return byPart((part) => sections[sectionOf(part)] + random.normal(spread.parts));
}

export const lifted = (ability: Ability, lift: number) => byPart((part) => ability[part] + lift);

function chanceOfRight(model: LearnerModel, logit: number, part: Part, question: Question) {
  const difficulty = model.labelDifficulty[question.difficulty] + model.partDifficulty[part];
  const knows = 1 / (1 + Math.exp(model.discrimination * (difficulty - logit)));
  return knows * (1 - model.slip) + ((1 - knows) * model.guessing) / question.options.length;
}

/** The options chosen in one sitting of a set or test. */
export function answerGroups(
  model: LearnerModel,
  random: Random,
  ability: Ability,
  groups: QuestionGroup[],
) {
  const answers: Answers = {};
  const formOnTheDay = random.normal(model.spread.sittings);
  for (const { part, questions } of groups) {
    const onThisGroup = ability[part] + formOnTheDay + random.normal(model.spread.groups);
    for (const question of questions) {
      const { id, answerIndex, options } = question;
      const logit = onThisGroup + random.normal(model.spread.questions);
      const isRight = random.happens(chanceOfRight(model, logit, part, question));
      answers[id] = isRight ? answerIndex : (answerIndex + 1) % options.length;
    }
  }
  return answers;
}

function interpolate(scores: number[], raw: number) {
  const below = scores[Math.floor(raw)] ?? 0;
  return below + ((scores[Math.ceil(raw)] ?? below) - below) * (raw % 1);
}

/** What an ability is worth on the course's full tests. It uses none of the scoring under test. */
export function truthFor(model: LearnerModel, { forms, conversion }: Course) {
  const groups = forms
    .filter((form) => form.kind === 'full' && isOffered(form))
    .flatMap((form) => form.groups.filter(isOffered));
  const difficultyMix = byPart((part) => {
    const questions = questionsOf(groups.filter((group) => group.part === part));
    return DIFFICULTIES.flatMap((label) => {
      const alike = questions.filter(({ difficulty }) => difficulty === label);
      return alike[0] ? [{ example: alike[0], share: alike.length / questions.length }] : [];
    });
  });
  const noise = Math.hypot(model.spread.sittings, model.spread.groups, model.spread.questions);

  const expectedRight = (ability: Ability, part: Part) =>
    EXAM_QUESTIONS[part] *
    sumOf(difficultyMix[part], ({ example, share }) =>
      sumOf(
        NORMAL_POINTS,
        ({ at, weight }) =>
          share * weight * chanceOfRight(model, ability[part] + at * noise, part, example),
      ),
    );

  const score = (ability: Ability) =>
    sumOf(SECTIONS, (section) => {
      const raw = sumOf(partsOf(section), (part) => expectedRight(ability, part));
      return interpolate(conversion[section], raw);
    });

  return {
    score,

    /** How many of the exam's questions in a part the learner can expect to miss. */
    roomToGain: (ability: Ability, part: Part) =>
      EXAM_QUESTIONS[part] - expectedRight(ability, part),

    /** The rise in every part's ability that adds `points` to the score, found by halving. */
    liftFor(ability: Ability, points: number) {
      if (points === 0) return 0;
      const goal = score(ability) + points;
      let lift = 0;
      for (let step = LIFT_SEARCH.firstStep; step > LIFT_SEARCH.lastStep; step /= 2) {
        if (score(lifted(ability, lift + step)) <= goal) lift += step;
      }
      return lift;
    },
  };
}
