import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path, Rect } from 'react-native-svg';
import { colors, COMPOSITED_LAYER, neckColors } from '../../constants/theme';
import { getOffsetX, getOverview, getWireX } from '../../music/neckGeometry';
import { createRange } from '../../utils/math';
import Drawing from './Drawing';

const GRAIN_LINE_COUNT = 46;
const BINDING_WIDTH = 2;

/** Irrational multipliers scatter the lines evenly, and the same way on every render. */
function createGrainPath(width, height, firstLine) {
  return createRange(firstLine, firstLine + GRAIN_LINE_COUNT)
    .map((line) => {
      const y = ((line * 0.618034) % 1) * height;
      const startX = (((line * Math.SQRT2) % 1) - 0.35) * width;
      const length = (0.3 + ((line * Math.E) % 1) * 0.6) * width;
      const bend = (((line * Math.PI) % 1) - 0.5) * 7;
      return `M${startX} ${y}q${length / 4} ${bend} ${length / 2} 0t${length / 2} 0`;
    })
    .join('');
}

/** The whole board at zoom 1. Its grain runs along the neck, so zooming can simply stretch it. */
export default function Wood({ positions, width, height, leftHanded, finish }) {
  const overview = getOverview({ width, leftHanded });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: positions.get().boardShift }, { scaleX: positions.get().zoom }],
  }));
  const headstockPath = `M${getOffsetX(overview, 0)} 0H${getWireX(overview, 0)}V${height}H${getOffsetX(overview, 0)}z`;

  return (
    <Animated.View style={[styles.wood, animatedStyle]}>
      <Drawing
        width={width}
        height={height}
        gradient={{ direction: 'vertical', colors: finish.wood }}
      >
        {(paint) => (
          <>
            <Rect width={width} height={height} fill={paint} />
            <Path
              d={createGrainPath(width, height, 1)}
              stroke={finish.grain}
              strokeOpacity={0.22}
              strokeWidth={0.8}
              fill="none"
            />
            <Path
              d={createGrainPath(width, height, 60)}
              stroke={finish.grain}
              strokeOpacity={0.07}
              strokeWidth={5}
              fill="none"
            />
            <Path
              d={createGrainPath(width, height, 120)}
              stroke={colors.shadow}
              strokeOpacity={0.22}
              strokeWidth={1.2}
              fill="none"
            />
            <Path
              d={`M0 0H${width}M0 ${height}H${width}`}
              stroke={neckColors.binding}
              strokeWidth={2 * BINDING_WIDTH}
            />
            <Path d={headstockPath} fill={colors.shadow} fillOpacity={0.62} />
          </>
        )}
      </Drawing>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  wood: { position: 'absolute', pointerEvents: 'none', ...COMPOSITED_LAYER },
});
