import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { formatSheet, markSheet, sheetItems } from './content/blind';
import { runCommand } from './content/command';
import { compileCourse, formatFault, type MediaSource } from './content/compile';
import { CACHE_DIR, CONTENT_DIR, scopeOf } from './content/paths';
import { drawPng } from './media/pictures';

const USAGE = 'Usage: content:blind -- sheet [paths...] | mark <answers file> [paths...]';

/** Draws a scene on the spot, so that it can be solved before any media is built. */
function picturePath(name: string, source: MediaSource | undefined) {
  if (source?.kind === 'photo') return source.file;
  if (source?.kind !== 'scene') return name;
  const folder = join(CACHE_DIR, 'blind');
  const path = join(folder, `${parse(name).name}.png`);
  mkdirSync(folder, { recursive: true });
  writeFileSync(path, drawPng(source));
  return path;
}

runCommand(() => {
  const [mode, ...paths] = process.argv.slice(2);
  const answersFile = mode === 'mark' ? paths.shift() : undefined;
  if (mode !== 'sheet' && !answersFile) throw new Error(USAGE);

  const inScope = scopeOf(paths);
  const compiled = compileCourse(CONTENT_DIR);
  for (const fault of compiled.faults.filter(inScope))
    console.error(`Left out: ${formatFault(fault)}`);
  const items = sheetItems(compiled, inScope);
  if (items.length === 0) throw new Error('These files have no questions.');
  if (!answersFile) {
    console.log(formatSheet(items, (image) => picturePath(image, compiled.media.get(image))));
    return;
  }

  const { solved, ...toReview } = markSheet(items, readFileSync(answersFile, 'utf8'));
  console.log(`solved: ${solved.length}`);
  for (const [mark, lines] of Object.entries(toReview)) {
    console.log([`${mark}: ${lines.length}`, ...lines].join('\n  '));
    if (lines.length > 0) process.exitCode = 1;
  }
});
