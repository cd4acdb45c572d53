import { useTranslation } from 'react-i18next';
import { useEngineState, useSound } from '../contexts/SoundContext';
import Button from './Button';
import StateMessage from './StateMessage';

/** Renders `children` once the AudioEngine runs, and otherwise says why it does not. */
export default function EngineGate({ children }) {
  const { t } = useTranslation();
  const { restartEngine } = useSound();
  const { status } = useEngineState();

  if (status === 'running') return children;
  if (status === 'starting') return <StateMessage title={t('common.loading')} />;
  return (
    <StateMessage
      icon="construct"
      title={t(`engine.${status}.title`)}
      message={t(`engine.${status}.message`)}
    >
      {status === 'failed' && <Button label={t('common.retry')} onPress={restartEngine} />}
    </StateMessage>
  );
}
