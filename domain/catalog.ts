import { isOffered, questionsOf, type Course, type Localized, type VocabTopic } from './content';
import type { Part } from './exam';
import type { ConversionTable } from './scoring';

export interface Product {
  id: string;
  title: Localized;
  priceVnd: number;
  periodDays: number;
}

export interface ServerConfig {
  trialDays: number;
  setsPerPart: { smallStep: number; largeStep: number };
  /** In rising order of days. */
  streakTiers: { days: number; points: number }[];
  dailyPriceVnd: number;
  products: Product[];
}

export interface SetOutline {
  id: string;
  part: Part;
  /** Its place among its part's sets, from 1. */
  number: number;
  /** One for each question. */
  skills: string[];
}

export interface Titled {
  id: string;
  title: Localized;
}

export interface VocabOutline extends Titled {
  wordCount: number;
}

export interface GrammarOutline extends Titled {
  subtopics: Titled[];
}

/** What the rules need to know about the course and the server. It holds nothing that is paid for. */
export interface Catalog {
  version: string;
  config: ServerConfig;
  conversion: ConversionTable;
  sets: SetOutline[];
  vocabTopics: VocabOutline[];
  grammarTopics: GrammarOutline[];
  /** Questions of practice sets that are no longer asked. */
  retiredQuestionIds: string[];
  fullTestIds: string[];
  articles: (Titled & { part: Part })[];
}

const titled = ({ id, title }: Titled): Titled => ({ id, title });

export const outlineOfTopic = (topic: VocabTopic): VocabOutline => ({
  ...titled(topic),
  wordCount: topic.words.length,
});

export function outlineCourse(course: Course, config: ServerConfig, version: string): Catalog {
  const sets = course.sets.filter(isOffered);
  return {
    version,
    config,
    conversion: course.conversion,
    sets: sets.map((set) => ({
      id: set.id,
      part: set.part,
      number: sets.filter(({ part }) => part === set.part).indexOf(set) + 1,
      skills: questionsOf(set.groups.filter(isOffered)).map(({ skill }) => skill),
    })),
    vocabTopics: course.vocabTopics.filter(isOffered).map(outlineOfTopic),
    grammarTopics: course.grammarTopics
      .filter(isOffered)
      .map((topic) => ({ ...titled(topic), subtopics: topic.subtopics.map(titled) })),
    retiredQuestionIds: sets
      .flatMap((set) => questionsOf(set.groups.filter((group) => group.retired)))
      .map(({ id }) => id),
    fullTestIds: course.forms
      .filter((form) => form.kind === 'full' && isOffered(form))
      .map(({ id }) => id),
    articles: course.articles.map((article) => ({ ...titled(article), part: article.part })),
  };
}

export const findById = <T extends { id: string }>(items: readonly T[], id: string) =>
  items.find((item) => item.id === id);

export const setsOfPart = (catalog: Catalog, part: Part) =>
  catalog.sets.filter((set) => set.part === part);

export const topicOfSubtopic = (catalog: Catalog, subtopicId: string) =>
  catalog.grammarTopics.find((topic) => findById(topic.subtopics, subtopicId));

export const findSubtopic = (catalog: Catalog, subtopicId: string) =>
  findById(topicOfSubtopic(catalog, subtopicId)?.subtopics ?? [], subtopicId);
