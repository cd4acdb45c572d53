import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, typography } from '../../constants/theme';
import { useSound } from '../../contexts/SoundContext';
import { useStore } from '../../contexts/useStore';
import BackButton from '../BackButton';
import Chip from '../Chip';
import CompactText from '../CompactText';
import Toolbar from '../Toolbar';
import ValueSlider from '../ValueSlider';

const TEMPO_PERCENT_RANGE = { min: 50, max: 150, step: 5 };

export default function LessonTopBar({ lesson, runner, tempoPercent, onTempoChange }) {
  const { t } = useTranslation();
  const { guitar } = useSound();
  const isSoundReady = useStore(guitar.status) === 'ready';
  const phase = useStore(runner.state, (state) => state.phase);
  const tempoText = t('units.percent', { value: tempoPercent });

  function getRunProps(runPhase, icon, startRun) {
    const isRunning = phase === runPhase;
    return {
      testID: `lesson-${runPhase}`,
      icon: isRunning ? 'stop' : icon,
      label: t(isRunning ? 'lessons.stop' : `lessons.${runPhase}`),
      isActive: isRunning,
      disabled: !isSoundReady,
      onPress: () => (isRunning ? runner.stopRun() : startRun(tempoPercent / 100)),
    };
  }

  const runButtons = (
    <>
      <Chip style={styles.runButton} {...getRunProps('demo', 'play', runner.startDemo)} />
      <Chip
        style={[styles.runButton, phase !== 'attempt' && styles.primaryButton]}
        {...getRunProps('attempt', 'hand-left', runner.startAttempt)}
      />
    </>
  );

  return (
    <Toolbar trailing={runButtons}>
      <BackButton isCompact />
      <CompactText style={styles.title}>{t(`lessonTexts.${lesson.id}.title`)}</CompactText>
      <View style={styles.tempo}>
        <View>
          <CompactText style={typography.meta}>{t('lessons.tempo')}</CompactText>
          <CompactText style={typography.value}>{tempoText}</CompactText>
        </View>
        <ValueSlider
          testID="lesson-tempo"
          label={t('lessons.tempo')}
          value={tempoPercent}
          valueText={tempoText}
          {...TEMPO_PERCENT_RANGE}
          disabled={phase === 'demo' || phase === 'attempt'}
          onChange={onTempoChange}
          style={styles.slider}
        />
      </View>
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minWidth: 100, marginLeft: spacing.xs, fontSize: 16, color: colors.amber },
  tempo: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  slider: { width: 120, marginHorizontal: spacing.xs },
  runButton: { minWidth: 100 },
  primaryButton: { backgroundColor: colors.violet },
});
