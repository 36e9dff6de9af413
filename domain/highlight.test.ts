import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { blockQuotes, passageQuotes, splitOnQuotes } from './highlight';
import { between, check } from './testing/properties';

const TEXT = 'The fee is $5.00 (cash only) on Monday.';

const bracketed = (quotes) =>
  splitOnQuotes(TEXT, quotes)
    .map(({ text, marked }) => (marked ? `[${text}]` : text))
    .join('')
    .replaceAll('][', '');

describe('evidence in a text', () => {
  it.each([
    [[], TEXT],
    [['on Friday'], TEXT],
    [[TEXT], `[${TEXT}]`],
    [['$5.00 (cash only)'], 'The fee is [$5.00 (cash only)] on Monday.'],
    [['Monday.', 'The fee'], '[The fee] is $5.00 (cash only) on [Monday.]'],
    [['fee is', 'is $5.00'], 'The [fee is $5.00] (cash only) on Monday.'],
    [['fee', 'The fee is'], '[The fee is] $5.00 (cash only) on Monday.'],
  ])('given as %j is marked as: %s', (quotes, marked) => {
    expect(bracketed(quotes)).toBe(marked);
  });

  it('marks just the quoted letters, and loses or repeats none', () => {
    const alphabet = 'abcdefghijklmnopqrstuvwxyz';
    const anyQuote = fc
      .tuple(between(0, 25), between(1, 8))
      .map(([start, length]) => alphabet.slice(start, start + length));
    check(
      fc.property(fc.array(anyQuote), (quotes) => {
        const letters = splitOnQuotes(alphabet, quotes).flatMap(({ text, marked }) =>
          [...text].map((letter) => [letter, marked]),
        );
        const quoted = quotes.join('');
        expect(letters).toEqual([...alphabet].map((letter) => [letter, quoted.includes(letter)]));
      }),
    );
  });
});

describe('a passage', () => {
  const passage = {
    kind: 'email',
    title: 'Spring sale',
    fields: [{ label: 'From', value: 'Mai Tran' }],
    blocks: [
      { type: 'paragraph', text: 'All desks are half price.' },
      { type: 'table', rows: [['Oak desk', '120 dollars']] },
      { type: 'message', from: 'Tom', time: '9:05', text: 'I will take two.' },
    ],
  };

  it.each(['Spring', 'Mai Tran', 'half price', '120 dollars', 'take two'])(
    'is found to hold the evidence %j',
    (quote) => {
      expect(passageQuotes(passage, ['free delivery', quote])).toBe(true);
    },
  );

  it("is not found to hold another passage's evidence", () => {
    expect(passageQuotes(passage, ['free delivery'])).toBe(false);
    expect(passageQuotes(passage, [])).toBe(false);
  });

  it('tells which of its blocks holds the evidence', () => {
    const holders = passage.blocks.filter((block) => blockQuotes(block, ['Oak']));
    expect(holders).toMatchObject([{ type: 'table' }]);
  });
});
