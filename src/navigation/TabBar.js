import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon } from '../components/controls/Icon';
import { Tappable } from '../components/controls/Tappable';
import { Text } from '../components/controls/Text';
import { outOfReach } from '../components/layout/outOfReach';
import { themedStyles, TIGHT_FONT_SCALE } from '../components/theme';

/** Add is no route of the tab navigator, so going to it opens the stack's sheet. */
const TABS = /** @type {const} */ ([
  { name: 'Today', icon: 'book-open-page-variant-outline' },
  { name: 'Upcoming', icon: 'calendar-month-outline' },
  { name: 'Add', icon: 'plus-box' },
  { name: 'All', icon: 'bookshelf' },
]);

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const isCovered = !useIsFocused();
  const current = state.routes[state.index].name;

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      {...outOfReach(isCovered)}
    >
      {TABS.map(({ name, icon }) => {
        const isCurrent = name === current;
        const tone = isCurrent || name === 'Add' ? 'pen' : 'pencil';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isCurrent && styles.current]}
          >
            <Icon name={icon} tone={tone} />
            <Text variant="caption" tone={tone} maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
              {name}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.raised,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderTopWidth: 3,
    borderColor: colours.raised,
  },
  current: { borderColor: colours.pen },
}));
