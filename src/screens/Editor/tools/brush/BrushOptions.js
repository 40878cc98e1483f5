import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaptionedIcon } from '../../../../components/controls/CaptionedIcon';
import { Tappable } from '../../../../components/controls/Tappable';
import { Text } from '../../../../components/controls/Text';
import {
  GUTTER,
  RADIUS,
  themedStyles,
  TIGHT_FONT_SCALE,
  TOUCH,
} from '../../../../components/theme';
import { isErased } from '../../../../notebook/pages/erasure';
import { newId } from '../../../../notebook/storage/newId';
import { Choice } from '../Choice';
import { WidthChoices } from '../WidthChoices';

const MODES = /** @type {const} */ ([
  { mode: 'erase', icon: 'auto-fix' },
  { mode: 'restore', icon: 'restore' },
  { mode: 'wipe', icon: 'eraser' },
]);

/** @param {import('react').ComponentProps<typeof CaptionedIcon>} props */
const Labelled = (props) => (
  <View style={layout.labelled}>
    <CaptionedIcon isTight size={20} {...props} />
  </View>
);

/** @param {import('../tool').OptionsProps} props */
export function BrushOptions({ side, brush, isComparing, onEdit, zoomButton }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const canCompare = isErased(side);

  return (
    <View style={layout.rows}>
      <View style={layout.row}>
        <View role="radiogroup" aria-label={t('editor.brushMode')} style={layout.group}>
          {MODES.map(({ mode, icon }) => (
            <Choice
              key={mode}
              label={t(`editor.brushModes.${mode}`)}
              isOn={mode === brush.mode}
              onPress={() => onEdit({ brush: { ...brush, mode } })}
            >
              <Labelled
                icon={icon}
                label={t(`editor.brushModes.${mode}`)}
                tone={mode === brush.mode ? 'accent' : 'text'}
              />
            </Choice>
          ))}
        </View>
        <WidthChoices
          chosen={brush.width}
          onChoose={(width) => onEdit({ brush: { ...brush, width } })}
        />
      </View>
      <View style={layout.row}>
        <Tappable
          onPress={() =>
            onEdit({ brushStroke: { id: newId(), mode: 'eraseAll', points: [], width: 0 } })
          }
          style={styles.eraseAll}
        >
          <Text
            variant="label"
            tone="accent"
            maxFontSizeMultiplier={TIGHT_FONT_SCALE}
            style={layout.centred}
          >
            {t('editor.eraseAll')}
          </Text>
        </Tappable>
        <Tappable
          isRepeatable
          aria-label={t('editor.compareHint')}
          disabled={!canCompare}
          onPressIn={() => onEdit({ isComparing: true })}
          onPressOut={() => onEdit({ isComparing: false })}
          onPress={() => onEdit({ isComparing: false })}
          style={styles.compare}
        >
          <Labelled
            icon="compare"
            label={t('editor.compare')}
            tone={isComparing ? 'accent' : canCompare ? 'text' : 'muted'}
          />
        </Tappable>
        {zoomButton}
      </View>
    </View>
  );
}

const layout = StyleSheet.create({
  rows: { gap: 4, marginHorizontal: 6 - GUTTER },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  group: { flexDirection: 'row' },
  labelled: { alignItems: 'center', minWidth: TOUCH + 6, paddingHorizontal: 4 },
  centred: { textAlign: 'center' },
});

const useStyles = themedStyles((colours) => ({
  eraseAll: {
    flex: 1,
    justifyContent: 'center',
    marginEnd: 8,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.outline,
  },
  compare: { justifyContent: 'center', borderRadius: RADIUS },
}));
