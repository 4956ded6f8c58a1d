import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { NotificationCategory, PollKind } from '../api/schema';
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

export const POLL_KIND_ICONS: Record<PollKind, IconName> = {
  yes_no: 'thumbs-up-down-outline',
  yes_no_abstain: 'gavel',
  single_choice: 'radiobox-marked',
  ranked: 'podium',
  multiple_choice: 'checkbox-multiple-outline',
  approval: 'check-all',
  scoring: 'star-outline',
  budget: 'chart-pie',
  date: 'calendar-question',
  likert: 'tune-variant',
  feature_feedback: 'lightbulb-on-outline',
  numeric_estimate: 'numeric',
  open_text: 'text',
};
