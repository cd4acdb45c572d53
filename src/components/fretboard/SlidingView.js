import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { COMPOSITED_LAYER } from '../../constants/theme';

/**
 * Keeps a static drawing centered on `positions[track][index]`. Moving views is cheaper than
 * redrawing SVG, and unlike scaling it leaves dots round.
 */
export default function SlidingView({ positions, track, index, width, style, ...props }) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: positions.get()[track][index] }],
  }));
  return (
    <Animated.View
      style={[styles.view, { width, left: -width / 2 }, style, animatedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  view: {
    position: 'absolute',
    top: 0,
    pointerEvents: 'none',
    ...COMPOSITED_LAYER,
  },
});
