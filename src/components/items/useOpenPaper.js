import { useNavigation } from '@react-navigation/native';

import { LIMITS } from '../../notebook/limits';
import { rangeOfAll } from '../../notebook/lists/rows';
import { useReadAhead } from '../data/useReadAhead';

/** Starts an exam paper of some items. The screen refuses too many, which are then not read. */
export function useOpenPaper() {
  const navigation = useNavigation();
  const readAhead = useReadAhead();
  return async (/** @type {string[]} */ itemIds) => {
    if (itemIds.length <= LIMITS.paperItems) {
      await Promise.all([
        readAhead('readRowsOf', itemIds, rangeOfAll(itemIds)),
        readAhead('readPlan'),
      ]);
    }
    navigation.navigate('Paper', { itemIds });
  };
}
