import type { Question } from '../../domain/content';
import { byPart, type Part } from '../../domain/exam';

/** An item-response model. Abilities and difficulties are in logits. */
export interface LearnerModel {
  meanAbility: number;
  /** Standard deviations. */
  spread: {
    learners: number;
    sections: number;
    parts: number;
    /** Good and bad days, which move a whole set or test. */
    sittings: number;
    /** A clip or text that suits the learner, or does not, moves all its questions. */
    groups: number;
    /** How far a question's real difficulty is from its label. */
    questions: number;
  };
  labelDifficulty: Record<Question['difficulty'], number>;
  partDifficulty: Record<Part, number>;
  discrimination: number;
  /** A guess's success as a share of blind chance; under 1, the distractors lure. */
  guessing: number;
  /** The chance of missing a question that the learner knows. */
  slip: number;
}

/** Half of these learners start at 300 to 500, and their two sections correlate at about 0.8. */
const typical: LearnerModel = {
  meanAbility: -1,
  spread: { learners: 1, sections: 0.4, parts: 0.4, sittings: 0, groups: 0.5, questions: 0.5 },
  // An 800-level learner knows the answer to about half of the hard questions.
  labelDifficulty: { easy: -1.2, medium: 0, hard: 1.2 },
  partDifficulty: byPart(() => 0),
  discrimination: 1,
  guessing: 1,
  slip: 0,
};

/** Lopsided learners with good and bad days, who all find the long parts harder. */
const uneven: LearnerModel = {
  ...typical,
  spread: { learners: 1, sections: 0.6, parts: 0.6, sittings: 0.15, groups: 0.6, questions: 0.8 },
  partDifficulty: { 1: -0.8, 2: -0.3, 3: 0.1, 4: 0.3, 5: -0.3, 6: 0, 7: 0.2 },
};

/** Learners from all over the scale, on sharper questions with luring distractors. */
const wide: LearnerModel = {
  ...typical,
  meanAbility: 0,
  spread: { learners: 1.2, sections: 0.3, parts: 0.25, sittings: 0, groups: 0.2, questions: 0.4 },
  labelDifficulty: { easy: -0.8, medium: 0, hard: 0.8 },
  discrimination: 1.5,
  guessing: 0.7,
  slip: 0.03,
};

/** These are assumptions. Change one when real answers show it wrong, never to meet a target. */
export const LEARNER_MODELS = { typical, uneven, wide };
