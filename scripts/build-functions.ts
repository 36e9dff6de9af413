import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { dependencies } from '../functions/package.json';
import { compileCourse, formatFault } from './content/compile';

const { course, faults } = compileCourse('content');
if (faults.length > 0) {
  console.error(faults.map(formatFault).join('\n'));
  console.error('The course has faults, so nothing was built.');
  process.exit(1);
}

buildSync({
  entryPoints: ['functions/src/index.ts'],
  outfile: 'functions/lib/index.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
});
writeFileSync('functions/lib/course.json', JSON.stringify(course));
rmSync('functions/media', { recursive: true, force: true });
cpSync('public/media', 'functions/media', { recursive: true });
console.log(`Built the functions with course ${course.version}.`);
