/** A frame is a hundredth of a second at 16 kHz. */
const FRAME = 160;
const SILENCE_LEVEL = 200;
const PAUSE_FRAMES = 35;
const MARGIN_FRAMES = 12;

/** The first and last frame of each stretch of speech between pauses. */
export function speechStretches(samples: Int16Array) {
  const frames = Math.floor(samples.length / FRAME);
  const stretches: { start: number; end: number }[] = [];
  for (let frame = 0; frame < frames; frame++) {
    const window = samples.subarray(frame * FRAME, (frame + 1) * FRAME);
    if (window.every((sample) => Math.abs(sample) < SILENCE_LEVEL)) continue;
    const open = stretches.at(-1);
    if (open && frame - open.end < PAUSE_FRAMES) open.end = frame;
    else stretches.push({ start: frame, end: frame });
  }
  return stretches.map(({ start, end }) => ({
    start: Math.max(0, start - MARGIN_FRAMES),
    end: Math.min(frames - 1, end + MARGIN_FRAMES),
  }));
}
