import { Resvg } from '@resvg/resvg-js';
import { describe, expect, it } from 'vitest';
import { parse } from 'yaml';

import { emojiSvg, hasEmoji } from './emoji';
import { skeleton } from './figure/skeleton';
import { distance } from './geometry';
import { sceneSchema, sceneSvg } from './index';
import { props } from './props';

const sceneWith = (item: string, crop = '[0, 0, 800]') =>
  sceneSchema.parse(
    parse(`{ backdrop: office, crop: ${crop}, items: [${item}] }`, { schema: 'failsafe' }),
  );

describe('sceneSchema', () => {
  it('reads numbers and flags from text', () => {
    const { items } = sceneWith('{ prop: desk, at: [400, -2.5], flip: false }');
    expect(items[0]).toMatchObject({ at: [400, -2.5], flip: false, scale: 1 });
  });

  it.each([
    ['{ prop: spaceship }', 'Expected a person'],
    ['{ prop: desk, colour: red }', 'colour'],
    ['{ prop: desk, at: [left, 2] }', 'Expected a number'],
    ['{ emoji: no-such-emoji }', 'No Fluent emoji'],
    ['{ person: man, at: [100, 550], hand: [700, 300] }', 'cannot reach'],
  ])('refuses %s', (item, message) => {
    expect(() => sceneWith(item)).toThrow(message);
  });

  it('refuses a crop that leaves the picture', () => {
    expect(() => sceneWith('{ prop: desk }', '[0, 200, 600]')).toThrow('inside the picture');
  });
});

describe('skeleton', () => {
  it('puts the hand of a flipped, scaled person on its target without stretching the arm', () => {
    const { nearArm } = skeleton({
      pose: 'stand',
      at: [400, 500],
      scale: 0.5,
      flip: true,
      hand: [360, 380],
    });
    const [shoulder, elbow, hand] = nearArm;
    expect(hand).toEqual([80, -240]);
    expect(distance(shoulder, elbow)).toBeCloseTo(64);
    expect(distance(elbow, hand)).toBeCloseTo(64);
  });
});

describe('sceneSvg', () => {
  it('draws every prop in a 4:3 picture that needs no font', () => {
    const everyProp = Object.keys(props).map((name) => `{ prop: ${name}, at: [400, 500] }`);
    const svg = sceneSvg(sceneWith(everyProp.join()));
    expect(svg).not.toMatch(/NaN|undefined|<text/);
    const { width, height } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
    expect([width, height]).toEqual([800, 600]);
  });
});

describe('emoji', () => {
  it('knows only the names in the collection', () => {
    expect(hasEmoji('bus')).toBe(true);
    expect(() => emojiSvg('constructor', 0, 0, 32)).toThrow('Unknown emoji');
  });
});
