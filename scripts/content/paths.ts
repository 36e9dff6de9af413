import { existsSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';

const ROOT = join(__dirname, '..', '..');

export const CONTENT_DIR = join(ROOT, 'content');
export const MEDIA_OUTPUT = {
  dir: join(ROOT, 'public', 'media'),
  index: join(ROOT, 'assets', 'media', 'index.ts'),
};
export const CACHE_DIR = join(ROOT, '.cache');

export type Scope = (place: { file: string }) => boolean;

/** Whether a place is in one of the files or folders named on a command line, if any are. */
export function scopeOf(paths: string[]): Scope {
  if (paths.length === 0) return () => true;
  const missing = paths.find((path) => !existsSync(path));
  if (missing) throw new Error(`No such file or folder: ${missing}`);
  const roots = paths.map((path) => resolve(path) + sep);
  return ({ file }) => roots.some((root) => (resolve(file) + sep).startsWith(root));
}
