import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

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
  const { t } = useTranslation();
  const { itemId, isSingleItem = false } = route.params;
  const navigation = useNavigation();
  const today = useToday();
  const session = useSession(itemId, isSingleItem);
  const due = useRead('readDueCount', today);
  const { item, isRevealed } = session;

  return (
    <Screen
      shape="figure"
      title={t('review.title')}
      subtitle={item && due && !isSingleItem ? t('review.left', { due }) : undefined}
      action={
        session.lastRated && (
          <Button look="quiet" label={t('common.undo')} icon="undo" onPress={session.undo} />
        )
      }
      footer={
        <>
          <Notice message={session.error} />
          {item && isRevealed && <RatingBar schedule={item} onRate={session.rate} />}
          {item && !isRevealed && (
            <Button look="main" label={t('common.reveal')} onPress={session.reveal} />
          )}
          {item === null && (
            <Button look="main" label={t('common.done')} onPress={navigation.goBack} />
          )}
        </>
      }
    >
      <ScrollingPage key={item?.id} moreLabel={t('content.moreOfAnswer')}>
        {item && <ItemContent item={item} isRevealed={isRevealed} />}
        {item === null && <Summary ratings={session.ratings} />}
      </ScrollingPage>
    </Screen>
  );
}
