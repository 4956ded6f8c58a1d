import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Watch } from '../api/schema';
import { languageChosen } from './preferences';

type SocketState = {
  isReady: boolean;
  watchesByComponentId: Record<string, Watch>;
  /** The polls whose cached detail came from the open socket, which keeps it current. */
  receivedPollIds: string[];
};

const initialState: SocketState = { isReady: false, watchesByComponentId: {}, receivedPollIds: [] };

export const socketSlice = createSlice({
  name: 'socket',
  initialState,
  reducers: {
    socketReady(state) {
      state.isReady = true;
    },
    socketClosed(state) {
      state.isReady = false;
      state.receivedPollIds = [];
    },
    watchAdded(state, { payload }: PayloadAction<{ componentId: string; watch: Watch }>) {
      state.watchesByComponentId[payload.componentId] = payload.watch;
    },
    watchRemoved(state, { payload: componentId }: PayloadAction<string>) {
      delete state.watchesByComponentId[componentId];
    },
    pollReceived(state, { payload: pollId }: PayloadAction<string>) {
      state.receivedPollIds.push(pollId);
    },
    receivedPollsOutdated(state) {
      state.receivedPollIds = [];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(languageChosen, (state) => {
      state.receivedPollIds = [];
    }),
  selectors: {
    selectIsSocketReady: (state) => state.isReady,
    selectIsPollCurrent: (state, pollId: string) =>
      state.isReady && state.receivedPollIds.includes(pollId),
    selectWatches: (state) => Object.values(state.watchesByComponentId),
  },
});

export const {
  socketReady,
  socketClosed,
  watchAdded,
  watchRemoved,
  pollReceived,
  receivedPollsOutdated,
} = socketSlice.actions;
export const { selectIsSocketReady, selectIsPollCurrent, selectWatches } = socketSlice.selectors;
