import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NIBS } from './nibs';
import { Icon } from '../../../../components/controls/Icon';
import { Tappable } from '../../../../components/controls/Tappable';
import { Text } from '../../../../components/controls/Text';
import { GUTTER, themedStyles, TOUCH } from '../../../../components/theme';
import { Choice } from '../Choice';
import { WidthChoices } from '../WidthChoices';

/** @param {import('../tool').OptionsProps} props */
export function PenOptions({ side, pen, onEdit, zoomButton }) {
  const { t } = useTranslation();
  const styles = useStyles();
  /** @param {Partial<typeof pen>} changes */
  const choose = (changes) => () => onEdit({ pen: { ...pen, ...changes } });

  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        {pen.nib === 'eraser' ? (
          <Text variant="caption" tone="muted" style={styles.hint}>
            {t('editor.eraserHint')}
          </Text>
        ) : (
          <>
            <View role="radiogroup" aria-label={t('editor.colour')} style={styles.group}>
              {NIBS[pen.nib].colours.map(({ name, value }, colour) => (
                <Choice
                  key={name}
                  label={t(`editor.colours.${name}`)}
                  isOn={colour === pen.colour}
                  onPress={choose({ colour })}
                >
                  <View style={[styles.swatch, { backgroundColor: value }]} />
                </Choice>
              ))}
            </View>
            <WidthChoices
              chosen={pen.width}
              onChoose={(width) => onEdit({ pen: { ...pen, width } })}
            />
          </>
        )}
      </View>
      <View style={styles.row}>
        <View role="radiogroup" aria-label={t('editor.nib')} style={styles.group}>
          {
            /** @type {const} */ (['pen', 'highlighter', 'eraser']).map((nib) => (
              <Choice
                key={nib}
                label={t(`editor.nibs.${nib}`)}
                isOn={nib === pen.nib}
                onPress={choose({ nib })}
              >
                <Icon
                  name={nib === 'eraser' ? 'eraser' : NIBS[nib].icon}
                  tone={nib === pen.nib ? 'accent' : 'text'}
                />
              </Choice>
            ))
          }
        </View>
        {side.kind === 'question' && pen.nib !== 'eraser' && (
          <Tappable
            isRepeatable
            role="switch"
            aria-label={t('editor.hideStrokes')}
            aria-checked={pen.isHidden}
            onPress={choose({ isHidden: !pen.isHidden })}
            style={styles.hiding}
          >
            <Icon
              name={pen.isHidden ? 'toggle-switch' : 'toggle-switch-off-outline'}
              size={34}
              tone={pen.isHidden ? 'accent' : 'muted'}
            />
            <Text
              variant="caption"
              tone={pen.isHidden ? 'accent' : 'text'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.15}
              style={styles.hidingLabel}
            >
              {t('editor.hideStrokes')}
            </Text>
          </Tappable>
        )}
        {zoomButton}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  rows: { gap: 4, marginHorizontal: 6 - GUTTER },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH,
  },
  group: { flexDirection: 'row' },
  hint: { flex: 1, paddingHorizontal: 10 },
  swatch: { width: 24, height: 24, borderWidth: 1, borderRadius: 12, borderColor: colours.outline },
  hiding: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
  },
  hidingLabel: { flexShrink: 1 },
}));
