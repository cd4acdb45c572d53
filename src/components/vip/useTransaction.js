import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLicense } from '../../contexts/LicenseContext';

function describeAnswer(answer, t) {
  if (answer.vip) return { tone: 'success', message: t('vip.active') };
  if (answer.vip === false) return { tone: 'warning', message: t('vip.nothingToRestore') };
  return { tone: 'error', message: answer.error || t('vip.noAnswer') };
}

/** Buys or restores. `outcome` holds the Banner props that describe the last result. */
export function useTransaction() {
  const { t } = useTranslation();
  const { service, isOnline } = useLicense();
  const [pendingAction, setPendingAction] = useState(null);
  const [answer, setAnswer] = useState(null);

  /** `action` is 'buyVip' or 'restorePurchase'. */
  async function runAction(action) {
    setAnswer(null);
    setPendingAction(action);
    setAnswer(await service[action]());
    setPendingAction(null);
  }

  function getUnavailableReason() {
    if (!service) return t('vip.noStore');
    return isOnline === false ? t('vip.needsConnection') : null;
  }

  return {
    runAction,
    pendingAction,
    outcome: answer && describeAnswer(answer, t),
    unavailableReason: getUnavailableReason(),
  };
}
