import type { Svg } from '../svg';

/** Draws a thing facing right. Each prop takes the options that suit it and has its own defaults. */
export type Prop = (options: { color?: string; width?: number; height?: number }) => Svg;

export type Props = Record<string, Prop>;
