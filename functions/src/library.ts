import type { Content, ContentKind, ContentRef } from '@/domain/api';
import type { Attempt } from '@/domain/attempts';
import { findById, outlineCourse, type ServerConfig } from '@/domain/catalog';
import { questionsOf, type Course } from '@/domain/content';
import type { GradedEvent, StudyEvent } from '@/domain/events';
import { gradeAnswer, isWordActivity, type AnswerSource } from '@/domain/grading';
import { digest } from './records';

const ownersOf = <Owner>(owners: Owner[], itemsOf: (owner: Owner) => { id: string }[]) =>
  owners.flatMap((owner) => itemsOf(owner).map(({ id }) => [id, owner] as const));

export type Library = ReturnType<typeof openLibrary>;

/** The compiled course, indexed once for each server instance. */
export function openLibrary(course: Course, config: ServerConfig) {
  const subtopics = course.grammarTopics.flatMap((topic) => topic.subtopics);
  const topicOfWord = new Map(ownersOf(course.vocabTopics, ({ words }) => words));
  // Timed tests are left out, so that syncing a guess cannot reveal one of their keys.
  const sourceOfQuestion = new Map<string, AnswerSource>([
    ...ownersOf(course.sets, ({ groups }) => questionsOf(groups)),
    ...ownersOf(subtopics, ({ theory, practice }) => [...theory, ...practice]),
  ]);
  const entries = course.vocabTopics.flatMap(({ id: topicId, words, retired }) =>
    retired
      ? []
      : words.map(({ id, headword, pos, meaning }) => ({ id, headword, pos, meaning, topicId })),
  );
  const shelves: Record<ContentKind, Content[]> = {
    set: course.sets,
    vocab: course.vocabTopics,
    subtopic: subtopics,
    article: course.articles,
    wordIndex: [{ id: 'all', entries }],
  };

  return {
    catalog: outlineCourse(course, config, digest(course.version + JSON.stringify(config))),
    forms: course.forms,

    find: ({ kind, id }: ContentRef) => findById(shelves[kind], id),

    /** The questions that an attempt was given, even if they have been retired since. */
    groupsOf: ({ formId, questionIds }: Attempt) =>
      (findById(course.forms, formId)?.groups ?? [])
        .map((group) => ({
          ...group,
          questions: group.questions.filter(({ id }) => questionIds.includes(id)),
        }))
        .filter(({ questions }) => questions.length > 0),

    /** Null if the event names something that the course does not have. */
    grade(event: StudyEvent): GradedEvent | null {
      switch (event.type) {
        case 'answer': {
          const sources = isWordActivity(event.activity) ? topicOfWord : sourceOfQuestion;
          const source = sources.get(event.itemId);
          const grade = source && gradeAnswer(event, source);
          return grade ? { ...event, ...grade } : null;
        }
        case 'wordViewed':
          return topicOfWord.get(event.wordId)?.id === event.topicId ? event : null;
        case 'lessonRead':
          return findById(subtopics, event.subtopicId) ? event : null;
        case 'timeStudied':
          return event;
      }
    },
  };
}
