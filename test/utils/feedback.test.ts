import { setStringAsync } from 'expo-clipboard';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { copyText } from '../../src/utils/clipboard';
import { showErrorToast, showSuccessToast } from '../../src/utils/feedback';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('react-native-toast-message', () => ({ show: jest.fn() }));

afterEach(() => jest.clearAllMocks());

it('announces a toast to screen readers', () => {
  showErrorToast('Event is full');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Event is full');
});

it('plays a light haptic with a success toast', () => {
  showSuccessToast('Saved');

  expect(impactAsync).toHaveBeenCalledWith('light');
});

it('writes copied text to the clipboard', async () => {
  await copyText('ELM4K7QX');

  expect(setStringAsync).toHaveBeenCalledWith('ELM4K7QX');
});

it('confirms a copy with a toast', async () => {
  await copyText('ELM4K7QX');

  expect(Toast.show).toHaveBeenCalledWith({ type: 'success', text1: 'Copied' });
});
