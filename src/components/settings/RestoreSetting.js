import { useTranslation } from 'react-i18next';
import Banner from '../Banner';
import Row from '../Row';
import { useTransaction } from '../vip/useTransaction';

export default function RestoreSetting() {
  const { t } = useTranslation();
  const { runAction, pendingAction, outcome, unavailableReason } = useTransaction();
  return (
    <>
      <Row
        testID="restore-purchase"
        title={t('vip.restore')}
        detail={pendingAction ? t('vip.askingStore') : unavailableReason}
        onPress={unavailableReason ? undefined : () => runAction('restorePurchase')}
      />
      {outcome && <Banner {...outcome} />}
    </>
  );
}
