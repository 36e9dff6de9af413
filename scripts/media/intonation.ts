const LEAD_IN = /^((and|but|so|then|well|at|by|for|from|in|on|to|with|since|about) )+/;
const OPEN_QUESTION = /^(who|whom|whose|what|when|where|which|why|how)\b/;
const AUXILIARY =
  /^(am|can|can't|won't|may|shall|(is|are|was|were|do|does|did|has|have|had|will|would|could|should|must)(n't)?)\b/;

/** Yes/no and tag questions end on a rising pitch; wh- and either/or questions fall. */
export function rises(sentence: string) {
  if (!/\?["”]?$/.test(sentence) || / or /.test(sentence)) return false;
  const asking = sentence
    .toLowerCase()
    .split(/[,;:] /)
    .map((clause) => clause.replace(LEAD_IN, ''))
    .findLast((clause) => OPEN_QUESTION.test(clause) || AUXILIARY.test(clause));
  return !OPEN_QUESTION.test(asking ?? '');
}
