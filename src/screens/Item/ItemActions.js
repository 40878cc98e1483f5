import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/controls/Button';
import { useNotebook } from '../../components/data/useNotebook';
import { Section } from '../../components/layout/Section';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';

/**
 * @param {object} props
 * @param {import('../../notebook/items/items').Item} props.item
 * @param {(work: () => Promise<unknown>) => void} props.run
 */
export function ItemActions({ item: { id, state }, run }) {
  const navigation = useNavigation();
  const notebook = useNotebook();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteItem() {
    await notebook.deleteItem(id);
    setIsConfirming(false);
    navigation.goBack();
  }

  return (
    <Section title="Manage">
      <Button
        label="Reset schedule"
        icon="restart"
        onPress={() => run(() => notebook.resetSchedule(id))}
      />
      {state === 'active' && (
        <Button
          label="Mark completed"
          icon="check"
          onPress={() => run(() => notebook.markCompleted(id))}
        />
      )}
      <Button
        look="danger"
        label="Delete"
        icon="trash-can-outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this item?"
          detail="Its images and review history go with it. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={deleteItem}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
