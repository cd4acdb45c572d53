import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../components/Chip';
import PlayCard from '../components/home/PlayCard';
import Tile from '../components/home/Tile';
import Screen from '../components/Screen';
import { LESSONS } from '../constants/lessons';
import { colors, sizes, spacing } from '../constants/theme';
import { useLicense } from '../contexts/LicenseContext';
import { useRecordings } from '../contexts/RecordingsContext';
import { useLessonProgress } from '../contexts/useLessonProgress';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { isVip } = useLicense();
  const { completedCount } = useLessonProgress();
  const recordingCount = useRecordings().recordings.length;

  const vipChip = (
    <Chip
      testID="open-vip"
      isActive
      icon={isVip ? 'star' : 'star-outline'}
      label={t(isVip ? 'screens.Vip' : 'home.goVip')}
      onPress={() => navigation.navigate('Vip')}
      style={styles.vipChip}
    />
  );

  return (
    <LinearGradient colors={colors.homeGradient} style={styles.background}>
      <Screen title={t('common.appName')} subtitle={t('home.tagline')} action={vipChip}>
        <PlayCard onPress={() => navigation.navigate('Play')} />
        <View style={styles.tiles}>
          <Tile
            routeName="Lessons"
            icon="school"
            color={colors.lavender}
            status={t('lessons.progress', { completedCount, total: LESSONS.length })}
          />
          <Tile
            routeName="LiveInput"
            icon="mic"
            color={colors.teal}
            status={t('home.liveStatus')}
          />
          <Tile
            routeName="Recordings"
            icon="albums"
            color={colors.dangerText}
            status={
              recordingCount === 0
                ? t('recordings.emptyTitle')
                : t('recordings.count', { count: recordingCount })
            }
          />
          <Tile
            routeName="Settings"
            icon="settings"
            color={colors.ivory}
            status={t('home.settingsStatus')}
          />
        </View>
      </Screen>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
  vipChip: { height: sizes.target, paddingHorizontal: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
