import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { DeleteItemsSheet } from '../../components/items/DeleteItemsSheet';
import { Section } from '../../components/layout/Section';

/**
 * @param {object} props
 * @param {import('../../notebook/items/readItems').Item} props.item
 * @param {() => void} props.onReset
 * @param {() => void} props.onComplete
 */
export function ItemActions({ item: { id, state }, onReset, onComplete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const [isConfirming, setIsConfirming] = useState(false);

  function leave() {
    setIsConfirming(false);
    navigation.goBack();
  }

  return (
    <Section title={t('item.manage')}>
      <Button label={t('item.reset')} icon="restart" onPress={onReset} />
      {state === 'active' && (
        <Button label={t('item.complete')} icon="check" onPress={onComplete} />
      )}
      <Button
        look="danger"
        label={t('common.delete')}
        icon="trash-can-outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteItemsSheet
          title={t('item.deleteTitle')}
          ids={[id]}
          onDone={leave}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
