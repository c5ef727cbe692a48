import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../i18n/errorMessages';

export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

/** Shows message in a toast and announces it to the screen reader. */
export function showToast(type: 'success' | 'info' | 'error', message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  playSuccessHaptic();
  showToast('success', message);
}

/** Shows the translated message of a thrown value. */
export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}
