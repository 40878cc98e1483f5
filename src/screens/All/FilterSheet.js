import { FlashList } from '@shopify/flash-list';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/controls/Icon';
import { Tappable } from '../../components/controls/Tappable';
import { Text } from '../../components/controls/Text';
import { Sheet } from '../../components/sheets/Sheet';
import { themedStyles } from '../../components/theme';

const ROW_HEIGHT = 48;
const ANY = { label: 'Any', filters: {} };

/** @param {{ menu: import('./useFilters').Menu, onClose: () => void }} props */
export function FilterSheet({ menu: { name, options, chosen = ANY, choose }, onClose }) {
  const styles = useStyles();
  const rows = [ANY, ...options];
  const height = Math.min(rows.length * ROW_HEIGHT, useWindowDimensions().height * 0.55);

  /** @param {import('./filterOptions').Option} option */
  function pick(option) {
    choose(option === ANY ? undefined : option);
    onClose();
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <View role="radiogroup" aria-label={name} style={{ height }}>
        <FlashList
          nestedScrollEnabled
          data={rows}
          renderItem={({ item: option }) => (
            <Tappable
              role="radio"
              aria-checked={option === chosen}
              aria-label={option.label}
              onPress={() => pick(option)}
              style={styles.option}
            >
              <Text style={styles.label}>{option.label}</Text>
              {option === chosen && <Icon name="check" tone="pen" />}
            </Tappable>
          )}
        />
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colours) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: ROW_HEIGHT,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
  label: { flex: 1 },
}));
