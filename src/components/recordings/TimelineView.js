import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii, typography } from '../../constants/theme';
import { createNoteEvents } from '../../music/noteEvents';
import { readTimeline } from '../../services/recordings/recordingFiles';
import { createNotePath, createWaveformPath, NOTE_THICKNESS } from './timelinePaths';

const HEIGHT = 140;

function renderPicture(timeline, durationMs, width, t) {
  const size = { width, height: HEIGHT };
  const notes = createNoteEvents(timeline.events, durationMs);
  const hasNotes = notes.length > 0;
  return (
    <View
      testID="timeline"
      accessible
      role="img"
      aria-label={
        hasNotes ? t('recordings.noteView', { count: notes.length }) : t('recordings.waveform')
      }
    >
      <Svg {...size}>
        <Path
          d={
            hasNotes
              ? createNotePath(notes, durationMs, size)
              : createWaveformPath(timeline.peaks, size)
          }
          stroke={colors.amber}
          strokeWidth={hasNotes ? NOTE_THICKNESS : 2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

/** The notes of a take, or its waveform if it has none, under a playhead. */
export default function TimelineView({ recording, positionMs }) {
  const { t } = useTranslation();
  const { id, durationMs } = recording;
  const [width, setWidth] = useState(0);
  /** Undefined while it loads, and null if it cannot be read. */
  const [timeline, setTimeline] = useState();

  useEffect(() => {
    readTimeline(id).then(setTimeline, () => setTimeline(null));
  }, [id]);

  const picture = useMemo(
    () => timeline && width > 0 && renderPicture(timeline, durationMs, width, t),
    [timeline, durationMs, width, t]
  );

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {timeline === undefined && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.amber} />
      )}
      {timeline === null && (
        <Text style={typography.subtitle}>{t('recordings.pictureFailed')}</Text>
      )}
      {picture}
      <View
        style={[
          styles.playhead,
          { transform: [{ translateX: (width * positionMs) / durationMs }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: colors.background,
  },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -2,
    width: 2,
    backgroundColor: colors.teal,
  },
});
