"""The array type, and the few operations on pictures and paths that several modules share."""

import math
from typing import Any

import cv2
import numpy as np
from numpy.typing import ArrayLike, NDArray

type Array = NDArray[Any]


def resample(path: ArrayLike, step: float) -> Array:
    """The same path through points about `step` apart."""
    points = np.asarray(path, np.float32)
    along = np.concatenate([[0], np.cumsum(np.hypot(*np.diff(points, axis=0).T))])
    stops = np.linspace(0, along[-1], max(2, round(along[-1] / step) + 1))
    return np.stack([np.interp(stops, along, axis) for axis in points.T], 1).astype(np.float32)


def rounded(path: ArrayLike, passes: int = 2) -> Array:
    """Cuts a path's corners (Chaikin's method), keeping its ends."""
    points = np.asarray(path, np.float32)
    for _ in range(passes):
        a, b = points[:-1], points[1:]
        cuts = np.stack([0.75 * a + 0.25 * b, 0.25 * a + 0.75 * b], 1).reshape(-1, 2)
        points = np.concatenate([points[:1], cuts, points[-1:]])
    return points


def arc(x: float, y: float, rx: float, ry: float, start: float = 0, end: float = math.tau) -> Array:
    angles = np.linspace(start, end, 72)
    return np.stack([x + rx * np.cos(angles), y + ry * np.sin(angles)], 1)


def blur(image: Array, sigma: float) -> Array:
    return cv2.GaussianBlur(image, (0, 0), sigma)


def filtered(image: Array, width: float, height: float, method: int) -> Array:
    return cv2.resize(image, (max(1, round(width)), max(1, round(height))), interpolation=method)


def resized(image: Array, width: float, height: float) -> Array:
    is_smaller = width < image.shape[1]
    return filtered(image, width, height, cv2.INTER_AREA if is_smaller else cv2.INTER_CUBIC)


def resized_as_in_app(image: Array, width: float, height: float) -> Array:
    """Bilinear, and averaged only below half size."""
    is_small = width < image.shape[1] / 2
    return filtered(image, width, height, cv2.INTER_AREA if is_small else cv2.INTER_LINEAR)
