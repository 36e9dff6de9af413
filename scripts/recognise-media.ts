import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { allGroups, allWords } from './content/checks/check';
import { runCommand } from './content/command';
import { compileCourse } from './content/compile';
import { formatPlace } from './content/fault';
import { CONTENT_DIR, MEDIA_OUTPUT, scopeOf } from './content/paths';
import { wordErrorRate } from './media/error-rate';
import { recognise } from './media/recogniser';

/** The error rate above which a clip is listed. One slip weighs more in a short clip. */
const OUTLIER = { Headwords: 0.5, Examples: 0.4, 'Parts 1 and 2': 0.35, 'Parts 3 and 4': 0.2 };
type Kind = keyof typeof OUTLIER;

const percent = (share: number) => `${(share * 100).toFixed(1)}%`;

runCommand(async () => {
  const inScope = scopeOf(process.argv.slice(2));
  const { course, media, placeOf } = compileCourse(CONTENT_DIR);
  const kinds = new Map<string | undefined, Kind>();
  for (const { audio } of allWords(course)) kinds.set(audio, 'Headwords');
  for (const { audio, part } of allGroups(course)) {
    kinds.set(audio, part <= 2 ? 'Parts 1 and 2' : 'Parts 3 and 4');
  }

  const clips = [...media].flatMap(([name, source]) => {
    if (source.kind !== 'speech' || !inScope(placeOf(source))) return [];
    const meant = source.lines.map(({ text }) => text).join(' ');
    return { name, meant, place: placeOf(source), kind: kinds.get(name) ?? 'Examples' };
  });
  const built = clips.filter(({ name }) => existsSync(join(MEDIA_OUTPUT.dir, name)));
  if (built.length < clips.length)
    console.log(`Not built yet: ${clips.length - built.length} clips`);

  const names = built.map(({ name }) => name);
  const transcripts = await recognise(MEDIA_OUTPUT.dir, names);
  const results = built.map((clip) => {
    const heard = transcripts.get(clip.name) ?? '';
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
