/** The system's own way to choose a time of day, as `HH:mm`. A platform has one of the two. */

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform } from 'react-native';

/** @typedef {{ label: string, value: string, onChange: (time: string) => void }} Props */

const TIME = 'HH:mm';

/** @param {Props} props */
const optionsOf = ({ value, onChange }) => ({
  mode: /** @type {const} */ ('time'),
  value: moment(value, TIME).toDate(),
  /** @type {(event: unknown, date: Date) => void} */
  onValueChange: (_event, date) => onChange(moment(date).format(TIME)),
});

/** @type {((props: Props) => import('react').ReactNode) | null} */
export const TimeInput =
  Platform.OS === 'ios'
    ? (props) => <DateTimePicker {...optionsOf(props)} accessibilityLabel={props.label} />
    : null;

/** @type {((props: Props) => void) | null} */
export const openTimeDialog =
  Platform.OS === 'android' ? (props) => DateTimePickerAndroid.open(optionsOf(props)) : null;
