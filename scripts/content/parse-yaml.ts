import { type Document, isMap, isNode, isScalar, LineCounter, parseDocument, visit } from 'yaml';
import type { z } from 'zod';
import { type Fault, Place } from './fault';

type Parsed<T> = { value: T; place: Place } | { faults: Fault[] };

export function parseYaml<T>(file: string, text: string, schema: z.ZodType<T>): Parsed<T> {
  const lineCounter = new LineCounter();
  // The failsafe schema keeps "No", "null" and "1.50" as the text that the editor typed.
  const document = parseDocument(text, {
    schema: 'failsafe',
    lineCounter,
    prettyErrors: false,
    logLevel: 'error',
  });
  const lineAt = (offset: number) => lineCounter.linePos(offset).line || 1;

  const misreadings = findMisreadings(document);
  if (misreadings.length > 0) {
    return {
      faults: misreadings.map(({ offset, cause }) => ({ file, line: lineAt(offset), cause })),
    };
  }

  const place = new Place(file, (path) => lineAt(offsetOf(document, path)));
  const result = schema.safeParse(document.toJS(), { error: explainIssue });
  if (result.success) return { value: result.data, place };
  return {
    faults: result.error.issues.map((issue) => {
      const field = issue.path
        .filter((key) => typeof key === 'string')
        .slice(-2)
        .join('.');
      const unknownKey = issue.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
      return place
        .at(...issue.path, ...unknownKey)
        .fault(`${field || 'content'}: ${issue.message}`);
    }),
  };
}

/** Syntax errors, and valid YAML that would silently lose some of what was typed. */
function findMisreadings(document: Document) {
  const found = [...document.errors, ...document.warnings].map(({ pos, message }) => ({
    offset: pos[0],
    cause: `${message}; check the indentation, and quote a value that holds ": " or starts with a symbol`,
  }));
  visit(document, {
    Scalar(_, { type, comment, anchor, range }) {
      if (!range) return;
      if (type === 'PLAIN' && comment) {
        found.push({
          offset: range[1],
          cause: `" #${comment.split('\n')[0]}" is cut from the value; quote the value, or give a comment its own line`,
        });
      }
      if (anchor) found.push({ offset: range[0], cause: 'quote a value that starts with "&"' });
    },
    Alias(_, { range }) {
      found.push({ offset: range?.[0] ?? 0, cause: 'quote a value that starts with "*"' });
    },
  });
  return found;
}

function explainIssue(issue: z.core.$ZodRawIssue) {
  if (issue.code === 'unrecognized_keys') {
    return `unknown field "${issue.keys.join('", "')}" (inside { }, quote a value that holds a comma)`;
  }
  if (issue.input === undefined || issue.input === null) return 'is missing';
  if (issue.code === 'invalid_type' && issue.expected === 'string') {
    return 'must be text; quote a value that holds ": " or starts with a bracket';
  }
  return undefined;
}

/** Where the field or item at `path` starts or, if it is missing, its nearest parent. */
function offsetOf(document: Document, path: PropertyKey[]): number {
  if (path.length === 0) return 0;
  const parentPath = path.slice(0, -1);
  const parent = document.getIn(parentPath, true);
  const node = isMap(parent)
    ? parent.items.find(({ key }) => isScalar(key) && key.value === path.at(-1))?.key
    : document.getIn(path, true);
  return isNode(node) && node.range ? node.range[0] : offsetOf(document, parentPath);
}
