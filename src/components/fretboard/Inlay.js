import { Circle } from 'react-native-svg';
import { neckColors } from '../../constants/theme';
import Drawing from './Drawing';
import SlidingView from './SlidingView';

const PEARL = { direction: 'diagonal', colors: neckColors.pearl };

export default function Inlay({ positions, fret, height, radius }) {
  const heightFractions = fret === 12 ? [1 / 3, 2 / 3] : [1 / 2];
  return (
    <SlidingView positions={positions} track="centers" index={fret} width={2 * radius}>
      <Drawing width={2 * radius} height={height} gradient={PEARL}>
        {(paint) =>
          heightFractions.map((fraction) => (
            <Circle
              key={fraction}
              cx={radius}
              cy={height * fraction}
              r={radius}
              fill={paint}
              opacity={0.8}
            />
          ))
        }
      </Drawing>
    </SlidingView>
  );
}
