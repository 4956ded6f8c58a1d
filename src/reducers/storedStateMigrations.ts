import type { Language } from '../api/schema';
import type { FailureCode } from '../utils/errors';
import type { StoredState } from './clientState';

// A released version is declared apart from the slices, so that the type checker reports each
// change to a slice that its migration lacks.
type OutboxItemVersion1 = { id: string; failureCode?: FailureCode } & (
  | { kind: 'post'; threadId: string; parentId: string | null; body: string }
  | { kind: 'thread'; communityId: string; title: string; body: string }
  | { kind: 'rsvp'; eventId: string; answer: 'going' | 'maybe' | 'no' }
);

type StoredStateVersion1 = {
  version: 1;
  drafts: Record<string, object>;
  preferences: {
    language: Language | null;
    pushPermission: 'granted' | 'denied' | 'undetermined';
  };
  outbox: OutboxItemVersion1[];
  profile: { id: string; email: string; displayName: string | null; locale: Language } | null;
  inviteCode: string | null;
};

export type VersionedStoredState = StoredStateVersion1 | StoredState;

type FormDraftVersion1 = {
  requestId?: string;
  attachments?: { id: string }[];
  initialAttachmentIds?: string[];
  body?: string;
  description?: string;
  options?: { label: string }[];
};

const FORM_DRAFT_KEY_VERSION_1 =
  /^(announcement|appeal|community|displayName|event|outcome|poll|quietHours|report|subCommunity|thread)(:|$)/;
const FORMATTED_DRAFT_KEY = /^(announcement|event|poll):/;

/**
 * Version 1 held every field, and not the values from which the user started. Without
 * `baseValues`, a save asks about each field that differs from the server's.
 */
function migrateFormDraft(key: string, draft: FormDraftVersion1): object {
  const { requestId, attachments, initialAttachmentIds = [], ...otherValues } = draft;
  const attachmentChanges = attachments && {
    addedAttachments: attachments.filter(({ id }) => !initialAttachmentIds.includes(id)),
    removedAttachmentIds: initialAttachmentIds.filter(
      (initialId) => !attachments.some(({ id }) => id === initialId),
    ),
  };
  const optionChanges = draft.options && {
    options: draft.options.map(({ label }) => ({ label, description: '' })),
  };
  // Version 1 had no Markdown, so a "#" or "**" in its texts is meant literally.
  const hasPlainText = FORMATTED_DRAFT_KEY.test(key) && Boolean(draft.body ?? draft.description);
  const formatChanges = hasPlainText && { textFormat: 'plain' };
  const values = { ...otherValues, ...formatChanges, ...attachmentChanges, ...optionChanges };
  // A published outcome is never empty, so an empty one on the server is not a conflict.
  const baseValues = key.startsWith('outcome:') ? { text: '' } : {};
  return { requestId, values, baseValues, sentValues: [values] };
}

function migrateDrafts(drafts: StoredStateVersion1['drafts']): StoredState['drafts'] {
  return Object.fromEntries(
    Object.entries(drafts).map(([key, draft]) => [
      key,
      FORM_DRAFT_KEY_VERSION_1.test(key) ? migrateFormDraft(key, draft) : draft,
    ]),
  );
}

function migrateToVersion2(stored: StoredStateVersion1): StoredState {
  return {
    ...stored,
    version: 2,
    uploads: [],
    contentLink: null,
    drafts: migrateDrafts(stored.drafts),
    preferences: { ...stored.preferences, syncedLanguage: stored.profile?.locale ?? null },
  };
}

/** Converts the state that any release has stored to the current version. */
export function migrateStoredState(stored: VersionedStoredState): StoredState {
  const { version } = stored;
  switch (version) {
    case 1:
      return migrateToVersion2(stored);
    case 2:
      return stored;
    default:
      throw new Error(`stored state version=${version satisfies never} is not supported`);
  }
}
