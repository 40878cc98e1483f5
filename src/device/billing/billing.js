import { Platform } from 'react-native';

import { createBilling } from './createBilling';

/** Importing the library starts its native side. */
export const openBilling = () =>
  createBilling(Platform.OS === 'ios' ? 'apple' : 'google', () => require('react-native-iap'));
