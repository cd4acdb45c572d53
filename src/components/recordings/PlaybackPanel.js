import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { spacing, typography } from '../../constants/theme';
import { formatDuration, formatFactor } from '../../utils/format';
import Banner from '../Banner';
import IconButton from '../IconButton';
import Panel from '../Panel';
import Row from '../Row';
import ValueSlider from '../ValueSlider';
import TimelineView from './TimelineView';
import { usePlayback } from './usePlayback';

const SPEED_RANGE = { min: 0.5, max: 1.5, step: 0.05 };
/** Finer than a finger can point. The slider builds an array of this length on every render. */
const SCRUBBER_STEP_COUNT = 1000;

export default function PlaybackPanel({ recording }) {
  const { t } = useTranslation();
  const playback = usePlayback(recording);
  const { isPlaying, positionMs, speed } = playback;
  // The slider keeps this value during a drag, or playback would pull the thumb from the finger.
  const [dragStartMs, setDragStartMs] = useState(null);
  const timeText = `${formatDuration(positionMs)} / ${formatDuration(recording.durationMs)}`;

  return (
    <Panel>
      {playback.hasFailed && <Banner tone="error" message={t('recordings.playbackFailed')} />}
      <TimelineView recording={recording} positionMs={positionMs} />
      <View style={styles.transport}>
        <IconButton
          testID="toggle-playback"
          isActive
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'recordings.pause' : 'recordings.play')}
          disabled={!playback.isReady}
          onPress={playback.togglePlayback}
        />
        <ValueSlider
          testID="scrubber"
          label={t('recordings.position')}
          value={dragStartMs ?? positionMs}
          valueText={timeText}
          min={0}
          max={recording.durationMs}
          step={recording.durationMs / SCRUBBER_STEP_COUNT}
          accessibleStep={recording.durationMs / 20}
          onChange={playback.seekTo}
          onSlidingStart={() => setDragStartMs(positionMs)}
          onSlidingComplete={() => setDragStartMs(null)}
          style={styles.scrubber}
        />
        <Text testID="playback-time" style={typography.value}>
          {timeText}
        </Text>
      </View>
      <Row
        title={t('recordings.speed')}
        trailing={<Text style={typography.value}>{formatFactor(speed)}</Text>}
      >
        <ValueSlider
          testID="speed"
          label={t('recordings.speed')}
          value={speed}
          valueText={formatFactor(speed)}
          {...SPEED_RANGE}
          onChange={playback.setSpeed}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  scrubber: { flex: 1 },
});
