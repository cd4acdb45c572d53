import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/theme';
import { useStore } from '../../contexts/useStore';
import Banner from '../Banner';
import Button from '../Button';

/** Shows that the guitar's samples are loading, or offers to load them again. */
export default function SoundStatus({ guitar, onRetry }) {
  const { t } = useTranslation();
  const status = useStore(guitar.status);

  if (status === 'ready') return null;
  if (status === 'loading') {
    return (
      <ActivityIndicator
        testID="sound-loading"
        aria-label={t('play.soundLoading')}
        color={colors.amber}
      />
    );
  }
  return (
    <Banner
      tone="error"
      message={t('play.soundFailed')}
      action={<Button label={t('common.retry')} onPress={onRetry} />}
    />
  );
}
