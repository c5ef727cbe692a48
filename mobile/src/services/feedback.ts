import * as Haptics from 'expo-haptics';
import Toast from 'react-native-toast-message';

import { hasErrorCode } from '../api/apiError';
import { getErrorMessage } from '../i18n/errorMessages';

export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

export function showInfoToast(message: string): void {
  Toast.show({ type: 'info', text1: message });
}

export function showSuccessToast(message: string): void {
  playSuccessHaptic();
  Toast.show({ type: 'success', text1: message });
}

/** Shows the translated message of a thrown value. */
export function showErrorToast(error: unknown): void {
  const type = hasErrorCode(error, 'offline') ? 'offline' : 'error';
  Toast.show({ type, text1: getErrorMessage(error) });
}
