import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';

/** `type` is 'success' or 'error'. */
export function showToast(type, message) {
  // The default Modal would swallow touches, and the library announces nothing itself.
  Toast.show({ type, text1: message, useModal: false });
  AccessibilityInfo.announceForAccessibility(message);
}
