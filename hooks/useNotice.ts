import { useEffect } from 'react';
import { useStore } from 'zustand';
import { SECOND } from '@/domain/calendar';
import { useSession } from './useSession';

const GOOD_NEWS_STAYS = 6 * SECOND;

/** Bad news stays until the learner closes it. */
export function useNotice() {
  const { notices } = useSession();
  const notice = useStore(notices.store, ({ waiting }) => waiting[0]);

  useEffect(() => {
    if (notice?.kind !== 'pointsEarned') return;
    const timer = setTimeout(() => notices.dismiss(notice), GOOD_NEWS_STAYS);
    return () => clearTimeout(timer);
  }, [notices, notice]);

  return { notice, dismiss: notices.dismiss };
}
