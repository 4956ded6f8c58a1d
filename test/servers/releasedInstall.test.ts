import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTokenStorages } from '../../src/adapters/tokenStorage';
import type { SavedServer, ServerSettings } from '../../src/adapters/types';
import { ServerRegistry } from '../../src/servers/registry';
import { restartApp } from '../support/device';
import { createFakeAdapters } from '../support/fakeAdapters';
import { server } from '../support/fakeServer';
import { advanceTime, startApp } from '../support/renderApp';
import { listTokensSentTo, SECOND_API_URL, signInToSecondServer } from '../support/secondServer';

const RELEASED_API_URL = 'https://convoca.example';

/** As version 0.1.0 wrote it under `convoca.state`. */
const RELEASED_STATE_JSON = `{
  "version": 1,
  "drafts": {"reply:boiler": {"body": "Count me in"}},
  "preferences": {"language": null, "pushPermission": "granted"},
  "outbox": [{"id": "post-1", "kind": "post", "threadId": "boiler", "parentId": null, "body": "No heat"}],
  "profile": {"id": "maria", "email": "maria@example.org", "displayName": "María Ortiz", "locale": "en"},
  "inviteCode": null
}`;
const EXPECTED_STATE = {
  session: { token: 'released-token' },
  drafts: { 'reply:boiler': { body: 'Count me in' } },
  outbox: [{ id: 'post-1', body: 'No heat' }],
};

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setValueWithKeyAsync: async (value: string, key: string) => mockKeychain.set(key, value),
  deleteValueWithKeyAsync: async (key: string) => mockKeychain.delete(key),
}));

/** The adapters of a build with these settings, which store tokens through expo-secure-store. */
function createBuildAdapters(settings: Partial<Omit<ServerSettings, 'allowsHttp'>> = {}) {
  const adapters = createFakeAdapters();
  return {
    ...adapters,
    ...settings,
    createServerAdapters: (savedServer: SavedServer) => ({
      ...adapters.createServerAdapters(savedServer),
      ...createTokenStorages(savedServer.storageSuffix),
    }),
  };
}

beforeEach(async () => {
  mockKeychain.clear();
  mockKeychain.set('convoca.sessionToken', 'released-token');
  await AsyncStorage.setItem('convoca.state', RELEASED_STATE_JSON);
  await AsyncStorage.setItem('convoca.cache', '{"version":2,"userId":"maria","queries":{}}');
  server.onPost('/threads/boiler/posts').reply(500);
});

it('stays signed in, with its drafts and outbox', async () => {
  await startApp(createBuildAdapters());

  const { store } = await restartApp(createBuildAdapters());

  expect(store.getState()).toMatchObject(EXPECTED_STATE);
});

it('loses nothing when the first start ends during its write', async () => {
  jest.mocked(AsyncStorage.setItem).mockReturnValueOnce(new Promise(() => {}));
  void new ServerRegistry(createBuildAdapters()).start();
  await advanceTime();

  const { store } = await startApp(createBuildAdapters());

  expect(store.getState()).toMatchObject(EXPECTED_STATE);
});

it('stays signed in when the server list cannot be written', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  const { store } = await startApp(createBuildAdapters());

  expect(store.getState()).toMatchObject(EXPECTED_STATE);
});

it.each([null, SECOND_API_URL])(
  'stays on legacyApiUrl in a build whose default is %s',
  async (defaultApiUrl) => {
    await startApp(createBuildAdapters({ defaultApiUrl }));

    expect(listTokensSentTo(RELEASED_API_URL)).toEqual(['Bearer released-token']);
    expect(listTokensSentTo(SECOND_API_URL)).toEqual([]);
  },
);

it.each([RELEASED_API_URL, null])(
  'does not send its token to the default of a later build, after a build for %s',
  async (apiUrl) => {
    await startApp(createBuildAdapters({ defaultApiUrl: apiUrl, legacyApiUrl: apiUrl }));

    await restartApp(
      createBuildAdapters({ defaultApiUrl: SECOND_API_URL, legacyApiUrl: SECOND_API_URL }),
    );

    expect(listTokensSentTo(SECOND_API_URL)).toEqual([]);
  },
);

it('does not send its token to the server of a link when the issuer is unknown', async () => {
  const adapters = createBuildAdapters({ defaultApiUrl: null, legacyApiUrl: null });
  await startApp(adapters);

  await signInToSecondServer(adapters);

  expect(listTokensSentTo(SECOND_API_URL)).toEqual(['Bearer garden-token']);
});
