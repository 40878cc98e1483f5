"""How much handwriting went and how much print stayed, counted in pixels of ink."""

from collections.abc import Sequence

import cv2
import numpy as np

from trainer.common.arrays import Array

INK = 0.8  # Of the paper's brightness.
CLOSING = 0.03  # Of the long edge.


def ink(photo: Array, closing: int | None = None) -> Array:
    grey = cv2.cvtColor(photo, cv2.COLOR_RGB2GRAY)
    side = (closing or round(max(grey.shape) * CLOSING)) | 1
    paper = cv2.morphologyEx(grey, cv2.MORPH_CLOSE, np.ones((side, side), np.uint8))
    return np.asarray(grey < INK * paper)


def inside(boxes: Sequence[Sequence[float]], shape: tuple[int, ...]) -> Array:
    """A mask of boxes given in percent: left, top, right, bottom."""
    mask = np.zeros(shape, bool)
    for box in boxes:
        left, top, right, bottom = np.rint(np.array(box) / 100 * (shape[::-1] * 2)).astype(int)
        mask[top:bottom, left:right] = True
    return mask


def surviving(before: Array, after: Array, region: Array) -> float:
    """The share of a region's ink that is still ink, or NaN if it had none."""
    total = np.count_nonzero(before & region)
    return float(np.count_nonzero(before & after & region) / total) if total else float("nan")
