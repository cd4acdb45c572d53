import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { StatusBar } from 'expo-status-bar';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/theme';
import { clamp } from '../utils/math';
import { ScreenTouchContext } from './fretboard/ScreenTouchContext';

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
  const neckRef = useRef(null);
  useFocusEffect(lockLandscape);

  const touchHandlers = {
    // A first finger that missed the neck's own handler is on a control or a sheet.
    onTouchStart: ({ nativeEvent }) =>
      nativeEvent.touches.length > 1 && neckRef.current?.startTouches(nativeEvent),
    onTouchMove: ({ nativeEvent }) => neckRef.current?.moveTouches(nativeEvent),
    onTouchEnd: ({ nativeEvent }) => neckRef.current?.endTouches(nativeEvent),
    onTouchCancel: () => neckRef.current?.cancelTouches(),
  };

  return (
    <SafeAreaView style={[styles.screen, { gap, paddingVertical: gap }]} {...touchHandlers}>
      {isFocused && <StatusBar hidden />}
      <ScreenTouchContext value={neckRef}>{children}</ScreenTouchContext>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', userSelect: 'none' },
});
