import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import type { CompiledCourse } from '../content/compile';
import { buildRecording, buildSpeech } from './audio';
import { bundledIndex } from './bundled';
import { type MediaOutput, surveyMedia } from './output';
import { buildDrawing, buildPhoto } from './pictures';
import type { MediaSource } from './source';
import { inScratchFolder, mapWithProgress } from './tools';

type Render = (source: MediaSource, output: string) => Promise<unknown>;

const renderSource: Render = (source, output) => {
  switch (source.kind) {
    case 'speech':
      return buildSpeech(source, output);
    case 'recording':
      return buildRecording(source.file, output);
    case 'photo':
      return buildPhoto(source.file, output);
    default:
      return buildDrawing(source, output);
  }
};

/** A file that exists counts as built, so an interrupted build must never leave half of one. */
const writeAtomically = (path: string, write: (draft: string) => Promise<unknown>) =>
  inScratchFolder(async (folder) => {
    const draft = join(folder, basename(path));
    await write(draft);
    await mkdir(dirname(path), { recursive: true });
    await rename(draft, path);
  });

/** Builds what is missing, removes what nothing uses, and lists what the app bundles. */
export async function buildMedia(
  compiled: CompiledCourse,
  output: MediaOutput,
  render = renderSource,
) {
  const { missing, unused } = surveyMedia(compiled, output);
  const results = await mapWithProgress(missing, ([name, source]) =>
    writeAtomically(join(output.dir, name), (draft) => render(source, draft)).then(
      () => [],
      (error: Error) => compiled.placeOf(source).fault(error.message.trim()),
    ),
  );
  const failures = results.flat();
  const built = missing.length - failures.length;
  // The old index and files stay until their successors exist, so that the app still bundles.
  if (failures.length > 0) return { built, removed: 0, failures };

  await writeAtomically(output.index, (draft) => writeFile(draft, bundledIndex(compiled.course)));
  await Promise.all(unused.map((name) => rm(join(output.dir, name), { force: true })));
  return { built, removed: unused.length, failures };
}
