import { useTranslation } from 'react-i18next';
import Screen from '../components/Screen';
import BenefitList from '../components/vip/BenefitList';
import PurchasePanel from '../components/vip/PurchasePanel';

export default function VipScreen() {
  const { t } = useTranslation();
  return (
    <Screen hasBackButton title={t('screens.Vip')} subtitle={t('vip.subtitle')}>
      <BenefitList />
      <PurchasePanel />
    </Screen>
  );
}
