import { z } from 'zod';
import type { Article } from '../../domain/content';
import { PARTS } from '../../domain/exam';
import type { Compilation } from './compilation';
import { idOfPath, localized, text, wholeNumber } from './fields';
import { readMarkdown } from './markdown';

const authorScore = wholeNumber.refine(
  (score) => score >= 920 && score <= 990 && score % 5 === 0,
  'must be a TOEIC score of 920 or more',
);

const articleSchema = z
  .strictObject({
    part: wholeNumber.pipe(z.literal(PARTS)),
    title: localized,
    author: text.optional(),
    authorScore: authorScore.optional(),
    sample: z.stringbool().optional(),
  })
  .refine(
    ({ author, authorScore, sample }) => (sample ? !author && !authorScore : author && authorScore),
    'give either "author" with "authorScore", or "sample: true"',
  );

export function readArticles(compilation: Compilation): Article[] {
  const articles = compilation.list(/^articles\/[a-z0-9-]+(?=\.yaml$)/).flatMap((base) => {
    const body = readMarkdown(compilation, base);
    const article = compilation.readYaml(`${base}.yaml`, articleSchema, (source, place) => {
      const { part, title, author: name, authorScore: score } = source;
      const id = idOfPath(base);
      compilation.claim('article', id, place);
      const author = name && score ? { name, score } : null;
      return body && compilation.locate({ id, part, title, body, author }, place);
    });
    return article ?? [];
  });
  return articles.sort((a, b) => a.part - b.part);
}
