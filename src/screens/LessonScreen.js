import { useTranslation } from 'react-i18next';
import LessonPlayer from '../components/lessons/LessonPlayer';
import Screen from '../components/Screen';
import StateMessage from '../components/StateMessage';
import { LESSONS } from '../constants/lessons';

export default function LessonScreen({ route }) {
  const { t } = useTranslation();
  const lesson = LESSONS.find(({ id }) => id === route.params.id);

  if (!lesson) {
    return (
      <Screen hasBackButton title={t('screens.Lesson')}>
        <StateMessage
          icon="school"
          title={t('lessons.missingTitle')}
          message={t('lessons.missingMessage')}
        />
      </Screen>
    );
  }
  return <LessonPlayer key={lesson.id} lesson={lesson} />;
}
