import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tappable } from '../../components/controls/Tappable';
import { Swatch } from '../../components/items/SubjectLabel';
import { RADIUS, themedStyles } from '../../components/theme';
import { SUBJECT_COLOURS } from '../../notebook/names/kinds';

const NAMES = /** @type {(keyof typeof SUBJECT_COLOURS)[]} */ (Object.keys(SUBJECT_COLOURS));

/** @param {{ value?: string, onChange: (colour: string) => void }} props */
export function ColourChoice({ value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('names.colour')} style={styles.row}>
      {NAMES.map((name) => {
        const colour = SUBJECT_COLOURS[name];
        return (
          <Tappable
            key={name}
            role="radio"
            aria-label={t(`names.colours.${name}`)}
            aria-checked={colour === value}
            onPress={() => onChange(colour)}
            style={[styles.choice, colour === value && styles.chosen]}
          >
            <Swatch colour={colour} size={28} />
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  // All seven fit across 320 pt.
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -10 },
  choice: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
  chosen: { borderWidth: 2, borderColor: colours.accent },
}));
