import type { ChildProcess, SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import spawn from 'cross-spawn';

/** Keeps the tools from calling anything but this machine. */
const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

type Options = Omit<SpawnOptions, 'env'> & { env?: Record<string, string> };

export const launch = ([command = '', ...args]: string[], options: Options = {}) =>
  spawn(command, args, {
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...OFFLINE, ...options.env },
  });

export async function exitOf(child: ChildProcess) {
  if (child.exitCode === null && child.signalCode === null) await once(child, 'exit');
  return child.exitCode ?? 1;
}

export async function run(command: string[], options?: Options) {
  if ((await exitOf(launch(command, options))) !== 0)
    throw new Error(`Failed: ${command.join(' ')}`);
}

/** Settles on Ctrl-C, which then no longer ends the process before it has tidied up. */
export const interruption = () =>
  new Promise<void>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
