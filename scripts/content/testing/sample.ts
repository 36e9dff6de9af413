import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, extname, join, sep } from 'node:path';
import { onTestFinished } from 'vitest';
import { compileCourse } from '../compile';

/** A content folder, by path. */
export type Files = Record<string, string>;

const SAMPLE_DIR = join(__dirname, 'sample');

/** One sound file of each kind. Its only faults are that it is too small. */
export const SAMPLE: Files = Object.fromEntries(
  readdirSync(SAMPLE_DIR, { recursive: true, encoding: 'utf8' })
    .filter(extname)
    .map((path) => [path.replaceAll(sep, '/'), readFileSync(join(SAMPLE_DIR, path), 'utf8')]),
);

export const WORDS = 'vocabulary/01-storage.yaml';
export const SUBTOPIC = 'grammar/01-clauses/relative-pronouns.yaml';
export const LESSON = 'grammar/01-clauses/relative-pronouns.en.md';
export const ARTICLE = 'articles/p1-scan.yaml';
export const setOf = (part: number) => `practice/part${part}/p${part}-99.yaml`;

export function edit(path: string, from: string | RegExp, to: string, files = SAMPLE): Files {
  const edited = files[path]?.replace(from, () => to);
  if (edited === undefined || edited === files[path]) throw new Error(`${path} has no ${from}`);
  return { [path]: edited };
}

/** A project folder, for the running test, that holds the sample with `changes`. */
export function writeProject(changes: Record<string, string | Buffer> = {}) {
  const root = mkdtempSync(join(tmpdir(), 'course-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const content = join(root, 'content');
  for (const [path, data] of Object.entries({ ...SAMPLE, ...changes })) {
    mkdirSync(dirname(join(content, path)), { recursive: true });
    writeFileSync(join(content, path), data);
  }
  return { root, content, output: { dir: join(root, 'media'), index: join(root, 'index.ts') } };
}

export const compileSample = (changes?: Parameters<typeof writeProject>[0]) =>
  compileCourse(writeProject(changes).content);
