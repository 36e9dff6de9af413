import { type Course, isOffered } from '../../domain/content';

const BUNDLED_FORM = 'placement-1';

/** The source of the module through which the app bundles what a new learner meets first. */
export function bundledIndex({ vocabTopics, forms }: Course) {
  const words = vocabTopics.find(isOffered)?.words ?? [];
  const groups = forms.find(({ id }) => id === BUNDLED_FORM)?.groups ?? [];
  const names = [
    ...[...words, ...groups].flatMap(({ audio, image }) => [audio, image]),
    ...words.flatMap((word) => [word, ...word.family]).map(({ example }) => example.audio),
  ];
  return [
    '// Written by `npm run media`.',
    'export const bundledMedia: Record<string, number> = {',
    ...[...new Set(names)]
      .filter(Boolean)
      .sort()
      .map((name) => `  '${name}': require('../../public/media/${name}'),`),
    '};\n',
  ].join('\n');
}
