import { writeFile } from 'node:fs/promises';
import { buildMedia } from '../../media/build';
import type { MediaSource } from '../../media/source';
import { compileSample, writeProject } from './sample';

/** Stands in for the speech engine and the encoders. */
export const renderKind = ({ kind }: MediaSource, output: string) => writeFile(output, kind);

export async function buildSampleMedia() {
  const { output } = writeProject();
  const compiled = compileSample();
  await buildMedia(compiled, output, renderKind);
  return { compiled, output };
}
