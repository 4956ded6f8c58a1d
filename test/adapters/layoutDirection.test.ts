import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { deviceLayoutDirection } from '../../src/adapters/layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

beforeEach(() => jest.mocked(reloadAppAsync).mockClear());

it.each([true, false])('sets allowRTL and forceRTL to %s', async (isRtl) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  await deviceLayoutDirection.applyDirection(isRtl);

  expect(allowRtl).toHaveBeenLastCalledWith(isRtl);
  expect(forceRtl).toHaveBeenLastCalledWith(isRtl);
});

it('reloads for each change of direction', async () => {
  await deviceLayoutDirection.applyDirection(true);
  await deviceLayoutDirection.applyDirection(false);

  expect(reloadAppAsync).toHaveBeenCalledTimes(2);
});

it('does not reload again when the direction did not take effect', async () => {
  await deviceLayoutDirection.applyDirection(true);
  await deviceLayoutDirection.applyDirection(true);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
