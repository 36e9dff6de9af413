import { hasAccess } from './access';
import type { Content, ContentRef } from './api';
import type { MediaPath, PaperGroup } from './content';
import { mistakesToReview, tasksOfDay, wordsToReview } from './dailyTasks';
import { todayOf, type Learner } from './learner';
import type { Mistake } from './mistakes';
import { planItems, type PlanItem } from './planProgress';
import { activeMilestone, stageOf } from './roadmap';
import type { Task } from './state';

const CONTENT_KINDS = {
  set: 'set',
  mid: 'vocab',
  end: 'vocab',
  theory: 'subtopic',
  practice: 'subtopic',
} as const;

const contentOfTasks = (tasks: Task[]): ContentRef[] =>
  tasks.flatMap((task) =>
    'refId' in task ? { kind: CONTENT_KINDS[task.kind], id: task.refId } : [],
  );

export const contentKey = ({ kind, id }: ContentRef) => `${kind}:${id}`;

export const distinctRefs = <Ref extends ContentRef>(refs: Ref[]) => [
  ...new Map(refs.map((ref) => [contentKey(ref), ref])).values(),
];

export const mediaOfGroups = (groups: PaperGroup[]): MediaPath[] =>
  groups.flatMap(({ audio, image }) => [audio ?? [], image ?? []].flat());

export function mediaOf(content: Content): MediaPath[] {
  if ('groups' in content) return mediaOfGroups(content.groups);
  if (!('words' in content)) return [];
  return content.words.flatMap(({ image, audio, example, family }) => [
    image,
    audio,
    example.audio,
    ...family.map((member) => member.example.audio),
  ]);
}

/** Everything that a plan's unfinished items need. */
export const contentOfPlan = (items: PlanItem[]) =>
  distinctRefs(contentOfTasks(items.flatMap(({ tasks }) => tasks)));

export const contentOfWords = (words: { topicId: string }[]) =>
  distinctRefs(words.map(({ topicId }) => ({ kind: 'vocab', id: topicId }) as const));

export const contentOfMistakes = (mistakes: Mistake[]) =>
  distinctRefs(
    mistakes.map(({ part, refId }) => ({ kind: part ? 'set' : 'subtopic', id: refId }) as const),
  );

/** Today's tasks and reviews, and the rest of the active plan. */
export function contentAhead(learner: Learner) {
  if (!hasAccess(learner) || stageOf(learner.state) !== 'study') return [];
  const plan = activeMilestone(learner.state)?.plan;
  return distinctRefs([
    ...contentOfTasks(tasksOfDay(learner, todayOf(learner)).tasks),
    ...contentOfWords(wordsToReview(learner)),
    ...contentOfMistakes(mistakesToReview(learner)),
    ...contentOfPlan(plan ? planItems(learner, plan) : []),
  ]);
}
