import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { runCommand } from './content/command';
import { withEmulators } from './stack/emulators';
import { exitOf, interruption, launch } from './stack/processes';
import { appSettings, DEV_STACK, type Stack } from './stack/stack';

function openToLan(stack: Stack): Stack {
  const host = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
  if (!host) throw new Error('This computer is on no network that a phone could reach.');
  return { ...stack, host, bind: '0.0.0.0' };
}

runCommand(() => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const stack = lan ? openToLan(DEV_STACK) : DEV_STACK;

  async function serveApp() {
    const port = String(stack.ports.app);
    console.log(`The app is at http://localhost:${port}. Ctrl-C saves the data and stops it.`);
    const expo = launch(['expo', 'start', '--go', '--port', port, lan ? '--lan' : '--localhost'], {
      env: appSettings(stack),
    });
    void interruption().then(() => expo.kill());
    await exitOf(expo);
  }

  return withEmulators(stack, serveApp, '.emulator-data');
});
