import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';

import { Comparison } from './Comparison';
import { useOffer } from './useOffer';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/controls/Notice';
import { Text } from '../../components/controls/Text';
import { useNotebook } from '../../components/data/useNotebook';
import { Screen } from '../../components/layout/Screen';
import { ScrollingBody } from '../../components/layout/ScrollingBody';
import { Status } from '../../components/layout/Status';
import { usePlan } from '../../components/subscription/usePlan';
import { useStoreTask } from '../../components/subscription/useStoreTask';
import { useColours } from '../../components/theme';
import { FREE } from '../../notebook/subscription/plan';
import { PRODUCT } from '../../notebook/subscription/product';

const LIMIT_OF = { items: FREE.items, paper: FREE.paperQuestions };

/**
 * Closes by itself once there is a subscription, however that came.
 * @param {ScreenProps<'Paywall'>} props
 */
export function PaywallScreen({ route }) {
  const limit = route.params?.limit;
  const { t } = useTranslation();
  const colours = useColours();
  const navigation = useNavigation();
  const notebook = useNotebook();
  const isSandbox = notebook.storeName === 'sandbox';
  const status = usePlan()?.status;
  const { offer, trouble, retry } = useOffer();
  const task = useStoreTask();
  const [isRestoring, setIsRestoring] = useState(false);

  const isDone = useIsFocused() && status === 'subscribed';
  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [isDone, navigation]);

  /** @type {(restores: boolean, ask: Parameters<typeof task.run>[0]) => { isBusy: boolean, onPress: () => unknown }} */
  const asks = (restores, ask) => ({
    isBusy: task.isBusy && isRestoring === restores,
    onPress: () =>
      task.run(() => {
        setIsRestoring(restores);
        return ask();
      }),
  });

  const footer = (
    <>
      <Notice message={task.error ?? (trouble && t(`subscription.outcomes.${trouble}`))} />
      {task.news && <Status message={task.news} />}
      {offer && (
        <>
          <Text variant="heading" style={styles.centred}>
            {offer.count === 1
              ? t(`subscription.each.${offer.unit}`, { price: offer.price })
              : t(`subscription.every.${offer.unit}`, { price: offer.price, length: offer.count })}
          </Text>
          <Text variant="caption" tone={isSandbox ? 'star' : 'muted'} style={styles.centred}>
            {t(isSandbox ? 'subscription.sandbox' : 'subscription.renews')}
          </Text>
          <Button
            look="main"
            label={t('subscription.subscribe')}
            {...asks(false, () => notebook.subscribe(offer))}
          />
        </>
      )}
      {trouble && <Button label={t('subscription.tryAgain')} onPress={retry} />}
      {!offer && !trouble && (
        <ActivityIndicator aria-label={t('common.working')} color={colours.accent} />
      )}
      <View style={styles.row}>
        <Button
          look="quiet"
          label={t('subscription.restore')}
          {...asks(true, notebook.restoreSubscription)}
        />
        <Button look="quiet" label={t('subscription.notNow')} onPress={navigation.goBack} />
      </View>
    </>
  );

  return (
    <Screen shape="figure" title={t('subscription.premium')} footer={footer}>
      <ScrollingBody>
        <Text>
          {status === 'unconfirmed'
            ? t('subscription.unconfirmedDetail')
            : limit
              ? t(`subscription.reached.${limit}`, { limit: LIMIT_OF[limit] })
              : t('subscription.introduction')}
        </Text>
        <Comparison />
        <Text tone="muted">{t('subscription.alwaysFree')}</Text>
        <Text variant="caption" tone="muted">
          {t(`subscription.renewal.${notebook.storeName}`)}
        </Text>
        <View style={styles.row}>
          <Button
            look="quiet"
            label={t('subscription.terms')}
            onPress={() => task.run(() => Linking.openURL(PRODUCT.termsUrl).then(() => {}))}
          />
          <Button
            look="quiet"
            label={t('subscription.privacy')}
            onPress={() => task.run(() => Linking.openURL(PRODUCT.privacyUrl).then(() => {}))}
          />
        </View>
      </ScrollingBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
