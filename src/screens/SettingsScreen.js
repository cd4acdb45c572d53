import { useTranslation } from 'react-i18next';
import Panel from '../components/Panel';
import Screen from '../components/Screen';
import AboutSection from '../components/settings/AboutSection';
import BufferSizeSetting from '../components/settings/BufferSizeSetting';
import DeleteDataSetting from '../components/settings/DeleteDataSetting';
import FretboardSettings from '../components/settings/FretboardSettings';
import LanguageSetting from '../components/settings/LanguageSetting';
import RestoreSetting from '../components/settings/RestoreSetting';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('screens.Settings')}>
      <FretboardSettings />
      <Panel title={t('settings.general')}>
        <LanguageSetting />
        <BufferSizeSetting />
        <RestoreSetting />
      </Panel>
      <Panel title={t('settings.yourData')}>
        <DeleteDataSetting />
      </Panel>
      <AboutSection />
    </Screen>
  );
}
