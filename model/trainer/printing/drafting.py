"""The parts that printed figures share."""

import cv2
import numpy as np
from numpy.typing import ArrayLike

from trainer.common.arrays import Array
from trainer.material import words
from trainer.printing.sheet import Box, Plate
from trainer.printing.typesetter import Typesetter

type Strokes = list[ArrayLike]


def any_plate(setter: Typesetter, coloured: float) -> Plate:
    """The plate of the text round a figure or, with the given odds, a colour."""
    colour = setter.chance.choice((Plate.COLOUR, Plate.SECOND_COLOUR))
    return colour if setter.chance.maybe(coloured) else setter.plate


def bezier(start: Array, first: Array, second: Array, end: Array) -> Array:
    t = np.linspace(0, 1, 60)[:, None]
    path: Array = (
        (1 - t) ** 3 * start + 3 * t * (1 - t) * ((1 - t) * first + t * second) + t**3 * end
    )
    return path


def scatter(setter: Typesetter, box: Box, count: int) -> Array:
    return setter.chance.arrays.uniform((box.x, box.y), (box.right, box.bottom), (count, 2))


def caption(setter: Typesetter, x: float, y: float, text: str | None = None) -> None:
    chance = setter.chance
    setter.x, setter.y = x - 0.3 * setter.size, y + 0.35 * setter.size
    scale = chance.uniform(0.5, 1)
    if text is None and chance.maybe(0.12):
        setter.put(chance.choice(("{}", "{}(x)", "({})")).format(words.word(chance)), None, scale)
    elif text is None and chance.maybe(0.65):
        setter.put(chance.choice("ABCDEFGOPMNxyablαθ"), chance.choice((setter.italic, None)), 0.9)
    elif text is None and chance.maybe(0.2):
        setter.entry()
    else:
        unit = chance.choice(("", "", "°", " cm", "m"))
        setter.put(text or words.number(chance) + unit, None, max(scale, 0.7))


def arrowhead(setter: Typesetter, start: Array, end: Array, plate: Plate) -> None:
    chance = setter.chance
    along = (end - start) / (np.hypot(*(end - start)) + 1e-6) * setter.size
    along *= chance.uniform(0.3, 0.8)
    across = along[::-1] * (1, -1) * chance.uniform(0.2, 0.45)
    head = [end - along + across, end, end - along - across]
    (setter.sheet.fill if chance.maybe(0.75) else setter.sheet.line)(head, plate)


def arrow(setter: Typesetter, start: Array, end: Array) -> None:
    setter.sheet.line([start, end], setter.plate)
    arrowhead(setter, start, end, setter.plate)


def shade(setter: Typesetter, path: Array) -> None:
    chance, sheet = setter.chance, setter.sheet
    if chance.maybe(0.4):
        sheet.fill(path, chance.among({Plate.TINT: 4.0, Plate.COLOUR: 1, Plate.FAINT: 1}))
        return
    inside = np.zeros_like(sheet.plates[0])
    cv2.fillPoly(inside, [path.astype(np.int32)], 255)
    hatching, side = np.zeros_like(inside), len(inside)
    pitch, width = max(5, round(setter.size * chance.log_uniform(0.12, 1.2))), chance.randint(1, 2)
    for lean in chance.sample((-side, 0, side), chance.choice((1, 2)), counts=(2, 1, 2)):
        for x in range(-side, 2 * side, pitch):
            cv2.line(hatching, (x, 0), (x + lean, side), 255, width, cv2.LINE_AA)
    sheet.stamp(hatching & inside, 0, 0, setter.plate)
