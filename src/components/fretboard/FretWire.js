import { Rect } from 'react-native-svg';
import { colors, neckColors } from '../../constants/theme';
import Drawing from './Drawing';
import SlidingView from './SlidingView';

const WIRE_WIDTH = 4;
const NUT_WIDTH = 10;
const SHADOW_WIDTH = 2;

/** Wire 0 is the nut. */
export default function FretWire({ positions, fret, height }) {
  const isNut = fret === 0;
  const wireWidth = isNut ? NUT_WIDTH : WIRE_WIDTH;
  const width = wireWidth + 2 * SHADOW_WIDTH;
  const gradient = { direction: 'horizontal', colors: isNut ? neckColors.nut : neckColors.wire };

  return (
    <SlidingView
      testID={`wire-${fret}`}
      positions={positions}
      track="wires"
      index={fret}
      width={width}
    >
      <Drawing width={width} height={height} gradient={gradient}>
        {(paint) => (
          <>
            <Rect width={width} height={height} fill={colors.shadow} fillOpacity={0.35} />
            <Rect x={SHADOW_WIDTH} width={wireWidth} height={height} rx={2} fill={paint} />
          </>
        )}
      </Drawing>
    </SlidingView>
  );
}
