import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordingServices } from '../../contexts/RecordingsContext';
import { useDocuments } from '../../contexts/StorageContext';
import { resetUserDocuments } from '../../services/storage/openDocuments';
import { showToast } from '../../services/toast';
import Confirmation from '../Confirmation';
import Row from '../Row';
import Sheet from '../Sheet';

export default function DeleteDataSetting() {
  const { t, i18n } = useTranslation();
  const documents = useDocuments();
  const { library } = useRecordingServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);

  async function deleteAllData() {
    await library.deleteAllFiles();
    await resetUserDocuments(documents);
    closeSheet();
    // The reset may have changed the language, and `t` still has the old one.
    showToast('success', i18n.t('settings.dataDeleted'));
  }

  return (
    <>
      <Row
        testID="delete-data"
        isDanger
        title={t('settings.deleteData')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Sheet title={t('settings.deleteData')} onClose={closeSheet}>
          <Confirmation
            message={t('settings.deleteDataQuestion')}
            onConfirm={deleteAllData}
            onCancel={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
