import { backdrops } from './backdrops';
import { emojiSvg } from './emoji';
import { figure } from './figure/figure';
import { HEIGHT, WIDTH } from './geometry';
import { palette } from './palette';
import { place } from './placement';
import { props } from './props';
import type { Item, Scene, Thing } from './schema';
import { group, line, markup, moved, times, type Svg } from './svg';

function drawThing(thing: Thing): Svg {
  // Fluent emoji have a margin of a sixteenth, which would leave them floating above a table.
  if ('emoji' in thing)
    return emojiSvg(thing.emoji, -thing.size / 2, (-thing.size * 15) / 16, thing.size);
  const { color, width, height } = thing;
  return props[thing.prop]({ color: color && palette[color], width, height });
}

function drawItem(item: Item): Svg {
  if ('person' in item) return figure(item, item.holds.map(drawItem));
  if ('cord' in item) {
    const [start, pull, end] = item.cord;
    return line(`M${start} Q${pull} ${end}`, palette[item.color], item.width);
  }
  const drawing = place(item, drawThing(item));
  return times(item.count, (i) => moved(i * item.step[0], i * item.step[1], drawing));
}

/** Draws a scene that `sceneSchema` has parsed. */
export function sceneSvg({ backdrop, crop: [x, y, width], items }: Scene): string {
  const picture = group(`scale(${WIDTH / width}) translate(${-x} ${-y})`, [
    backdrops[backdrop],
    items.map(drawItem),
  ]);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}">${markup(picture)}</svg>`;
}
