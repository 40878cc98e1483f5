import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ToolButton } from './ToolButton';
import { TOOLS } from './tools/tools';
import { GUTTER } from '../../components/theme';

/** @import { ToolName } from './tools/tools' */
/** @import { DraftSide } from '../../notebook/drafts/drafts' */

/**
 * The row of tools. Rotate and Clean paper act at once, and the rest are chosen.
 * @param {object} props
 * @param {DraftSide} props.side
 * @param {ToolName} props.chosen
 * @param {boolean} props.hasBrush
 * @param {(name: ToolName) => void} props.onChoose
 * @param {(side: DraftSide) => void} props.onChange
 */
export function Toolbar({ side, chosen, hasBrush, onChoose, onChange }) {
  const { t } = useTranslation();

  /** @param {ToolName} name */
  const buttonFor = (name) =>
    TOOLS[name].isFor?.(side) !== false && (
      <ToolButton
        label={t(`editor.${name}`)}
        icon={TOOLS[name].icon}
        isOn={name === chosen}
        disabled={name === 'brush' && !hasBrush}
        onPress={() => name !== chosen && onChoose(name)}
      />
    );

  return (
    <View style={styles.tools}>
      {buttonFor('crop')}
      {buttonFor('straighten')}
      <ToolButton
        label={t('editor.rotate')}
        icon="rotate-right"
        onPress={() => onChange({ ...side, turns: (side.turns + 1) % 4 })}
      />
      <ToolButton
        label={t('editor.clean')}
        name={t('editor.cleanPaper')}
        icon="white-balance-sunny"
        isSwitch
        isOn={side.isCleaned}
        onPress={() => onChange({ ...side, isCleaned: !side.isCleaned })}
      />
      {buttonFor('mask')}
      {buttonFor('pen')}
      {buttonFor('brush')}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -GUTTER, marginBottom: -6 },
});
