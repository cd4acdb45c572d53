import { useTranslation } from 'react-i18next';
import LessonRow from '../components/lessons/LessonRow';
import Panel from '../components/Panel';
import Screen from '../components/Screen';
import { LESSON_STYLES, LESSONS } from '../constants/lessons';
import { useLicense } from '../contexts/LicenseContext';
import { useLessonProgress } from '../contexts/useLessonProgress';

export default function LessonsScreen({ navigation }) {
  const { t } = useTranslation();
  const { isLocked } = useLicense();
  const { completedCount, findProgress } = useLessonProgress();

  const renderLesson = (lesson) => (
    <LessonRow
      key={lesson.id}
      lesson={lesson}
      progress={findProgress(lesson.id)}
      isLocked={isLocked(lesson)}
      onPress={() => navigation.navigate('Lesson', { id: lesson.id })}
    />
  );

  return (
    <Screen
      title={t('screens.Lessons')}
      subtitle={t('lessons.progress', { completedCount, total: LESSONS.length })}
    >
      {LESSON_STYLES.map((style) => (
        <Panel key={style} title={t(`lessons.styles.${style}`)}>
          {LESSONS.filter((lesson) => lesson.style === style).map(renderLesson)}
        </Panel>
      ))}
    </Screen>
  );
}
