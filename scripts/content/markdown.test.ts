import { describe, expect, it } from 'vitest';
import { itReports } from './testing/faults';
import { compileSample, LESSON } from './testing/sample';

const htmlOf = (markdown: string) =>
  compileSample({ [LESSON]: markdown }).course.grammarTopics[0]?.subtopics[0]?.lesson.en;

describe('a lesson', () => {
  it('has headings, lists, tips, emphasis and tables', () => {
    const html = htmlOf('## a\n### b\n- *c*\n\n1. **d**\n\n> ~~e~~\n\n| f |\n| - |\n| g |');
    expect(html?.match(/(?<=<)\w+/g)?.join(' ')).toBe(
      'h2 h3 ul li em ol li strong blockquote p s table thead tr th tbody tr td',
    );
  });

  it.each([
    ['<script>alert(1)</script>', '&lt;script&gt;alert(1)&lt;/script&gt;'],
    ['a <img src=x onerror=alert(1)>', 'a &lt;img src=x onerror=alert(1)&gt;'],
    ['<https://example.com>', '&lt;https://example.com&gt;'],
    ['[a](javascript:alert(1))', '[a](javascript:alert(1))'],
    ['![a](b.png)', '![a](b.png)'],
    ['(____) or (____)', '(____) or (____)'],
  ])('shows %s as text', (typed, shown) => {
    expect(htmlOf(typed)).toBe(`<p>${shown}</p>\n`);
  });

  itReports(LESSON, [
    ['only ## and ### headings', 'Use **who**', '# Use'],
    ['at most 3 columns', /\|[^]*/, '| a | b | c | d |\n| - | - | - | - |', '| a |'],
    ['code marks', '**who**', '`who`'],
    ['the file is empty', /[^]*/, ''],
  ]);
});
