import { useTranslation } from 'react-i18next';
import EngineGate from '../components/EngineGate';
import LiveInputPanel from '../components/live/LiveInputPanel';
import Screen from '../components/Screen';

export default function LiveInputScreen() {
  const { t } = useTranslation();
  return (
    <Screen hasBackButton title={t('screens.LiveInput')}>
      <EngineGate>
        <LiveInputPanel />
      </EngineGate>
    </Screen>
  );
}
