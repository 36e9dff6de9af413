import { readdirSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import en from './en.json';
import vi from './vi.json';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name.replace(/_one$/, ''), value]]
      : flatten(value, `${prefix}${name}.`),
  );

const blanksByKey = (tree) =>
  Object.fromEntries(
    flatten(tree)
      .filter(([key]) => !key.startsWith('format.'))
      .map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
  );

it('has every string in both languages, with the same blanks', () => {
  expect(blanksByKey(vi)).toEqual(blanksByKey(en));
  expect(Object.keys(vi.format)).toEqual(Object.keys(en.format));
});

it('has no string that the app never shows', () => {
  const source = ['app', 'components', 'locales']
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`),
    )
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join();
  const families = [...source.matchAll(/t\(\s*`([\w.]+)\$/g)].map(([, prefix]) => prefix);
  const isShown = (key) =>
    source.includes(`'${key}'`) || families.some((prefix) => key.startsWith(prefix));
  expect(flatten(en).filter(([key]) => !isShown(key))).toEqual([]);
});
