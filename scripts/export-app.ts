import { runCommand } from './content/command';
import { run } from './stack/processes';
import { appSettings, TEST_STACK, TEST_WEB_BUILD } from './stack/stack';

// `web` is the production build that browser tests open; `phones` proves that both bundles build.
runCommand(() =>
  process.argv[2] === 'web'
    ? run(['expo', 'export', '-p', 'web', '--output-dir', TEST_WEB_BUILD], {
        env: appSettings(TEST_STACK),
      })
    : run([
        'expo',
        'export',
        '-p',
        'android',
        '-p',
        'ios',
        '--no-bytecode',
        '--output-dir',
        '.cache/phones',
      ]),
);
