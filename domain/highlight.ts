import type { Passage, PassageBlock } from './content';

const anyQuotes = (texts: string[], quotes: readonly string[]) =>
  texts.some((text) => quotes.some((quote) => text.includes(quote)));

export const blockQuotes = (block: PassageBlock, quotes: readonly string[]) =>
  anyQuotes(block.type === 'table' ? block.rows.flat() : [block.text], quotes);

export const passageQuotes = ({ title, fields, blocks }: Passage, quotes: readonly string[]) =>
  anyQuotes([title ?? '', ...fields.map(({ value }) => value)], quotes) ||
  blocks.some((block) => blockQuotes(block, quotes));

/** Cuts a text into pieces, marking those that lie within any of the quotes. */
export function splitOnQuotes(text: string, quotes: readonly string[]) {
  const ranges = quotes
    .map((quote) => ({ start: text.indexOf(quote), length: quote.length }))
    .filter(({ start }) => start >= 0)
    .sort((a, b) => a.start - b.start);
  const pieces: { text: string; marked: boolean }[] = [];
  let position = 0;
  const cutAt = (end: number, marked: boolean) => {
    if (end <= position) return;
    pieces.push({ text: text.slice(position, end), marked });
    position = end;
  };
  for (const { start, length } of ranges) {
    cutAt(start, false);
    cutAt(start + length, true);
  }
  cutAt(text.length, false);
  return pieces;
}
