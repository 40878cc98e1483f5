"""Turns plates of ink into a photograph of paper."""

import cv2
import numpy as np

from trainer.arrays import Array, blur, resized
from trainer.chance import Chance
from trainer.sheet import PAGE, SIDE


def warp(chance: Chance) -> Array:
    """Where on the sheet each pixel is taken from: a tilted, slightly curled page."""
    turn = chance.gauss(0, 0.025) if chance.maybe(0.85) else chance.gauss(0, 0.15)
    turn += np.pi / 2 * chance.among({0: 100.0, 1: 1, 2: 0.4, 3: 1})
    matrix = np.array([[np.cos(turn), np.sin(turn)], [-np.sin(turn), np.cos(turn)]])
    axis = np.arange(SIDE, dtype=np.float32) - SIDE / 2
    xs, ys = axis[None], axis[:, None]
    curl = chance.uniform(0, 4)
    rows = (matrix + chance.normal(2, 2) * 0.02).astype(np.float32)
    return np.stack(
        [a * xs + b * ys + SIDE / 2 + chance.field(SIDE, 250) * curl for a, b in rows], 2
    )


def coverage(plate: Array, where: Array) -> Array:
    """The share of each of the page's pixels that a plate covers."""
    warped = cv2.remap(plate, where[..., 0], where[..., 1], cv2.INTER_LINEAR)
    return resized(warped, PAGE, PAGE).astype(np.float32) / 255


def reweigh(plate: Array, chance: Chance) -> Array:
    """Makes ink spread, starve or fray, as presses, copiers and nibs do."""
    soft = blur(plate, chance.uniform(0.6, 1.2)).astype(np.float32)
    soft *= 1 + chance.field(SIDE, chance.uniform(2, 5)) * chance.uniform(0, 0.2)
    floor = chance.uniform(10, 60)
    return np.asarray(np.clip((soft - floor) * chance.uniform(1.2, 2.6), 0, 255), np.uint8)


def light(image: Array, chance: Chance) -> Array:
    tint = 1 - np.abs(chance.normal(3)) * (0.03, 0.035, 0.08) * chance.choice((0, 1, 1, 1.5))
    level = chance.uniform(0.5, 1) * (1 + chance.field(PAGE, 250) * chance.uniform(0, 0.08))
    level *= 1 + chance.field(PAGE, chance.uniform(1.5, 6)) * chance.uniform(0, 0.015)
    if chance.maybe(0.2):
        shadow = np.tanh(chance.field(PAGE, 300) * chance.log_uniform(3, 40)) / 2 + 0.5
        level *= 1 - shadow * chance.uniform(0.1, 0.45)
    lit: Array = image * level[..., None] * tint.astype(np.float32)
    return lit


def compress(image: Array, quality: int) -> Array:
    _, data = cv2.imencode(".jpg", image[..., ::-1], [cv2.IMWRITE_JPEG_QUALITY, quality])
    return np.asarray(cv2.imdecode(data, cv2.IMREAD_COLOR_RGB))


def photograph(reflectance: Array, chance: Chance, em: float) -> Array:
    """Returns 8-bit RGB. Blur and lost resolution stop short of making the type unreadable."""
    if chance.maybe(0.07):  # A screenshot or a clean scan.
        return np.asarray(np.clip(reflectance * 255, 0, 255), np.uint8)
    image = light(reflectance, chance)
    image = blur(image, chance.uniform(0.25, min(1.2, 0.2 + em / 42)))
    if chance.maybe(0.1):
        shake = np.zeros((3, 3), np.float32)
        shake[1, 1], shake[chance.randrange(3), chance.choice((0, 2))] = 0.6, 0.4
        image = cv2.filter2D(image, -1, shake)
    if chance.maybe(0.45):
        side = PAGE * chance.uniform(min(1, max(0.5, 12 / em)), 1)
        image = resized(image, side, side)
    side = len(image)
    image += chance.normal(side, side, chance.choice((1, 1, 3))) * chance.log_uniform(0.001, 0.015)
    if chance.maybe(0.4):
        image += (image - blur(image, chance.uniform(0.8, 2.5))) * chance.uniform(0.3, 1.4)
    if chance.maybe(0.22):  # A scanning app's boost.
        black, white = chance.uniform(0, 0.35), chance.uniform(0.8, 1)
        image = (image / np.percentile(image[::4, ::4], 75, (0, 1)) - black) / (white - black)
    pixels = (np.clip(image, 0, 1) ** chance.uniform(0.8, 1.3) * 255).astype(np.uint8)
    if chance.maybe(0.18):
        pixels = cv2.cvtColor(cv2.cvtColor(pixels, cv2.COLOR_RGB2GRAY), cv2.COLOR_GRAY2RGB)
    if chance.maybe(0.75):
        pixels = compress(pixels, chance.randint(40, 95))
    return resized(pixels, PAGE, PAGE)
