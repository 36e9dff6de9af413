import { z } from 'zod';
import type { GrammarSubtopic, GrammarTopic } from '../../domain/content';
import type { Compilation } from './compilation';
import { idOfPath, localized, retired, retirement, slug, text } from './fields';
import { readMarkdown } from './markdown';
import { gapSentence, questionFields } from './question-schemas';
import { buildQuestion } from './questions';

const topicSchema = z.strictObject({ title: localized, retired, subtopics: z.array(slug).min(1) });

const subtopicSchema = z.strictObject({
  title: localized,
  theory: z.array(z.strictObject({ ...questionFields(), prompt: text })).min(1),
  practice: z.array(z.strictObject({ ...questionFields(), prompt: gapSentence })).min(1),
});

function readSubtopic(compilation: Compilation, folder: string, id: string) {
  const lesson = readMarkdown(compilation, `${folder}/${id}`);
  return compilation.readYaml(`${folder}/${id}.yaml`, subtopicSchema, (source, place) => {
    compilation.claim('subtopic', id, place);
    const build = (kind: 'theory' | 'practice') =>
      source[kind].map((question, index) =>
        buildQuestion(compilation, { ...question, skill: id }, place.at(kind, index)),
      );
    const questions = { theory: build('theory'), practice: build('practice') };
    return (
      lesson &&
      compilation.locate<GrammarSubtopic>({ id, title: source.title, lesson, ...questions }, place)
    );
  });
}

/** `subtopicIds` has every listed subtopic, so a faulty lesson doesn't fail the questions tagged with it. */
export function readGrammar(compilation: Compilation) {
  const listings = compilation.list(/^grammar\/\d+-[a-z0-9-]+(?=\/)/).flatMap(
    (folder) =>
      compilation.readYaml(`${folder}/topic.yaml`, topicSchema, (source, place) => {
        compilation.claim('grammar topic', idOfPath(folder), place);
        return { folder, source, place };
      }) ?? [],
  );
  const topics = listings.map(({ folder, source, place }) => {
    const subtopics = source.subtopics.flatMap((id) => readSubtopic(compilation, folder, id) ?? []);
    return compilation.locate<GrammarTopic>(
      { id: idOfPath(folder), title: source.title, subtopics, ...retirement(source) },
      place,
    );
  });
  return {
    topics: topics.filter(({ subtopics }) => subtopics.length > 0),
    subtopicIds: listings.flatMap(({ source }) => source.subtopics),
  };
}
