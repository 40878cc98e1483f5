import { useIsFocused, useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { outOfReach } from './outOfReach';
import { IconButton } from '../controls/IconButton';
import { Text } from '../controls/Text';
import { GUTTER, themedStyles } from '../theme';

/** @import { ReactNode } from 'react' */

/**
 * A page: owns the safe area, the header, and a footer that stays above the keyboard.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {boolean} [props.isTab] A tab has no Back, and the tab bar clears the home bar for it.
 * @param {ReactNode} [props.action] At the end of the header.
 * @param {ReactNode} [props.footer]
 * @param {ReactNode} [props.children]
 */
export function Screen({ title, subtitle, isTab, action, footer, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: isTab ? 0 : bottom,
  };

  return (
    <View style={[styles.page, safeArea]} {...outOfReach(!isFocused)}>
      {/* Android draws edge to edge and no longer resizes for the keyboard, so both phones pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.header, !isTab && styles.headerWithBack]}>
          {!isTab && <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />}
          <View style={styles.titles}>
            <Text role="heading" variant={isTab ? 'title' : 'heading'} maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" tone="pencil">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {action}
        </View>
        <View style={styles.secondRule} />
        <View style={styles.fill}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.paper },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 64,
    paddingVertical: 6,
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderColor: colours.outline,
  },
  headerWithBack: { paddingLeft: 6 },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 10,
  },
  secondRule: { height: 3, borderBottomWidth: 1, borderColor: colours.rule },
  footer: {
    gap: 8,
    paddingVertical: 10,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.raised,
  },
}));
