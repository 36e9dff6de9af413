import { z } from 'zod';
import type { ConversionTable } from '../../domain/scoring';
import type { Compilation } from './compilation';
import { wholeNumber } from './fields';

const MAX_RAW = 100;
const STEP = 5;

const rising = (from: number, to: number) =>
  z
    .array(wholeNumber)
    .refine(
      (values) =>
        values[0] === from &&
        values.at(-1) === to &&
        values.every((value, i) => value >= (values[i - 1] ?? from)),
      `must rise from ${from} to ${to}`,
    );

const tableSchema = z
  .strictObject({ raw: rising(0, MAX_RAW), listening: rising(5, 495), reading: rising(5, 495) })
  .refine(
    ({ raw, listening, reading }) =>
      [raw, listening, reading].every(({ length }) => length === new Set(raw).size),
    'each raw score must appear once, with a listening and a reading score',
  );

function interpolate(raw: number[], scaled: number[]) {
  return Array.from({ length: MAX_RAW + 1 }, (_, score) => {
    const start = Math.max(0, raw.findIndex((point) => point >= score) - 1);
    const [fromRaw = 0, toRaw = 0] = raw.slice(start);
    const [from = 0, to = 0] = scaled.slice(start);
    const exact = from + ((to - from) * (score - fromRaw)) / (toRaw - fromRaw);
    return Math.round(exact / STEP) * STEP;
  });
}

export function readConversion(compilation: Compilation): ConversionTable {
  const table = compilation.readYaml(
    'conversion.yaml',
    tableSchema,
    ({ raw, listening, reading }) => ({
      listening: interpolate(raw, listening),
      reading: interpolate(raw, reading),
    }),
  );
  return table ?? { listening: [], reading: [] };
}
