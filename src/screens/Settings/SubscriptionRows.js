import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/controls/Icon';
import { ListRow } from '../../components/controls/ListRow';
import { Notice } from '../../components/controls/Notice';
import { useNotebook } from '../../components/data/useNotebook';
import { usePlan } from '../../components/subscription/usePlan';
import { useStoreTask } from '../../components/subscription/useStoreTask';
import { FREE } from '../../notebook/subscription/plan';

export function SubscriptionRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { storeName, restoreSubscription, manageSubscription } = useNotebook();
  const plan = usePlan();
  const task = useStoreTask();
  if (!plan) {
    return null;
  }
  const { status, itemCount } = plan;
  const details = {
    free: t('subscription.used', { used: itemCount, limit: FREE.items }),
    subscribed: t(storeName === 'sandbox' ? 'subscription.sandbox' : 'subscription.noLimits'),
    unconfirmed: t('subscription.unconfirmedDetail'),
  };

  return (
    <>
      <ListRow
        icon={status === 'subscribed' ? 'check-decagram-outline' : 'notebook-outline'}
        label={t(`subscription.statuses.${status}`)}
        detail={details[status]}
      />
      {status === 'free' && (
        <ListRow
          icon="infinity"
          label={t('subscription.subscribe')}
          onPress={() => navigation.navigate('Paywall')}
        >
          <Icon name="chevron-right" tone="outline" />
        </ListRow>
      )}
      <ListRow
        icon="restore"
        label={t('subscription.restore')}
        detail={
          task.isBusy ? t('subscription.asking') : (task.news ?? t('subscription.restoreHint'))
        }
        onPress={() => task.run(restoreSubscription)}
      />
      {status !== 'free' && (
        <ListRow
          icon="open-in-new"
          label={t('subscription.manage')}
          detail={t(`subscription.manageHint.${storeName}`)}
          onPress={() => task.run(manageSubscription)}
        />
      )}
      <Notice isInset message={task.error} />
    </>
  );
}
