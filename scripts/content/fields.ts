import { posix } from 'node:path';
import { z } from 'zod';
import { isPhoneme } from './phonemes';

export const text = z.string().trim().min(1, 'is empty');

export const slug = text.regex(
  /^[a-z0-9]+(-[a-z0-9]+)*$/,
  'must be lower-case letters, digits and hyphens',
);

export const localized = z.strictObject({ en: text, vi: text });

export const wholeNumber = text.regex(/^\d+$/, 'must be a whole number').transform(Number);

export const listOf = <T extends z.ZodType>(item: T, count: number) =>
  z.array(item).length(count, `must have exactly ${count} entries`);

export const retired = z.stringbool().optional();

/** The compiled form, which has no key at all for content that is offered. */
export const retirement = (source?: { retired?: boolean }) =>
  source?.retired ? { retired: true as const } : {};

export const say = z
  .record(
    text.toLowerCase().regex(/^[\p{L}'-]+$/u),
    text
      .toLowerCase()
      .refine(
        (phonemes) => phonemes.split(/\s+/).every(isPhoneme),
        'must be ARPAbet phonemes with a stress digit on each vowel, such as "r eh1 d"',
      ),
    { error: (issue) => (issue.code === 'invalid_key' ? 'must be a single word' : undefined) },
  )
  .optional();

/** `vocabulary/01-office-life.yaml` has the id `office-life`. */
export const idOfPath = (path: string) => posix.basename(path, '.yaml').replace(/^\d+-/, '');
