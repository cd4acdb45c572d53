import { useTranslation } from 'react-i18next';
import { LANGUAGE_SETTINGS } from '../../constants/options';
import { usePreferences } from '../../contexts/usePreferences';
import Row from '../Row';
import SegmentedControl from '../SegmentedControl';

export default function LanguageSetting() {
  const { t } = useTranslation();
  const [preferences, updatePreferences] = usePreferences();
  return (
    <Row title={t('settings.language')}>
      <SegmentedControl
        label={t('settings.language')}
        testIDPrefix="language"
        options={LANGUAGE_SETTINGS.map((id) => ({ id, label: t(`settings.languages.${id}`) }))}
        selectedId={preferences.language}
        onSelect={(language) => updatePreferences({ language })}
      />
    </Row>
  );
}
