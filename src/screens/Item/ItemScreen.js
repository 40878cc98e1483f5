import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Facts } from './Facts';
import { ItemActions } from './ItemActions';
import { PastReviews } from './PastReviews';
import { useRescheduling } from './useRescheduling';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/controls/Notice';
import { useNotebook } from '../../components/data/useNotebook';
import { useRead } from '../../components/data/useRead';
import { useToday } from '../../components/data/useToday';
import { AddAnswerButton } from '../../components/drafts/AddAnswerButton';
import { firstEditorOf } from '../../components/drafts/captureRoutes';
import { DraftButton } from '../../components/drafts/DraftButton';
import { EditButton } from '../../components/drafts/EditButton';
import { useLastPresent } from '../../components/hooks/useLastPresent';
import { useTask } from '../../components/hooks/useTask';
import { ItemContent } from '../../components/items/ItemContent';
import { useCoverOnLeaving } from '../../components/items/useCoverOnLeaving';
import { useOpenSession } from '../../components/items/useOpenSession';
import { describeDue } from '../../components/language/dates';
import { Screen } from '../../components/layout/Screen';
import { ScrollingBody } from '../../components/layout/ScrollingBody';
import { Status } from '../../components/layout/Status';
import { mainSideOf } from '../../notebook/drafts/drafts';

/** @param {ScreenProps<'Item'>} props */
export function ItemScreen({ route }) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSession = useOpenSession();
  const notebook = useNotebook();
  const today = useToday();
  const [isRevealed, setIsRevealed] = useState(false);
  const stayRevealed = useCoverOnLeaving(() => setIsRevealed(false));
  const { run, error } = useTask(isRevealed);
  const { last, reset, complete, undo } = useRescheduling(itemId, run);
  const item = useLastPresent(useRead('readItem', itemId));
  const reviews = useRead('readReviews', itemId);

  async function cutAnother() {
    const draft = await notebook.startOnPageOf(itemId, { isUnrevealed: !isRevealed });
    navigation.navigate('Editor', firstEditorOf(draft));
  }

  const outcome = last && (
    <Status message={t(last.after.state === 'active' ? 'item.wasReset' : 'item.wasCompleted')}>
      <Button look="quiet" label={t('common.undo')} icon="undo" onPress={undo} />
    </Status>
  );

  return (
    <Screen
      title={t('item.title')}
      subtitle={item ? describeDue(t, item, today).text : undefined}
      action={<EditButton look="quiet" itemId={itemId} isUnrevealed={!isRevealed} run={run} />}
      footer={
        (error || outcome) && (
          <>
            <Notice message={error} />
            {outcome}
          </>
        )
      }
    >
      {item && (
        <ScrollingBody moreLabel={t('content.moreOfAnswer')}>
          {item.state === 'active' && (
            <Button
              look="main"
              label={t('item.reviewNow')}
              onPress={() => openSession('review', [itemId])}
            />
          )}
          <ItemContent
            item={item}
            isRevealed={isRevealed}
            answerOffer={<AddAnswerButton itemId={itemId} run={run} onLeave={stayRevealed} />}
          />
          <Button
            label={t(isRevealed ? 'item.hide' : 'common.reveal')}
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
          {reviews && (
            <>
              {mainSideOf(item) && (
                <DraftButton
                  label={t('item.anotherFromPage')}
                  icon="crop"
                  begin={cutAnother}
                  run={run}
                />
              )}
              <Facts item={item} />
              <PastReviews reviews={reviews} />
              <ItemActions item={item} onReset={reset} onComplete={complete} />
            </>
          )}
        </ScrollingBody>
      )}
    </Screen>
  );
}
