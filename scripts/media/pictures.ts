import { writeFile } from 'node:fs/promises';
import { Resvg } from '@resvg/resvg-js';
import { emojiSvg } from './scenes/emoji';
import { IMAGE, WORD_PICTURE } from './settings';
import { type MediaSource, shortHash } from './source';
import { ffmpeg } from './tools';

export type Drawing = Extract<MediaSource, { kind: 'emoji' | 'scene' }>;

function wordSvg(names: string[]) {
  const { width, height, grounds, layouts } = WORD_PICTURE;
  const ground = grounds[parseInt(shortHash(names.join()), 16) % grounds.length];
  const emoji = layouts[names.length - 1]?.map(([x, y, size], i) =>
    emojiSvg(names[i] ?? '', x, y, size),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
    <rect width="100%" height="100%" fill="${ground}"/>${emoji?.join('')}
  </svg>`;
}

export function drawPng(drawing: Drawing) {
  const [svg, value] =
    drawing.kind === 'scene'
      ? [drawing.svg, IMAGE.sceneWidth]
      : [wordSvg(drawing.names), IMAGE.wordWidth];
  // Drawings have no text, and loading the fonts takes longer than drawing.
  const font = { loadSystemFonts: false };
  return new Resvg(svg, { fitTo: { mode: 'width', value }, font }).render().asPng();
}

export const buildPhoto = (file: string, output: string) =>
  ffmpeg(
    [file],
    {
      vf: `scale='min(iw,${IMAGE.sceneWidth})':-1`,
      'frames:v': 1,
      'c:v': 'libwebp',
      quality: IMAGE.quality,
    },
    output,
  );

export async function buildDrawing(drawing: Drawing, output: string) {
  const png = `${output}.png`;
  await writeFile(png, drawPng(drawing));
  await buildPhoto(png, output);
}
