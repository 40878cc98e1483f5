import { useNavigation } from '@react-navigation/native';

import { nearbyIds, startSession } from '../../notebook/review/session';
import { openAhead } from '../data/sharedImages';
import { useNotebook } from '../data/useNotebook';
import { useReadAhead } from '../data/useReadAhead';

/** @import { Mode } from '../../notebook/review/session' */

/** Starts a review, a practice or the marking of a paper, with its first question ready. */
export function useOpenSession() {
  const navigation = useNavigation();
  const notebook = useNotebook();
  const readAhead = useReadAhead();

  /** @type {(mode: Mode, itemIds: string[], paper?: MarkedPaper) => Promise<void>} */
  const openSession = async (mode, itemIds, paper) => {
    const session = startSession(mode, itemIds, Math.random);
    const nearby = await readAhead('readEachItem', nearbyIds(session));
    const side = nearby?.[0]?.item?.sides.find(({ kind }) => kind === 'question');
    await openAhead(notebook, side ? [side.thumbnailPath] : []);
    navigation.navigate('Review', { session, paper });
  };
  return openSession;
}
