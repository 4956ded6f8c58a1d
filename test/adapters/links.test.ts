import { DeviceEventEmitter } from 'react-native';
import { subscribeToDeviceLinks } from '../../src/adapters/links';
import { nativeModules } from '../support/nativeModules';

jest.unmock('react-native/Libraries/Linking/Linking');

const INVITE_LINK = 'convoca://join?code=K7MQ4XPD';
const { getLinkingURL, clearInitialURL } = nativeModules.ExpoLinking;

function openLinkWhileRunning(url: string) {
  getLinkingURL.mockReturnValue(url);
  DeviceEventEmitter.emit('url', { url });
}

beforeEach(() => {
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
});

it('reports the launch link once across a reload', () => {
  getLinkingURL.mockReturnValue(INVITE_LINK);
  const onLink = jest.fn();

  subscribeToDeviceLinks(onLink);
  subscribeToDeviceLinks(onLink);

  expect(onLink.mock.calls).toEqual([[INVITE_LINK]]);
});

it('reports a link that arrives while running once across a reload', () => {
  const onLink = jest.fn();
  subscribeToDeviceLinks(onLink);

  openLinkWhileRunning(INVITE_LINK);
  subscribeToDeviceLinks(onLink);

  expect(onLink.mock.calls).toEqual([[INVITE_LINK]]);
});

it('reports no link after unsubscribing', () => {
  const onLink = jest.fn();
  const unsubscribe = subscribeToDeviceLinks(onLink);

  unsubscribe();
  openLinkWhileRunning(INVITE_LINK);

  expect(onLink).not.toHaveBeenCalled();
});
