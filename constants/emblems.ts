import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Part } from '@/domain/exam';
import type { TileColor } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** The icon and colour that stand for one kind of thing on every screen. */
export interface Emblem {
  icon: IconName;
  color: TileColor;
}

export const EMBLEMS = {
  roadmap: { icon: 'map', color: 'violet' },
  parts: { icon: 'headset', color: 'blue' },
  vocab: { icon: 'albums', color: 'orange' },
  grammar: { icon: 'extension-puzzle', color: 'green' },
  progress: { icon: 'stats-chart', color: 'yellow' },
  lesson: { icon: 'book', color: 'green' },
  quiz: { icon: 'help-circle', color: 'violet' },
  practice: { icon: 'barbell', color: 'blue' },
  wordReview: { icon: 'repeat', color: 'yellow' },
  mistakes: { icon: 'bandage', color: 'orange' },
  placement: { icon: 'speedometer', color: 'violet' },
  checkpoint: { icon: 'flag', color: 'violet' },
  test: { icon: 'document-text', color: 'blue' },
  pace: { icon: 'calendar', color: 'blue' },
  points: { icon: 'star', color: 'yellow' },
  idle: { icon: 'moon', color: 'blue' },
  locked: { icon: 'lock-closed', color: 'grey' },
} satisfies Record<string, Emblem>;

export const PART_EMBLEMS: Record<Part, Emblem> = {
  1: { icon: 'image', color: 'blue' },
  2: { icon: 'chatbubble-ellipses', color: 'blue' },
  3: { icon: 'people', color: 'blue' },
  4: { icon: 'mic', color: 'blue' },
  5: { icon: 'pencil', color: 'violet' },
  6: { icon: 'reader', color: 'violet' },
  7: { icon: 'newspaper', color: 'violet' },
};
