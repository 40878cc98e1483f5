"""A pen: draws strokes with a width and pressure that change along them."""

import cv2
import numpy as np
from numpy.typing import ArrayLike

from trainer.common.arrays import Array, blur, resample
from trainer.common.chance import Chance
from trainer.printing.sheet import SIDE, SUBPIXEL_BITS, fixed_point

PRESSURES = 10
WIDEST_BALL = 4.6  # Pixels. A wider line would clog small letters if it were made by blurring.


class Pen:
    def __init__(self, chance: Chance, em: float, kind: str) -> None:
        self.chance = chance
        self.kind = kind
        self.width = max(1.3, em * chance.log_uniform(0.033, 0.115))
        self.taper = chance.uniform(0, 0.75)
        self.unevenness = chance.uniform(0, 0.22) * chance.choice((0.3, 1))
        self.tremor = chance.log_uniform(0.1, 1.2)
        self.ball = self.width < WIDEST_BALL and chance.maybe(0.6)
        self.fading = chance.uniform(0, 0.9 if kind == "pencil" else 0.6)
        if chance.maybe(0.08):  # A gel pen or a fineliner, whose line hardly varies.
            self.taper, self.unevenness, self.fading = self.taper * 0.3, self.unevenness * 0.2, 0
        self.segments: list[Array] = []
        self.forces: list[Array] = []

    def draw(self, points: Array, stroke: Array, lift: float = 0) -> None:
        """Adds several strokes at once. `stroke` numbers the one that each point is on.

        `lift` is the share of its pressure that a stroke loses steadily as it goes.
        """
        chance, index = self.chance, np.arange(len(points))
        counts = np.bincount(stroke)
        along = (index - (np.cumsum(counts) - counts)[stroke]) / counts[stroke]
        swell = np.sin(index * chance.log_uniform(0.05, 0.6) + chance.uniform(0, 6))
        force = 1 + self.unevenness * (swell + chance.normal(len(counts))[stroke] * 0.7)
        force *= 1 - self.taper * along**4 * chance.arrays.random(len(counts))[stroke]
        force *= 1 + lift * (0.3 - along**1.5)
        joined = stroke[:-1] == stroke[1:]
        self.segments.append(np.stack([points[:-1], points[1:]], 1)[joined])
        self.forces.append(force[:-1][joined])

    def sweep(self, path: ArrayLike, em: float, quick: bool = False) -> None:
        """Adds one long stroke, with the drift of a free hand. A quick stroke hardly drifts."""
        tremor = self.tremor * (self.chance.uniform(0, 0.5) if quick else 1)
        points = resample(path, max(3, em * 0.1))
        along = np.arange(len(points))[:, None] * 0.1
        for rate, depth in ((0.7, 0.09), (2.5, 0.025)):
            phase = along * rate * self.chance.uniform(0.6, 1.6) + self.chance.normal(2) * 3
            points += np.sin(phase) * em * depth * tremor
        lift = self.chance.uniform(0.1, 0.7) if quick else self.chance.uniform(0, 0.35)
        self.draw(points, np.zeros(len(points), int), lift)

    def plate(self) -> Array:
        plate = np.zeros((SIDE, SIDE), np.uint8)
        if not self.segments:
            return plate
        segments, force = fixed_point(np.concatenate(self.segments)), np.concatenate(self.forces)
        levels = np.clip(np.rint((force - 0.4) / 0.8 * PRESSURES), 0, PRESSURES)
        for level in np.unique(levels):
            pressure = 0.4 + 0.8 * level / PRESSURES
            width = max(1, round(self.width * pressure - 0.7))
            shade = 255 * (1 - self.fading * (1.2 - pressure) * 0.8)
            if self.ball:
                width, shade = 1, 255 * (pressure + 0.4) / 1.6
            lines = list(segments[levels == level])
            cv2.polylines(plate, lines, False, shade, width, cv2.LINE_AA, SUBPIXEL_BITS)
        return self.spread(plate) if self.ball else plate

    def spread(self, hairlines: Array) -> Array:
        """Widens lines smoothly, to any fraction of a pixel, with ink pooling where they meet."""
        sigma = self.width / 2.7
        depth = blur(hairlines.astype(np.float32), sigma) * max(1.15, sigma * 2.2)
        gain = 2.6 - 1.6 * self.fading
        return np.asarray(np.clip((depth - 55) * gain, 0, 255), np.uint8)
