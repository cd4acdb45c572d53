import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import Button from '../components/Button';
import EditRecordingSheet from '../components/recordings/EditRecordingSheet';
import LibraryGate from '../components/recordings/LibraryGate';
import RecordingRow from '../components/recordings/RecordingRow';
import Screen from '../components/Screen';
import StateMessage from '../components/StateMessage';
import { spacing } from '../constants/theme';
import { useRecordings } from '../contexts/RecordingsContext';

export default function RecordingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { recordings } = useRecordings();
  const [edit, setEdit] = useState(null);
  const openRecording = useCallback(
    ({ id }) => navigation.navigate('Recording', { id }),
    [navigation]
  );
  const subtitle =
    recordings.length > 0 ? t('recordings.count', { count: recordings.length }) : null;

  return (
    <Screen title={t('screens.Recordings')} subtitle={subtitle} isScrollable={false}>
      <LibraryGate>
        <FlatList
          data={recordings}
          windowSize={5}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <RecordingRow recording={item} onOpen={openRecording} onEdit={setEdit} />
          )}
          ListEmptyComponent={
            <StateMessage
              icon="albums"
              title={t('recordings.emptyTitle')}
              message={t('recordings.emptyMessage')}
            >
              <Button
                label={t('recordings.openPlay')}
                onPress={() => navigation.navigate('Play')}
              />
            </StateMessage>
          }
        />
      </LibraryGate>
      {edit && <EditRecordingSheet {...edit} onClose={() => setEdit(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.md },
});
