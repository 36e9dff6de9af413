import { describe, expect, it } from 'vitest';
import { wordFinder } from './wordSearch';

const WORDS = [
  ['subcontractor', 'nhà thầu phụ', 'a firm hired by another firm'],
  ['contractor', 'nhà thầu', 'a firm that works under contract'],
  ['contract', 'hợp đồng', 'a written agreement'],
  ['ban', 'lệnh cấm', 'an order that forbids'],
  ['desk', 'bàn làm việc', 'a table for work'],
  ['sell', 'bán', 'to give for money'],
  ['invoice', 'hóa đơn', 'a bill (for goods)'],
  ['résumé', 'sơ yếu lý lịch', 'a summary of a career'],
  ['check in', 'làm thủ tục', 'to register on arrival'],
];

const finderOver = (form) =>
  wordFinder(
    WORDS.map(([id, vi, en]) => ({
      id,
      headword: id.normalize(form),
      meaning: { en, vi: vi.normalize(form) },
    })),
  );
const search = (typed, form = 'NFC') => finderOver(form)(typed).map(({ id }) => id);

describe('searching the words', () => {
  it.each([
    ['invoice', 'invoice'],
    ['inv', 'invoice'],
    ['  CHECK   In ', 'check in'],
    ['resume', 'résumé'],
    ['résumé', 'résumé'],
    ['agreement', 'contract'],
    ['hợp đồng', 'contract'],
    ['hop dong', 'contract'],
    ['HỢP ĐỒNG', 'contract'],
    ['hợp dong', 'contract'],
    ['hơp đông', 'contract'],
    ['hoá đơn', 'invoice'],
    ['ly lich', 'résumé'],
  ])('for %j finds %s, however the accents are encoded', (typed, word) => {
    for (const stored of ['NFC', 'NFD']) {
      expect(search(typed.normalize('NFC'), stored)).toEqual([word]);
      expect(search(typed.normalize('NFD'), stored)).toEqual([word]);
    }
  });

  it('puts the word itself first, then words that begin with it, then those that hold it', () => {
    expect(search('contract')).toEqual(['contract', 'contractor', 'subcontractor']);
  });

  it('without accents finds every spelling', () => {
    expect(search('ban')).toEqual(['ban', 'desk', 'sell']);
  });

  it('with accents puts the meaning that has just those accents first', () => {
    expect(search('bán')[0]).toBe('sell');
    expect(search('bàn'.normalize('NFD'))[0]).toBe('desk');
  });

  it.each(['zebra', '.*', '[', '\\'])('for %j finds nothing', (typed) => {
    expect(search(typed)).toEqual([]);
  });

  it('for nothing lists them all in course order', () => {
    expect(search('  ')).toEqual(WORDS.map(([id]) => id));
  });
});
