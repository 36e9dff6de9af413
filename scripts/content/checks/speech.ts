import { readingsOf } from '../pronunciation';
import { spokenWords } from '../text';
import type { Check } from './check';

const UNSPEAKABLE =
  /\S*(?:[\p{N}\p{S}%&@#/*_[\]]|(?!\p{Script=Latin})\p{L}|\b(?:[ap]\.m|[AP]\.M|St|Ave|Rd|Inc|Ltd|Co|Corp|Dept|etc|e\.g|vs)\.)\S*/u;

/** Both readings of these are common, and the engine cannot tell which is meant. */
const HETERONYM =
  /^(read|live|lives|close|produce|resume|wind|tear|(record|present|permit|estimate|graduate)s?)$/;

export const checkSpeech: Check = function* ({ media, placeOf }) {
  for (const source of media.values()) {
    if (source.kind !== 'speech') continue;
    const place = placeOf(source);
    const fromIpa = spokenWords(source.headword?.word ?? '');
    const unsaid = new Set<string>();
    for (const { text, say } of source.lines) {
      const [symbol] = UNSPEAKABLE.exec(text) ?? [];
      if (symbol) yield place.fault(`spell out "${symbol}" in spoken text`);
      for (const word of spokenWords(text)) {
        if (HETERONYM.test(word) && !say[word] && !fromIpa.includes(word)) unsaid.add(word);
      }
    }
    for (const word of unsaid) {
      yield place.fault(
        `"${word}" has two pronunciations; add say: { ${word}: ... } with one of: ${readingsOf(word)}`,
      );
    }
  }
};
