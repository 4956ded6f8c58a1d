import { z } from 'zod';
import { LIMITS } from '../../api/limits';
import { LANGUAGES } from '../../i18n/languages';
import { buildTextSchema } from '../../utils/validation';

export const COMMUNITY_SCHEMA = z.object({
  name: buildTextSchema(LIMITS.CommunityCreate.name),
  description: buildTextSchema(LIMITS.CommunityCreate.description),
  language: z.enum(LANGUAGES),
  requiresApproval: z.boolean(),
  isOpen: z.boolean(),
  membersCanUpload: z.boolean(),
  calendarFeedEnabled: z.boolean(),
});

export type CommunityValues = z.infer<typeof COMMUNITY_SCHEMA>;

export const NEW_COMMUNITY_VALUES: CommunityValues = {
  name: '',
  description: '',
  language: 'en',
  requiresApproval: false,
  isOpen: false,
  membersCanUpload: false,
  calendarFeedEnabled: false,
};
