import { CommonActions } from '@react-navigation/native';

import { ErrorBoundary } from '../components/layout/ErrorBoundary';

const START_AGAIN = CommonActions.reset({ routes: [{ name: 'Tabs' }] });

/**
 * A navigator's `screenLayout`: a screen that fails takes no other down with it.
 * @param {{ navigation: { dispatch: (action: any) => void }, children: import('react').ReactNode }} props
 */
export const guardedScreen = ({ navigation, children }) => (
  <ErrorBoundary onLeave={() => navigation.dispatch(START_AGAIN)}>{children}</ErrorBoundary>
);
