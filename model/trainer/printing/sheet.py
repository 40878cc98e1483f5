"""A page being printed: its plates of ink, and the places where a pupil would write."""

from dataclasses import dataclass
from enum import IntEnum

import cv2
import numpy as np
from numpy.typing import ArrayLike

from trainer.common.arrays import Array, resample

PAGE = 384
SIDE = 2 * PAGE  # Pages are drawn at twice their size, then shrunk.
SUBPIXEL_BITS = 4


class Plate(IntEnum):
    BLACK = 0
    COLOUR = 1
    SECOND_COLOUR = 2
    FAINT = 3  # Guide lines.
    TINT = 4  # Shaded panels, which count as paper.


@dataclass(frozen=True)
class Box:
    x: float
    y: float
    width: float
    height: float

    @staticmethod
    def about(centre: ArrayLike, rx: float, ry: float) -> "Box":
        x, y = np.asarray(centre)
        return Box(x - rx, y - ry, 2 * rx, 2 * ry)

    @property
    def right(self) -> float:
        return self.x + self.width

    @property
    def bottom(self) -> float:
        return self.y + self.height

    @property
    def centre(self) -> tuple[float, float]:
        return self.x + self.width / 2, self.y + self.height / 2

    @property
    def outline(self) -> Array:
        xs, ys = (self.x, self.right), (self.y, self.bottom)
        return np.array([(xs[i], ys[j]) for i, j in ((0, 0), (1, 0), (1, 1), (0, 1), (0, 0))])


def fixed_point(points: ArrayLike) -> Array:
    return np.asarray(np.rint(np.asarray(points) * 2**SUBPIXEL_BITS), np.int32)


class Sheet:
    def __init__(self, em: float, line_width: float) -> None:
        self.em = em
        self.line_width = line_width
        self.plates = np.zeros((len(Plate), SIDE, SIDE), np.uint8)
        self.blanks: list[Box] = []  # Room for an answer, which sits on the bottom edge.
        self.squares: list[Box] = []  # Room for one Chinese character.
        self.spaces: list[Box] = []  # Room for working.
        self.words: list[Box] = []  # Print that might be ringed or underlined.
        self.options: list[Box] = []  # One of several answers, or only its letter.
        self.numbers: list[Box] = []  # Long enough to be parted into groups of digits.

    def stamp(self, image: Array, x: float, y: float, plate: Plate, knockout: bool = False) -> None:
        left, top = round(x), round(y)
        part = image[max(0, -top) : max(0, SIDE - top), max(0, -left) : max(0, SIDE - left)]
        left, top = max(0, left), max(0, top)
        under = self.plates[plate, top : top + part.shape[0], left : left + part.shape[1]]
        under[:] = np.minimum(under, 255 - part) if knockout else np.maximum(under, part)

    def line(self, path: ArrayLike, plate: Plate, weight: float = 1, dash: float = 0) -> None:
        paths = [np.asarray(path)]
        if dash:
            points = resample(path, dash / 3)
            paths = [points[start : start + 4] for start in range(0, len(points), 6)]
        width = max(1, round(self.line_width * weight))
        shade = 255 * min(1, 0.25 + self.line_width * weight)  # A hairline is fainter.
        lines = [fixed_point(part) for part in paths]
        cv2.polylines(self.plates[plate], lines, False, shade, width, cv2.LINE_AA, SUBPIXEL_BITS)

    def fill(self, path: ArrayLike, plate: Plate) -> None:
        cv2.fillPoly(self.plates[plate], [fixed_point(path)], 255, cv2.LINE_AA, SUBPIXEL_BITS)
