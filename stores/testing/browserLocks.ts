import type { Locks } from '../tabTurns';

interface Claim {
  tab: AbortSignal;
  grant(): void;
  revoke(): void;
}

/** The Web Locks that a browser's tabs share. The first claim in a line holds the lock. */
export class BrowserLocks {
  private lines = new Map<string, Claim[]>();

  private rearrange(name: string, change: (line: Claim[]) => Claim[]) {
    const before = this.lines.get(name) ?? [];
    const after = change(before).filter(({ tab }) => !tab.aborted);
    this.lines.set(name, after);
    if (after[0] === before[0]) return;
    before[0]?.revoke();
    after[0]?.grant();
  }

  connect(tab: AbortSignal): Locks {
    tab.addEventListener('abort', () => {
      for (const name of this.lines.keys()) this.rearrange(name, (line) => line);
    });
    return {
      request: (name, { steal }, hold) =>
        new Promise((resolve, reject) => {
          if (tab.aborted) return;
          const release = () =>
            this.rearrange(name, (line) => line.filter((other) => other !== claim));
          const claim: Claim = {
            tab,
            grant: () => void Promise.resolve().then(hold).then(resolve, reject).finally(release),
            revoke: () => reject(new DOMException('The lock was taken away.', 'AbortError')),
          };
          this.rearrange(name, (line) => (steal ? [claim, ...line.slice(1)] : [...line, claim]));
        }),
    };
  }
}
