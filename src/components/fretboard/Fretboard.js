import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { guitarFinishes, spacing } from '../../constants/theme';
import { useSound } from '../../contexts/SoundContext';
import Instrument from './Instrument';
import { MAX_FRETBOARD_HEIGHT, MIN_FRETBOARD_HEIGHT } from './layout';
import SoundStatus from './SoundStatus';
import { useNeckController } from './useNeckController';

/**
 * The playable guitar of Play and of the lesson player.
 *
 * `display` is { namer, markers, barres, chord? }; a chord ({ title, cells }) adds the strum zone.
 * `onTouchNote` receives each note that the user plays. `children` are centered over the neck.
 */
export default function Fretboard({
  viewStore,
  instrument,
  setup,
  display,
  leftHanded,
  letRing,
  hasStrip = true,
  isViewLocked,
  onTouchNote,
  onZoomChange,
  children,
}) {
  const { guitar } = useSound();
  const [size, setSize] = useState(null);
  const controller = useNeckController(viewStore, {
    guitar,
    setup,
    letRing,
    chord: display.chord,
    isViewLocked,
    onTouchNote,
  });

  const loadSound = useCallback(() => {
    guitar.selectSampleSet(instrument.sampleSet);
  }, [guitar, instrument]);
  useFocusEffect(loadSound);

  function handleLayout({ nativeEvent: { layout } }) {
    // A browser reports no size while another screen covers this one.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="neck-frame" style={styles.fretboard} onLayout={handleLayout}>
      {size && (
        <Instrument
          size={size}
          viewStore={viewStore}
          controller={controller}
          guitar={guitar}
          finish={guitarFinishes[instrument.type]}
          leftHanded={leftHanded}
          hasStrip={hasStrip}
          setup={setup}
          display={display}
          onZoomChange={onZoomChange}
        />
      )}
      <View style={styles.overlay}>
        <SoundStatus guitar={guitar} onRetry={loadSound} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fretboard: { flex: 1, minHeight: MIN_FRETBOARD_HEIGHT, maxHeight: MAX_FRETBOARD_HEIGHT },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
});
