import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Notice } from './Notice';
import { isLongerThan } from '../../notebook/text/isLongerThan';
import { useMessage } from '../hooks/useMessage';
import { RADIUS, themedStyles, TOUCH, useColours } from '../theme';

/**
 * A text input with its error under it. A change that takes it past `limit` is refused whole, with
 * a message, where `maxLength` would cut it silently.
 *
 * @param {import('react-native').TextInputProps & {
 *   ref?: import('react').Ref<TextInput>,
 *   limit: number,
 *   error?: string | null,
 *   heading?: import('react').ReactNode,
 *   isRuled?: boolean,
 *   accessory?: import('react').ReactNode,
 *   onChangeText: (text: string) => void,
 * }} props `isRuled` makes it a line beside its heading, instead of a box under it.
 */
export function TextBox({ limit, error, heading, isRuled, accessory, onChangeText, ...input }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colours = useColours();
  const [isRefused, showRefusal] = useMessage(input.value, { isBrief: true });
  const message = isRefused ? t('errors.too-long', { limit }) : error;

  /** @param {string} text */
  function change(text) {
    const isTooLong = isLongerThan(text, limit);
    showRefusal(isTooLong || null);
    if (!isTooLong) {
      onChangeText(text);
    }
  }

  return (
    <View>
      <View style={[styles.box, isRuled && styles.beside]}>
        {heading}
        <TextInput
          {...input}
          // The browser would make it two lines tall.
          numberOfLines={isRuled ? 1 : undefined}
          onChangeText={change}
          onBlur={(event) => {
            showRefusal(null);
            input.onBlur?.(event);
          }}
          placeholderTextColor={colours.muted}
          style={[
            styles.input,
            isRuled ? styles.ruled : input.multiline && styles.lines,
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
  box: { justifyContent: 'center', gap: 6 },
  beside: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 0,
  },
  input: {
    minHeight: 48,
    paddingVertical: 10,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.outline,
    backgroundColor: colours.raised,
    outlineColor: colours.accent,
    color: colours.text,
    fontSize: 16,
  },
  ruled: {
    flexGrow: 1,
    flexBasis: 120,
    minWidth: 0,
    minHeight: TOUCH,
    paddingTop: 12,
    paddingHorizontal: 4,
    borderWidth: 0,
    borderBottomWidth: 1,
    borderRadius: 0,
    backgroundColor: 'transparent',
  },
  // Past this height it scrolls inside, so the caret stays above the keyboard.
  lines: { minHeight: 84, maxHeight: 168, textAlignVertical: 'top' },
  besideAccessory: { paddingEnd: TOUCH + 4 },
  faulty: { borderColor: colours.red },
  accessory: { position: 'absolute', end: 2 },
}));
