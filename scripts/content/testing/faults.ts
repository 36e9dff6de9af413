import { join } from 'node:path';
import { expect, it } from 'vitest';
import { checkFiles } from '../checks';
import { compileCourse } from '../compile';
import { edit, type Files, SAMPLE, writeProject } from './sample';

/** What the check says of one file or folder: each cause, and the text of the line that it names. */
export function faultsOf(changes: Files, path: string) {
  const { content } = writeProject(changes);
  const lines = (changes[path] ?? SAMPLE[path] ?? '').split('\n');
  return checkFiles(compileCourse(content), () => true)
    .filter(({ file }) => file === join(content, path))
    .map(({ line, cause }) => ({ line: lines[line - 1], cause }));
}

export const fault = (cause: string, line = '') => ({
  cause: expect.stringContaining(cause),
  line: expect.stringContaining(line),
});

/** The fault is expected on the edited line, unless `line` quotes another. */
type Slip = [cause: string, from: string | RegExp, to: string, line?: string];

/** One test for each slip, made in the sample's file at `path`. */
export function itReports(path: string, slips: Slip[]) {
  for (const [cause, from, to, line = to] of slips) {
    it(`${path}: ${cause}`, () => {
      expect(faultsOf(edit(path, from, to), path)).toContainEqual(fault(cause, line));
    });
  }
}
