import { z } from 'zod';

import { backdrops } from './backdrops';
import { hasEmoji } from './emoji';
import { garments } from './figure/clothes';
import { hairstyles, skinTones } from './figure/head';
import { poses } from './figure/poses';
import { handsReach } from './figure/skeleton';
import { HEIGHT, WIDTH } from './geometry';
import { palette } from './palette';
import { props } from './props';

const nameIn = <Name extends string>(table: Record<Name, unknown>) =>
  z.enum(Object.keys(table) as Name[]);

const number = z
  .string()
  .regex(/^-?\d{1,4}(\.\d+)?$/, { error: 'Expected a number of up to four digits', abort: true })
  .transform(Number);
const positive = number.pipe(z.number().positive());
const point = z.tuple([number, number]);
const color = nameIn(palette);

const placement = {
  at: point.default([0, 0]),
  scale: positive.default(1),
  flip: z.stringbool().default(false),
};

const repeatable = {
  ...placement,
  rotate: number.default(0),
  count: number.pipe(z.int().min(1).max(50)).default(1),
  step: point.default([0, 0]),
};

const prop = z.strictObject({
  prop: nameIn(props),
  ...repeatable,
  color: color.optional(),
  width: positive.optional(),
  height: positive.optional(),
});

const emoji = z.strictObject({
  emoji: z.string().refine(hasEmoji, 'No Fluent emoji has this name'),
  ...repeatable,
  size: positive.default(60),
});

const cord = z.strictObject({
  cord: z.tuple([point, point, point]),
  color: color.default('black'),
  width: positive.default(4),
});

const person = z
  .strictObject({
    person: z.enum(['man', 'woman']),
    ...placement,
    pose: nameIn(poses).default('stand'),
    lean: number.optional(),
    nod: number.default(0),
    hand: point.optional(),
    farHand: point.optional(),
    skin: nameIn(skinTones).default('light'),
    hair: nameIn(hairstyles).optional(),
    hairColor: color.default('black'),
    top: color.default('blue'),
    pants: color.default('navy'),
    wears: z.array(nameIn(garments)).default([]),
    holds: z.array(z.union([prop, emoji])).default([]),
  })
  .refine(handsReach, 'A hand cannot reach its target: move the person or the target');

const crop = z
  .tuple([number, number, positive])
  .refine(
    ([x, y, width]) =>
      Math.min(x, y) >= 0 && x + width <= WIDTH && y + (width * HEIGHT) / WIDTH <= HEIGHT,
    'The crop must lie inside the picture',
  );

const item = z.union([person, prop, emoji, cord], {
  error: 'Expected a person, prop, emoji or cord with the fields and names in docs/scenes.md',
});

/** A scene file, read with YAML's failsafe schema, in which every scalar is a string. */
export const sceneSchema = z.strictObject({
  backdrop: nameIn(backdrops),
  crop: crop.default([0, 0, WIDTH]),
  items: z.array(item).min(1),
});

export type Scene = z.output<typeof sceneSchema>;
export type Item = z.output<typeof item>;
export type Person = z.output<typeof person>;
export type Thing = z.output<typeof prop | typeof emoji>;
