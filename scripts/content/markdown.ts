import MarkdownIt from 'markdown-it';
import type { Localized } from '../../domain/content';
import type { Compilation } from './compilation';
import { Place } from './fault';

const MAX_COLUMNS = 3;

// Starting from no rules at all means that HTML, links and images stay text.
const markdown = new MarkdownIt('zero').enable([
  'heading',
  'list',
  'blockquote',
  'table',
  'emphasis',
  'strikethrough',
  'newline',
  'escape',
]);

export const { escapeHtml } = markdown.utils;

function renderFile(compilation: Compilation, path: string) {
  const source = compilation.readText(path);
  if (source === undefined) return undefined;
  const { file } = compilation.file(path);
  const faultCount = compilation.faults.length;
  const report = (lineIndex: number, cause: string) =>
    compilation.report(new Place(file, () => lineIndex + 1), cause);

  const tokens = markdown.parse(source, {});
  let [line, columns] = [0, 0];
  for (const { type, tag, map, content } of tokens) {
    line = map?.[0] ?? line;
    if (type === 'heading_open' && !['h2', 'h3'].includes(tag))
      report(line, 'use only ## and ### headings');
    if (type === 'table_open') columns = 0;
    if (type === 'th_open' && ++columns === MAX_COLUMNS + 1)
      report(line, `a table may have at most ${MAX_COLUMNS} columns`);
    if (type === 'inline' && /`|^-{3,}$/m.test(content))
      report(line, 'code marks and rules would be shown as typed');
  }
  if (compilation.faults.length > faultCount) return undefined;
  // Two blanks in one paragraph could otherwise pair up as emphasis.
  return markdown.render(source.replace(/(?<!\\)_{3,}/g, (blank) => '\\_'.repeat(blank.length)));
}

/** `BASE.en.md` and `BASE.vi.md` as HTML. */
export function readMarkdown(compilation: Compilation, base: string): Localized | undefined {
  const en = renderFile(compilation, `${base}.en.md`);
  const vi = renderFile(compilation, `${base}.vi.md`);
  return en && vi ? { en, vi } : undefined;
}
