import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';

export default function BackButton({ isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      testID="back"
      icon="chevron-back"
      label={t('common.back')}
      isCompact={isCompact}
      onPress={() => navigation.goBack()}
    />
  );
}
