import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runCommand } from './content/command';
import { compileCourse } from './content/compile';
import { formatPlace } from './content/fault';
import { CACHE_DIR, CONTENT_DIR, MEDIA_OUTPUT, scopeOf } from './content/paths';
import { wordErrorRate } from './media/error-rate';
import { ffmpeg, inScratchFolder, mapWithProgress, runTool } from './media/tools';

const FOLDER = join(CACHE_DIR, 'recognised');
/** The error rate above which a clip is listed. One slip weighs more in a short clip. */
const OUTLIER = { headwords: 0.5, examples: 0.35, questions: 0.25 };

/** A clip's name changes with its source, so a cached result never goes stale. */
async function recognise(name: string) {
  const cached = join(FOLDER, `${name}.txt`);
  if (existsSync(cached)) return readFile(cached, 'utf8');
  return inScratchFolder(async (folder) => {
    const wav = join(folder, 'clip.wav');
    // The recogniser misjudges its noise floor on digital silence, hence the dither.
    const af =
      'adelay=300,apad=pad_dur=0.3,aresample=16000:osf=s16:dither_method=triangular:dither_scale=8';
    await ffmpeg([join(MEDIA_OUTPUT.dir, name)], { af }, wav);
    const output = await runTool('pocketsphinx_continuous', [
      '-infile',
      wav,
      '-logfn',
      `${wav}.log`,
    ]);
    const heard = output.replace(/\s+/g, ' ').trim();
    await writeFile(cached, heard);
    return heard;
  });
}

const percent = (share: number) => `${(share * 100).toFixed(1)}%`;

runCommand(async () => {
  const inScope = scopeOf(process.argv.slice(2));
  const { media, placeOf } = compileCourse(CONTENT_DIR);
  const clips = [...media].flatMap(([name, source]) => {
    if (source.kind !== 'speech' || !inScope(placeOf(source))) return [];
    const meant = source.lines.map(({ text }) => text).join(' ');
    const sentences = source.lines.length > 2 ? 'questions' : 'examples';
    return {
      name,
      meant,
      place: placeOf(source),
      kind: meant === source.headword?.word ? 'headwords' : sentences,
    };
  });
  const built = clips.filter(({ name }) => existsSync(join(MEDIA_OUTPUT.dir, name)));
  if (built.length < clips.length)
    console.log(`Not built yet: ${clips.length - built.length} clips`);

  await mkdir(FOLDER, { recursive: true });
  const results = await mapWithProgress(built, async (clip) => {
    const heard = await recognise(clip.name);
    return { ...clip, heard, rate: wordErrorRate(clip.meant, heard) };
  });

  for (const [kind, limit] of Object.entries(OUTLIER)) {
    const ofKind = results.filter((result) => result.kind === kind).sort((a, b) => b.rate - a.rate);
    if (ofKind.length === 0) continue;
    const mean = ofKind.reduce((sum, { rate }) => sum + rate, 0) / ofKind.length;
    console.log(`${kind}: ${ofKind.length} clips, mean word error rate ${percent(mean)}`);
    for (const { place, name, rate, meant, heard } of ofKind.filter(({ rate }) => rate > limit)) {
      console.log(
        `${formatPlace(place)}: ${name} ${percent(rate)}\n  meant: ${meant}\n  heard: ${heard}`,
      );
    }
  }
});
