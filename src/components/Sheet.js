import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing, typography } from '../constants/theme';
import IconButton from './IconButton';

// Without these, iOS rotates a modal to portrait.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A bottom sheet that is open while it is mounted. `footer` stays below the scrolling content. */
export default function Sheet({ title, onClose, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const margins = {
    paddingTop: insets.top + spacing.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside any other gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={[styles.scrim, margins]}>
          <View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { paddingBottom: insets.bottom }]}
          >
            <View style={styles.header}>
              <Text role="heading" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <IconButton
                testID="close-sheet"
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    zIndex: 1,
    width: '100%',
    maxWidth: 760,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.panel,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  title: { ...typography.section, flex: 1 },
  content: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
  footer: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.glassBorder,
  },
});
