import { z } from 'zod';
import { type Passage, PASSAGE_KINDS, type PassageBlock } from '../../domain/content';
import { text } from './fields';

const MAX_COLUMNS = 4;
const MARKDOWN_RULE = /^(\|\s*:?-{3,}:?\s*)+\|?$/;

const cellsOf = (row: string) =>
  row
    .replace(/^\||\|$/g, '')
    .split('|')
    .map((cell) => cell.trim());

function parseBlocks(source: string) {
  const blocks: PassageBlock[] = [];
  let open: PassageBlock | undefined;
  for (const line of source.split('\n').map((line) => line.trim())) {
    if (MARKDOWN_RULE.test(line)) continue;
    const isRow = line.startsWith('|');
    if (!line) open = undefined;
    else if (isRow && open?.type === 'table') open.rows.push(cellsOf(line));
    else if (!isRow && open?.type === 'paragraph') open.text += `\n${line}`;
    else {
      open = isRow ? { type: 'table', rows: [cellsOf(line)] } : { type: 'paragraph', text: line };
      blocks.push(open);
    }
  }
  return blocks;
}

const blocks = text.transform(parseBlocks).superRefine((parsed, context) => {
  for (const { rows } of parsed.filter((block) => block.type === 'table')) {
    const width = rows[0]?.length ?? 0;
    const uneven = rows.find((row) => row.length !== width);
    if (uneven) context.addIssue(`the row "${uneven.join(' | ')}" must have ${width} cells`);
    if (width > MAX_COLUMNS) context.addIssue(`a table may have at most ${MAX_COLUMNS} columns`);
  }
});

const message = z
  .strictObject({ from: text, time: text, text })
  .transform((source): PassageBlock => ({ type: 'message', ...source }));

export const passage = z
  .strictObject({
    kind: z.enum(PASSAGE_KINDS),
    title: text.optional(),
    fields: z.record(text, text).default({}),
    text: blocks.optional(),
    messages: z.array(message).min(1).optional(),
  })
  .refine(
    ({ kind, text, messages }) => (kind === 'chat' ? messages && !text : text && !messages),
    'a chat has "messages", and any other kind has "text"',
  )
  .transform(({ kind, title, fields, text, messages }): Passage => ({
    kind,
    ...(title && { title }),
    fields: Object.entries(fields).map(([label, value]) => ({ label, value })),
    blocks: text ?? messages ?? [],
  }));
