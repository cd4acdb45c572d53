import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { spacing } from '../constants/theme';
import { useStore } from '../contexts/useStore';
import { pendingToast } from '../services/toast';
import Banner from './Banner';

const renderToast = ({ type, text1 }) => (
  <View style={styles.toast}>
    <Banner tone={type} message={text1} />
  </View>
);
const TOAST_CONFIG = { success: renderToast, error: renderToast };

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  const toast = useStore(pendingToast);

  useEffect(() => {
    if (!toast) return;
    // The default Modal would swallow touches, and the library announces nothing itself.
    Toast.show({ type: toast.type, text1: toast.message, useModal: false });
    AccessibilityInfo.announceForAccessibility(toast.message);
    pendingToast.setState(null);
  }, [toast]);

  return (
    <View style={styles.overlay}>
      <ToastManager config={TOAST_CONFIG} useModal={false} topOffset={insets.top + spacing.xxl} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A toast must never take a touch from the strings below it.
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: { maxWidth: '90%', alignSelf: 'center' },
});
