import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function playConfirmationHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function showSuccessToast(message: string): void {
  playConfirmationHaptic();
  showToast('success', message);
}

export function showErrorToast(message: string): void {
  showToast('error', message);
}
