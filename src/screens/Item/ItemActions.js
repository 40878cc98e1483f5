import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { useNotebook } from '../../components/data/useNotebook';
import { Section } from '../../components/layout/Section';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';

/**
 * @param {object} props
 * @param {import('../../notebook/items/readItems').Item} props.item
 * @param {() => void} props.onReset
 * @param {() => void} props.onComplete
 */
export function ItemActions({ item: { id, state }, onReset, onComplete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notebook = useNotebook();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteItem() {
    await notebook.deleteItems([id]);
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
        <ConfirmSheet
          title={t('item.deleteTitle')}
          detail={t('item.deleteDetail')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteItem}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
