import type { Word } from './content';
import { sortedBy } from './lists';

export type WordEntry = Pick<Word, 'id' | 'headword' | 'pos' | 'meaning'> & { topicId: string };

const tidy = (text: string) => text.normalize('NFC').toLowerCase().trim().replace(/\s+/g, ' ');

const withoutAccents = (text: string) =>
  tidy(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('đ', 'd');

/** Returns a search over headwords and meanings, with or without accents, best matches first. */
export function wordFinder(entries: WordEntry[]) {
  const index = entries.map((entry) => ({
    entry,
    headword: withoutAccents(entry.headword),
    accented: ` ${tidy(entry.meaning.vi)}`,
    vietnamese: ` ${withoutAccents(entry.meaning.vi)}`,
    english: ` ${withoutAccents(entry.meaning.en)}`,
  }));

  return (typed: string): WordEntry[] => {
    const exact = tidy(typed);
    const query = withoutAccents(typed);
    const ranked = index.map(({ entry, headword, accented, vietnamese, english }) => ({
      entry,
      rank: [
        exact !== query && accented.includes(` ${exact}`),
        headword === query,
        headword.startsWith(query),
        vietnamese.includes(` ${query}`),
        headword.includes(query) || vietnamese.includes(query),
        english.includes(` ${query}`),
      ].indexOf(true),
    }));
    return sortedBy(
      ranked.filter(({ rank }) => rank >= 0),
      ({ rank }) => rank,
    ).map(({ entry }) => entry);
  };
}
