import * as Linking from 'expo-linking';
import { subscribeToDeviceLinks } from '../../src/adapters/links';

const INVITE_LINK = 'convoca://join?code=K7MQ4XPD';

let mockNativeUrl: string | null = null;

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockNativeUrl,
  clearInitialURL: () => (mockNativeUrl = null),
  addEventListener: jest.fn(),
}));

it('reports the launch link once across a reload', () => {
  mockNativeUrl = INVITE_LINK;
  const onLink = jest.fn();

  subscribeToDeviceLinks(onLink);
  subscribeToDeviceLinks(onLink);

  expect(onLink.mock.calls).toEqual([[INVITE_LINK]]);
});

it('reports a link that arrives while running once across a reload', () => {
  const onLink = jest.fn();
  subscribeToDeviceLinks(onLink);

  mockNativeUrl = INVITE_LINK;
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: INVITE_LINK });
  subscribeToDeviceLinks(onLink);

  expect(onLink.mock.calls).toEqual([[INVITE_LINK]]);
});
