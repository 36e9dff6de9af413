import type { Language } from './content';

export const MAX_DAILY_MINUTES = 90;
export const DAILY_MINUTES_CHOICES = [10, 20, 30, 45, 60, MAX_DAILY_MINUTES];
export const AUDIO_SPEEDS = [0.75, 1, 1.25];

/** The one document that a learner writes; `firestore.rules` lists the same fields. */
export interface Preferences {
  language: Language;
  dailyMinutes: number;
  /** `2027-01-31` */
  examDate: string | null;
  audioSpeed: number;
}

export const DEFAULT_PREFERENCES: Omit<Preferences, 'language'> = {
  dailyMinutes: 20,
  examDate: null,
  audioSpeed: 1,
};

export const preferencesPath = (uid: string) => `learners/${uid}/settings/preferences`;
