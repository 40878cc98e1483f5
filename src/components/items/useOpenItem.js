import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** What a tap on a row does, unless its list has another use for it. */
export function useOpenItem() {
  const navigation = useNavigation();
  return useCallback(
    (/** @type {string} */ itemId) => navigation.navigate('Item', { itemId }),
    [navigation],
  );
}
