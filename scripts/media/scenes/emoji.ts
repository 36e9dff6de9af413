import { icons as collection } from '@iconify-json/fluent-emoji-flat';

const GRID = 32;

export function hasEmoji(name: string): boolean {
  return Object.hasOwn(collection.icons, name);
}

/** A Fluent emoji as an SVG fragment, in a square of `size` whose top left corner is (x, y). */
export function emojiSvg(name: string, x: number, y: number, size: number): string {
  const icon = hasEmoji(name) ? collection.icons[name] : undefined;
  if (!icon) throw new Error(`Unknown emoji "${name}"`);
  const scale = size / Math.max(icon.width ?? GRID, icon.height ?? GRID);
  return `<g transform="translate(${x} ${y}) scale(${scale})">${icon.body}</g>`;
}
