import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { inertWhen } from './inertWhen';
import { ListRow } from './ListRow';

/**
 * A row that is one large switch.
 * @param {Omit<import('react').ComponentProps<typeof ListRow>, 'onPress'> & {
 *   isOn: boolean,
 *   onChange: (isOn: boolean) => void,
 * }} props
 */
export function SwitchRow({ isOn, onChange, ...row }) {
  return (
    <ListRow {...row} role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <View {...inertWhen(true)}>
        <Switch value={isOn} />
      </View>
    </ListRow>
  );
}
