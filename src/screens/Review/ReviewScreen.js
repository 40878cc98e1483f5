import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Controls } from './Controls';
import { ItemPanes } from './ItemPanes';
import { Progress } from './Progress';
import { Summary } from './Summary';
import { usePad } from './usePad';
import { useSession } from './useSession';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Notice } from '../../components/controls/Notice';
import { EditButton } from '../../components/drafts/EditButton';
import { JustDeleted } from '../../components/layout/JustDeleted';
import { Screen } from '../../components/layout/Screen';
import { MODES, summaryOf } from '../../notebook/review/session';

/**
 * Review, practice and marking a paper.
 * @param {ScreenProps<'Review'>} props
 */
export function ReviewScreen({ route: { params } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, task, items, isOver, ...actions } = useSession(params.session, params.paper?.id);
  const { mode, itemIds, outcomes, canUndo } = session;
  const padState = usePad();
  // With the answer in sight there is nothing to work out.
  const pad = MODES[mode].showsAnswers ? null : padState;
  const summary = isOver ? summaryOf(session) : null;
  const left = itemIds.length - outcomes.length;
  const number = mode === 'marking' && items.current && params.paper?.numberOf[items.current.id];
  const place = [
    number && t('review.question', { number }),
    itemIds.length > 1 && t('review.left', { left }),
  ];

  /** @param {string[]} ids */
  function retry(ids) {
    padState.forgetWorking();
    actions.practise(ids);
  }

  return (
    <Screen
      shape="figure"
      title={t(`review.titles.${mode}`)}
      subtitle={isOver ? undefined : place.filter(Boolean).join(' · ')}
      action={
        <>
          {canUndo && <IconButton label={t('common.undo')} icon="undo" onPress={actions.undo} />}
          {items.current && (
            <EditButton
              look="icon"
              itemId={items.current.id}
              isUnrevealed={!session.isRevealed}
              run={task.run}
            />
          )}
        </>
      }
      footer={
        <>
          <Notice message={task.error} />
          {items.current && (
            <Controls session={session} item={items.current} pad={pad} {...actions} />
          )}
          {summary && summary.skipped > 0 && (
            <Button
              label={t('review.resumeSkipped', { count: summary.skipped })}
              icon="skip-previous-outline"
              onPress={actions.resumeSkipped}
            />
          )}
          {summary && summary.missed.size > 0 && (
            <Button
              label={t('review.retry', { count: summary.missed.size })}
              icon="repeat"
              onPress={() => retry([...summary.missed.keys()])}
            />
          )}
          {summary && <Button look="main" label={t('common.done')} onPress={navigation.goBack} />}
        </>
      }
    >
      {!isOver && <Progress session={session} />}
      <ItemPanes
        session={session}
        items={items}
        pad={pad}
        run={task.run}
        onAddAnswer={actions.stayRevealed}
      >
        {summary && <Summary {...{ mode, itemIds, summary }} onDeleted={actions.leaveOut} />}
      </ItemPanes>
      {summary && <JustDeleted />}
    </Screen>
  );
}
