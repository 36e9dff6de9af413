import { type Course, GENERAL_SKILLS, type MediaPath } from '../../domain/content';
import { type MediaSource, shortHash } from '../media/source';
import { readArticles } from './articles';
import { Compilation } from './compilation';
import { readConversion } from './conversion';
import type { Fault, Place } from './fault';
import { readGrammar } from './grammar';
import { readForms, readSets } from './sets-and-forms';
import { readVocabulary } from './vocabulary';

export { type Fault, formatFault } from './fault';
export type { MediaSource };

export interface CompiledCourse {
  course: Course;
  media: Map<MediaPath, MediaSource>;
  faults: Fault[];
  /** Where a set, form, group, question, topic, word, article or media source was written. */
  placeOf: (item: object) => Place;
}

/** Compiles every sound file under `contentDir`, and reports and leaves out the others. */
export function compileCourse(contentDir: string): CompiledCourse {
  const compilation = new Compilation(contentDir);
  const grammar = readGrammar(compilation);
  const skills = new Set([...GENERAL_SKILLS, ...grammar.subtopicIds]);
  const content = {
    conversion: readConversion(compilation),
    sets: readSets(compilation, skills),
    forms: readForms(compilation, skills),
    vocabTopics: readVocabulary(compilation),
    grammarTopics: grammar.topics,
    articles: readArticles(compilation),
  };

  // A misnamed file would otherwise be missing from the course without a word.
  for (const path of compilation.unread) {
    if (/^(own|scenes)\//.test(path)) continue;
    compilation.report(
      compilation.file(path),
      'not part of the course; check its name, its folder and any topic.yaml',
    );
  }

  return {
    course: { version: shortHash(JSON.stringify(content)), ...content },
    media: new Map(compilation.media),
    faults: compilation.faults,
    placeOf: compilation.placeOf,
  };
}
