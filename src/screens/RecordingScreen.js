import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../components/Banner';
import IconButton from '../components/IconButton';
import { describeRecording } from '../components/recordings/describeRecording';
import EditRecordingSheet from '../components/recordings/EditRecordingSheet';
import ExportPanel from '../components/recordings/ExportPanel';
import LibraryGate from '../components/recordings/LibraryGate';
import PlaybackPanel from '../components/recordings/PlaybackPanel';
import Row from '../components/Row';
import Screen from '../components/Screen';
import StateMessage from '../components/StateMessage';
import { colors } from '../constants/theme';
import { useRecordings } from '../contexts/RecordingsContext';

export default function RecordingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const recording = useRecordings().recordings.find(({ id }) => id === route.params.id);
  const [editAction, setEditAction] = useState(null);

  const renderEditButton = (action, icon, color) => (
    <IconButton
      testID={`${action}-recording`}
      icon={icon}
      color={color}
      label={t(`common.${action}`)}
      onPress={() => setEditAction(action)}
    />
  );

  const renderAudio = () => (
    <>
      {recording.state === 'failed' && <Banner message={t('recordings.interruptedMessage')} />}
      <PlaybackPanel recording={recording} />
      <ExportPanel recording={recording} />
    </>
  );

  const renderRecording = () => (
    <>
      <Row
        testID="recording-name"
        title={recording.name}
        detail={describeRecording(recording, t)}
        trailing={renderEditButton('rename', 'pencil')}
      />
      {recording.durationMs > 0 ? renderAudio() : <Banner message={t('recordings.noAudio')} />}
      {editAction && (
        <EditRecordingSheet
          action={editAction}
          recording={recording}
          onClose={() => setEditAction(null)}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </>
  );

  return (
    <Screen
      hasBackButton
      title={t('screens.Recording')}
      action={recording && renderEditButton('delete', 'trash-outline', colors.dangerText)}
    >
      <LibraryGate>
        {recording ? (
          renderRecording()
        ) : (
          <StateMessage
            icon="albums"
            title={t('recordings.missingTitle')}
            message={t('recordings.missingMessage')}
          />
        )}
      </LibraryGate>
    </Screen>
  );
}
