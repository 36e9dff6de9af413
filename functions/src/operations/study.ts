import { z } from 'zod';
import { LIMITS } from '@/domain/api';
import type { Day } from '@/domain/calendar';
import { closeOldDays } from '@/domain/closeOldDays';
import { ACTIVITIES, type StudyEvent } from '@/domain/events';
import { applyEvents } from '@/domain/reducer';
import { Refusal } from '@/domain/refusal';
import { paths, readRecord } from '../records';
import { idSchema, instantSchema, once, requireAccess, type Handler } from './handler';

const stamp = z.object({ id: idSchema, at: instantSchema });

// Fields that are not listed, the app's own grade among them, are dropped.
const eventSchema: z.ZodType<StudyEvent> = z.discriminatedUnion('type', [
  stamp.extend({
    type: z.literal('answer'),
    activity: z.enum(ACTIVITIES),
    runId: idSchema,
    itemId: idSchema,
    choice: z.union([z.int().nonnegative(), z.string().max(LIMITS.idLength)]),
    assisted: z.boolean(),
  }),
  stamp.extend({ type: z.literal('wordViewed'), topicId: idSchema, wordId: idSchema }),
  stamp.extend({ type: z.literal('lessonRead'), subtopicId: idSchema }),
  stamp.extend({ type: z.literal('timeStudied'), from: instantSchema, to: instantSchema }),
]);

export const sync: Handler<'sync'> = {
  input: z.object({ changeId: idSchema, events: z.array(z.unknown()).max(LIMITS.eventsPerBatch) }),
  change({ changeId, events: sent }, change) {
    const events = sent.map((event) => eventSchema.safeParse(event).data);
    return once(change, 'sync', { changeId, events }, () => {
      // Here, where days are added, so that Home never pays for the monthly log.
      change.apply(closeOldDays);
      const graded = events.map((event) => event && change.library.grade(event));
      change.apply((draft) =>
        applyEvents(
          draft,
          graded.flatMap((event) => event ?? []),
        ),
      );
      return { rejected: graded.flatMap((event, index) => (event ? [] : index)) };
    });
  },
};

export const content: Handler<'content'> = {
  input: z.object({
    refs: z
      .array(
        z.object({
          kind: z.enum(['set', 'vocab', 'subtopic', 'article', 'wordIndex']),
          id: idSchema,
        }),
      )
      .max(LIMITS.contentPerCall),
  }),
  async run({ refs }, call) {
    if (refs.some(({ kind }) => kind !== 'article')) await requireAccess(call);
    return refs.map((ref) => {
      const item = call.library.find(ref);
      if (!item) throw new Refusal('not-found', `No ${ref.kind} has the id ${ref.id}.`);
      return item;
    });
  },
};

export const studyMonth: Handler<'studyMonth'> = {
  input: z.object({ month: z.string().regex(/^\d{4}-\d{2}$/) }),
  run: async ({ month }, { database, uid }) =>
    (await readRecord<Record<Day, number>>(database, paths.month(uid, month))) ?? {},
};
