import { useEffect, useLayoutEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { STRINGS } from '../../constants/guitar';
import AccessibleCells from './AccessibleCells';
import ChordLegend from './ChordLegend';
import { computeLayout, getMarkerSize, NUMBER_ROW_HEIGHT } from './layout';
import MarkerLayer from './MarkerLayer';
import Neck from './Neck';
import NeckStrip from './NeckStrip';
import StrumZone from './StrumZone';
import TouchSurface from './TouchSurface';
import { useNeckPositions } from './useNeckPositions';
import { useSettledView } from './useNeckView';
import VibratingString from './VibratingString';

const STRIP_MARGIN = 3;

/** Stacks the layers of the guitar at a known `size`: wood, strings, markers. */
export default function Instrument({
  size,
  viewStore,
  controller,
  guitar,
  finish,
  leftHanded,
  hasStrip,
  setup,
  display,
  onZoomChange,
}) {
  const { namer, markers, barres, chord } = display;
  const layout = computeLayout(size, { hasStrumZone: Boolean(chord), hasStrip, leftHanded });
  const {
    neckLeft: left,
    neckWidth: width,
    neckHeight: height,
    strumZoneWidth,
    bandHeight,
  } = layout;
  const positions = useNeckPositions(viewStore);
  const settledView = useSettledView(viewStore);
  const { zoom } = settledView;

  useLayoutEffect(() => {
    viewStore.setState({ ...viewStore.getState(), width, height, leftHanded });
  }, [viewStore, width, height, leftHanded]);

  useEffect(() => {
    onZoomChange?.(zoom);
  }, [onZoomChange, zoom]);

  return (
    <TouchSurface router={controller.router} originLeft={left} style={StyleSheet.absoluteFill}>
      <View style={[styles.clip, { left, width, height }]}>
        <Neck
          positions={positions}
          width={width}
          height={height}
          leftHanded={leftHanded}
          finish={finish}
        />
      </View>
      {chord && (
        <StrumZone width={strumZoneWidth} height={height} leftHanded={leftHanded} finish={finish} />
      )}
      {STRINGS.map((string) => (
        <VibratingString
          key={string}
          guitar={guitar}
          string={string}
          width={size.width}
          neckHeight={height}
          finish={finish}
        />
      ))}
      <View style={[styles.clip, { left, width, height: height + NUMBER_ROW_HEIGHT }]}>
        <View testID="fretboard" style={{ height }}>
          <MarkerLayer
            positions={positions}
            height={height}
            size={getMarkerSize({ width, height, zoom })}
            markers={markers}
            barres={barres}
            playedCells={controller.playedCells}
            setup={setup}
            namer={namer}
          />
          <AccessibleCells
            view={settledView}
            setup={setup}
            namer={namer}
            markers={markers}
            onPlayCell={controller.playCell}
          />
        </View>
      </View>
      <View
        testID="neck-strip"
        style={[styles.band, { left, top: height, width, height: bandHeight }]}
      >
        {hasStrip && (
          <NeckStrip
            viewStore={viewStore}
            settledView={settledView}
            positions={positions}
            width={width}
            height={bandHeight - NUMBER_ROW_HEIGHT - STRIP_MARGIN}
            leftHanded={leftHanded}
            finish={finish}
          />
        )}
      </View>
      {chord && (
        <ChordLegend
          chord={chord}
          width={strumZoneWidth}
          height={height}
          leftHanded={leftHanded}
          setup={setup}
          namer={namer}
          onStrum={controller.strumChord}
        />
      )}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  // A browser scrolls a 'hidden' box to a focused child, which would shift the drawing.
  clip: {
    position: 'absolute',
    top: 0,
    overflow: Platform.select({ web: 'clip', default: 'hidden' }),
  },
  band: { position: 'absolute', paddingTop: NUMBER_ROW_HEIGHT },
});
