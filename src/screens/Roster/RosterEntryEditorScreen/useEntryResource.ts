import { z } from 'zod';
import { LIMITS } from '../../../api/limits';
import {
  useCreateRosterEntryMutation,
  useLazyGetRosterEntryQuery,
  useUpdateRosterEntryMutation,
} from '../../../api/roster';
import type { RosterEntryResponse } from '../../../api/schema';
import { useCommunities } from '../../../hooks/useCommunities';
import type { CreatableResource } from '../../../hooks/useCreateForm';
import { i18n } from '../../../i18n';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../i18n/languages';
import { buildTextSchema } from '../../../utils/validation';

/** Catches an incomplete address. The server applies the full rules. */
const OPTIONAL_EMAIL_PATTERN = /^([^\s@]+@[^\s@]+\.[^\s@]+)?$/;

const ENTRY_SCHEMA = z.object({
  communityId: z.string(),
  displayName: buildTextSchema(LIMITS.RosterEntryCreate.displayName),
  household: buildTextSchema(LIMITS.RosterEntryCreate.household),
  email: z
    .string()
    .trim()
    .regex(OPTIONAL_EMAIL_PATTERN, { error: () => i18n.t('roster.invalidEmail') }),
  language: z.enum(LANGUAGES).nullable(),
  subCommunityId: z.string().nullable(),
  isVoting: z.boolean(),
});

export type EntryValues = z.infer<typeof ENTRY_SCHEMA>;

export function buildEntryValues(
  entry: Partial<RosterEntryResponse> & { communityId: string },
): EntryValues {
  return {
    communityId: entry.communityId,
    displayName: entry.displayName ?? '',
    household: entry.household ?? '',
    email: entry.email ?? '',
    language: entry.language ?? null,
    subCommunityId: entry.subCommunityId ?? null,
    isVoting: entry.isVoting ?? true,
  };
}

function buildEntryFields(values: EntryValues) {
  const { displayName, household, email, language, subCommunityId, isVoting } = values;
  return { displayName, household, email: email || null, language, subCommunityId, isVoting };
}

export function useEntryResource(): CreatableResource<EntryValues, RosterEntryResponse> {
  const communities = useCommunities();
  const [getEntry] = useLazyGetRosterEntryQuery();
  const [createEntry] = useCreateRosterEntryMutation();
  const [updateEntry] = useUpdateRosterEntryMutation();
  return {
    schema: ENTRY_SCHEMA,
    fieldsByFailure: { invalid_input: 'email' },
    mergeFields: {
      communityId: null,
      displayName: {
        label: i18n.t('rosterFields.display_name'),
        formatValue: ({ displayName }) => displayName,
      },
      household: {
        label: i18n.t('rosterFields.household'),
        formatValue: ({ household }) => household,
      },
      email: { label: i18n.t('rosterFields.email'), formatValue: ({ email }) => email },
      language: {
        label: i18n.t('rosterFields.language'),
        formatValue: ({ language }) => (language ? LANGUAGE_NAMES[language] : ''),
      },
      subCommunityId: {
        label: i18n.t('rosterFields.sub_community'),
        formatValue: ({ subCommunityId }) =>
          communities.find(({ id }) => id === subCommunityId)?.name ?? '',
        getContent: ({ subCommunityId }) => subCommunityId,
      },
      isVoting: { label: i18n.t('roster.canVote'), formatValue: ({ isVoting }) => isVoting },
    },
    buildValues: buildEntryValues,
    scopeName: 'communityId',
    fetchItem: (entryId) => getEntry(entryId).unwrap(),
    createItem: (id, values) =>
      createEntry({ id, communityId: values.communityId, ...buildEntryFields(values) }).unwrap(),
    updateItem: ({ id, version }, values) =>
      updateEntry({ entryId: id, expectedVersion: version, ...buildEntryFields(values) }).unwrap(),
  };
}
