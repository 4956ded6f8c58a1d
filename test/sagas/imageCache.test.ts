import { act } from '@testing-library/react-native';
import { signedOut } from '../../src/reducers/session';
import { buildPage } from '../builders/common';
import { foregroundApp, restartApp } from '../support/device';
import { server } from '../support/fakeServer';
import { nativeModules } from '../support/nativeModules';
import { advanceTime, renderScreen } from '../support/renderApp';

const { clearDiskCache } = nativeModules.ExpoImage;

let app: Awaited<ReturnType<typeof renderScreen>>;

async function signOut() {
  act(() => {
    app.store.dispatch(signedOut());
  });
  await advanceTime(2000);
}

beforeEach(async () => {
  app = await renderScreen('Tabs');
  await advanceTime(2000);
});

it('deletes the cached photos at sign-out', async () => {
  await signOut();

  expect(clearDiskCache).toHaveBeenCalled();
});

it('deletes the cached photos if a membership ended while the app was closed', async () => {
  server.onGet('/communities').reply(200, buildPage([]));

  await restartApp(app.adapters);

  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});

it('keeps the cached photos while the memberships last', async () => {
  await foregroundApp();

  expect(clearDiskCache).not.toHaveBeenCalled();
});

it("keeps other servers' photos when a signed-out server starts", async () => {
  await signOut();
  clearDiskCache.mockClear();

  await restartApp(app.adapters);

  expect(clearDiskCache).not.toHaveBeenCalled();
});
