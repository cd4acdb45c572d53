import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';
import { spacing } from '../constants/theme';
import Banner from './Banner';

const renderToast = ({ type, text1 }) => (
  <View style={styles.toast}>
    <Banner tone={type} message={text1} />
  </View>
);
const TOAST_CONFIG = { success: renderToast, error: renderToast };

export default function ToastHost() {
  const insets = useSafeAreaInsets();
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
