import type { SubjectType } from '../../api/schema';
import { FEATURE_ICONS, type TonedIcon } from '../../constants/icons';

export const SUBJECT_ICONS: Record<SubjectType, TonedIcon> = {
  general: FEATURE_ICONS.discussions,
  announcement: FEATURE_ICONS.announcements,
  poll: FEATURE_ICONS.polls,
  event: FEATURE_ICONS.events,
};
