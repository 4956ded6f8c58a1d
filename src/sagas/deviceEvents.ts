import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import type { UnknownAction } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { buffers, type EventChannel, eventChannel, type SagaIterator } from 'redux-saga';
import { put, select, take } from 'redux-saga/effects';
import { appForegrounded, networkChanged, selectHasNetwork } from '../reducers/connectivity';

function createDeviceEventChannel(): EventChannel<UnknownAction> {
  return eventChannel<UnknownAction>((emit) => {
    // On iOS, NetInfo would otherwise request a Google URL every minute.
    configureNetInfo({ reachabilityShouldRun: () => false });
    const unsubscribeFromNetwork = addNetworkListener(({ isConnected }) =>
      emit(networkChanged(isConnected !== false)),
    );
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') emit(appForegrounded());
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, buffers.expanding());
}

/** Turns network changes and returns to the foreground into actions. */
export function* dispatchDeviceEvents(): SagaIterator {
  const deviceEvents = createDeviceEventChannel();
  try {
    while (true) {
      const action: UnknownAction = yield take(deviceEvents);
      // NetInfo also reports changes of signal strength.
      const isRepeated =
        networkChanged.match(action) && action.payload === (yield select(selectHasNetwork));
      if (!isRepeated) yield put(action);
    }
  } finally {
    deviceEvents.close();
  }
}
