import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Confirmation from './Confirmation';
import Sheet from './Sheet';

/** A Sheet that asks before it closes over unsaved input. */
export default function FormSheet({ hasUnsavedInput, onClose, footer, children, ...sheetProps }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = () => (hasUnsavedInput ? setIsConfirming(true) : onClose());

  return (
    <Sheet onClose={requestClose} footer={!isConfirming && footer} {...sheetProps}>
      {isConfirming ? (
        <Confirmation
          message={t('common.discardQuestion')}
          confirmLabel={t('common.discard')}
          onConfirm={onClose}
          onCancel={() => setIsConfirming(false)}
        />
      ) : (
        children
      )}
    </Sheet>
  );
}
