import { StyleSheet, View } from 'react-native';
import { Circle, Rect } from 'react-native-svg';
import { colors, neckColors } from '../../constants/theme';
import Drawing from './Drawing';

/** The guitar's top and sound hole, under the strings. The hole runs off the edge of the screen. */
export default function StrumZone({ width, height, leftHanded, finish }) {
  const radius = height * 0.36;
  const distanceFromNeck = radius + width * 0.3;
  const center = { cx: leftHanded ? width - distanceFromNeck : distanceFromNeck, cy: height / 2 };
  const ringUnit = height / 120;

  return (
    <View testID="strum-zone" style={[styles.zone, leftHanded ? styles.left : styles.right]}>
      <Drawing
        width={width}
        height={height}
        gradient={{ direction: 'radial', colors: [finish.top[0], finish.top[0], ...finish.top] }}
      >
        {(paint) => (
          <>
            <Rect width={width} height={height} fill={finish.top.at(-1)} />
            <Circle {...center} r={height * 0.8} fill={paint} />
            <Circle
              {...center}
              r={radius + 6 * ringUnit}
              fill="none"
              stroke={colors.ivory}
              strokeWidth={7 * ringUnit}
            />
            <Circle
              {...center}
              r={radius + 6 * ringUnit}
              fill="none"
              stroke={finish.wood[0]}
              strokeWidth={5.6 * ringUnit}
            />
            <Circle
              {...center}
              r={radius + 6 * ringUnit}
              fill="none"
              stroke={neckColors.pearl[1]}
              strokeWidth={2.4 * ringUnit}
              strokeDasharray={[2.4 * ringUnit, 1.4 * ringUnit]}
            />
            <Circle
              {...center}
              r={radius}
              fill={neckColors.soundHole}
              stroke={finish.wood[1]}
              strokeWidth={ringUnit}
            />
            <Rect
              x={leftHanded ? width - 3 : 0}
              width={3}
              height={height}
              fill={colors.shadow}
              fillOpacity={0.7}
            />
          </>
        )}
      </Drawing>
    </View>
  );
}

const styles = StyleSheet.create({
  zone: { position: 'absolute', top: 0 },
  left: { left: 0 },
  right: { right: 0 },
});
