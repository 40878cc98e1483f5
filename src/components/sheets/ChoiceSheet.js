import { useWindowDimensions, View } from 'react-native';

import { Sheet } from './Sheet';
import { Icon } from '../controls/Icon';
import { Tappable } from '../controls/Tappable';
import { Text } from '../controls/Text';
import { List } from '../layout/List';
import { MoreSign } from '../layout/MoreSign';
import { useOverflow } from '../layout/useOverflow';
import { themedStyles } from '../theme';

const ROW_HEIGHT = 48;

/**
 * One choice among any number.
 * @template Id
 * @param {Omit<import('react').ComponentProps<typeof Sheet>, 'children'> & {
 *   options: { id: Id, label: string }[],
 *   chosenId?: Id,
 *   onChoose: (id: Id) => void,
 * }} props
 */
export function ChoiceSheet({ options, chosenId, onChoose, ...sheet }) {
  const styles = useStyles();
  const overflow = useOverflow();
  // A longer list is cut through the middle of a row.
  const mostRows = Math.floor((useWindowDimensions().height * 0.5) / ROW_HEIGHT) + 0.5;
  const height = Math.min(options.length, mostRows) * ROW_HEIGHT;

  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title} style={{ height }}>
        <List
          nestedScrollEnabled
          {...overflow.handlers}
          data={options}
          renderItem={({ item: { id, label } }) => (
            <Tappable
              role="radio"
              aria-checked={id === chosenId}
              aria-label={label}
              onPress={() => onChoose(id)}
              style={styles.option}
            >
              <Text style={styles.label}>{label}</Text>
              {id === chosenId && <Icon name="check" tone="accent" />}
            </Tappable>
          )}
        />
      </View>
      <MoreSign overflow={overflow} />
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
