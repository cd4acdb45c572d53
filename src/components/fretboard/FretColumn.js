import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { G } from 'react-native-svg';
import { INLAY_FRETS } from '../../constants/guitar';
import { colors, CONTAINED_LAYOUT, SYSTEM_FONT_FAMILY, typography } from '../../constants/theme';
import Drawing from './Drawing';
import FretMarkers from './FretMarkers';
import { NUMBER_ROW_HEIGHT } from './layout';
import SlidingView from './SlidingView';

const RING_MARGIN = 4;

/** The dots and the number of one fret. */
function FretColumn({ fret, positions, height, size, playedCells }) {
  const width = size + RING_MARGIN;
  return (
    <SlidingView
      positions={positions}
      track="centers"
      index={fret}
      width={width}
      style={[CONTAINED_LAYOUT, { height: height + NUMBER_ROW_HEIGHT }]}
    >
      <Drawing width={width} height={height}>
        <G fontFamily={SYSTEM_FONT_FAMILY} fontWeight="700" textAnchor="middle">
          <FretMarkers
            fret={fret}
            x={width / 2}
            height={height}
            size={size}
            playedCells={playedCells}
          />
        </G>
      </Drawing>
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[styles.number, INLAY_FRETS.includes(fret) && styles.inlayNumber]}
      >
        {fret}
      </Text>
    </SlidingView>
  );
}

export default memo(FretColumn);

const styles = StyleSheet.create({
  number: { ...typography.meta, lineHeight: NUMBER_ROW_HEIGHT, textAlign: 'center' },
  inlayNumber: { color: colors.amber, fontWeight: '700' },
});
