import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, surfaces } from '../../constants/theme';
import { usePlaySetting, useUpdatePlaySettings } from '../../contexts/usePlaySettings';
import CompactText from '../CompactText';
import Toggle from '../Toggle';

export default function SoloControls() {
  const { t } = useTranslation();
  const letRing = usePlaySetting('letRing');
  const updateSettings = useUpdatePlaySettings();
  return (
    <Toggle
      testID="let-ring"
      label={t('play.letRing')}
      value={letRing}
      onChange={(value) => updateSettings({ letRing: value })}
      style={styles.toggle}
    >
      <CompactText>{t('play.letRing')}</CompactText>
    </Toggle>
  );
}

const styles = StyleSheet.create({
  toggle: {
    ...surfaces.glass,
    minHeight: sizes.compactTarget,
    paddingLeft: spacing.md,
    paddingRight: 6,
    borderRadius: radii.pill,
  },
});
