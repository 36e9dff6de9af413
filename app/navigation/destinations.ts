import { findById, findSubtopic } from '@/domain/catalog';
import type { Learner } from '@/domain/learner';
import { setForSkill, type WeakSkill } from '@/domain/mistakes';
import type { TestChoice } from '@/domain/paper';
import type { PlanItem } from '@/domain/planProgress';
import { grammarStepStates, vocabQuizState } from '@/domain/progress';
import type { Task } from '@/domain/state';
import type { Destination } from './routes';

/** A task that is still locked leads to the step that unlocks it. */
export function destinationOf({ state, catalog }: Learner, task: Task): Destination {
  switch (task.kind) {
    case 'set':
      return ['PracticeSet', { setId: task.refId }];
    case 'mid':
    case 'end': {
      const topicId = task.refId;
      const topic = findById(catalog.vocabTopics, topicId);
      const open = topic && vocabQuizState(state, topic, task.kind) !== 'locked';
      return open ? ['VocabQuiz', { topicId, quiz: task.kind }] : ['VocabTopic', { topicId }];
    }
    case 'theory':
    case 'practice': {
      const subtopic = { subtopicId: task.refId };
      const steps = grammarStepStates(state, task.refId);
      if (steps.theory === 'locked') return ['Lesson', subtopic];
      const toPractice = task.kind === 'practice' && steps.practice !== 'locked';
      return [toPractice ? 'GrammarPractice' : 'TheoryQuiz', subtopic];
    }
    case 'wordReview':
      return ['WordReview', undefined];
    case 'mistakes':
      return ['MistakeReview', undefined];
    case 'checkpoint':
      return ['Checkpoint', undefined];
  }
}

export function destinationOfItem(learner: Learner, item: PlanItem): Destination {
  if ('topicId' in item) {
    return [item.kind === 'vocab' ? 'VocabTopic' : 'GrammarTopic', { topicId: item.topicId }];
  }
  const [task] = item.tasks;
  return task ? destinationOf(learner, task) : ['Part', { part: String(item.part) }];
}

export function practiceFor(learner: Learner, { part, skill }: WeakSkill): Destination {
  if (findSubtopic(learner.catalog, skill)) return ['Subtopic', { subtopicId: skill }];
  const set = part && setForSkill(learner, skill, part);
  return set ? ['PracticeSet', { setId: set.id }] : ['Parts', undefined];
}

export function introOf(test: TestChoice): Destination {
  if ('formId' in test) return ['BankTest', { formId: test.formId }];
  return [test.kind === 'placement' ? 'Placement' : 'Checkpoint', undefined];
}
