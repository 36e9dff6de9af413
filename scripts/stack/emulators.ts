import { once } from 'node:events';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { sync as spawnSync } from 'cross-spawn';
import which from 'which';
import firebaseConfig from '../../firebase.json';
import { exitOf, interruption, launch, run } from './processes';
import type { Stack } from './stack';

const FIREBASE_CLI = which.sync('firebase', { nothrow: true })
  ? ['firebase']
  : ['npx', '--yes', '--ignore-scripts', 'firebase-tools@14.27.0'];

async function assertCanStart({ ports, bind }: Stack) {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('The Firestore emulator needs Java 17 or later; install it and try again.');
  }
  for (const port of Object.values(ports)) {
    const probe = createServer().listen(port, bind);
    await once(probe, 'listening').catch(() => {
      throw new Error(`Port ${port} is in use; stop the program that holds it and try again.`);
    });
    await once(probe.close(), 'close');
  }
}

function writeConfig({ projectId, ports, bind: host }: Stack) {
  const { app, firestoreSocket: websocketPort, ...served } = ports;
  const emulators = {
    ...Object.fromEntries(Object.entries(served).map(([name, port]) => [name, { host, port }])),
    firestore: { host, port: ports.firestore, websocketPort },
    ui: { enabled: false },
    singleProjectMode: false,
  };
  // The CLI takes the folder of this file for the project's.
  const file = `.firebase-${projectId}.json`;
  writeFileSync(file, JSON.stringify({ ...firebaseConfig, emulators }));
  return file;
}

function dataFlags(folder: string | undefined) {
  if (!folder) return [];
  return [...(existsSync(folder) ? ['--import', folder] : []), '--export-on-exit', folder];
}

/** Builds the functions, and keeps the emulators up until `work` ends or Ctrl-C is pressed. */
export async function withEmulators(stack: Stack, work: () => Promise<void>, dataFolder?: string) {
  await assertCanStart(stack);
  await run(['tsx', 'scripts/build-functions.ts']);
  console.log('Starting the Firebase emulators…');
  const interrupted = interruption();
  const config = writeConfig(stack);
  const flags = [
    '--only',
    'auth,firestore,functions',
    '--project',
    stack.projectId,
    '--config',
    config,
  ];
  // Detached, so that Ctrl-C reaches the CLI once: at a second one it quits without saving.
  const cli = launch([...FIREBASE_CLI, 'emulators:start', ...flags, ...dataFlags(dataFolder)], {
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: process.platform !== 'win32',
    // Under CI the CLI fetches no news and sends no usage data.
    env: { CI: 'true', FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
  });

  const ready = new Promise<void>((resolve, reject) => {
    const log: string[] = [];
    let started = false;
    createInterface(cli.stdout!).on('line', (line) => {
      if (!started) log.push(line);
      else if (/^\S*[>⚠]|Export/.test(line) && !line.includes('verification')) console.log(line);
      started ||= line.includes('All emulators ready');
      if (started) resolve();
    });
    cli.on('exit', () => reject(new Error(`The emulators did not start:\n${log.join('\n')}`)));
  });

  try {
    await Promise.race([ready.then(work), interrupted]);
  } finally {
    if (cli.pid && cli.exitCode === null)
      process.kill(process.platform === 'win32' ? cli.pid : -cli.pid, 'SIGINT');
    await exitOf(cli);
    rmSync(config);
  }
}
