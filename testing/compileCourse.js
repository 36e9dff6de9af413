const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const PRINT_COURSE = `JSON.stringify(require('./scripts/content/compile').compileCourse('content').course)`;

/** Once for the whole run, and outside Jest's sandbox, where it would take many times as long. */
module.exports = ({ rootDir }) => {
  const course = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', PRINT_COURSE], {
    cwd: rootDir,
    maxBuffer: Infinity,
  });
  mkdirSync(join(rootDir, '.cache'), { recursive: true });
  process.env.COMPILED_COURSE = join(rootDir, '.cache', 'course.json');
  writeFileSync(process.env.COMPILED_COURSE, course);
};
