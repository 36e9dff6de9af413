import { createServer } from 'node:http';
import sirv from 'sirv';
import { runCommand } from './content/command';
import { withEmulators } from './stack/emulators';
import { run } from './stack/processes';
import { TEST_STACK, TEST_WEB_BUILD } from './stack/stack';

// Runs the command in its arguments beside fresh emulators and the web build.
runCommand(async () => {
  const web = createServer(sirv(TEST_WEB_BUILD, { single: true, dev: true, etag: true }));
  await withEmulators(TEST_STACK, () => {
    web.listen(TEST_STACK.ports.app, TEST_STACK.bind);
    return run(process.argv.slice(2));
  }).finally(() => web.close());
});
