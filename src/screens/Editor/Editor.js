import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Canvas } from './Canvas';
import { ToolButton } from './ToolButton';
import { CropOptions, MaskOptions } from './ToolOptions';
import { useEdits } from './useEdits';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/layout/Notice';
import { Screen } from '../../components/layout/Screen';

/** @import { Selection, Tool } from './tools' */
/** @import { Side } from '../../notebook/items/sides' */

/** Crops, turns and masks a side. It waits behind the form, where typing must not redraw it. */
export const Editor = memo(
  /** @param {{ side: Side, warning: string | null, onNext: () => void }} props */
  function SideEditor({ side, warning, onNext }) {
    const { t } = useTranslation();
    const edits = useEdits(side);
    const [tool, setTool] = useState(/** @type {Tool} */ ('crop'));
    const [selection, setSelection] = useState(/** @type {Selection | null} */ (null));
    const selected = side.masks.find(({ id }) => id === selection?.maskId);

    const toolbar = (
      <>
        <Notice message={warning} />
        <View style={styles.tools}>
          <ToolButton
            label={t('editor.crop')}
            icon="crop"
            isOn={tool === 'crop'}
            onPress={() => setTool('crop')}
          />
          {/* An answer image is hidden whole until Reveal. */}
          {side.kind === 'question' && (
            <ToolButton
              label={t('editor.mask')}
              icon="rectangle"
              isOn={tool === 'mask'}
              onPress={() => setTool('mask')}
            />
          )}
          <ToolButton label={t('editor.rotate')} icon="rotate-right" onPress={edits.rotate} />
          <ToolButton
            label={t('common.undo')}
            icon="undo"
            disabled={!edits.canUndo}
            onPress={edits.undo}
          />
          <ToolButton
            label={t('editor.revert')}
            icon="restore"
            disabled={!edits.canRevert}
            onPress={edits.revert}
          />
        </View>
      </>
    );

    return (
      <Screen
        shape="canvas"
        title={t(`sides.${side.kind}`)}
        action={<Button look="main" label={t('editor.next')} onPress={onNext} />}
        footer={toolbar}
      >
        <Canvas
          side={side}
          tool={tool}
          isA4={edits.isA4}
          selection={selection}
          onSelect={setSelection}
          onChange={edits.change}
          options={
            tool === 'crop' ? (
              <CropOptions isA4={edits.isA4} onChange={edits.setShape} />
            ) : (
              <MaskOptions onDelete={selected && (() => edits.deleteMask(selected.id))} />
            )
          }
        />
      </Screen>
    );
  },
);

const styles = StyleSheet.create({ tools: { flexDirection: 'row' } });
