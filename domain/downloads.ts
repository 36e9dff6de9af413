import type { Content, ContentRef } from './api';
import { findById } from './catalog';
import type { MediaPath, PaperGroup } from './content';
import type { Learner } from './learner';
import type { PlanItem } from './planProgress';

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
export function contentOfPlan({ catalog }: Learner, items: PlanItem[]): ContentRef[] {
  return items.flatMap((item): ContentRef[] => {
    if (item.tasks.length === 0) return [];
    if (item.kind === 'vocab') return [{ kind: 'vocab', id: item.topicId }];
    if (item.kind === 'grammar') {
      const subtopics = findById(catalog.grammarTopics, item.topicId)?.subtopics ?? [];
      return subtopics.map(({ id }) => ({ kind: 'subtopic', id }));
    }
    return item.tasks.flatMap((task) => ('refId' in task ? { kind: 'set', id: task.refId } : []));
  });
}
