/** Route names and their parameters. Declared globally, so that screens need not import upward. */

import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

import type { OpenedAs } from '../notebook/drafts/drafts';
import type { SideKind } from '../notebook/pages/sides';
import type { NameKind } from '../notebook/names/kinds';
import type { Session } from '../notebook/review/session';
import type { View } from '../screens/All/useFilters';

export type TabRoutes = {
  Today: undefined;
  Upcoming: undefined;
  Stats: undefined;
  All: View | undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Add: { kind: SideKind; isRightAnswer?: boolean } | undefined;
  Editor: { sideId: string; openedAs: OpenedAs; tool?: 'mask' | 'pen'; isNew?: boolean };
  Metadata: undefined;
  Review: { session: Session; paper?: MarkedPaper };
  Paper: { itemIds: string[] } | { paperId: string };
  Papers: undefined;
  Paywall: { limit: 'items' | 'paper' } | undefined;
  Settings: undefined;
  RecentlyDeleted: undefined;
  Names: { kind: NameKind };
  Item: { itemId: string };
};

declare global {
  type ScreenProps<Name extends keyof StackRoutes> = { route: RouteProp<StackRoutes, Name> };
  type MarkedPaper = { id: string; numberOf: Record<string, number> };
  type TabParams<Name extends keyof TabRoutes> = TabRoutes[Name];

  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
