import { existsSync } from 'node:fs';
import type { MediaOutput } from '../../media/output';
import type { CompiledCourse } from '../compile';
import type { Fault } from '../fault';
import type { Scope } from '../paths';
import { checkBalance, checkDifficulty } from './balance';
import { checkDuplicates, checkPictures } from './duplicates';
import { checkEvidence, checkGroups } from './groups';
import { checkLengths } from './lengths';
import { checkMedia } from './media';
import { checkFullTests, checkSizes } from './pools';
import { checkSpeech } from './speech';
import { checkTotals } from './totals';
import { checkExplanations, checkLanguages } from './wording';
import { checkMeanings, checkWords } from './words';

const CHECKS = [
  checkSizes,
  checkFullTests,
  checkGroups,
  checkLengths,
  checkEvidence,
  checkDifficulty,
  checkExplanations,
  checkLanguages,
  checkSpeech,
  checkWords,
  checkMeanings,
  checkDuplicates,
  checkPictures,
];

const faultsIn = (compiled: CompiledCourse, inScope: Scope) =>
  [
    ...compiled.faults,
    ...CHECKS.flatMap((check) => [...check(compiled)]),
    ...checkBalance(compiled, inScope),
  ]
    .filter(inScope)
    .sort((a, b) => a.file.localeCompare(b.file) || a.line - b.line);

/** For work in progress, whose media and Part 1 pictures may come later. */
export const checkFiles = (compiled: CompiledCourse, inScope: Scope): Fault[] =>
  faultsIn(compiled, inScope).filter(
    ({ file }) => !file.endsWith('part1.yaml') || existsSync(file),
  );

/** Everything that must hold before the course is published. */
export const checkCourse = (compiled: CompiledCourse, output: MediaOutput): Fault[] => [
  ...faultsIn(compiled, () => true),
  ...checkTotals(compiled),
  ...checkMedia(compiled, output),
];
