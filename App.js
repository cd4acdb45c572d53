import { StatusBar } from 'expo-status-bar';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary';
import StateMessage from './src/components/StateMessage';
import { colors } from './src/constants/theme';
import { LicenseProvider } from './src/contexts/LicenseContext';
import { RecordingsProvider } from './src/contexts/RecordingsContext';
import { SoundProvider } from './src/contexts/SoundContext';
import { StorageProvider } from './src/contexts/StorageContext';
import RootNavigator from './src/navigation/RootNavigator';
import { initializeI18n } from './src/services/i18n';

initializeI18n();

/** `adapters` holds the entry point's implementations of the contracts in src/interfaces. */
export default function App({ adapters }) {
  const renderContent = (hasRestarted) => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StorageProvider fallback={<StateMessage title={t('common.loading')} />}>
        <LicenseProvider billing={adapters.billing} tokenStore={adapters.tokenStore}>
          <SoundProvider audioEngine={adapters.audioEngine}>
            <RecordingsProvider encoder={adapters.encoder}>
              <RootNavigator adSlot={adapters.adSlot} startsAtHome={hasRestarted} />
            </RecordingsProvider>
          </SoundProvider>
        </LicenseProvider>
      </StorageProvider>
    </SafeAreaProvider>
  );

  return (
    <View style={styles.app}>
      <StatusBar style="light" />
      <ErrorBoundary renderContent={renderContent} />
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.background },
});
