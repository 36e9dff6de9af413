import { describe, expect, it } from 'vitest';
import { outlineCourse, setsOfPart } from './catalog';
import { CONFIG, COURSE, courseWithout } from './testing/course';

describe('the catalog', () => {
  it('holds nothing that is paid for, and names no placement or checkpoint form', () => {
    expect(JSON.stringify(outlineCourse(COURSE, CONFIG, 'v'))).not.toMatch(
      /(Prompt|Explanation|Transcript|Lesson|Meaning) of|answerIndex|\.mp3|placement|checkpoint/,
    );
  });

  it('offers nothing that has been retired, and numbers the sets that are left', () => {
    const catalog = outlineCourse(courseWithout('p3-1', 'v1', 'g1', 'full-1'), CONFIG, 'v');
    expect(setsOfPart(catalog, 3)[0]).toMatchObject({ id: 'p3-2', number: 1 });
    expect(catalog.vocabTopics[0]).toMatchObject({ id: 'v2', wordCount: 12 });
    expect(catalog.grammarTopics[0].id).toBe('g2');
    expect(catalog.fullTestIds).toEqual(['full-2']);
  });
});
