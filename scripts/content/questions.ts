import type { Question, QuestionGroup } from '../../domain/content';
import type { Part } from '../../domain/exam';
import { groupSpeech } from '../media/speech-plan';
import type { Compilation } from './compilation';
import type { Place } from './fault';
import { retirement } from './fields';
import { ownMedia, sceneMedia } from './media-refs';
import {
  type GroupSource,
  listsSingleQuestions,
  PART_FILES,
  type QuestionSource,
} from './question-schemas';
import { LETTERS } from './text';

export function buildQuestion(compilation: Compilation, source: QuestionSource, place: Place) {
  const { id, prompt, options, answer, explanation, evidence = [], skill, difficulty } = source;
  compilation.claim('id', id, place.at('id'));
  const answerIndex = LETTERS.indexOf(answer);
  return compilation.locate<Question>(
    {
      id,
      ...(prompt && { prompt }),
      options,
      answerIndex,
      explanation,
      evidence,
      skill,
      difficulty,
    },
    place,
  );
}

function buildGroup(compilation: Compilation, part: Part, source: GroupSource, place: Place) {
  const questions = source.questions.map((question, index) =>
    buildQuestion(
      compilation,
      question,
      listsSingleQuestions(part) ? place : place.at('questions', index),
    ),
  );
  const { script = [], speaker, say } = source;
  const options = speaker
    ? questions.flatMap(({ options }) => options.map((text) => ({ speaker, text })))
    : [];
  const speech = groupSpeech(script, options, say);
  const audio =
    ownMedia(compilation, 'recording', source.recording, place.at('recording')) ??
    (speech.lines.length > 0 && compilation.addMedia(speech, place));
  const image =
    ownMedia(compilation, 'photo', source.photo, place.at('photo')) ??
    sceneMedia(compilation, source.scene, place.at('scene'));

  return compilation.locate<QuestionGroup>(
    {
      id: questions[0]?.id ?? '',
      part,
      ...(audio && { audio }),
      ...(image && { image }),
      passages: source.graphic ? [source.graphic] : (source.passages ?? []),
      transcript: script,
      questions,
      ...retirement(source),
    },
    place,
  );
}

export function readPartFile(
  compilation: Compilation,
  path: string,
  part: Part,
  skills: Set<string>,
) {
  return compilation.readYaml(path, PART_FILES[part], (source, place) => {
    const list = place.at(listsSingleQuestions(part) ? 'questions' : 'groups');
    const groups = source.groups.map((group, index) =>
      buildGroup(compilation, part, group, list.at(index)),
    );
    for (const question of groups.flatMap((group) => group.questions)) {
      if (skills.has(question.skill)) continue;
      compilation.report(
        compilation.placeOf(question).at('skill'),
        `"${question.skill}" is neither a general skill nor a grammar subtopic`,
      );
    }
    return { groups, ...retirement(source) };
  });
}
