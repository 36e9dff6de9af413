import { partsByRoomToGain, recentTallies } from './accuracy';
import type { GrammarOutline, Titled } from './catalog';
import type { Part } from './exam';
import type { Learner } from './learner';
import { sortedBy, sumOf } from './lists';
import { isGrammarTopicDone, isVocabTopicDone } from './progress';
import { SMALL_STEP } from './roadmap';
import { poolTallies } from './scoring';
import type { LearnerState, Outcome, Plan, PlanTopic, ScoreRange } from './state';

const DEFAULT_PARTS: Part[] = [5, 7, 2];
const VOCAB_TOPICS_PER_PLAN = 2;
const PLAN_SIZES = {
  smallStep: { parts: 2, grammarTopics: 1 },
  largeStep: { parts: 3, grammarTopics: 2 },
};

interface Standing {
  finished: boolean;
  failures: number;
  outcomes: (Outcome | undefined)[];
}

/** Unfinished topics by failures and course order, then finished ones, weakest and stalest first. */
function stackDeck<T extends Titled>(topics: T[], standingOf: (topic: T) => Standing): PlanTopic[] {
  const cards = topics.map((topic) => ({ topicId: topic.id, ...standingOf(topic) }));
  const meanOnceFinished =
    (field: keyof Outcome) =>
    ({ finished, outcomes }: Standing) =>
      finished ? sumOf(outcomes, (outcome) => outcome?.[field] ?? 0) / outcomes.length : 0;
  return sortedBy(
    cards,
    ({ finished }) => Number(finished),
    ({ failures }) => -failures,
    meanOnceFinished('latestPct'),
    meanOnceFinished('finishedStep'),
  ).map(({ topicId, finished, failures }) => ({ topicId, review: finished, failures }));
}

/** Dealt topics go to the bottom of the deck, to return as review once the rest have run out. */
function deal(deck: PlanTopic[], hand: PlanTopic[]) {
  for (const card of hand) {
    deck.splice(deck.indexOf(card), 1);
    deck.push({ topicId: card.topicId, review: true, failures: 0 });
  }
  return hand;
}

function grammarHand(deck: PlanTopic[], size: number) {
  const hand = deck.slice(0, size);
  const shaky = deck.find((card) => card.review && card.failures > 0);
  const displaced = hand.at(-1);
  // A finished topic with failures may take the last place, but never the only one.
  if (
    size > 1 &&
    shaky &&
    displaced &&
    !hand.includes(shaky) &&
    shaky.failures > displaced.failures
  ) {
    hand[hand.length - 1] = shaky;
  }
  return sortedBy(hand, ({ failures }) => -failures);
}

const grammarStanding = (state: LearnerState, topic: GrammarOutline): Standing => ({
  finished: isGrammarTopicDone(state, topic),
  failures: state.grammar.failures[topic.id] ?? 0,
  outcomes: topic.subtopics.flatMap(({ id }) => [
    state.grammar.theory[id],
    state.grammar.practice[id],
  ]),
});

/** Returns a function that deals the plans of successive milestones, following `activePlan`. */
export function planDealer({ state, catalog }: Learner, activePlan?: Plan) {
  const tallies = recentTallies(state);
  const rankedParts = poolTallies(tallies).total > 0 ? partsByRoomToGain(tallies) : null;
  const decks = {
    vocab: stackDeck(catalog.vocabTopics, (topic) => ({
      finished: isVocabTopicDone(state, topic),
      failures: 0,
      outcomes: [state.words.mid[topic.id], state.words.end[topic.id]],
    })),
    grammar: stackDeck(catalog.grammarTopics, (topic) => grammarStanding(state, topic)),
  };
  for (const kind of ['vocab', 'grammar'] as const) {
    const inUse = activePlan?.[kind].map(({ topicId }) => topicId) ?? [];
    deal(
      decks[kind],
      decks[kind].filter(({ topicId }) => inUse.includes(topicId)),
    );
  }

  return ({ fromScore, toScore }: ScoreRange): Plan => {
    const stepSize = toScore - fromScore <= SMALL_STEP ? 'smallStep' : 'largeStep';
    const size = PLAN_SIZES[stepSize];
    const sets = catalog.config.setsPerPart[stepSize];
    const parts = rankedParts?.slice(0, size.parts) ?? DEFAULT_PARTS;
    return {
      step: state.summary.step,
      parts: parts.map((part) => ({ part, sets, tally: tallies[part] })),
      vocab: deal(decks.vocab, decks.vocab.slice(0, VOCAB_TOPICS_PER_PLAN)),
      grammar: deal(decks.grammar, grammarHand(decks.grammar, size.grammarTopics)),
      extraSets: [],
      failedCheckpoints: 0,
    };
  };
}
