import { useLayoutEffect } from 'react';
import { PixelRatio } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { FRETS } from '../../constants/guitar';
import {
  getFretCenterX,
  getOffsetAtX,
  getOffsetX,
  getOverview,
  getWireX,
} from '../../music/neckGeometry';

function computePositions(view) {
  // Whole pixels keep text sharp.
  const mapFrets = (getX) => FRETS.map((fret) => PixelRatio.roundToNearestPixel(getX(view, fret)));
  const getStripX = (x) => getOffsetX(getOverview(view), getOffsetAtX(view, x));
  return {
    wires: mapFrets(getWireX),
    centers: mapFrets(getFretCenterX),
    frameEdges: [getStripX(0), getStripX(view.width)],
    boardShift: getOffsetX(view, 0.5) - view.width / 2,
    zoom: view.zoom,
  };
}

/** The x of every moving part of the neck, as a shared value for animated styles. */
export function useNeckPositions(viewStore) {
  const positions = useSharedValue(computePositions(viewStore.getState()));
  useLayoutEffect(
    () => viewStore.subscribe((view) => positions.set(computePositions(view))),
    [viewStore, positions]
  );
  return positions;
}
