import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import LessonPlayer from '../components/lessons/LessonPlayer';
import Screen from '../components/Screen';
import StateMessage from '../components/StateMessage';
import { LESSONS } from '../constants/lessons';
import { useLicense } from '../contexts/LicenseContext';

export default function LessonScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isLocked } = useLicense();
  const lesson = LESSONS.find(({ id }) => id === route.params.id);
  const needsVip = lesson !== undefined && isLocked(lesson);

  // The gate is here, so that it holds for a link as well as for the list.
  useEffect(() => {
    if (needsVip) navigation.replace('Vip');
  }, [needsVip, navigation]);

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
  return needsVip ? null : <LessonPlayer key={lesson.id} lesson={lesson} />;
}
