import type { SagaIterator } from 'redux-saga';
import { call, put, select, takeLeading } from 'redux-saga/effects';
import type { Adapters, PushRegistration } from '../adapters/types';
import { communitiesApi } from '../api/communities';
import { notificationsApi } from '../api/notifications';
import type { DeviceTokenUpdate } from '../api/schema';
import { pushPermissionChanged, selectPushPermission } from '../reducers/preferences';
import { runThunk } from './effects';

function* updatePermission(push: PushRegistration): SagaIterator<boolean> {
  const hasAsked = (yield select(selectPushPermission)) !== 'undetermined';
  const isGranted: boolean = yield call(hasAsked ? push.hasPermission : push.requestPermission);
  yield put(pushPermissionChanged(isGranted ? 'granted' : 'denied'));
  return isGranted;
}

/** Asks for permission once the user has a community, and keeps the server's token current. */
export function* registerForPush({ push }: Adapters): SagaIterator {
  let registeredToken: string | undefined;

  yield takeLeading(
    communitiesApi.endpoints.listCommunities.matchFulfilled,
    function* ({ payload: communities }): SagaIterator {
      if (communities.length === 0 || !(yield call(updatePermission, push))) return;
      const device: DeviceTokenUpdate | null = yield call(push.getDeviceToken);
      if (!device || device.token === registeredToken) return;

      const { error } = yield call(
        runThunk,
        notificationsApi.endpoints.registerDeviceToken.initiate(device, { track: false }),
      );
      if (!error) registeredToken = device.token;
    },
  );
}
