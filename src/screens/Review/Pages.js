import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScratchPad } from './ScratchPad';
import { ItemContent } from '../../components/items/ItemContent';
import { inertWhen } from '../../components/layout/inertWhen';
import { ScrollingPage } from '../../components/layout/ScrollingPage';
import { MODES } from '../../notebook/review/session';

/** @import { Item } from '../../notebook/items/readItems' */

// The current item has the device to itself for this long.
const PREPARE_AFTER_MS = 120;

/** @param {string | undefined} currentId */
function useIsSettled(currentId) {
  const [settledId, setSettledId] = useState(/** @type {string | undefined} */ (undefined));
  useEffect(() => {
    const timer = setTimeout(() => setSettledId(currentId), PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [currentId]);
  return settledId === currentId;
}

/**
 * The current item, over its scratch pad. Its neighbours wait out of sight, masked and with their
 * images decoded, so that a rating or Undo only has to swap two views.
 *
 * @param {object} props
 * @param {import('../../notebook/review/session').Session} props.session
 * @param {Record<'previous' | 'current' | 'next', Item | null | undefined>} props.items
 * @param {import('./usePad').Pad | null} props.pad
 * @param {import('react').ReactNode} props.children In the current item's place, at the end.
 */
export function Pages({ session, items: { previous, current, next }, pad, children }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isSettled = useIsSettled(current?.id);

  /** @param {Item} item */
  function renderPage(item) {
    const isCurrent = item === current;
    const isRevealed = isCurrent ? session.isRevealed : MODES[session.mode].showsAnswers;
    return (
      <View
        key={item.id}
        style={[styles.page, !isCurrent && styles.aside]}
        {...inertWhen(!isCurrent)}
      >
        <ScrollingPage isSnug moreLabel={t('content.moreOfAnswer')}>
          <ItemContent item={item} isRevealed={isRevealed} canLift={isCurrent && isFocused} />
        </ScrollingPage>
        {isCurrent && pad && <ScratchPad pad={pad} isRevealed={isRevealed} />}
      </View>
    );
  }

  return (
    <View style={styles.pages}>
      {[previous, current, isSettled && next].flatMap((item) => (item ? renderPage(item) : []))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, overflow: 'hidden' },
  page: StyleSheet.absoluteFill,
  aside: { transform: [{ translateX: '-100%' }] },
});
