import { useNavigation } from '@react-navigation/native';

import { useReadAhead } from '../data/useReadAhead';

/** What a tap on a row does, unless its list has another use for it. */
export function useOpenItem() {
  const navigation = useNavigation();
  const readAhead = useReadAhead();
  return async (/** @type {string} */ itemId) => {
    await Promise.all([readAhead('readItem', itemId), readAhead('readReviews', itemId)]);
    navigation.navigate('Item', { itemId });
  };
}
