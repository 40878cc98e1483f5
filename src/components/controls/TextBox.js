import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { tooLongMessage } from '../../notebook/limits';
import { isLongerThan } from '../../notebook/text/text';
import { Notice } from '../layout/Notice';
import { RADIUS, themedStyles, TOUCH, useColours } from '../theme';

/**
 * A text input with its error under it. A change that takes it past `limit` is refused whole, with
 * a message, where `maxLength` would cut it silently.
 *
 * @param {import('react-native').TextInputProps & {
 *   ref?: import('react').Ref<TextInput>,
 *   limit: number,
 *   error?: string,
 *   accessory?: import('react').ReactNode,
 *   onChangeText: (text: string) => void,
 * }} props
 */
export function TextBox({ limit, error, accessory, onChangeText, ...input }) {
  const styles = useStyles();
  const colours = useColours();
  const [wasRefused, setWasRefused] = useState(false);
  const message = wasRefused ? tooLongMessage(limit) : error;

  /** @param {string} text */
  function change(text) {
    const isTooLong = isLongerThan(text, limit);
    setWasRefused(isTooLong);
    if (!isTooLong) {
      onChangeText(text);
    }
  }

  return (
    <View>
      <View style={styles.box}>
        <TextInput
          {...input}
          onChangeText={change}
          placeholderTextColor={colours.pencil}
          style={[
            styles.input,
            input.multiline && styles.lines,
            accessory ? styles.besideAccessory : null,
            message ? styles.faulty : null,
          ]}
        />
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
      <Notice message={message} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  box: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingVertical: 10,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.outline,
    backgroundColor: colours.raised,
    outlineColor: colours.pen,
    color: colours.ink,
    fontSize: 16,
  },
  // Past this height it scrolls inside, so the caret stays above the keyboard.
  lines: { minHeight: 84, maxHeight: 168, textAlignVertical: 'top' },
  besideAccessory: { paddingEnd: TOUCH + 4 },
  faulty: { borderColor: colours.red },
  accessory: { position: 'absolute', end: 2 },
}));
