import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { FRETS, INLAY_FRETS } from '../../constants/guitar';
import { colors, typography } from '../../constants/theme';
import FretMarkers from './FretMarkers';
import { NUMBER_ROW_HEIGHT } from './layout';
import SlidingView from './SlidingView';

const RING_MARGIN = 4;

/** Everything over the strings: one column per fret, with its dots and its number. */
function MarkerLayer({ positions, height, size, markers, barres, ...markerProps }) {
  const width = size + RING_MARGIN;
  return FRETS.map((fret) => (
    <SlidingView
      key={fret}
      positions={positions}
      track="centers"
      index={fret}
      width={width}
      style={{ height: height + NUMBER_ROW_HEIGHT }}
    >
      <FretMarkers
        fret={fret}
        width={width}
        height={height}
        size={size}
        markers={markers.filter((marker) => marker.fret === fret)}
        barres={barres.filter((barre) => barre.fret === fret)}
        {...markerProps}
      />
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[styles.number, INLAY_FRETS.includes(fret) && styles.inlayNumber]}
      >
        {fret}
      </Text>
    </SlidingView>
  ));
}

export default memo(MarkerLayer);

const styles = StyleSheet.create({
  number: {
    ...typography.meta,
    position: 'absolute',
    bottom: 0,
    width: '100%',
    lineHeight: NUMBER_ROW_HEIGHT,
    textAlign: 'center',
  },
  inlayNumber: { color: colors.amber, fontWeight: '700' },
});
