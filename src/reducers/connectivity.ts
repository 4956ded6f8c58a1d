import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { hasNetwork: true, isServerReachable: true },
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    serverReached(state) {
      state.isServerReachable = true;
    },
    serverLost(state) {
      state.isServerReachable = false;
    },
  },
  selectors: {
    selectHasNetwork: (state) => state.hasNetwork,
    selectIsServerReachable: (state) => state.isServerReachable,
    selectIsOnline: (state) => state.hasNetwork && state.isServerReachable,
  },
});

export const appForegrounded = createAction('connectivity/appForegrounded');
/** Follows `serverReached` at a limited rate. Retries wait for this action. */
export const connectionRestored = createAction('connectivity/connectionRestored');
/** The server was too busy for every attempt of a read. */
export const readRefusedAsBusy = createAction('connectivity/readRefusedAsBusy');
export const { networkChanged, serverReached, serverLost } = connectivitySlice.actions;
export const { selectHasNetwork, selectIsServerReachable, selectIsOnline } =
  connectivitySlice.selectors;
