import { z } from 'zod';
import * as milestones from '@/domain/milestones';
import { idSchema, once, type Handler } from './handler';

export const skipPlacement: Handler<'skipPlacement'> = {
  input: z.null(),
  change(_, { apply }) {
    apply(milestones.skipPlacement);
    return null;
  },
};

export const setTarget: Handler<'setTarget'> = {
  input: z.object({ changeId: idSchema, target: z.number() }),
  change: (input, change) =>
    once(change, 'setTarget', input, () => {
      change.apply((draft) => milestones.setTarget(draft, input.target));
      return null;
    }),
};
