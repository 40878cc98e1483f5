import { useNavigation } from '@react-navigation/native';

import { RatingBar } from './RatingBar';
import { Summary } from './Summary';
import { useSession } from './useSession';
import { Button } from '../../components/controls/Button';
import { useRead } from '../../components/data/useRead';
import { useToday } from '../../components/data/useToday';
import { ItemContent } from '../../components/items/ItemContent';
import { Notice } from '../../components/layout/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScrollingPage } from '../../components/layout/ScrollingPage';

/** @param {ScreenProps<'Review'>} props */
export function ReviewScreen({ route }) {
  const { itemId, isAlone = false } = route.params;
  const navigation = useNavigation();
  const today = useToday();
  const session = useSession(itemId, isAlone);
  const due = useRead(['due count', today], (notebook) => notebook.readDueCount(today));
  const { item, isRevealed } = session;

  return (
    <Screen
      title="Review"
      subtitle={item && due && !isAlone ? `${due.toLocaleString('en')} left` : undefined}
      action={
        session.lastRated && <Button look="quiet" label="Undo" icon="undo" onPress={session.undo} />
      }
      footer={
        <>
          <Notice message={session.error} />
          {item && isRevealed && <RatingBar schedule={item} onRate={session.rate} />}
          {item && !isRevealed && <Button look="main" label="Reveal" onPress={session.reveal} />}
          {item === null && <Button look="main" label="Done" onPress={navigation.goBack} />}
        </>
      }
    >
      <ScrollingPage key={item?.id}>
        {item && <ItemContent item={item} isRevealed={isRevealed} />}
        {item === null && <Summary ratings={session.ratings} />}
      </ScrollingPage>
    </Screen>
  );
}
