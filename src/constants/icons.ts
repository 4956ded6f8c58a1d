import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { NotificationCategory } from '../api/schema';
import type { Tone } from '../theme/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;
export type TonedIcon = { icon: IconName; tone: Tone };

export const FEATURE_ICONS: Record<NotificationCategory, TonedIcon> = {
  announcements: { icon: 'bullhorn', tone: 'amber' },
  polls: { icon: 'vote-outline', tone: 'primary' },
  events: { icon: 'calendar-month-outline', tone: 'green' },
  discussions: { icon: 'forum-outline', tone: 'blue' },
  files: { icon: 'file-document-outline', tone: 'plum' },
  moderation: { icon: 'shield-outline', tone: 'red' },
};

export const MINUTES_ICON: TonedIcon = { icon: 'script-text-outline', tone: 'primary' };
