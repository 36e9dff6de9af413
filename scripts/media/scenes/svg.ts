import type { Point } from './geometry';

/** Markup, or a list of it drawn from back to front. */
export type Svg = string | readonly Svg[];

export const markup = (svg: Svg): string =>
  typeof svg === 'string' ? svg : svg.map(markup).join('');

export const rect = (x: number, y: number, w: number, h: number, fill: string, radius = 0): Svg =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}" fill="${fill}"/>`;

/** A rectangle centered on x = 0 whose top edge is at `top`. */
export const slab = (top: number, w: number, h: number, fill: string, radius = 0): Svg =>
  rect(-w / 2, top, w, h, fill, radius);

export const oval = (x: number, y: number, rx: number, ry: number, fill: string): Svg =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const disc = (x: number, y: number, radius: number, fill: string): Svg =>
  oval(x, y, radius, radius, fill);

export const shape = (path: string, fill: string): Svg => `<path d="${path}" fill="${fill}"/>`;

export const line = (path: string, color: string, width: number): Svg =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const ring = (x: number, y: number, radius: number, color: string, width: number): Svg =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;

export const through = (...points: Point[]): string => `M${points.join(' L')}`;

export const group = (transform: string, svg: Svg): Svg =>
  `<g transform="${transform}">${markup(svg)}</g>`;

export const moved = (x: number, y: number, svg: Svg): Svg => group(`translate(${x} ${y})`, svg);

export const faded = (opacity: number, svg: Svg): Svg =>
  `<g fill-opacity="${opacity}" stroke-opacity="${opacity}">${markup(svg)}</g>`;

/** The drawing together with its reflection in x = 0. */
export const mirrored = (svg: Svg): Svg => [svg, group('scale(-1 1)', svg)];

export const times = (count: number, draw: (index: number) => Svg): Svg =>
  Array.from({ length: count }, (_, index) => draw(index));

/** Draws about every `gap` along a centered `width`, both ends included. */
export function across(width: number, gap: number, draw: (index: number) => Svg): Svg {
  const gaps = Math.max(1, Math.round(width / gap));
  return times(gaps + 1, (index) => moved(width * (index / gaps - 0.5), 0, draw(index)));
}

export const shadow = (width: number): Svg => faded(0.12, oval(0, 0, width / 2, 8, '#000'));
