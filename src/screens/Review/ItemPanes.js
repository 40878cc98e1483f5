import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ScratchPad } from './ScratchPad';
import { AddAnswerButton } from '../../components/drafts/AddAnswerButton';
import { useIsSettled } from '../../components/hooks/useIsSettled';
import { ItemContent } from '../../components/items/ItemContent';
import { Pane, Panes } from '../../components/layout/Pane';
import { ScrollingBody } from '../../components/layout/ScrollingBody';
import { MODES } from '../../notebook/review/session';

/** @import { Item } from '../../notebook/items/readItems' */

/**
 * The current item, over its scratch pad. Its neighbours wait out of sight, masked, so that
 * a rating or Undo only has to swap two views.
 *
 * @param {object} props
 * @param {import('../../notebook/review/session').Session} props.session
 * @param {Record<'previous' | 'current' | 'next', Item | null | undefined>} props.items
 * @param {import('./usePad').Pad | null} props.pad
 * @param {import('../../components/hooks/useTask').RunTask} props.run
 * @param {() => void} props.onAddAnswer
 * @param {import('react').ReactNode} props.children In the current item's place, at the end.
 */
export function ItemPanes({
  session,
  items: { previous, current, next },
  pad,
  run,
  onAddAnswer,
  children,
}) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isSettled = useIsSettled(current?.id);

  /** @param {Item} item */
  function renderPane(item) {
    const isCurrent = item === current;
    const isRevealed = isCurrent ? session.isRevealed : MODES[session.mode].showsAnswers;
    return (
      <Pane key={item.id} isShown={isCurrent}>
        <ScrollingBody isSnug moreLabel={t('content.moreOfAnswer')}>
          <ItemContent
            item={item}
            isRevealed={isRevealed}
            canLift={isCurrent && isFocused}
            answerOffer={
              isRevealed && <AddAnswerButton itemId={item.id} run={run} onLeave={onAddAnswer} />
            }
          />
        </ScrollingBody>
        {isCurrent && pad && <ScratchPad itemId={item.id} pad={pad} isRevealed={isRevealed} />}
      </Pane>
    );
  }

  return (
    <Panes>
      {[previous, current, isSettled && next].flatMap((item) => (item ? renderPane(item) : []))}
      {children}
    </Panes>
  );
}
