import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { radii, spacing, surfaces, typography } from '../../constants/theme';
import Icon from '../Icon';
import Touchable from '../Touchable';

const DISC_ALPHA_HEX = '29';

export default function Tile({ routeName, icon, color, status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      testID={`tile-${routeName}`}
      onPress={() => navigation.navigate(routeName)}
      style={styles.tile}
    >
      <View style={[styles.disc, { backgroundColor: color + DISC_ALPHA_HEX }]}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <Text style={styles.name}>{t(`screens.${routeName}`)}</Text>
      <Text style={typography.meta}>{status}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...surfaces.glass,
    flexGrow: 1,
    flexBasis: '40%',
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.panel,
  },
  disc: {
    alignSelf: 'flex-start',
    marginBottom: spacing.sm,
    padding: 10,
    borderRadius: radii.pill,
  },
  name: { ...typography.row, fontWeight: '700' },
});
