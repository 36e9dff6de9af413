import { MINUTE } from './calendar';
import { pagesOf } from './pages';
import type { Answers, Paper } from './paper';

/** A timed test in progress. It is stored on each change, so it survives a kill. */
export interface Sitting {
  section: number;
  /** Within the section. */
  page: number;
  elapsedMs: number;
  answers: Answers;
  flagged: string[];
  /** How far each group's clip has played, in seconds; it goes on from there and never back. */
  clips: Record<string, number | 'ended'>;
  /** Set when the paper is frozen, by submitting or by the clock. */
  finishedAt: number | null;
}

export type SittingAction =
  | { type: 'choose'; questionId: string; option: number }
  | { type: 'flag'; questionId: string }
  | { type: 'turn'; page: number }
  | { type: 'spend'; ms: number }
  | { type: 'hear'; groupId: string; position: number | 'ended' }
  | { type: 'endSection'; section: number };

export const NEW_SITTING: Sitting = {
  section: 0,
  page: 0,
  elapsedMs: 0,
  answers: {},
  flagged: [],
  clips: {},
  finishedAt: null,
};

export const msLeftIn = (paper: Paper, { section, elapsedMs }: Sitting) =>
  Math.max(0, (paper.sections[section]?.minutes ?? 0) * MINUTE - elapsedMs);

/** The pages of one section, numbered through the whole paper. */
export const pagesOfSection = (paper: Paper, section: number) =>
  pagesOf(paper.sections.flatMap(({ groups }) => groups)).filter(({ group }) =>
    paper.sections[section]?.groups.includes(group),
  );

function endSection(paper: Paper, sitting: Sitting, now: number): Sitting {
  const section = sitting.section + 1;
  return section < paper.sections.length
    ? { ...sitting, section, page: 0, elapsedMs: 0 }
    : { ...sitting, finishedAt: now };
}

export function advanceSitting(
  paper: Paper,
  sitting: Sitting,
  action: SittingAction,
  now: number,
): Sitting {
  if (sitting.finishedAt !== null) return sitting;
  switch (action.type) {
    case 'choose':
      return { ...sitting, answers: { ...sitting.answers, [action.questionId]: action.option } };
    case 'flag': {
      const others = sitting.flagged.filter((id) => id !== action.questionId);
      const wasFlagged = others.length < sitting.flagged.length;
      return { ...sitting, flagged: wasFlagged ? others : [...others, action.questionId] };
    }
    case 'turn':
      return { ...sitting, page: action.page };
    case 'hear': {
      const { groupId, position } = action;
      const reached = sitting.clips[groupId] ?? 0;
      if (reached === 'ended' || (position !== 'ended' && position < reached)) return sitting;
      return { ...sitting, clips: { ...sitting.clips, [groupId]: position } };
    }
    case 'spend': {
      const later = { ...sitting, elapsedMs: sitting.elapsedMs + action.ms };
      return msLeftIn(paper, later) > 0 ? later : endSection(paper, later, now);
    }
    case 'endSection':
      // A double tap must not end the next section too.
      return action.section === sitting.section ? endSection(paper, sitting, now) : sitting;
  }
}
