import { describe, expect, it } from 'vitest';
import { formatSheet, markSheet, sheetItems } from './blind';
import { compileSample, edit, type Files, setOf } from './testing/sample';

const sheetOf = (changes?: Files) =>
  formatSheet(
    sheetItems(compileSample(changes), () => true),
    (image) => image,
  );

describe('a blind sheet', () => {
  it('shows the question, and is the same whatever the key', () => {
    const sheet = sheetOf();
    expect(sheet).toContain('p5-99-01 Tenants ____ leases');
    expect(sheetOf(edit(setOf(5), 'answer: B', 'answer: A'))).toBe(sheet);
  });

  it('hides explanations, and the names that give an answer away', () => {
    expect(sheetOf()).not.toMatch(/possessive relative|relative-pronouns|woman-typing|^enlarge/m);
  });

  it('is marked line by line', () => {
    const items = sheetItems(compileSample(), ({ file }) => file.endsWith('p6-99.yaml'));
    const answers = '\uFEFFp6-99-01 a\r\np6-99-02 C\r\np6-99-03 C? two fit\r\np6-99-09 A\r\n';
    expect(markSheet(items, answers)).toEqual({
      solved: ['p6-99-01'],
      missed: [expect.stringMatching(/^p6-99-02 .*yaml:\d+: chose "earlier", key "longer"/)],
      doubted: [expect.stringMatching(/^p6-99-03 .* two fit$/)],
      unreadable: [expect.stringContaining('p6-99-09 A')],
      unanswered: [expect.stringContaining('p6-99-04')],
    });
  });
});
