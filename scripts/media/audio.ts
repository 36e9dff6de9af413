import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { AUDIO } from './settings';
import type { Headword, SpeechSource, Utterance } from './source';
import { toSsml } from './ssml';
import { ffmpeg, runTool } from './tools';

const RISE_SCRIPT = join(__dirname, 'rise.praat');
const ENCODING = {
  ac: 1,
  ar: AUDIO.sampleRate,
  'c:a': 'aac',
  'b:a': AUDIO.bitrate,
  movflags: '+faststart',
};

/** The one place that knows the speech engine. */
async function speak(line: Utterance, headword: Headword | undefined, wav: string) {
  const ssml = `${wav}.xml`;
  await writeFile(ssml, toSsml(line, headword));
  const voice = ['-p', line.voice.name, '-r', line.voice.rate, '-q', 'max', '-R', AUDIO.sampleRate];
  await runTool('RHVoice-test', [...voice, '-s', '-i', ssml, '-o', wav]);
  if (line.rises) await runTool('praat_nogui', ['--no-pref-files', '--run', RISE_SCRIPT, wav]);
  return wav;
}

export async function buildSpeech({ lines, headword }: SpeechSource, output: string) {
  const wavs: string[] = [];
  for (const line of lines) wavs.push(await speak(line, headword, `${output}.${wavs.length}.wav`));

  const levelled = lines.map(
    ({ voice, pauseBefore }, i) =>
      `[${i}]volume=${voice.gain}dB,adelay=${pauseBefore * 1000}[line${i}]`,
  );
  const labels = lines.map((_, i) => `[line${i}]`).join('');
  const joined = `${labels}concat=n=${lines.length}:v=0:a=1,alimiter=limit=0.85:level=false`;
  await ffmpeg(wavs, { filter_complex: [...levelled, joined].join(';'), ...ENCODING }, output);
}

export const buildRecording = (file: string, output: string) =>
  ffmpeg([file], { map: '0:a:0', af: `loudnorm=I=${AUDIO.loudness}`, ...ENCODING }, output);
