import { NativeModules } from 'react-native';
import { deviceLayoutDirection } from '../../src/adapters/layoutDirection';

const nativeReload = jest.spyOn(globalThis.expo, 'reloadAppAsync').mockResolvedValue();

beforeEach(() => nativeReload.mockClear());

it.each([true, false])('sets allowRTL and forceRTL to %s', async (isRtl) => {
  await deviceLayoutDirection.applyDirection(isRtl);

  expect(NativeModules.I18nManager.allowRTL).toHaveBeenLastCalledWith(isRtl);
  expect(NativeModules.I18nManager.forceRTL).toHaveBeenLastCalledWith(isRtl);
});

it('reloads for each change of direction', async () => {
  await deviceLayoutDirection.applyDirection(true);
  await deviceLayoutDirection.applyDirection(false);

  expect(nativeReload).toHaveBeenCalledTimes(2);
});

it('does not reload again when the direction did not take effect', async () => {
  await deviceLayoutDirection.applyDirection(true);
  await deviceLayoutDirection.applyDirection(true);

  expect(nativeReload).toHaveBeenCalledTimes(1);
});
