import { createStore } from 'zustand/vanilla';
import type { Renewal } from '@/domain/api';
import { Failure } from '@/domain/failure';

/** News from work that went on behind the screens. */
export type Notice =
  | { kind: 'error'; error: unknown }
  | { kind: 'setAside'; count: number }
  | { kind: 'pointsEarned'; points: number; streakLength: number }
  | { kind: 'renewed'; renewal: Renewal };

export type Notices = ReturnType<typeof createNotices>;

export function createNotices() {
  const store = createStore<{ waiting: Notice[] }>(() => ({ waiting: [] }));
  const without = (kind: Notice['kind']) =>
    store.getState().waiting.filter((notice) => notice.kind !== kind);
  const post = (notice: Notice) => store.setState({ waiting: [...without(notice.kind), notice] });

  return {
    store,
    post,
    dismiss: ({ kind }: Notice) => store.setState({ waiting: without(kind) }),
    /** What could not be written stays in memory, and still reaches the server from there. */
    unsaved: (cause: unknown) => post({ kind: 'error', error: new Failure('storage-full', cause) }),
  };
}
