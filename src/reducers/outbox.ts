import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MentionedMember, RsvpAnswer } from '../api/schema';
import type { FailureCode } from '../utils/errors';
import type { DraftPhoto } from '../utils/photos';
import { signedOut } from './session';

export type Message = {
  body: string;
  mentions?: MentionedMember[];
  photos?: (DraftPhoto & { isUploaded?: boolean })[];
};

type QueuedItemBase = {
  id: string;
  /** The title of the thread or event that the item answers. */
  subjectTitle?: string;
  /** Set when the server has refused the item. It then waits for the user to retry or discard. */
  failureCode?: FailureCode;
};

type QueuedMessage = QueuedItemBase & Message;

export type QueuedPost = QueuedMessage & {
  kind: 'post';
  threadId: string;
  parentId: string | null;
  /** Receives the photos. */
  communityId?: string;
  /** After a lost response the server has the earlier text, so an edit is sent as well. */
  isEdited?: boolean;
};
type QueuedThread = QueuedMessage & {
  kind: 'thread';
  communityId: string;
  title: string;
};
export type QueuedRsvp = QueuedItemBase & { kind: 'rsvp'; eventId: string; answer: RsvpAnswer };
export type OutboxItem = QueuedPost | QueuedThread | QueuedRsvp;

/** Replaces a discarded message, which the server may have stored before a response was lost. */
type QueuedDeletion = QueuedItemBase & { kind: 'deletion'; threadId: string };
export type OutboxEntry = OutboxItem | QueuedDeletion;

const initialState: OutboxEntry[] = [];

/** Returns the id of the thread or event within which entries keep their order. */
export function getSubjectId(entry: OutboxEntry): string {
  switch (entry.kind) {
    case 'post':
    case 'deletion':
      return entry.threadId;
    case 'thread':
      return entry.id;
    case 'rsvp':
      return entry.eventId;
  }
}

function isRsvpForEvent(entry: OutboxEntry, eventId: string): entry is QueuedRsvp {
  return entry.kind === 'rsvp' && entry.eventId === eventId;
}

function findEntry(entries: OutboxEntry[], entryId: string): OutboxEntry | undefined {
  return entries.find(({ id }) => id === entryId);
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemQueued(state, { payload }: PayloadAction<OutboxItem>) {
      const isSuperseded = (entry: OutboxEntry) =>
        payload.kind === 'rsvp' && isRsvpForEvent(entry, payload.eventId);
      return [...state.filter((entry) => !isSuperseded(entry)), payload];
    },
    itemRefused(state, { payload }: PayloadAction<{ id: string; failureCode: FailureCode }>) {
      const entry = findEntry(state, payload.id);
      if (!entry) return;
      entry.failureCode = payload.failureCode;
      // A former member keeps their own text, and nothing of the community's.
      if (payload.failureCode === 'not_found') delete entry.subjectTitle;
    },
    itemRetried(state, { payload: itemId }: PayloadAction<string>) {
      delete findEntry(state, itemId)?.failureCode;
    },
    queuedPostEdited(state, { payload }: PayloadAction<{ id: string; body: string }>) {
      const entry = findEntry(state, payload.id);
      if (entry?.kind !== 'post') return;
      entry.body = payload.body;
      entry.isEdited = true;
      delete entry.failureCode;
    },
    // Takes the whole item, which can be delivered while the user confirms.
    itemDiscarded(state, { payload: item }: PayloadAction<OutboxItem>) {
      const otherEntries = state.filter(({ id }) => id !== item.id);
      if (item.kind === 'rsvp' || item.failureCode) return otherEntries;
      return [...otherEntries, { kind: 'deletion', id: item.id, threadId: getSubjectId(item) }];
    },
    itemRemoved: (state, { payload: itemId }: PayloadAction<string>) =>
      state.filter(({ id }) => id !== itemId),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectOutboxEntries: (state) => state,
    selectOutboxEntry: findEntry,
    selectOutbox: createSelector([(state: OutboxEntry[]) => state], (entries) =>
      entries.filter((entry) => entry.kind !== 'deletion'),
    ),
    selectNextPendingEntry: (state, skippedSubjectIds: string[]) =>
      state.find((entry) => !entry.failureCode && !skippedSubjectIds.includes(getSubjectId(entry))),
    selectRefusedCount: (state) => state.filter(({ failureCode }) => failureCode).length,
    selectQueuedRsvp: (state, eventId: string) =>
      state.find((entry) => isRsvpForEvent(entry, eventId)),
  },
});

export const {
  itemQueued,
  itemRefused,
  itemRetried,
  queuedPostEdited,
  itemDiscarded,
  itemRemoved,
} = outboxSlice.actions;
export const {
  selectOutboxEntries,
  selectOutboxEntry,
  selectOutbox,
  selectNextPendingEntry,
  selectRefusedCount,
  selectQueuedRsvp,
} = outboxSlice.selectors;
