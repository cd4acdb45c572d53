import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { colors, typography } from '../../constants/theme';
import Icon from '../Icon';
import Row from '../Row';

function getIconProps(isLocked, progress) {
  if (isLocked) return { name: 'lock-closed', color: colors.amber };
  return progress
    ? { name: 'checkmark-circle', color: colors.teal }
    : { name: 'play-circle-outline', color: colors.textMuted };
}

export default function LessonRow({ lesson, progress, isLocked, onPress }) {
  const { t } = useTranslation();
  const title = t(`lessonTexts.${lesson.id}.title`);
  const detail = t('lessons.detail', { level: lesson.level, bpm: lesson.bpm });
  const bestScoreText = progress && t('lessons.bestScore', { score: progress.bestScore });
  const labels = [
    title,
    detail,
    progress && t('lessons.completed'),
    bestScoreText,
    isLocked && t('common.locked'),
  ];

  return (
    <Row
      testID="lesson-row"
      aria-label={labels.filter(Boolean).join(', ')}
      title={title}
      detail={detail}
      leading={<Icon size={24} {...getIconProps(isLocked, progress)} />}
      trailing={progress && <Text style={typography.value}>{bestScoreText}</Text>}
      onPress={onPress}
    />
  );
}
