import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RsvpAnswer } from '../api/schema';
import type { FailureCode } from '../utils/errors';
import { signedOut } from './session';

type QueuedItemBase = {
  id: string;
  /** Set when the server has refused the item. It then waits for the user to retry or discard. */
  failureCode?: FailureCode;
};

export type QueuedPost = QueuedItemBase & {
  kind: 'post';
  threadId: string;
  parentId: string | null;
  body: string;
};
type QueuedThread = QueuedItemBase & {
  kind: 'thread';
  communityId: string;
  title: string;
  body: string;
};
export type QueuedRsvp = QueuedItemBase & {
  kind: 'rsvp';
  eventId: string;
  answer: RsvpAnswer;
};
export type OutboxItem = QueuedPost | QueuedThread | QueuedRsvp;

const initialState: OutboxItem[] = [];

function isRsvpForEvent(item: OutboxItem, eventId: string): item is QueuedRsvp {
  return item.kind === 'rsvp' && item.eventId === eventId;
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemQueued(state, { payload }: PayloadAction<OutboxItem>) {
      const isSuperseded = (item: OutboxItem) =>
        payload.kind === 'rsvp' && isRsvpForEvent(item, payload.eventId);
      return [...state.filter((item) => !isSuperseded(item)), payload];
    },
    itemRefused(state, { payload }: PayloadAction<{ id: string; failureCode: FailureCode }>) {
      const item = state.find(({ id }) => id === payload.id);
      if (item) item.failureCode = payload.failureCode;
    },
    itemRetried(state, { payload: itemId }: PayloadAction<string>) {
      delete state.find(({ id }) => id === itemId)?.failureCode;
    },
    itemRemoved: (state, { payload: itemId }: PayloadAction<string>) =>
      state.filter(({ id }) => id !== itemId),
    refusedRsvpDismissed: (state, { payload: eventId }: PayloadAction<string>) =>
      state.filter((item) => !(isRsvpForEvent(item, eventId) && item.failureCode)),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectOutbox: (state) => state,
    selectNextPendingItem: (state) => state.find((item) => !item.failureCode),
    selectQueuedRsvp: (state, eventId: string) =>
      state.find((item) => isRsvpForEvent(item, eventId)),
  },
});

export const { itemQueued, itemRefused, itemRetried, itemRemoved, refusedRsvpDismissed } =
  outboxSlice.actions;
export const { selectOutbox, selectNextPendingItem, selectQueuedRsvp } = outboxSlice.selectors;
