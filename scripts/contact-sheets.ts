import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import type { Question, QuestionGroup, Word } from '../domain/content';
import { allGroups, allWords } from './content/checks/check';
import { runCommand } from './content/command';
import { compileCourse } from './content/compile';
import { escapeHtml } from './content/markdown';
import { CACHE_DIR, CONTENT_DIR, scopeOf } from './content/paths';
import { LETTERS } from './content/text';
import { type Drawing, drawPng } from './media/pictures';

interface Tile {
  id: string;
  drawing: Drawing;
  captions: string[];
}

const FOLDER = join(CACHE_DIR, 'sheets');
const SHEET_WIDTH = 1560;
const GAP = 10;
const LINE_HEIGHT = 22;

function sheetPng(tiles: Tile[], columns: number) {
  const width = SHEET_WIDTH / columns - GAP;
  const height = width * 0.75;
  const rowHeight = height + LINE_HEIGHT * (tiles[0]?.captions.length ?? 0) + GAP;
  const cells = tiles.map(({ drawing, captions }, index) => {
    const [x, y] = [(index % columns) * (width + GAP), Math.floor(index / columns) * rowHeight];
    const lines = captions.map(
      (caption, line) =>
        `<text y="${height + LINE_HEIGHT * (line + 0.8)}">${escapeHtml(caption)}</text>`,
    );
    const href = `data:image/png;base64,${drawPng(drawing).toString('base64')}`;
    return `<g transform="translate(${x} ${y})">
      <image width="${width}" height="${height}" href="${href}"/>${lines.join('')}
    </g>`;
  });
  const size = `width="${SHEET_WIDTH}" height="${Math.ceil(tiles.length / columns) * rowHeight}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} font-size="15">${cells.join('')}</svg>`;
  return new Resvg(svg, { background: 'white' }).render().asPng();
}

const statementsOf = ({ options, answerIndex }: Question) =>
  options.map((option, i) => `${LETTERS[i]}${i === answerIndex ? '*' : '.'} ${option}`);

runCommand(() => {
  const inScope = scopeOf(process.argv.slice(2));
  const { course, media, placeOf } = compileCourse(CONTENT_DIR);
  const tileOf = (item: Word | QuestionGroup): Tile[] => {
    const drawing = media.get(item.image ?? '');
    if (drawing?.kind !== 'emoji' && drawing?.kind !== 'scene') return [];
    const statements = 'questions' in item ? item.questions.flatMap(statementsOf) : [];
    return inScope(placeOf(item))
      ? [{ id: item.id, drawing, captions: [item.id, ...statements] }]
      : [];
  };
  const series = [
    { name: 'words', tiles: allWords(course).flatMap(tileOf), columns: 6, rows: 6 },
    { name: 'part1', tiles: allGroups(course).flatMap(tileOf), columns: 3, rows: 2 },
  ];

  mkdirSync(FOLDER, { recursive: true });
  for (const { name, tiles, columns, rows } of series) {
    while (tiles[0]) {
      const path = join(FOLDER, `${name}-${tiles[0].id}.png`);
      writeFileSync(path, sheetPng(tiles.splice(0, columns * rows), columns));
      console.log(path);
    }
  }
});
