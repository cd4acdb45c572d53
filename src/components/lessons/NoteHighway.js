import { memo, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { STRINGS } from '../../constants/guitar';
import { colors, COMPOSITED_LAYER } from '../../constants/theme';
import { useStore } from '../../contexts/useStore';
import { formatChordSymbol, parseChordSymbol } from '../../music/chords/chordSymbol';
import HighwayBar from './HighwayBar';
import { BEAT_WIDTH, getLaneY, PLAY_LINE_X } from './highwayLayout';

function layOutBars({ notes, chords, bpm, beatsPerBar }, noteNameStyle) {
  const width = beatsPerBar * BEAT_WIDTH;
  const noteXs = notes.map((note) => Math.round((note.tMs * bpm * BEAT_WIDTH) / 60_000));
  return chords.map((symbol, barIndex) => {
    const left = barIndex * width;
    const chord = symbol ? parseChordSymbol(symbol) : null;
    return {
      left,
      width,
      firstNoteIndex: noteXs.findIndex((x) => x >= left),
      notes: notes
        .map((note, index) => ({ ...note, x: noteXs[index] - left }))
        .filter(({ x }) => x >= 0 && x < width),
      chordSymbol: chord && formatChordSymbol(chord.root, chord.chordType, noteNameStyle),
    };
  });
}

/** The lesson as tablature that scrolls past a play line. */
function NoteHighway({ lesson, runnerState, noteNameStyle }) {
  const { t } = useTranslation();
  const [height, setHeight] = useState(0);
  const timing = useStore(runnerState, (state) => state.timing);
  const bars = useMemo(() => layOutBars(lesson, noteNameStyle), [lesson, noteNameStyle]);
  const totalWidth = bars.length * bars[0].width;
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!timing) {
      progress.set(0);
      return;
    }
    const elapsedMs = performance.now() - timing.startTimeMs;
    progress.set(elapsedMs / timing.durationMs);
    // This movement is the lesson's timing, so it stays under reduced motion.
    progress.set(
      withTiming(1, {
        duration: timing.durationMs - elapsedMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      })
    );
  }, [timing, progress]);

  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: PLAY_LINE_X - progress.get() * totalWidth }],
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={t('lessons.highway')}
      style={styles.highway}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {STRINGS.map((string) => (
        <View key={string} style={[styles.lane, { top: getLaneY(height, string) }]} />
      ))}
      <View style={styles.playLine} />
      <Animated.View
        style={[COMPOSITED_LAYER, { width: totalWidth, height }, styles.track, scrollStyle]}
      >
        {height > 0 &&
          bars.map((bar) => (
            <HighwayBar key={bar.left} runnerState={runnerState} height={height} {...bar} />
          ))}
      </Animated.View>
    </View>
  );
}

export default memo(NoteHighway);

const styles = StyleSheet.create({
  highway: { flex: 0.45, maxHeight: 150, overflow: 'hidden', backgroundColor: colors.glass },
  track: { position: 'absolute' },
  lane: { position: 'absolute', width: '100%', height: 1, backgroundColor: colors.track },
  playLine: {
    position: 'absolute',
    left: PLAY_LINE_X - 1.5,
    width: 3,
    height: '100%',
    backgroundColor: colors.teal,
  },
});
