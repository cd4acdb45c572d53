import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Rect } from 'react-native-svg';
import { FRETS, INLAY_FRETS } from '../../constants/guitar';
import { colors, neckColors } from '../../constants/theme';
import {
  clampScroll,
  getFretCenterX,
  getOverview,
  getVisibleFrets,
  getWireX,
} from '../../music/neckGeometry';
import { getAdjustableProps } from '../getAdjustableProps';
import Drawing from './Drawing';
import SlidingView from './SlidingView';

const FRAME_WIDTH = 2;

function createInlayPath(overview, height) {
  return INLAY_FRETS.flatMap((fret) =>
    (fret === 12 ? [0.33, 0.67] : [0.5]).map(
      (fraction) => `M${getFretCenterX(overview, fret)} ${height * fraction}h0.01`
    )
  ).join('');
}

/** The whole neck in small. Two shades slide in from its ends and leave the visible part framed. */
function NeckStrip({ viewStore, settledView, positions, width, height, leftHanded, finish }) {
  const { t } = useTranslation();
  const overview = getOverview({ width, leftHanded });
  const wirePath = FRETS.map((fret) => `M${getWireX(overview, fret)} 0V${height}`).join('');

  function scrollByHalfView(direction) {
    const view = viewStore.getState();
    viewStore.setState(clampScroll({ ...view, scroll: view.scroll + direction / (2 * view.zoom) }));
  }

  return (
    <View
      style={[styles.strip, { width, height }]}
      {...getAdjustableProps({
        label: t('play.neckStrip'),
        fraction: settledView.scroll,
        valueText: t('play.visibleFrets', getVisibleFrets(settledView)),
        onStep: scrollByHalfView,
      })}
    >
      <Drawing width={width} height={height}>
        <Rect width={width} height={height} fill={finish.grain} fillOpacity={0.5} />
        <Path d={wirePath} stroke={neckColors.wire[2]} strokeOpacity={0.7} />
        <Path
          d={createInlayPath(overview, height)}
          stroke={colors.ivory}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
        <Path
          d={`M0 0H${width}M0 ${height}H${width}`}
          stroke={colors.amber}
          strokeWidth={2 * FRAME_WIDTH}
        />
      </Drawing>
      <SlidingView
        positions={positions}
        track="frameEdges"
        index={0}
        width={width}
        style={[styles.shade, styles.leftShade, { left: FRAME_WIDTH - width }]}
      />
      <SlidingView
        positions={positions}
        track="frameEdges"
        index={1}
        width={width}
        style={[styles.shade, styles.rightShade]}
      />
    </View>
  );
}

export default memo(NeckStrip);

const styles = StyleSheet.create({
  strip: { overflow: 'hidden' },
  shade: { height: '100%', borderColor: colors.amber, backgroundColor: neckColors.stripShade },
  leftShade: { borderRightWidth: FRAME_WIDTH },
  rightShade: { left: -FRAME_WIDTH, borderLeftWidth: FRAME_WIDTH },
});
