"""The seeded source of every random choice on a page."""

import math
import random

import cv2
import numpy as np

from trainer.common.arrays import Array


class Chance(random.Random):
    def __init__(self, seed: int) -> None:
        super().__init__(seed)
        self.arrays = np.random.default_rng(seed)

    def maybe(self, probability: float) -> bool:
        return self.random() < probability

    def among[T](self, weights: dict[T, float]) -> T:
        return self.choices(list(weights), list(weights.values()))[0]

    def log_uniform(self, low: float, high: float) -> float:
        return math.exp(self.uniform(math.log(low), math.log(high)))

    def normal(self, *shape: int) -> Array:
        return self.arrays.standard_normal(shape, dtype=np.float32)

    def field(self, side: int, grain: float) -> Array:
        """A square of smooth noise, of about unit deviation, with blobs `grain` pixels wide."""
        cells = max(2, round(side / grain))
        return cv2.resize(self.normal(cells, cells), (side, side), interpolation=cv2.INTER_CUBIC)
