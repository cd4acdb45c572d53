import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_RECORDING_NAME_LENGTH } from '../../constants/recordings';
import { useRecordingServices } from '../../contexts/RecordingsContext';
import Confirmation from '../Confirmation';
import FormSheet from '../FormSheet';
import NameForm from '../NameForm';

/** `action` is 'rename' or 'delete'. */
export default function EditRecordingSheet({ action, recording, onClose, onDeleted = onClose }) {
  const { t } = useTranslation();
  const { library } = useRecordingServices();
  const [nameText, setNameText] = useState(recording.name);

  return (
    <FormSheet
      title={t(`common.${action}`)}
      hasUnsavedInput={nameText !== recording.name}
      onClose={onClose}
    >
      {action === 'rename' ? (
        <NameForm
          autoFocus
          label={t('common.name')}
          text={nameText}
          maxLength={MAX_RECORDING_NAME_LENGTH}
          onChangeText={setNameText}
          onSave={(name) => library.renameRecording(recording.id, name).then(onClose)}
        />
      ) : (
        <Confirmation
          message={t('common.deleteQuestion', { name: recording.name })}
          onConfirm={() => library.deleteRecording(recording.id).then(onDeleted)}
          onCancel={onClose}
        />
      )}
    </FormSheet>
  );
}
