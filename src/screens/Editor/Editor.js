import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Canvas } from './Canvas';
import { ToolButton } from './ToolButton';
import { useErasing } from './tools/brush/useErasing';
import { onCanvas } from './tools/shown';
import { TOOLS } from './tools/tools';
import { useCovered } from './useCovered';
import { useEdits } from './useEdits';
import { useView } from './useView';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Notice } from '../../components/controls/Notice';
import { useNotebook } from '../../components/data/useNotebook';
import { ZoomButton } from '../../components/images/ZoomButton';
import { describeError } from '../../components/language/describeError';
import { Screen } from '../../components/layout/Screen';
import { GUTTER } from '../../components/theme';
import { canRevert, revertSide } from '../../notebook/pages/straightening';

/** @import { Edit } from './tools/tool' */
/** @import { ToolName } from './tools/tools' */
/** @import { EarlierCrop } from '../../notebook/drafts/drafts' */
/** @import { Side } from '../../notebook/pages/sides' */

/** Edits a side of the draft. It waits behind the form, where typing must not redraw it. */
export const Editor = memo(
  /** @param {{ side: Side, firstTool?: ToolName, earlierCrops?: EarlierCrop[], hidesAnswer?: boolean, warning: string | null, onNext: () => void }} props */
  function SideEditor({
    side,
    firstTool = 'crop',
    earlierCrops = [],
    hidesAnswer = false,
    warning,
    onNext,
  }) {
    const { t } = useTranslation();
    const { showAnswer } = useNotebook();
    const coveredIds = useCovered(side, hidesAnswer);
    const { state, change, canUndo, undo } = useEdits(side, coveredIds);
    const erasing = useErasing(side, change);
    const [chosenTool, setToolName] = useState(firstTool);
    /** @param {ToolName} name */
    const isDisabled = (name) => name === 'brush' && erasing.isUnavailable;
    const toolName = isDisabled(chosenTool) ? 'crop' : chosenTool;
    const tool = TOOLS[toolName];
    const view = useView(state, tool);
    const leaveTool = () => change(tool.leave?.(state) ?? {});

    /** @param {Edit} edit */
    const onEdit = (edit) => (edit.brushStroke ? erasing.paint(edit.brushStroke) : change(edit));
    const isErasing = erasing.waiting.length > 0;

    function toggleZoom() {
      const selected = side.masks.find(({ id }) => id === state.selectedMaskId);
      const { x, y, w, h } = onCanvas(selected ?? side.crop, view.shown, view.viewport);
      view.toggleAt({ x: x + w / 2, y: y + h / 2 });
    }

    /** @param {ToolName} name */
    function choose(name) {
      leaveTool();
      setToolName(name);
      if (name === 'brush') {
        erasing.open();
      }
    }

    /** @param {ToolName} name */
    const buttonFor = (name) =>
      TOOLS[name].isFor?.(side) !== false && (
        <ToolButton
          label={t(`editor.${name}`)}
          icon={TOOLS[name].icon}
          isOn={name === toolName}
          disabled={isDisabled(name)}
          onPress={() => name !== toolName && choose(name)}
        />
      );

    const actions = (
      <View style={styles.actions}>
        <IconButton
          isRepeatable
          icon="undo"
          label={t('common.undo')}
          disabled={!canUndo && !isErasing}
          onPress={isErasing ? erasing.cancel : undo}
        />
        <IconButton
          isRepeatable
          icon="image-refresh-outline"
          label={t('editor.revert')}
          disabled={!canRevert(side)}
          onPress={() => {
            erasing.cancel();
            change({ side: revertSide(side), isA4: false, corners: null });
          }}
        />
        <Button
          look="main"
          label={t('editor.next')}
          isBusy={erasing.isAwaited}
          onPress={() => {
            leaveTool();
            erasing.whenDone(onNext);
          }}
        />
      </View>
    );

    const toolbar = (
      <>
        <Notice message={warning ?? describeError(t, erasing.failure)} />
        <tool.Options
          {...state}
          onEdit={onEdit}
          onDone={(/** @type {Edit} */ edit) => {
            change(edit);
            setToolName('crop');
          }}
          zoomButton={<ZoomButton isZoomed={view.isZoomed} onPress={toggleZoom} />}
        />
        <View style={styles.tools}>
          {buttonFor('crop')}
          {buttonFor('straighten')}
          <ToolButton
            label={t('editor.rotate')}
            icon="rotate-right"
            onPress={() => change({ side: { ...side, turns: (side.turns + 1) % 4 } })}
          />
          <ToolButton
            label={t('editor.clean')}
            name={t('editor.cleanPaper')}
            icon="white-balance-sunny"
            isSwitch
            isOn={side.isCleaned}
            onPress={() => change({ side: { ...side, isCleaned: !side.isCleaned } })}
          />
          {buttonFor('mask')}
          {buttonFor('pen')}
          {buttonFor('brush')}
        </View>
      </>
    );

    return (
      <Screen shape="canvas" title={t(`sides.${side.kind}`)} action={actions} footer={toolbar}>
        {coveredIds.size > 0 && (
          <Button
            look="quiet"
            icon="eye-outline"
            label={t('editor.showHidden')}
            onPress={showAnswer}
          />
        )}
        <Canvas
          state={state}
          tool={tool}
          view={view}
          earlierCrops={earlierCrops}
          erasing={erasing}
          onEdit={onEdit}
        />
      </Screen>
    );
  },
);

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: 2, marginEnd: -8 },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -GUTTER,
    marginBottom: -6,
  },
});
