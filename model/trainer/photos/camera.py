"""Turns plates of ink into a photograph of paper."""

import cv2
import numpy as np

from trainer.common.arrays import Array, blur, resized, resized_as_in_app
from trainer.common.chance import Chance
from trainer.printing.sheet import PAGE, SIDE

type Warp = tuple[Array, Array]  # In the fixed-point form that OpenCV remaps fastest.

SMALLEST_EM = 9.5  # Pixels. Type is hardly readable below it.


def warp(chance: Chance) -> Warp:
    """Where on the sheet each pixel is taken from: a tilted, slightly curled page."""
    tilt = chance.among({0.025: 80.0, 0.15: 14, 0.45: 6})
    turn = chance.gauss(0, tilt) + np.pi / 2 * chance.among({0: 100.0, 1: 3.5, 2: 2, 3: 3.5})
    matrix = np.array([[np.cos(turn), np.sin(turn)], [-np.sin(turn), np.cos(turn)]])
    axis = np.arange(SIDE, dtype=np.float32) - SIDE / 2
    xs, ys = axis[None], axis[:, None]
    curl = chance.uniform(0, 2) ** 2
    rows = (matrix + chance.normal(2, 2) * (0.015 + tilt / 4)).astype(np.float32)
    x, y = (a * xs + b * ys + SIDE / 2 + chance.field(SIDE, 250) * curl for a, b in rows)
    return cv2.convertMaps(x, y, cv2.CV_16SC2)


def coverage(plate: Array, where: Warp) -> Array:
    """The share of each of the page's pixels that a plate covers."""
    warped = cv2.remap(plate, *where, cv2.INTER_LINEAR)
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


def fringe(image: Array, chance: Chance) -> Array:
    """A lens parts red from blue and focuses them unequally, which tints the edges of black ink."""
    red, green, blue = cv2.split(image)
    shift = chance.normal(2) * 0.22
    middle = np.full(2, (PAGE - 1) / 2)
    red, blue = (
        blur(cv2.getRectSubPix(channel, (PAGE, PAGE), tuple(centre)), chance.uniform(0.2, 0.6))
        for channel, centre in ((red, middle + shift), (blue, middle - shift))
    )
    return cv2.merge([red, green, blue])


def compress(image: Array, quality: int) -> Array:
    _, data = cv2.imencode(".jpg", image[..., ::-1], [cv2.IMWRITE_JPEG_QUALITY, quality])
    return np.asarray(cv2.imdecode(data, cv2.IMREAD_COLOR_RGB))


def boost(image: Array, chance: Chance) -> Array:
    """A scanning app's filter. Most even out the light first."""
    black, white = chance.uniform(0, 0.5), chance.uniform(0.82, 1)
    if chance.maybe(0.75):
        cells = resized(image, 32, 32)
        closed = cv2.morphologyEx(cells, cv2.MORPH_CLOSE, np.ones((5, 5), np.uint8))
        paper = resized(blur(np.maximum(closed, 0.3), 1), len(image), len(image))
    else:
        paper, black = np.percentile(image[::4, ::4], 75, (0, 1)).astype(np.float32), black / 2
    boosted: Array = (image / paper - black) / (white - black)
    return boosted


def develop(image: Array, chance: Chance) -> Array:
    """What a phone or a scanning app does to the sensor's picture. Returns 8-bit RGB."""
    if chance.maybe(0.4):
        image += (image - blur(image, chance.uniform(0.8, 2.5))) * chance.uniform(0.3, 1.4)
    if chance.maybe(0.38):
        image = boost(image, chance)
    pixels: Array = (np.clip(image, 0, 1) ** chance.uniform(0.8, 1.4) * 255).astype(np.uint8)
    grey = cv2.cvtColor(cv2.cvtColor(pixels, cv2.COLOR_RGB2GRAY), cv2.COLOR_GRAY2RGB)
    saturation = chance.among({1.0: 5.0, 0: 1.2, chance.log_uniform(0.4, 2): 4})
    pixels = cv2.addWeighted(pixels, saturation, grey, 1 - saturation, 0)
    return compress(pixels, chance.randint(40, 95)) if chance.maybe(0.7) else pixels


def photograph(reflectance: Array, chance: Chance, em: float) -> Array:
    """Returns 8-bit RGB. Blur and lost resolution stop short of making the type unreadable.

    A picture taken with few pixels is enlarged again, as an app enlarges small type.
    """
    fewest = min(1, SMALLEST_EM / em)
    resolution = chance.among(
        {1.0: 6.0, chance.uniform(fewest, 1): 2.5, min(1, fewest * chance.uniform(1, 1.4)): 2}
    )
    if chance.maybe(0.08):  # A screenshot or a clean scan.
        image = resized(reflectance, PAGE * resolution, PAGE * resolution)
        return resized_as_in_app(np.asarray(np.clip(image * 255, 0, 255), np.uint8), PAGE, PAGE)
    image = light(reflectance, chance)
    if chance.maybe(0.3):
        image = fringe(image, chance)
    image = blur(image, chance.uniform(0.2, min(1.3, 0.2 + em / chance.choice((25, 42, 70)))))
    if chance.maybe(0.1):
        shake = np.zeros((3, 3), np.float32)
        shake[1, 1], shake[chance.randrange(3), chance.choice((0, 2))] = 0.6, 0.4
        image = cv2.filter2D(image, -1, shake)
    image = resized(image, PAGE * resolution, PAGE * resolution)
    side = len(image)
    image += chance.normal(side, side, chance.choice((1, 1, 3))) * chance.log_uniform(0.001, 0.015)
    enlarge = resized_as_in_app if chance.maybe(0.7) else resized
    return enlarge(develop(image, chance), PAGE, PAGE)
