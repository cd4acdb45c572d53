import { useTranslation } from 'react-i18next';
import Panel from '../components/Panel';
import Screen from '../components/Screen';
import FretboardSettings from '../components/settings/FretboardSettings';
import LanguageSettings from '../components/settings/LanguageSettings';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('screens.Settings')}>
      <FretboardSettings />
      <Panel title={t('settings.general')}>
        <LanguageSettings />
      </Panel>
    </Screen>
  );
}
