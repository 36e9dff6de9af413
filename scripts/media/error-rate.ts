import { dictionaryEntries } from '../content/pronunciation';
import { wordsOf } from '../content/text';

/** Words are compared by sound, since no listener can tell "hire" from "higher". */
const soundsOf = (text: string) =>
  wordsOf(text).map((word) => dictionaryEntries(word)[0]?.join(' ') ?? word);

/** Words changed, dropped or added, as a share of those that were meant. */
export function wordErrorRate(meant: string, heard: string) {
  const [meantWords, heardWords] = [soundsOf(meant), soundsOf(heard)];
  let row = Array.from({ length: heardWords.length + 1 }, (_, index) => index);
  for (const [index, word] of meantWords.entries()) {
    const next = [index + 1];
    for (const [column, heardWord] of heardWords.entries()) {
      const [diagonal = 0, above = 0, left = 0] = [row[column], row[column + 1], next[column]];
      next.push(Math.min(diagonal + Number(word !== heardWord), above + 1, left + 1));
    }
    row = next;
  }
  return (row.at(-1) ?? 0) / meantWords.length;
}
