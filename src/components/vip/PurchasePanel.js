import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { typography } from '../../constants/theme';
import { useLicense } from '../../contexts/LicenseContext';
import Banner from '../Banner';
import Button from '../Button';
import { useTransaction } from './useTransaction';

export default function PurchasePanel() {
  const { t } = useTranslation();
  const { service, isVip, isOnline } = useLicense();
  const { runAction, pendingAction, outcome, unavailableReason } = useTransaction();
  /** Undefined while it loads, and null if the store gave none. */
  const [price, setPrice] = useState();

  useEffect(() => {
    if (isOnline) service?.getPrice().then(setPrice);
  }, [service, isOnline]);

  const getActionProps = (action) => ({
    isBusy: pendingAction === action,
    disabled: Boolean(unavailableReason || pendingAction),
    onPress: () => runAction(action),
  });

  if (isVip) return <Banner tone="success" message={t('vip.active')} />;
  return (
    <>
      {unavailableReason ? (
        <Banner message={unavailableReason} />
      ) : (
        <Text
          testID="price"
          style={[price ? typography.section : typography.subtitle, styles.price]}
        >
          {price ? t('vip.price', { price }) : t(price === null ? 'vip.noPrice' : 'common.loading')}
        </Text>
      )}
      {outcome && <Banner {...outcome} />}
      <Button
        testID="buy"
        variant="accent"
        label={t(isOnline === false ? 'vip.offline' : 'vip.buy')}
        {...getActionProps('buyVip')}
      />
      <Button
        testID="restore"
        variant="secondary"
        label={t('vip.restore')}
        {...getActionProps('restorePurchase')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  price: { textAlign: 'center' },
});
