import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CaptionedIcon } from '../components/controls/CaptionedIcon';
import { inertWhen } from '../components/controls/inertWhen';
import { Tappable } from '../components/controls/Tappable';
import { useScreenLayout } from '../components/layout/useScreenLayout';
import { MAX_WIDTH, themedStyles } from '../components/theme';

/** Add is no route of the tab navigator, so going to it opens the stack's sheet. */
const TABS = /** @type {const} */ ([
  { name: 'Today', icon: 'book-open-page-variant-outline' },
  { name: 'Upcoming', icon: 'calendar-month-outline' },
  { name: 'Add', icon: 'plus-box' },
  { name: 'Stats', icon: 'chart-box-outline' },
  { name: 'All', icon: 'bookshelf' },
]);

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLow } = useScreenLayout();
  const isCovered = !useIsFocused();
  const current = state.routes[state.index].name;

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      {...inertWhen(isCovered)}
    >
      {TABS.map(({ name, icon }) => {
        const isCurrent = name === current;
        const tone = isCurrent || name === 'Add' ? 'accent' : 'muted';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isLow && styles.lowTab, isCurrent && styles.current]}
          >
            <CaptionedIcon icon={icon} label={t(`tabs.${name}`)} tone={tone} />
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.raised,
  },
  tab: {
    flex: 1,
    maxWidth: MAX_WIDTH / TABS.length,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderTopWidth: 3,
    borderColor: colours.raised,
  },
  lowTab: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  current: { borderColor: colours.accent },
}));
