"""Lays out a worksheet, from the top down."""

from collections.abc import Callable

import numpy as np

from trainer.common.arrays import resample, rounded
from trainer.common.chance import Chance
from trainer.printing.diagrams import DIAGRAMS
from trainer.printing.figures import FIGURES, writing_grid
from trainer.printing.lookalikes import LOOKALIKES, quiz, ringed
from trainer.printing.plots import PLOTS
from trainer.printing.sheet import SIDE, Box, Plate, Sheet
from trainer.printing.typesetter import Typesetter

LINES: dict[Callable[[Typesetter, float], None], float] = {
    Typesetter.prose: 10,
    Typesetter.options: 4,
    Typesetter.sums: 3,
    Typesetter.lone: 1.5,
    Typesetter.pinyin: 0.5,
    Typesetter.code: 0.7,
    quiz: 4.5,
    ringed: 1.8,
}


def text_row(setter: Typesetter, top: float, left: float, right: float, leading: float) -> float:
    chance, sheet = setter.chance, setter.sheet
    height = setter.size * leading
    setter.x, setter.y = left, top + height / 2 + setter.size * 0.35
    end = chance.uniform(SIDE * 0.25, right) if chance.maybe(0.4) else right
    panel = Box(left - setter.size / 2, top, end - left + setter.size * 3, height)
    if chance.maybe(0.09):
        shape = rounded(resample(panel.outline, setter.size * 1.5), chance.choice((0, 3)))
        style = chance.among({"tint": 3.0, "frame": 3, "reversed": 1})
        if style == "frame":
            sheet.line(shape, setter.plate, dash=setter.size * 0.2 * chance.maybe(0.3))
        else:
            setter.knockout = style == "reversed"
            sheet.fill(shape, setter.plate if setter.knockout else Plate.TINT)
    chance.among(LINES)(setter, end)
    setter.knockout = False
    if setter.x < SIDE - 3 * setter.size:
        sheet.blanks.append(Box(setter.x, top, SIDE - setter.x, height))
    return height


def figure(setter: Typesetter, box: Box) -> None:
    """Figures are often drawn apart and scaled to fit, so their type and lines may be finer."""
    chance, sheet = setter.chance, setter.sheet
    usual = setter.size, sheet.line_width
    if chance.maybe(0.3):
        setter.size *= chance.uniform(0.5, 0.9)
        sheet.line_width *= chance.uniform(0.4, 1)
    chance.among(FIGURES | PLOTS | DIAGRAMS | LOOKALIKES)(setter, box)
    setter.size, sheet.line_width = usual


def figure_row(setter: Typesetter, top: float, left: float) -> float:
    chance = setter.chance
    height = min(SIDE, setter.size * chance.uniform(3.5, 11 if chance.maybe(0.75) else 18))
    while left < SIDE * 0.8:
        box = Box(left, top + setter.size * 0.4, height * chance.uniform(0.9, 2), height)
        if chance.maybe(0.93):
            figure(setter, box)
        if chance.maybe(0.2):
            setter.sheet.spaces.append(box)
        left = box.right + setter.size * chance.uniform(1, 3)
    return height + setter.size


def working_row(setter: Typesetter, top: float, left: float) -> float:
    chance, sheet = setter.chance, setter.sheet
    pitch, rows = sheet.em * chance.uniform(1.5, 2.3), chance.randint(1, 4)
    ruling = chance.among({"none": 6.0, "lines": 2.5, "squares": 0.7, "staves": 0.4})
    if ruling == "none":
        sheet.spaces.append(Box(left, top, SIDE - left, pitch * rows))
        return pitch * rows
    plate = chance.choice((Plate.FAINT, Plate.FAINT, setter.plate))
    dash = sheet.em * 0.12 * chance.maybe(0.25)
    step = pitch / {"lines": 1, "squares": 2, "staves": 4}[ruling]
    for y in np.arange(top + step, top + pitch * rows + 1, step):
        sheet.line([(left, y), (SIDE, y)], plate, 0.7, dash)
    if ruling == "squares":
        for x in np.arange(left, SIDE, step):
            sheet.line([(x, top + step), (x, top + pitch * rows)], plate, 0.7, dash)
    for row in range(rows):
        setter.answer(Box(left, top + pitch * row, SIDE - left, pitch), 0.15)
    return pitch * rows


def worksheet(chance: Chance, em: float) -> Sheet:
    sheet = Sheet(em, em * chance.log_uniform(0.016, 0.07))
    setter = Typesetter(sheet, chance)
    leading = chance.uniform(1.2, 2.3)
    margin = chance.uniform(-2 * em, SIDE * 0.15)
    kinds = {
        "text": 7.0,
        "figure": chance.choice((0.3, 2, 7)),
        "working": chance.choice((1, 2, 4)),
    }
    kinds["squares"] = chance.choice((0, 4.5)) if setter.language == "chinese" else 0
    if chance.maybe(0.12):
        x = margin - em * 0.7
        sheet.line([(x, 0), (x, SIDE)], chance.choice(list(Plate)), chance.uniform(1, 3))
    top = -chance.uniform(0, em)
    while top < SIDE:
        if chance.maybe(0.25):
            setter.restyle()
        setter.size = em * (chance.log_uniform(0.5, 1.8) if chance.maybe(0.14) else 1)
        setter.plate = Plate.COLOUR if chance.maybe(0.12) else Plate.BLACK
        left = margin + em * chance.choice((0, 0, 1, 2))
        match chance.among(kinds):
            case "text":
                top += text_row(setter, top, left, SIDE, leading)
            case "figure":
                top += figure_row(setter, top, left)
            case "squares":
                writing_grid(setter, Box(left, top, SIDE, setter.size * 4))
                top += setter.size * 4.3
            case _:
                top += working_row(setter, top, left)
    return sheet
