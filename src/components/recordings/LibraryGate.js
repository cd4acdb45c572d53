import { useTranslation } from 'react-i18next';
import { useRecordings, useRecordingServices } from '../../contexts/RecordingsContext';
import Button from '../Button';
import StateMessage from '../StateMessage';

/** Renders `children` once the recordings have been checked against their files. */
export default function LibraryGate({ children }) {
  const { t } = useTranslation();
  const { library } = useRecordingServices();
  const { status } = useRecordings();

  if (status === 'ready') return children;
  if (status === 'loading') return <StateMessage title={t('common.loading')} />;
  return (
    <StateMessage
      icon="alert-circle"
      title={t('recordings.loadFailedTitle')}
      message={t('recordings.loadFailedMessage')}
    >
      <Button label={t('common.retry')} onPress={() => library.loadRecordings()} />
    </StateMessage>
  );
}
