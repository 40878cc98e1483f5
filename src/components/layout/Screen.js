import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';

import { ScreenShapeContext, useScreenLayout } from './useScreenLayout';
import { useSafeAreaInsets } from '../../device/views/nativeViews';
import { IconButton } from '../controls/IconButton';
import { inertWhen } from '../controls/inertWhen';
import { Text } from '../controls/Text';
import { GUTTER, themedStyles } from '../theme';
import { JustDeleted } from './JustDeleted';

/** @import { ReactNode } from 'react' */

/**
 * A screen: owns the safe area, the width, the header, and a footer that stays above the keyboard.
 * It fills the window, so that nothing shows of a screen that it covers.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {boolean} [props.isTab] A tab has no Back, and the tab bar clears the home bar for it.
 * @param {import('./useScreenLayout').ScreenShape} [props.shape]
 * @param {boolean} [props.isLocked] The body takes no touch and no key.
 * @param {ReactNode} [props.leading] At the start of the header, in Back's place.
 * @param {ReactNode} [props.action] At the end of the header.
 * @param {ReactNode} [props.footer]
 * @param {ReactNode} [props.children]
 */
export function Screen({
  title,
  subtitle,
  isTab,
  shape = 'column',
  isLocked = false,
  leading,
  action,
  footer,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isLow, railWidth, maxWidth } = useScreenLayout(shape);
  const { top, left, right, bottom } = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: isTab ? 0 : bottom,
  };
  const start =
    leading ??
    (isTab ? null : (
      <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
    ));
  // Only styles change with the window, so turning the phone keeps every child's state.
  const inRail = railWidth > 0 && [styles.inRail, { width: railWidth }];

  return (
    <View style={[styles.window, safeArea]} {...inertWhen(!isFocused)}>
      {/* Android draws edge to edge and no longer resizes for the keyboard, so both phones pad. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.screen, { maxWidth }]}>
        <View style={inRail}>
          <View
            style={[
              styles.header,
              isLow && styles.lowHeader,
              Boolean(start) && styles.headerWithBack,
            ]}
          >
            {start}
            <View style={styles.titles}>
              <Text
                role="heading"
                variant={start ? 'heading' : 'title'}
                maxFontSizeMultiplier={1.5}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" tone="muted">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {action}
          </View>
          <View style={styles.secondRule} />
        </View>
        <View
          style={[styles.body, inRail && [styles.besideRail, { marginEnd: railWidth }]]}
          {...inertWhen(isLocked)}
        >
          <ScreenShapeContext value={shape}>{children}</ScreenShapeContext>
        </View>
        {isTab && isFocused && <JustDeleted />}
        {footer ? (
          <View style={[styles.footer, inRail, inRail && styles.atFoot]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colours.screen },
  screen: { flex: 1, width: '100%' },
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
  lowHeader: { minHeight: 48, paddingVertical: 2 },
  headerWithBack: { paddingLeft: 6 },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 10,
  },
  secondRule: { height: 3, borderBottomWidth: 1, borderColor: colours.rule },
  body: { flex: 1 },
  footer: {
    gap: 8,
    paddingVertical: 10,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.raised,
  },
  inRail: { position: 'absolute', end: 0 },
  besideRail: { borderEndWidth: 1, borderColor: colours.rule },
  atFoot: { bottom: 0 },
}));
