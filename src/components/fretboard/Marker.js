import { memo } from 'react';
import { G, Rect, Text } from 'react-native-svg';
import { colors, neckColors } from '../../constants/theme';

/** By label length: 'A', 'B♭', 'Sol', 'Sol♯'. */
const FONT_SIZE_RATIOS = [0.54, 0.46, 0.4, 0.35];

function getPalette({ isRoot, isDimmed, isPlayed }) {
  if (isPlayed) return { fill: colors.teal, stroke: colors.text, text: colors.textOnLight };
  if (isDimmed) {
    return {
      fill: neckColors.dimmedMarker,
      stroke: colors.shadow,
      text: isRoot ? colors.amber : colors.textMuted,
    };
  }
  return {
    fill: isRoot ? colors.amber : colors.ivory,
    stroke: colors.shadow,
    text: colors.textOnLight,
  };
}

/** One labelled dot. A root is a rounded square, and a played note has a thick ring. */
function Marker({ testID, x, y, size, label, isRoot, isDimmed, isPlayed }) {
  const palette = getPalette({ isRoot, isDimmed, isPlayed });
  const side = size * (isDimmed && !isPlayed ? 0.8 : 1) * (isRoot ? 0.94 : 1);
  const fontSize = side * FONT_SIZE_RATIOS[label.length - 1];

  return (
    <G testID={testID}>
      <Rect
        x={x - side / 2}
        y={y - side / 2}
        width={side}
        height={side}
        rx={isRoot ? side / 5 : side / 2}
        fill={palette.fill}
        stroke={palette.stroke}
        strokeWidth={isPlayed ? 3 : 1}
      />
      <Text
        x={x}
        y={y + fontSize * 0.35}
        fill={palette.text}

        fontSize={fontSize}
      >
        {label}
      </Text>
    </G>
  );
}

export default memo(Marker);
