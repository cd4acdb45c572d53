import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import appConfig from '../../../app.json';
import { THIRD_PARTY_NOTICES } from '../../constants/notices';
import { typography } from '../../constants/theme';
import Panel from '../Panel';
import Row from '../Row';
import Sheet from '../Sheet';

export default function AboutSection() {
  const { t } = useTranslation();
  const [showsNotices, setShowsNotices] = useState(false);

  return (
    <Panel title={t('about.title')}>
      <Row
        title={t('about.version')}
        trailing={<Text style={typography.value}>{appConfig.expo.version}</Text>}
      />
      <Row title={t('about.privacy')} detail={t('about.privacyDetail')} />
      <Row testID="open-notices" title={t('about.notices')} onPress={() => setShowsNotices(true)} />
      {showsNotices && (
        <Sheet title={t('about.notices')} onClose={() => setShowsNotices(false)}>
          <Text style={typography.subtitle}>{t('about.noticesIntro')}</Text>
          {THIRD_PARTY_NOTICES.map(({ name, license, source }) => (
            <Row key={name} tabIndex={0} title={name} detail={`${license} · ${source}`} />
          ))}
        </Sheet>
      )}
    </Panel>
  );
}
