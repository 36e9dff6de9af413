import { parseArgs } from 'node:util';
import { checkCourse, checkFiles } from './content/checks';
import { formatBalance, measureBalance } from './content/checks/balance';
import { countCourse } from './content/checks/totals';
import { runCommand } from './content/command';
import { compileCourse, formatFault } from './content/compile';
import { CONTENT_DIR, MEDIA_OUTPUT, scopeOf } from './content/paths';

runCommand(() => {
  const { values, positionals: paths } = parseArgs({
    options: { json: { type: 'boolean' } },
    allowPositionals: true,
  });
  const inScope = scopeOf(paths);
  const compiled = compileCourse(CONTENT_DIR);
  const faults =
    paths.length > 0 ? checkFiles(compiled, inScope) : checkCourse(compiled, MEDIA_OUTPUT);

  for (const fault of faults) console.log(formatFault(fault));
  for (const balance of measureBalance(compiled, inScope)) console.log(formatBalance(balance));
  if (faults.some((fault) => compiled.faults.includes(fault))) {
    console.log('A file that does not compile gets its quality checks once it does.');
  }
  console.log(faults.length > 0 ? `Faults: ${faults.length}` : 'No faults.');
  if (values.json) console.log(JSON.stringify(countCourse(compiled.course)));
  if (faults.length > 0) process.exitCode = 1;
});
