import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Choice } from './Choice';
import { themedStyles } from '../../../components/theme';

const WIDTHS = /** @type {const} */ ([
  { name: 'fine', dot: 4 },
  { name: 'medium', dot: 8 },
  { name: 'thick', dot: 14 },
]);

/** @param {{ chosen: number, onChoose: (width: number) => void }} props Counted from the finest. */
export function WidthChoices({ chosen, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('editor.width')} style={styles.group}>
      {WIDTHS.map(({ name, dot }, width) => (
        <Choice
          key={name}
          label={t(`editor.widths.${name}`)}
          isOn={width === chosen}
          onPress={() => onChoose(width)}
        >
          <View style={[styles.dot, { width: dot, height: dot }]} />
        </Choice>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  group: { flexDirection: 'row' },
  dot: { borderRadius: 7, backgroundColor: colours.text },
}));
