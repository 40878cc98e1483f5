import { useCallback, useEffect, useRef, useState } from 'react';

import { useNotebook } from '../../../../components/data/useNotebook';
import { useBackGuard } from '../../../../components/hooks/useBackGuard';
import { useLatest } from '../../../../components/hooks/useLatest';
import { faultOf, logUnexpected } from '../../../../notebook/NotebookError';

/** @import { Edit } from '../tool' */
/** @import { BrushStroke } from '../../../../notebook/pages/erasure' */
/** @import { Brush } from '../../../../notebook/erasing/openBrush' */
/** @import { UnitRect } from '../../../../notebook/geometry/geometry' */
/** @import { DraftSide as Side } from '../../../../notebook/drafts/drafts' */
/** @typedef {ReturnType<typeof useErasing>} Erasing */

/**
 * What the last stroke came to. It has no traces if it changed nothing.
 * @typedef {{ stroke: BrushStroke, traces: UnitRect[] | null }} Outcome
 */

/**
 * Turns brush strokes into edits, one after another, while the Editor stays free for other work.
 * @param {Side} side
 * @param {(edit: Edit) => void} onEdit
 */
export function useErasing(side, onEdit) {
  const { openBrush } = useNotebook();
  const latest = useLatest({ side, onEdit });
  const opened = useRef(/** @type {Brush | null} */ (null));
  const [afterwards, setAfterwards] = useState(/** @type {{ action: () => void } | null} */ (null));
  const [waiting, setWaiting] = useState(/** @type {BrushStroke[]} */ ([]));
  const [percent, setPercent] = useState(/** @type {number | null} */ (null));
  const [outcome, setOutcome] = useState(/** @type {Outcome | null} */ (null));
  const [failure, setFailure] = useState(/** @type {unknown} */ (null));

  /** Drops the strokes that have yet to take effect. */
  const cancel = useCallback(() => {
    setAfterwards(null);
    setWaiting([]);
  }, []);

  const fail = useCallback(
    (/** @type {unknown} */ error) => {
      logUnexpected(error);
      setFailure(error);
      cancel();
    },
    [cancel],
  );

  /** Loads the model, once. */
  const open = useCallback(() => {
    if (!opened.current) {
      opened.current = openBrush();
      opened.current.ready.catch(fail);
    }
    return opened.current;
  }, [openBrush, fail]);

  useEffect(
    () => () => {
      opened.current?.close();
      opened.current = null;
    },
    [],
  );

  const [stroke] = waiting;
  useEffect(() => {
    if (!stroke) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    /** @param {number} done */
    const onProgress = (done) => setPercent(Math.floor(done * 100));

    open()
      .paint(latest.current.side, stroke, { signal, onProgress })
      .then((painted) => {
        if (!signal.aborted) {
          if (painted) {
            latest.current.onEdit({ side: { ...latest.current.side, ...painted.erasure } });
          }
          setOutcome({ stroke, traces: painted?.traces ?? null });
          setWaiting((strokes) => strokes.slice(1));
        }
      })
      .catch((error) => signal.aborted || fail(error));
    return () => {
      controller.abort();
      setPercent(null);
    };
  }, [stroke, open, fail, latest]);

  useEffect(() => {
    if (afterwards && !stroke) {
      setAfterwards(null);
      afterwards.action();
    }
  }, [afterwards, stroke]);

  useBackGuard(() => {
    setAfterwards(null);
    return true;
  });

  return {
    waiting,
    isAwaited: afterwards !== null,
    /** Null unless the model is running. */
    percent,
    outcome,
    failure,
    isUnavailable: faultOf(failure)?.code === 'eraser-unavailable',
    open,
    cancel,

    /** Drops the last stroke that has yet to take effect. */
    dropLast() {
      setAfterwards(null);
      setWaiting((strokes) => strokes.slice(0, -1));
    },

    /** @param {BrushStroke} next */
    paint(next) {
      setFailure(null);
      setWaiting((strokes) => [...strokes, next]);
    },

    /** @param {() => void} action Never runs if a stroke fails, or Cancel or Back comes first. */
    whenDone: (action) => (stroke ? setAfterwards({ action }) : action()),
  };
}
