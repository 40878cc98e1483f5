"""Divides a photograph by its paper, for training. graph.py does the same inside the model."""

import cv2
import numpy as np

from trainer.common.arrays import Array
from trainer.common.contract import PAPER_CELL, PAPER_CLOSING, PAPER_FLOOR


def darkness(photo: Array) -> Array:
    """0 for paper and 1 for black, in each channel. Sides must be multiples of PAPER_CELL."""
    height, width, _ = photo.shape
    pixels = photo.astype(np.float32)
    half = cv2.resize(pixels, (width // 2, height // 2), interpolation=cv2.INTER_AREA)
    cells = cv2.dilate(half, np.ones((2, 2), np.uint8), anchor=(0, 0))[::2, ::2]
    closed = cv2.morphologyEx(cells, cv2.MORPH_CLOSE, np.ones((PAPER_CLOSING,) * 2, np.uint8))
    paper = cv2.resize(closed, None, fx=PAPER_CELL, fy=PAPER_CELL, interpolation=cv2.INTER_LINEAR)
    dark: Array = np.maximum(1 - pixels / np.maximum(paper, PAPER_FLOOR), 0)
    return dark
