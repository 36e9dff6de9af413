import { SECOND } from '@/domain/calendar';

/** Ample for one tab's writes to reach the others. */
const PATIENCE = 2 * SECOND;

/** The part of the browser's Web Locks that the app uses. */
export interface Locks {
  request(name: string, options: { steal?: boolean }, hold: () => Promise<void>): Promise<unknown>;
}

export type TabTurns = <T>(work: () => Promise<T>) => Promise<T>;

/** Browser tabs take turns. One that hangs or is put to sleep soon loses its turn. */
export function tabTurns(
  name: string,
  locks: Locks | undefined = globalThis.navigator?.locks,
): TabTurns {
  if (!locks) return (work) => work();
  return (work) =>
    new Promise((resolve, reject) => {
      let working: Promise<void> | undefined;
      function workOnce() {
        clearTimeout(timer);
        return (working ??= work().then(resolve, reject));
      }
      // A lock that is denied, or taken away, does not stop the work.
      const ask = (steal: boolean) => void locks.request(name, { steal }, workOnce).catch(workOnce);
      const timer = setTimeout(() => ask(true), PATIENCE);
      ask(false);
    });
}
