import { runCommand } from './content/command';
import { compileCourse, formatFault } from './content/compile';
import { CONTENT_DIR, MEDIA_OUTPUT } from './content/paths';
import { buildMedia } from './media/build';

runCommand(async () => {
  const compiled = compileCourse(CONTENT_DIR);
  const { built, removed, failures } = await buildMedia(compiled, MEDIA_OUTPUT);

  // A missing program fails every clip for the same cause.
  for (const failure of new Map(failures.map((fault) => [fault.cause, fault])).values()) {
    console.error(formatFault(failure));
  }
  console.log(
    `${compiled.media.size} media files: ${built} built, ${removed} removed, ${failures.length} failed.`,
  );
  if (compiled.faults.length > 0) {
    console.error(
      'Files with faults were skipped and nothing was removed; see "npm run content:check".',
    );
  }
  if (failures.length + compiled.faults.length > 0) process.exitCode = 1;
});
