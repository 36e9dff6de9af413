import { describe, expect, it } from 'vitest';
import { questionsOf } from './content';
import { partsOf } from './exam';
import { sumOf } from './lists';
import { CHECKPOINT, FULL_TEST, paperFor, partTest, PLACEMENT } from './testing/exams';

const groupsOn = (paper) => paper.sections.flatMap(({ groups }) => groups);

describe('a test paper', () => {
  it.each([
    [PLACEMENT, ['40 in 20:00']],
    [CHECKPOINT, ['60 in 36:00']],
    [FULL_TEST, ['100 in 45:00', '100 in 75:00']],
  ])('for %j has %j', (test, sections) => {
    const sizeOf = ({ groups, minutes }) => `${questionsOf(groups).length} in ${minutes}:00`;
    expect(paperFor(test).paper.sections.map(sizeOf)).toEqual(sections);
  });

  it.each([
    ['listening', 45],
    ['reading', 75],
  ])('for one part has its share of the %s section of %i minutes', (section, minutes) => {
    const minutesFor = (part) => paperFor(partTest(part)).paper.sections[0].minutes;
    expect(Math.abs(sumOf(partsOf(section), minutesFor) - minutes)).toBeLessThanOrEqual(3);
  });

  it.each([PLACEMENT, CHECKPOINT, FULL_TEST, partTest(3)])(
    'for a $kind test holds no key, explanation, evidence or transcript',
    (test) => {
      const secrets = /answerIndex|explanation|evidence|transcript|skill/i;
      const { paper, keyedGroups } = paperFor(test);
      expect(JSON.stringify(keyedGroups)).toMatch(secrets);
      expect(JSON.stringify(paper)).not.toMatch(secrets);
    },
  );

  it.each([
    [1, ['', '', '', '']],
    [2, ['', '', '']],
  ])('does not print the options of Part %i', (part, blanks) => {
    for (const { options } of questionsOf(groupsOn(paperFor(partTest(part)).paper))) {
      expect(options).toEqual(blanks);
    }
  });

  it('keeps the groups of the other parts whole and in order, with their options', () => {
    const { paper, keyedGroups } = paperFor(PLACEMENT);
    const printed = (groups) =>
      groups
        .filter(({ part }) => part > 2)
        .map(({ questions }) => questions.map(({ id, prompt, options }) => [id, prompt, options]));
    expect(printed(groupsOn(paper))).toEqual(printed(keyedGroups));
  });

  it('keeps every clip, picture and passage', () => {
    const { paper, keyedGroups } = paperFor(PLACEMENT);
    const shared = ({ audio, image, passages }) => [audio, image, passages];
    expect(groupsOn(paper).map(shared)).toEqual(keyedGroups.map(shared));
  });
});
