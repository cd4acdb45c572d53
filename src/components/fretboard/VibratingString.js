import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Line, Rect } from 'react-native-svg';
import { colors, COMPOSITED_LAYER } from '../../constants/theme';
import { getStringY } from '../../music/neckGeometry';
import Drawing from './Drawing';

const DRAWING_HEIGHT = 16;
const SHADOW_OFFSET = 4;
const MAX_DEFLECTION = 4;
const CYCLE_COUNT = 7;
// Reanimated skips the animation when the system asks for reduced motion.
const DECAY = { duration: 550, easing: Easing.linear };

function VibratingString({ guitar, string, width, neckHeight, finish }) {
  const energy = useSharedValue(0);
  const gauge = finish.gauges[string - 1];
  const isWound = string >= finish.firstWoundString;
  const top = (DRAWING_HEIGHT - gauge) / 2;

  useEffect(
    () =>
      guitar.on('note', (note) => {
        if (note.string !== string) return;
        energy.set(note.legato ? 0.7 : 1);
        energy.set(withTiming(0, DECAY));
      }),
    [guitar, string, energy]
  );

  const vibrationStyle = useAnimatedStyle(() => {
    const wave = Math.cos(2 * Math.PI * CYCLE_COUNT * energy.get());
    return { transform: [{ translateY: MAX_DEFLECTION * energy.get() ** 2 * wave }] };
  });
  const flashStyle = useAnimatedStyle(() => ({ opacity: energy.get() ** 2 }));

  return (
    <View
      testID={`string-${string}`}
      style={[styles.string, { top: getStringY(neckHeight, string) - DRAWING_HEIGHT / 2 }]}
    >
      <Animated.View style={[COMPOSITED_LAYER, vibrationStyle]}>
        <Drawing
          width={width}
          height={DRAWING_HEIGHT}
          gradient={{ direction: 'vertical', colors: isWound ? finish.wound : finish.plain }}
        >
          {(paint) => (
            <>
              <Rect
                y={top + SHADOW_OFFSET}
                width={width}
                height={gauge}
                fill={colors.shadow}
                fillOpacity={0.4}
              />
              <Rect y={top} width={width} height={gauge} fill={paint} />
              {isWound && (
                <Line
                  x2={width}
                  y1="50%"
                  y2="50%"
                  stroke={colors.shadow}
                  strokeOpacity={0.3}
                  strokeWidth={gauge}
                  strokeDasharray="0.8 1.7"
                />
              )}
            </>
          )}
        </Drawing>
        <Animated.View style={[styles.flash, { top, height: gauge }, flashStyle]} />
      </Animated.View>
    </View>
  );
}

export default memo(VibratingString);

const styles = StyleSheet.create({
  string: { position: 'absolute', left: 0, pointerEvents: 'none' },
  flash: {
    ...COMPOSITED_LAYER,
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: colors.ivory,
    boxShadow: `0 0 6px ${colors.amber}`,
  },
});
