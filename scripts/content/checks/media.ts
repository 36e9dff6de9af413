import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { bundledIndex } from '../../media/bundled';
import { type MediaOutput, surveyMedia } from '../../media/output';
import type { CompiledCourse } from '../compile';
import { Place } from '../fault';
import { expectCount } from './check';

const MAX_MEGABYTES = 90;
const REMEDY = 'run "npm run media"';

export function* checkMedia(compiled: CompiledCourse, output: MediaOutput) {
  const { missing, present, unused } = surveyMedia(compiled, output);
  const reported = new Set<string>();
  for (const [, source] of missing) {
    const place = compiled.placeOf(source);
    if (!reported.has(place.file)) yield place.fault(`media is missing or out of date; ${REMEDY}`);
    reported.add(place.file);
  }

  const folder = new Place(output.dir);
  if (unused.length > 0) yield folder.fault(`unused files: ${unused.length}; ${REMEDY}`);
  const bytes = present.reduce((sum, name) => sum + statSync(join(output.dir, name)).size, 0);
  yield* expectCount(folder, 'megabytes of media', Math.ceil(bytes / 1e6), [0, MAX_MEGABYTES]);

  const index = existsSync(output.index) ? readFileSync(output.index, 'utf8') : '';
  if (index.replaceAll('\r', '') !== bundledIndex(compiled.course)) {
    yield new Place(output.index).fault(`the list of bundled media is out of date; ${REMEDY}`);
  }
}
