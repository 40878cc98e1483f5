import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Canvas } from './Canvas';
import { ToolButton } from './ToolButton';
import { CropOptions, MaskOptions } from './ToolOptions';
import { useEdits } from './useEdits';
import { Button } from '../../components/controls/Button';
import { DiscardGuard } from '../../components/drafts/DiscardGuard';
import { useDraft } from '../../components/drafts/useDraft';
import { Notice } from '../../components/layout/Notice';
import { Screen } from '../../components/layout/Screen';

/** @import { Side } from '../../notebook/items/sides' */

/** Crops, turns and masks the draft's open side. */
export function EditorScreen() {
  const { draft, warning } = useDraft();
  const navigation = useNavigation();
  const [sideId] = useState(draft.openSideId);
  const [isOverForm] = useState(() =>
    navigation.getState()?.routes.some(({ name }) => name === 'Metadata'),
  );
  const side = draft.sides.find(({ id }) => id === sideId);

  return (
    <>
      {side && (
        <Editor
          side={side}
          warning={warning}
          onNext={() => navigation.dispatch(StackActions.popTo('Metadata'))}
        />
      )}
      {/* Going back to the form loses nothing, so it does not ask. */}
      {!isOverForm && <DiscardGuard isEdit={draft.isEdit} />}
    </>
  );
}

/** @param {{ side: Side, warning: string | null, onNext: () => void }} props */
function Editor({ side, warning, onNext }) {
  const edits = useEdits(side);
  const [tool, setTool] = useState(/** @type {import('./tools').Tool} */ ('Crop'));
  const [selection, setSelection] = useState(
    /** @type {import('./tools').Selection | null} */ (null),
  );
  const selected = side.masks.find(({ id }) => id === selection?.maskId);
  const isQuestion = side.kind === 'question';

  const toolbar = (
    <>
      <Notice message={warning} />
      <View style={styles.tools}>
        <ToolButton
          label="Crop"
          icon="crop"
          isOn={tool === 'Crop'}
          onPress={() => setTool('Crop')}
        />
        {/* An answer image is hidden whole until Reveal. */}
        {isQuestion && (
          <ToolButton
            label="Mask"
            icon="rectangle"
            isOn={tool === 'Mask'}
            onPress={() => setTool('Mask')}
          />
        )}
        <ToolButton label="Rotate" icon="rotate-right" onPress={edits.rotate} />
        <ToolButton label="Undo" icon="undo" disabled={!edits.canUndo} onPress={edits.undo} />
        <ToolButton
          label="Revert"
          icon="restore"
          disabled={!edits.canRevert}
          onPress={edits.revert}
        />
      </View>
    </>
  );

  return (
    <Screen
      title={isQuestion ? 'Question' : 'Answer'}
      action={<Button look="main" label="Next" onPress={onNext} />}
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
          tool === 'Crop' ? (
            <CropOptions isA4={edits.isA4} onChange={edits.setShape} />
          ) : (
            <MaskOptions onDelete={selected && (() => edits.deleteMask(selected.id))} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ tools: { flexDirection: 'row' } });
