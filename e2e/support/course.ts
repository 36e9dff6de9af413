import { questionsOf } from '@/domain/content';
import { contentIn } from '@/scripts/learners/answers';
import { realLibrary } from '@/scripts/learners/memoryServer';

const library = realLibrary();

export const { catalog } = library;
export const content = (kind, id) => contentIn(library, kind, id);

const subtopics = catalog.grammarTopics
  .flatMap((topic) => topic.subtopics)
  .map(({ id }) => content('subtopic', id));
const groups = [...library.forms, ...catalog.sets.map(({ id }) => content('set', id))].flatMap(
  (pool) => pool.groups,
);
const byId = (items) => new Map(items.map((item) => [item.id, item]));

export const questions = byId([
  ...questionsOf(groups),
  ...subtopics.flatMap(({ theory, practice }) => [...theory, ...practice]),
]);
export const words = byId(catalog.vocabTopics.flatMap(({ id }) => content('vocab', id).words));

/** The place of the right option among those shown. Heard options have no text, and keep their order. */
export function rightPlace(id, shown) {
  const [word, question] = [words.get(id), questions.get(id)];
  if (shown.every((text) => text === '')) return question.answerIndex;
  const right = word
    ? [word.headword, word.meaning.en, word.meaning.vi]
    : [question.options[question.answerIndex]];
  return shown.findIndex((text) => right.includes(text));
}
