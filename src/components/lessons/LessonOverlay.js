import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { colors, radii, spacing, typography } from '../../constants/theme';
import { useLessonProgress } from '../../contexts/useLessonProgress';
import { useStore } from '../../contexts/useStore';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

const renderCard = (content) => (
  <ScrollView style={styles.card} contentContainerStyle={styles.cardContent}>
    {content}
  </ScrollView>
);

/** Over the neck: the introduction at first, the count-in, and the score after an attempt. */
export default function LessonOverlay({ lesson, runner, onRetry }) {
  const { t } = useTranslation();
  const { findProgress } = useLessonProgress();
  const isIdle = useStore(runner.state, (state) => state.phase === 'idle');
  const countIn = useStore(runner.state, (state) => state.countIn);
  const summary = useStore(runner.state, (state) => state.summary);
  const [showsIntroduction, setShowsIntroduction] = useState(true);
  if (showsIntroduction && !isIdle) setShowsIntroduction(false);

  if (countIn > 0) {
    return (
      <View style={styles.countIn}>
        <Text
          testID="count-in"
          aria-live="assertive"
          allowFontScaling={false}
          style={styles.figure}
        >
          {countIn}
        </Text>
      </View>
    );
  }
  if (summary) {
    return renderCard(
      <>
        <View accessible role="alert" style={styles.result}>
          <Text style={typography.label}>{t('lessons.score')}</Text>
          <Text testID="lesson-score" style={styles.figure}>
            {summary.score}
          </Text>
          <Text style={typography.subtitle}>{t('lessons.summary', summary)}</Text>
          <Text style={typography.value}>
            {t('lessons.bestScore', { score: findProgress(lesson.id)?.bestScore })}
          </Text>
        </View>
        <ButtonRow>
          <Button variant="secondary" label={t('common.close')} onPress={runner.stopRun} />
          <Button
            testID="lesson-retry"
            icon="refresh"
            label={t('common.retry')}
            onPress={onRetry}
          />
        </ButtonRow>
      </>
    );
  }
  if (!showsIntroduction) return null;
  return renderCard(
    <>
      <Text role="heading" style={typography.section}>
        {t(`lessonTexts.${lesson.id}.title`)}
      </Text>
      <Text style={typography.subtitle}>{t(`lessonTexts.${lesson.id}.description`)}</Text>
      <Button
        testID="close-introduction"
        variant="secondary"
        label={t('lessons.gotIt')}
        onPress={() => setShowsIntroduction(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 440,
    borderWidth: 1,
    borderColor: colors.glassBorder,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
  },
  cardContent: { gap: spacing.sm, padding: spacing.md },
  result: { alignItems: 'center' },
  figure: { ...typography.title, fontSize: 48 },
  countIn: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
