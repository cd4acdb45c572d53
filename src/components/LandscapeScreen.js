import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/theme';
import { clamp } from '../utils/math';

/** Two bars, six strings and the scroll band at 40 pt each. Only height beyond this is spacing. */
const MIN_CONTENT_HEIGHT = 360;

function lockLandscape() {
  // Desktop browsers and multitasking tablets refuse the lock, and get the layout for their size.
  const ignoreRefusal = () => {};
  lockAsync(OrientationLock.LANDSCAPE).catch(ignoreRefusal);
  return () => unlockAsync().catch(ignoreRefusal);
}

/** A full-screen layout for the neck. */
export default function LandscapeScreen({ children }) {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const height = useWindowDimensions().height - insets.top - insets.bottom;
  const gap = clamp(Math.floor((height - MIN_CONTENT_HEIGHT) / 5), 0, spacing.sm);
  useFocusEffect(lockLandscape);

  return (
    <SafeAreaView style={[styles.screen, { gap, paddingVertical: gap }]}>
      {isFocused && <StatusBar hidden />}
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', userSelect: 'none' },
});
