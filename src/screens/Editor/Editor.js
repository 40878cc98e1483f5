import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Canvas } from './Canvas';
import { PageTabs } from './PageTabs';
import { Toolbar } from './Toolbar';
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
import { isErased } from '../../notebook/pages/erasure';
import { canRevert, revertSide } from '../../notebook/pages/straightening';
import { newId } from '../../notebook/storage/newId';

/** @import { Edit } from './tools/tool' */
/** @import { ToolName } from './tools/tools' */
/** @import { DraftSide, EarlierCut } from '../../notebook/drafts/drafts' */

/** Edits a side of the draft. It waits behind the form, where typing must not redraw it. */
export const Editor = memo(
  /**
   * @param {object} props
   * @param {DraftSide} props.side
   * @param {EarlierCut[]} props.earlierCuts
   * @param {boolean} props.isFurtherQuestion The learner is choosing what to cut next from a page.
   * @param {ToolName} [props.firstTool]
   * @param {boolean} [props.hidesAnswer]
   * @param {string | null} props.warning
   * @param {(isUnfinished: boolean) => void} props.onUnfinishedChange
   * @param {() => void} props.onNext
   */
  function SideEditor({
    side,
    earlierCuts,
    isFurtherQuestion,
    firstTool = 'crop',
    hidesAnswer = false,
    warning,
    onUnfinishedChange,
    onNext,
  }) {
    const { t } = useTranslation();
    const { showAnswer } = useNotebook();
    const coveredIds = useCovered(side, hidesAnswer);
    const { state, change, canUndo, undo } = useEdits(side, coveredIds);
    const erasing = useErasing(side, change);
    const [chosenTool, setToolName] = useState(firstTool);
    const toolName = chosenTool === 'brush' && erasing.isUnavailable ? 'crop' : chosenTool;
    const tool = TOOLS[toolName];
    const view = useView(state, tool);
    const leaveTool = () => change(tool.leave?.(state) ?? {});

    /** @param {Edit} edit */
    const onEdit = (edit) => (edit.brushStroke ? erasing.paint(edit.brushStroke) : change(edit));
    const isErasing = erasing.waiting.length > 0;

    const isUnfinished = isErasing || state.corners !== null;
    useEffect(() => onUnfinishedChange(isUnfinished), [onUnfinishedChange, isUnfinished]);

    // The teacher's crosses show what to cut next.
    const hasCrossesErased = isFurtherQuestion && isErased(side);

    function revert() {
      erasing.cancel();
      // On a page of its own, so that the other images from this one stay as they are.
      change({ side: { ...revertSide(side), pageId: newId() }, isA4: false, corners: null });
      if (toolName === 'straighten') {
        setToolName('crop');
      }
    }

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

    const actions = (
      <View style={styles.actions}>
        <IconButton
          isRepeatable
          icon="undo"
          label={t('common.undo')}
          disabled={!canUndo && !isErasing}
          onPress={isErasing ? erasing.dropLast : undo}
        />
        <IconButton
          isRepeatable
          icon="image-refresh-outline"
          label={t('editor.revert')}
          disabled={!canRevert(side)}
          onPress={revert}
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
        <Toolbar
          side={side}
          chosen={toolName}
          hasBrush={!erasing.isUnavailable}
          onChoose={choose}
          onChange={(next) => change({ side: next })}
        />
      </>
    );

    return (
      <Screen shape="canvas" title={t(`sides.${side.kind}`)} action={actions} footer={toolbar}>
        {isFurtherQuestion && <PageTabs side={side} isBusy={isUnfinished} />}
        {hidesAnswer && (coveredIds.size > 0 || hasCrossesErased) && (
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
          earlierCuts={earlierCuts}
          isWrittenAroundCrop={hasCrossesErased && !hidesAnswer && toolName === 'crop'}
          erasing={erasing}
          onEdit={onEdit}
        />
      </Screen>
    );
  },
);

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: 2, marginEnd: -8 },
});
