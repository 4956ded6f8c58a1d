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

function migrateToVersion2(stored: StoredStateVersion1): StoredState {
  return {
    ...stored,
    version: 2,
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
