import { z } from 'zod';
import { preferencesPath } from '@/domain/preferences';
import { paths } from '../records';
import { firstZone, followZone } from '../timeZone';
import type { Handler } from './handler';

export const home: Handler<'home'> = {
  input: z.object({ timeZone: z.string().max(64) }),
  async change({ timeZone }, { uid, now, reader, learner, isNew, apply }) {
    const { zone } = learner.state.summary;
    apply(({ state }) => {
      state.summary.zone = isNew ? firstZone(timeZone, now) : followZone(zone, timeZone, now);
    });
    const [stored] = await reader.getAll([preferencesPath(uid)]);
    const { format, ...preferences } = stored ?? {};
    return { preferences };
  },
};

export const deleteAccount: Handler<'deleteAccount'> = {
  input: z.null(),
  async run(_, { uid, database, accounts }) {
    // Data first, so that a failure leaves an account that can try again.
    await database.deleteTree(paths.learner(uid));
    await accounts.remove(uid);
    // Another device may have called in between.
    await database.deleteTree(paths.learner(uid));
    return null;
  },
};
