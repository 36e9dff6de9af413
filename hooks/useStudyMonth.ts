import { useQuery } from '@tanstack/react-query';
import { daysOfMonth, type Day } from '@/domain/calendar';
import { localDay } from '@/domain/learner';
import { activeMsOn } from '@/domain/studyDays';
import { useLearner } from './useLearner';
import { useSession } from './useSession';

/** Recent days are in the learner's state; only older ones cost a call. */
export function useStudyMonth(month: string) {
  const { link } = useSession();
  const learner = useLearner();
  const { idle, createdAt } = learner.state.summary;
  const log = useQuery({
    queryKey: ['studyMonth', month, idle.settledThrough],
    enabled:
      Math.max(daysOfMonth(month).first, localDay(learner, createdAt)) <= idle.settledThrough,
    queryFn: () => link.ask('studyMonth', { month }),
  });
  return {
    error: log.error,
    activeMsOf: (day: Day) => log.data?.[day] ?? activeMsOn(learner.state, day),
  };
}
