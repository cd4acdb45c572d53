import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, surfaces } from '../../constants/theme';
import { useRecordingServices } from '../../contexts/RecordingsContext';
import { useEngineState } from '../../contexts/SoundContext';
import { usePedalboard } from '../../contexts/usePedalboard';
import { useInstrument } from '../../contexts/usePlaySettings';
import { useScreenAwake } from '../../contexts/useScreenAwake';
import { useStore } from '../../contexts/useStore';
import { showToast } from '../../services/toast';
import { formatDuration } from '../../utils/format';
import CompactText from '../CompactText';
import Touchable from '../Touchable';

/** Starts and stops a take. Leaving the screen stops it too. */
export default function RecordButton({ source, isWide }) {
  const { t } = useTranslation();
  const { recorder } = useRecordingServices();
  const { status, session } = useEngineState();
  const instrument = useInstrument();
  const { pedals } = usePedalboard();
  const { isRecording, elapsedMs } = useStore(recorder.state);
  const label = t(isRecording ? 'recordings.stop' : 'recordings.record');

  useScreenAwake(isRecording);
  useFocusEffect(useCallback(() => () => recorder.stopTake(), [recorder]));

  function handlePress() {
    if (!session) showToast('error', t(`engine.${status}.message`));
    else if (isRecording) recorder.stopTake();
    else
      recorder.startTake(session, { source, instrumentId: instrument.id, presetSnapshot: pedals });
  }

  return (
    <Touchable
      testID="record"
      aria-label={label}
      disabled={status === 'starting'}
      onPress={handlePress}
      style={[styles.button, isWide && styles.wideButton, isRecording && styles.recordingButton]}
    >
      <View style={[styles.symbol, isRecording && styles.stopSymbol]} />
      {isWide && <CompactText style={isRecording && styles.recordingText}>{label}</CompactText>}
      {isRecording && (
        <CompactText style={styles.recordingText}>{formatDuration(elapsedMs)}</CompactText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...surfaces.glass,
    height: sizes.compactTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
  },
  wideButton: { height: sizes.target, borderColor: colors.danger },
  recordingButton: { backgroundColor: colors.danger },
  symbol: { width: 14, height: 14, borderRadius: radii.pill, backgroundColor: colors.danger },
  stopSymbol: { width: 12, height: 12, borderRadius: 2, backgroundColor: colors.textOnLight },
  recordingText: { color: colors.textOnLight, fontVariant: ['tabular-nums'] },
});
