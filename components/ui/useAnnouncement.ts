import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A browser reads out an alert or a live region by itself; a phone has to be told to. */
export function useAnnouncement(news: string | undefined) {
  useEffect(() => {
    if (news) AccessibilityInfo.announceForAccessibility(news);
  }, [news]);
}
