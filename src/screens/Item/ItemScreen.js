import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';

import { EditButton } from './EditButton';
import { Facts } from './Facts';
import { ItemActions } from './ItemActions';
import { PastReviews } from './PastReviews';
import { Button } from '../../components/controls/Button';
import { useRead } from '../../components/data/useRead';
import { useToday } from '../../components/data/useToday';
import { useTask } from '../../components/hooks/useTask';
import { ItemContent } from '../../components/items/ItemContent';
import { describeDue } from '../../components/language/wording';
import { Notice } from '../../components/layout/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScrollingPage } from '../../components/layout/ScrollingPage';

/** @param {ScreenProps<'Item'>} props */
export function ItemScreen({ route }) {
  const { itemId } = route.params;
  const navigation = useNavigation();
  const today = useToday();
  const { run, error } = useTask();
  const [item, reviews] =
    useRead(['item', itemId], (notebook) =>
      Promise.all([notebook.readItem(itemId), notebook.readReviews(itemId)]),
    ) ?? [];

  // What lies below the question renders a moment later, while its image decodes.
  const showsRest = useDeferredValue(Boolean(item));

  const [isRevealed, setIsRevealed] = useState(false);
  // Leaving covers the answer again.
  useFocusEffect(useCallback(() => () => setIsRevealed(false), []));

  return (
    <Screen
      title="Mistake"
      subtitle={item ? describeDue(item, today).text : undefined}
      action={<EditButton itemId={itemId} run={run} />}
      footer={error && <Notice message={error} />}
    >
      {item && reviews && (
        <ScrollingPage>
          {item.state === 'active' && (
            <Button
              look="main"
              label="Review now"
              onPress={() => navigation.navigate('Review', { itemId, isAlone: true })}
            />
          )}
          <ItemContent item={item} isRevealed={isRevealed} />
          <Button
            label={isRevealed ? 'Hide' : 'Reveal'}
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
          {showsRest && (
            <>
              <Facts item={item} />
              <PastReviews reviews={reviews} />
              <ItemActions item={item} run={run} />
            </>
          )}
        </ScrollingPage>
      )}
    </Screen>
  );
}
