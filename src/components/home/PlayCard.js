import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radii, spacing, surfaces, typography } from '../../constants/theme';
import { useInstrument } from '../../contexts/usePlaySettings';
import { useTunings } from '../../contexts/useTunings';
import Icon from '../Icon';
import Touchable from '../Touchable';
import { getTuningName } from '../tunings/tuningLabels';
import NeckIllustration from './NeckIllustration';

export default function PlayCard({ onPress }) {
  const { t } = useTranslation();
  const instrument = useInstrument();
  const { tuning } = useTunings();

  return (
    <Touchable testID="open-play" onPress={onPress} style={styles.card}>
      <NeckIllustration />
      <View style={styles.caption}>
        <View style={styles.texts}>
          <Text style={styles.title}>{t('screens.Play')}</Text>
          <Text numberOfLines={2} style={typography.subtitle}>
            {t(`guitars.${instrument.id}`)} · {getTuningName(tuning, t)}
          </Text>
        </View>
        <View style={styles.disc}>
          <Icon name="play" size={24} color={colors.textOnLight} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaces.glass,
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderColor: colors.amber,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
  title: { ...typography.section, fontSize: 22 },
  disc: { padding: 12, borderRadius: radii.pill, backgroundColor: colors.amber },
});
