import { execFile, type ExecFileException } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { SingleBar } from 'cli-progress';
import pLimit from 'p-limit';
import { CACHE_DIR } from '../content/paths';

const DEBIAN_PACKAGES = {
  ffmpeg: 'ffmpeg',
  'RHVoice-test': 'rhvoice rhvoice-english',
  praat_nogui: 'praat',
  pocketsphinx_batch: 'pocketsphinx pocketsphinx-en-us',
};

export async function runTool(tool: keyof typeof DEBIAN_PACKAGES, args: (string | number)[]) {
  try {
    return (await promisify(execFile)(tool, args.map(String))).stdout;
  } catch (error) {
    const { code, stderr, message } = error as ExecFileException;
    if (code !== 'ENOENT') throw new Error(`${tool} failed: ${stderr || message}`);
    throw new Error(
      `${tool} is not installed; on Debian, run "apt install ${DEBIAN_PACKAGES[tool]}"`,
    );
  }
}

/** The bitexact flag leaves out version stamps, so the same source gives the same bytes. */
export const ffmpeg = (
  inputs: string[],
  options: Record<string, string | number>,
  output: string,
) =>
  runTool('ffmpeg', [
    ...['-nostdin', '-v', 'error'],
    ...inputs.flatMap((input) => ['-i', input]),
    ...Object.entries({ ...options, map_metadata: -1, fflags: '+bitexact' }).flatMap(
      ([name, value]) => [`-${name}`, value],
    ),
    output,
  ]);

/** The folder is inside the project, so that a finished file can be renamed into place. */
export async function inScratchFolder<T>(work: (folder: string) => Promise<T>) {
  await mkdir(CACHE_DIR, { recursive: true });
  const folder = await mkdtemp(join(CACHE_DIR, 'scratch-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Works through `items` on every core, with a progress bar. */
export async function mapWithProgress<T, R>(items: T[], work: (item: T) => Promise<R>) {
  const limit = pLimit(availableParallelism());
  const bar = new SingleBar({});
  bar.start(items.length, 0);
  try {
    return await limit.map(items, (item) => work(item).finally(() => bar.increment()));
  } finally {
    limit.clearQueue();
    bar.stop();
  }
}
