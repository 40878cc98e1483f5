import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLatest } from './useLatest';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/**
 * Has a say in every way of going back from the calling screen: its arrow, a swipe, and the
 * system's or the browser's Back.
 * @param {() => boolean} mayLeave
 */
export function useBackGuard(mayLeave) {
  const navigation = useNavigation();
  const latest = useLatest(mayLeave);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (BACK_ACTIONS.includes(event.data.action.type) && !latest.current()) {
          event.preventDefault();
        }
      }),
    [navigation, latest],
  );
}
