import { z } from 'zod';
import { LIMITS } from '../../api/limits';
import type { CommunityResponse } from '../../api/schema';
import { i18n } from '../../i18n';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { type MergeFields, pickValues } from '../../utils/merge';
import { buildTextSchema } from '../../utils/validation';

export const COMMUNITY_SCHEMA = z.object({
  parentId: z.string().nullable(),
  name: buildTextSchema(LIMITS.CommunityCreate.name),
  description: buildTextSchema(LIMITS.CommunityCreate.description),
  language: z.enum(LANGUAGES),
  requiresApproval: z.boolean(),
  joinQuestion: buildTextSchema(LIMITS.CommunityCreate.joinQuestion),
  isOpen: z.boolean(),
  membersCanUpload: z.boolean(),
  calendarFeedEnabled: z.boolean(),
  emailIncludesText: z.boolean(),
});

export type CommunityValues = z.infer<typeof COMMUNITY_SCHEMA>;

export const NEW_COMMUNITY_VALUES: CommunityValues = {
  parentId: null,
  name: '',
  description: '',
  language: 'en',
  requiresApproval: false,
  joinQuestion: '',
  isOpen: false,
  membersCanUpload: false,
  calendarFeedEnabled: false,
  emailIncludesText: false,
};

/** Omits the other properties of a community, so that a draft never stores its invite code. */
export function buildCommunityValues(community: CommunityResponse): CommunityValues {
  return { ...NEW_COMMUNITY_VALUES, ...pickValues(community, Object.keys(NEW_COMMUNITY_VALUES)) };
}

export function buildCommunityMergeFields(): MergeFields<CommunityValues> {
  return {
    parentId: null,
    name: { label: i18n.t('common.name'), formatValue: ({ name }) => name },
    description: {
      label: i18n.t('common.optionalDescription'),
      formatValue: ({ description }) => description,
    },
    language: {
      label: i18n.t('communities.language'),
      formatValue: ({ language }) => LANGUAGE_NAMES[language],
    },
    requiresApproval: {
      label: i18n.t('communities.requiresApproval'),
      formatValue: ({ requiresApproval }) => requiresApproval,
    },
    joinQuestion: {
      label: i18n.t('communities.joinQuestion'),
      formatValue: ({ joinQuestion }) => joinQuestion,
    },
    isOpen: { label: i18n.t('communities.open'), formatValue: ({ isOpen }) => isOpen },
    membersCanUpload: {
      label: i18n.t('communities.membersCanUpload'),
      formatValue: ({ membersCanUpload }) => membersCanUpload,
    },
    calendarFeedEnabled: {
      label: i18n.t('communities.calendarFeed'),
      formatValue: ({ calendarFeedEnabled }) => calendarFeedEnabled,
    },
    emailIncludesText: {
      label: i18n.t('emailAlerts.includeText'),
      formatValue: ({ emailIncludesText }) => emailIncludesText,
    },
  };
}
