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
export type QueuedRsvp = QueuedItemBase & {
  kind: 'rsvp';
  eventId: string;
  answer: RsvpAnswer;
  guestCount?: number;
};
export type OutboxItem = QueuedPost | QueuedThread | QueuedRsvp;

/** Replaces a discarded message, which the server may have stored before a response was lost. */
type QueuedDeletion = QueuedItemBase & { kind: 'deletion'; threadId: string };
/** Posts that the user has read while the server was unreachable. */
type QueuedReadMarker = QueuedItemBase & {
  kind: 'readMarker';
  threadId: string;
  postIds: string[];
};
export type OutboxEntry = OutboxItem | QueuedDeletion | QueuedReadMarker;

export type QueuedPhoto = { id: string; itemId: string; communityId?: string };

const initialState: OutboxEntry[] = [];

/** The user sees only items. Any other entry is dropped without a notice if it is refused. */
export function isOutboxItem(entry: OutboxEntry): entry is OutboxItem {
  return entry.kind !== 'deletion' && entry.kind !== 'readMarker';
}

/** Returns the id of the thread or event within which entries keep their order. */
export function getSubjectId(entry: OutboxEntry): string {
  switch (entry.kind) {
    case 'post':
    case 'deletion':
      return entry.threadId;
    case 'thread':
    case 'readMarker':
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

function listPhotos(entry: OutboxEntry) {
  return 'body' in entry ? (entry.photos ?? []) : [];
}

function findUnsentPhoto(entry: OutboxEntry): QueuedPhoto | undefined {
  if (entry.failureCode || !('body' in entry)) return undefined;
  const photo = entry.photos?.find(({ isLocal, isUploaded }) => isLocal && !isUploaded);
  return photo && { id: photo.id, itemId: entry.id, communityId: entry.communityId };
}

/** A message that waits for its photos also delays the later entries of its thread. */
function findNextPendingEntry(entries: OutboxEntry[], skippedSubjectIds: string[]) {
  const waitingSubjectIds = new Set(skippedSubjectIds);
  for (const entry of entries) {
    if (findUnsentPhoto(entry)) waitingSubjectIds.add(getSubjectId(entry));
    if (!entry.failureCode && !waitingSubjectIds.has(getSubjectId(entry))) return entry;
  }
  return undefined;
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
    readMarkerQueued(state, { payload }: PayloadAction<QueuedReadMarker>) {
      const marker = state
        .filter((entry) => entry.kind === 'readMarker')
        .find(({ threadId }) => threadId === payload.threadId);
      if (marker) marker.postIds.push(...payload.postIds);
      else state.push(payload);
    },
    itemRefused(state, { payload }: PayloadAction<{ id: string; failureCode: FailureCode }>) {
      const entry = findEntry(state, payload.id);
      if (!entry) return;
      entry.failureCode = payload.failureCode;
      // A former member keeps their own text, and nothing of the community's.
      if (payload.failureCode === 'not_found') delete entry.subjectTitle;
    },
    itemRetried(state, { payload: itemId }: PayloadAction<string>) {
      const entry = findEntry(state, itemId);
      if (!entry) return;
      delete entry.failureCode;
      // The server deletes an upload that stays unused.
      for (const photo of listPhotos(entry)) delete photo.isUploaded;
    },
    queuedPhotoUploaded(state, { payload: photoId }: PayloadAction<string>) {
      for (const photo of state.flatMap(listPhotos)) {
        if (photo.id === photoId) photo.isUploaded = true;
      }
    },
    queuedPostEdited(
      state,
      { payload }: PayloadAction<Message & Pick<QueuedPost, 'id' | 'communityId'>>,
    ) {
      const entry = findEntry(state, payload.id);
      if (entry?.kind !== 'post') return;
      Object.assign(entry, payload);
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
      entries.filter(isOutboxItem),
    ),
    selectNextPendingEntry: findNextPendingEntry,
    selectNextQueuedPhoto: (state) => state.map(findUnsentPhoto).find(Boolean),
    selectRefusedCount: (state) => state.filter(({ failureCode }) => failureCode).length,
    selectQueuedRsvp: (state, eventId: string) =>
      state.find((entry) => isRsvpForEvent(entry, eventId)),
  },
});

export const {
  itemQueued,
  readMarkerQueued,
  itemRefused,
  itemRetried,
  queuedPhotoUploaded,
  queuedPostEdited,
  itemDiscarded,
  itemRemoved,
} = outboxSlice.actions;
export const {
  selectOutboxEntries,
  selectOutboxEntry,
  selectOutbox,
  selectNextPendingEntry,
  selectNextQueuedPhoto,
  selectRefusedCount,
  selectQueuedRsvp,
} = outboxSlice.selectors;
