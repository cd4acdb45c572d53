import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import Banner from '../Banner';
import Button from '../Button';
import StateMessage from '../StateMessage';

/** Says why there is no input, and what to do about it. */
export default function InputProblem({ status, onRetry }) {
  const { t } = useTranslation();
  const [showsBrowserSteps, setShowsBrowserSteps] = useState(false);
  const isDenied = status === 'denied';
  // A page cannot open the browser's settings.
  const openSettings = () =>
    Platform.OS === 'web' ? setShowsBrowserSteps(true) : Linking.openSettings();

  return (
    <StateMessage
      icon="mic-off"
      title={t(`live.${status}.title`)}
      message={t(`live.${status}.message`)}
    >
      {showsBrowserSteps && <Banner message={t('live.browserSteps')} />}
      {isDenied && <Button label={t('live.openSettings')} onPress={openSettings} />}
      <Button
        variant={isDenied ? 'secondary' : 'primary'}
        label={t('common.retry')}
        onPress={onRetry}
      />
    </StateMessage>
  );
}
