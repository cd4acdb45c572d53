import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { STRINGS } from '../../constants/guitar';
import { colors, guitarFinishes, neckColors } from '../../constants/theme';
import { createRange } from '../../utils/math';

const FRET_WIDTH = 56;
const ROW_HEIGHT = 18;
const WIDTH = 12 * FRET_WIDTH;
const HEIGHT = STRINGS.length * ROW_HEIGHT;
// The first box of A minor pentatonic, as [string, fret].
const ROOTS = [
  [6, 5],
  [4, 7],
  [1, 5],
];
const OTHER_NOTES = [
  [6, 8],
  [5, 5],
  [5, 7],
  [4, 5],
  [3, 5],
  [3, 7],
  [2, 5],
  [2, 8],
  [1, 8],
];

const getX = (fret) => (fret - 0.5) * FRET_WIDTH;
const getY = (string) => (string - 0.5) * ROW_HEIGHT;

export default function NeckIllustration() {
  const finish = guitarFinishes.acoustic;
  const wirePath = createRange(1, 11)
    .map((fret) => `M${fret * FRET_WIDTH} 0V${HEIGHT}`)
    .join('');
  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={WIDTH} height={HEIGHT} fill={finish.wood[1]} />
      <Path d={wirePath} stroke={neckColors.wire[2]} strokeOpacity={0.7} strokeWidth={2.5} />
      {STRINGS.map((string) => (
        <Path
          key={string}
          d={`M0 ${getY(string)}H${WIDTH}`}
          stroke={(string >= finish.firstWoundString ? finish.wound : finish.plain)[2]}
          strokeWidth={finish.gauges[string - 1] * 0.6}
        />
      ))}
      {OTHER_NOTES.map(([string, fret]) => (
        <Circle
          key={`${string}-${fret}`}
          cx={getX(fret)}
          cy={getY(string)}
          r={6.5}
          fill={colors.ivory}
        />
      ))}
      {ROOTS.map(([string, fret]) => (
        <Rect
          key={string}
          x={getX(fret) - 6.5}
          y={getY(string) - 6.5}
          width={13}
          height={13}
          rx={3}
          fill={colors.amber}
        />
      ))}
    </Svg>
  );
}
