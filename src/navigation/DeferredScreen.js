import { use } from 'react';
import { useTranslation } from 'react-i18next';
import StateMessage from '../components/StateMessage';
import { DeferredContext } from './DeferredContext';

/** The screen that deferredComponents exports under the route's name. */
export default function DeferredScreen(props) {
  const { t } = useTranslation();
  const ScreenComponent = use(DeferredContext)?.[props.route.name];
  return ScreenComponent ? (
    <ScreenComponent {...props} />
  ) : (
    <StateMessage title={t('common.loading')} />
  );
}
