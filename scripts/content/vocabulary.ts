import { z } from 'zod';
import { type Example, PARTS_OF_SPEECH, type VocabTopic, type Word } from '../../domain/content';
import { hasEmoji } from '../media/scenes/emoji';
import type { Headword } from '../media/source';
import { exampleSpeech, headwordSpeech } from '../media/speech-plan';
import type { Compilation } from './compilation';
import type { Place } from './fault';
import { idOfPath, listOf, localized, retired, retirement, say, slug, text } from './fields';
import { ownMedia, sceneMedia } from './media-refs';
import { gapSentence } from './question-schemas';
import { toAscii } from './text';

const pos = z.enum(PARTS_OF_SPEECH);
const spelling = text.refine(
  (word) => /^[a-z]+([ '’-][a-z]+)*$/.test(toAscii(word)),
  'must be English letters, with no punctuation around them',
);
const emoji = text.refine(hasEmoji, { error: ({ input }) => `no emoji is named "${input}"` });

const exampleSchema = z.strictObject({
  example: text,
  translation: text,
  say,
  exampleRecording: text.optional(),
});

const wordSchema = exampleSchema
  .extend({
    word: spelling,
    pos,
    ipa: text.regex(/^[^/[\]]*$/, 'write it without slashes or brackets'),
    meaning: localized,
    picture: z.array(emoji).max(3).default([]),
    scene: slug.optional(),
    photo: text.optional(),
    recording: text.optional(),
    usage: localized,
    family: z.array(exampleSchema.extend({ form: text, pos, meaning: text })).min(1),
    gap: z.strictObject({ sentence: gapSentence, distractors: listOf(text, 3) }),
  })
  .refine(
    ({ picture, scene, photo }) => picture.length > 0 || scene || photo,
    'needs a "picture", a "scene" or a "photo"',
  );

const topicSchema = z.strictObject({
  title: localized,
  retired,
  words: z.array(wordSchema).min(1),
});

function buildExample(
  compilation: Compilation,
  source: z.infer<typeof exampleSchema>,
  place: Place,
  headword?: Headword,
): Example {
  const audio =
    ownMedia(compilation, 'recording', source.exampleRecording, place.at('exampleRecording')) ??
    compilation.addMedia(exampleSpeech(source.example, source.say, headword), place.at('example'));
  return { text: source.example, translation: source.translation, audio };
}

function buildWord(compilation: Compilation, source: z.infer<typeof wordSchema>, place: Place) {
  const { word, pos, ipa, meaning, usage, gap } = source;
  const id = toAscii(word).replace(/[^a-z0-9]+/g, '-');
  compilation.claim('headword', id, place.at('word'));
  const image =
    ownMedia(compilation, 'photo', source.photo, place.at('photo')) ??
    sceneMedia(compilation, source.scene, place.at('scene')) ??
    compilation.addMedia({ kind: 'emoji', names: source.picture }, place.at('picture'));
  const audio =
    ownMedia(compilation, 'recording', source.recording, place.at('recording')) ??
    compilation.addMedia(headwordSpeech({ word, ipa }, source.say), place.at('word'));
  const example = buildExample(compilation, source, place, { word, ipa });
  const family = source.family.map((member, index) => ({
    form: member.form,
    pos: member.pos,
    meaningVi: member.meaning,
    example: buildExample(compilation, member, place.at('family', index)),
  }));
  return compilation.locate<Word>(
    { id, headword: word, pos, ipa, meaning, image, audio, usage, example, family, gap },
    place,
  );
}

export function readVocabulary(compilation: Compilation): VocabTopic[] {
  return compilation.list(/^vocabulary\/\d+-[a-z0-9-]+\.yaml$/).flatMap(
    (path) =>
      compilation.readYaml(path, topicSchema, (source, place) => {
        const id = idOfPath(path);
        compilation.claim('vocabulary topic', id, place);
        const words = source.words.map((word, index) =>
          buildWord(compilation, word, place.at('words', index)),
        );
        return compilation.locate({ id, title: source.title, words, ...retirement(source) }, place);
      }) ?? [],
  );
}
