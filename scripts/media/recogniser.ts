import { existsSync, readFileSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CACHE_DIR } from '../content/paths';
import { speechStretches } from './stretches';
import { ffmpeg, inScratchFolder, mapWithProgress, runTool } from './tools';

const FOLDER = join(CACHE_DIR, 'recognised');
/** Loading the model takes longer than hearing a word, so one run hears several clips. */
const BATCH_SIZE = 20;
/** A narrower search, twice as fast as the default and about as accurate. */
const SEARCH = ['-maxhmmpf', 2000, '-maxwpf', 5, '-pl_window', 10];

/** A clip's name changes with its source, so a cached result never goes stale. */
const cachePath = (name: string) => join(FOLDER, `${name}.txt`);

/** Decodes a clip and lists its sentences, since the recogniser adapts to one voice at a time. */
async function sentencesOf(dir: string, name: string, folder: string) {
  const raw = join(folder, `${name}.raw`);
  await ffmpeg([join(dir, name)], { ar: 16000, f: 's16le' }, raw);
  const samples = new Int16Array(new Uint8Array(await readFile(raw)).buffer);
  return speechStretches(samples).map(({ start, end }) => `${name} ${start} ${end} ${name}\n`);
}

const recogniseBatch = (dir: string, names: string[]) =>
  inScratchFolder(async (folder) => {
    const [list, results] = [join(folder, 'list'), join(folder, 'results')];
    const sentences: string[] = [];
    for (const name of names) sentences.push(...(await sentencesOf(dir, name, folder)));
    await writeFile(list, sentences.join(''));
    await runTool('pocketsphinx_batch', [
      ...['-adcin', 'yes', '-cepdir', folder, '-cepext', '.raw', '-ctl', list],
      ...['-hyp', results, '-logfn', join(folder, 'log'), ...SEARCH],
    ]);
    const lines = [...(await readFile(results, 'utf8')).matchAll(/^(.*?) ?\((\S+) \S+\)$/gm)];
    for (const name of names) {
      const heard = lines.filter(([, , clip]) => clip === name).map(([, words]) => words);
      await writeFile(cachePath(name), heard.join(' '));
    }
  });

/** The words that PocketSphinx hears in each of the named clips of `dir`. */
export async function recognise(dir: string, names: string[]) {
  await mkdir(FOLDER, { recursive: true });
  const waiting = names.filter((name) => !existsSync(cachePath(name)));
  const batches: string[][] = [];
  while (waiting.length > 0) batches.push(waiting.splice(0, BATCH_SIZE));
  await mapWithProgress(batches, (batch) => recogniseBatch(dir, batch));
  return new Map(names.map((name) => [name, readFileSync(cachePath(name), 'utf8')]));
}
