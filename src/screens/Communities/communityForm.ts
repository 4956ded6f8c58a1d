import { z } from 'zod';
import { LIMITS } from '../../api/limits';
import { LANGUAGES } from '../../i18n/languages';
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
};

const FIELD_NAMES = COMMUNITY_SCHEMA.keyof().options;

/** Omits the other properties of a community, so that a draft never stores its invite code. */
export function pickFormValues(
  values: CommunityValues,
  fieldNames = FIELD_NAMES,
): Partial<CommunityValues> {
  return Object.fromEntries(fieldNames.map((name) => [name, values[name]]));
}

export function pickChangedValues(
  values: CommunityValues,
  initialValues: Partial<CommunityValues>,
): Partial<CommunityValues> {
  const changedNames = FIELD_NAMES.filter((name) => values[name] !== initialValues[name]);
  return pickFormValues(values, changedNames);
}
