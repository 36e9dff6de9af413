import { existsSync, readdirSync } from 'node:fs';
import type { CompiledCourse } from '../content/compile';

export interface MediaOutput {
  dir: string;
  /** The module that lists the media bundled with the app. */
  index: string;
}

const BUILT_NAME = /^[0-9a-f]{12}\.\w+$/;

export function surveyMedia({ media, faults }: CompiledCourse, { dir }: MediaOutput) {
  const files = new Set(existsSync(dir) ? readdirSync(dir) : []);
  const unknown = [...files].filter((name) => BUILT_NAME.test(name) && !media.has(name));
  return {
    missing: [...media].filter(([name]) => !files.has(name)),
    present: [...media.keys()].filter((name) => files.has(name)),
    // A faulty file is left out of the course, so its media would only look unused.
    unused: faults.length > 0 ? [] : unknown,
  };
}
