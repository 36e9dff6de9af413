export const palette = {
  red: '#d9534f',
  orange: '#f08c2e',
  yellow: '#f6c744',
  green: '#4a9d63',
  lime: '#8cc269',
  teal: '#2a9d9a',
  blue: '#3579c4',
  navy: '#33415f',
  purple: '#7d5fbd',
  pink: '#e888a5',
  brown: '#7a5236',
  wood: '#b57f4f',
  tan: '#dcab6b',
  cream: '#f4e8d3',
  mint: '#dcebdf',
  mist: '#e0e8f0',
  glass: '#b7dcf3',
  water: '#5aaedb',
  white: '#fcfcfa',
  silver: '#c5cbd2',
  gray: '#858d98',
  slate: '#535b68',
  black: '#272a31',
} as const;

/** Darkens a six-digit color by `amount`, from 0 to 1. */
export function shade(color: string, amount = 0.16): string {
  return color.replace(/[0-9a-f]{2}/g, (channel) =>
    Math.round(parseInt(channel, 16) * (1 - amount))
      .toString(16)
      .padStart(2, '0'),
  );
}

const ASSORTED = [
  palette.red,
  palette.teal,
  palette.yellow,
  palette.navy,
  palette.orange,
  palette.blue,
  palette.green,
];

/** A color for one of many like things, such as the books on a shelf. */
export const assorted = (index: number): string => ASSORTED[index % ASSORTED.length] ?? palette.red;
