"""Erases a whole page with eraser.tflite, by the steps that README.md asks of an app."""

from dataclasses import dataclass

import cv2
import numpy as np
import tensorflow as tf

from trainer.common.arrays import Array, resized_as_in_app
from trainer.common.contract import MARGIN, TILE
from trainer.common.paths import MODEL

STEP = TILE - 2 * MARGIN
PROBE_EDGE = 1024
ENOUGH_PRINT = 1500  # Pixels in the probe. With fewer, its zoom is not trusted.
USUAL_ZOOM = 1.5
LARGEST_SCALE = 3
LONGEST_EDGE = 2688


@dataclass(frozen=True)
class Result:
    patch: Array
    zoom: float
    print_pixels: int
    erased_pixels: int


def cut(image: Array, left: int, top: int) -> Array:
    """An RGBA tile of the image, transparent where it hangs over the edge."""
    part = image[max(0, top) : top + TILE, max(0, left) : left + TILE]
    y, x = max(0, -top), max(0, -left)
    tile = np.zeros((TILE, TILE, 4), np.uint8)
    tile[y : y + part.shape[0], x : x + part.shape[1]] = cv2.cvtColor(part, cv2.COLOR_RGB2RGBA)
    return tile


def scaled(image: Array, scale: float) -> Array:
    return resized_as_in_app(image, image.shape[1] * scale, image.shape[0] * scale)


class Model:
    def __init__(self, content: bytes | None = None) -> None:
        self.interpreter = tf.lite.Interpreter(model_content=content or MODEL.read_bytes())
        self.interpreter.allocate_tensors()

    def run(self, tile: Array) -> Result:
        interpreter = self.interpreter
        interpreter.set_tensor(interpreter.get_input_details()[0]["index"], tile[None])
        interpreter.invoke()
        facts, patch = (
            interpreter.get_tensor(o["index"]) for o in interpreter.get_output_details()
        )
        return Result(patch[0], float(facts[0]), round(facts[1]), round(facts[2]))

    def choose_scale(self, photo: Array) -> float:
        edge = max(photo.shape[:2])
        scale = min(1, PROBE_EDGE / edge)
        small = scaled(photo, scale)
        probe = self.run(cut(small, (small.shape[1] - TILE) // 2, (small.shape[0] - TILE) // 2))
        zoom = probe.zoom if probe.print_pixels >= ENOUGH_PRINT else USUAL_ZOOM
        return float(min(scale * zoom, LARGEST_SCALE, LONGEST_EDGE / edge))

    def patch_at(self, image: Array, x: int, y: int) -> Array:
        """A tile that hangs over the far edge is drawn back, as a sliver cannot be judged alone."""
        height, width, _ = image.shape
        left, top = min(x, max(0, width - STEP)), min(y, max(0, height - STEP))
        return self.run(cut(image, left - MARGIN, top - MARGIN)).patch[y - top :, x - left :]

    def patch(self, image: Array) -> Array:
        height, width, _ = image.shape
        rows = [
            [self.patch_at(image, x, y) for x in range(0, width, STEP)]
            for y in range(0, height, STEP)
        ]
        return np.vstack([np.hstack(row) for row in rows])[:height, :width]

    def erase(self, photo: Array) -> Array:
        patch = self.patch(scaled(photo, self.choose_scale(photo)))
        patch = cv2.resize(patch, photo.shape[1::-1], interpolation=cv2.INTER_LINEAR)
        erased = patch[..., :3] + photo * (1 - patch[..., 3:] / np.float32(255))
        return np.asarray(np.clip(np.rint(erased), 0, 255), np.uint8)
