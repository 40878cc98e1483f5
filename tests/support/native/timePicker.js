/** The system's time picker: a view on iOS, and a dialog on Android. */

import { View } from 'react-native';

let options;

/** Turns the open picker to a local time, on the day of the date that it was given. */
export function pickTime(hours, minutes) {
  const date = new Date(options.value);
  date.setHours(hours, minutes);
  options.onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);
}

export const DateTimePickerAndroid = { open: (given) => (options = given) };

export default function DateTimePicker(props) {
  options = props;
  return <View accessibilityLabel={props.accessibilityLabel} />;
}
