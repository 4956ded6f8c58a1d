import { createTokenStorages } from '../../src/adapters/tokenStorage';
import { nativeModules } from '../support/nativeModules';

const { getValueWithKeyAsync, setValueWithKeyAsync } = nativeModules.ExpoSecureStore;

it('reads the token from the key of version 0.1.0 when storageSuffix is empty', async () => {
  await createTokenStorages('').tokenStorage.readToken();

  expect(getValueWithKeyAsync).toHaveBeenCalledWith('convoca.sessionToken', expect.anything());
});

it('writes the token of another server to its own key', async () => {
  await createTokenStorages('.oak').tokenStorage.writeToken('token-2');

  expect(setValueWithKeyAsync).toHaveBeenCalledWith(
    'token-2',
    'convoca.sessionToken.oak',
    expect.anything(),
  );
});
