import { combineReducers, configureStore, type UnknownAction } from '@reduxjs/toolkit';
import { createSagaMiddleware, type Task } from 'redux-saga';
import type { Adapters } from './adapters/types';
import { baseApi } from './api/baseApi';
import { buildOfflineCache, offlineCacheSlice } from './api/offlineCache';
import {
  applyStoredState,
  clientReducers,
  isWriteAfterSignOut,
  storedStateLoaded,
} from './reducers/clientState';
import { socketSlice } from './reducers/socket';
import { runIsolated } from './sagas/effects';
import { applyLanguage } from './sagas/language';
import { resumeRevocationUntil } from './sagas/revocation';
import { runRootSaga } from './sagas/rootSaga';

const reduceSlices = combineReducers({
  ...clientReducers,
  api: baseApi.reducer,
  offlineCache: offlineCacheSlice.reducer,
  socket: socketSlice.reducer,
});

export type RootState = ReturnType<typeof reduceSlices>;

function reduceRootState(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && isWriteAfterSignOut(state, action)) return state;
  const nextState = reduceSlices(state, action);
  if (storedStateLoaded.match(action)) return applyStoredState(nextState, action.payload);
  if (nextState.api === state?.api) return nextState;
  return { ...nextState, offlineCache: buildOfflineCache(nextState) };
}

export function createStore(adapters: Adapters) {
  const sagaMiddleware = createSagaMiddleware();
  const store = configureStore({
    reducer: reduceRootState,
    devTools: __DEV__,
    middleware: (getDefaultMiddleware) =>
      // Both checks walk the whole cache on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: adapters },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, sagaMiddleware),
  });
  sagaMiddleware.setContext({ dispatch: store.dispatch });

  /** Restores the stored state and starts the background work. Returns a function that stops it. */
  function startSagas(): () => void {
    const task = sagaMiddleware.run(runRootSaga, adapters);
    return () => task.cancel();
  }

  function applyStoredLanguage(): Promise<void> {
    return sagaMiddleware.run(runIsolated, () => applyLanguage(adapters)).toPromise();
  }

  function startRevocation(deadlineMs: number): Task {
    return sagaMiddleware.run(runIsolated, () => resumeRevocationUntil(adapters, deadlineMs));
  }

  return { ...store, startSagas, applyStoredLanguage, startRevocation };
}

export type AppStore = ReturnType<typeof createStore>;
