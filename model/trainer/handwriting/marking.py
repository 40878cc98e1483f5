"""What pupils and teachers put on a worksheet: answers, working, ticks, rings and scribbles."""

import math
from collections.abc import Callable

import numpy as np

from trainer.common.arrays import Array, rounded
from trainer.common.chance import Chance
from trainer.handwriting.pen import Pen
from trainer.handwriting.writer import Writer
from trainer.material import words
from trainer.printing.sheet import SIDE, Box, Sheet

ANSWERS = {"number": 4, "choice": 3.5, "sign": 3, "ring": 2, "hanzi": 2.5, "fraction": 0.4}


def character(writer: Writer, box: Box) -> None:
    """One Chinese character in the middle of a writing square."""
    chance = writer.chance
    height = box.height * np.clip(0.5 * writer.height / writer.em, 0.34, 0.72)
    x, y = np.array(box.centre) + chance.normal(2) * box.height * 0.04
    writer.write(words.hanzi(chance, 1), x - height * 0.48, y + height * 0.45, math.inf, height)


def answer(writer: Writer, box: Box) -> None:
    chance, em = writer.chance, writer.em
    height = min(writer.height * chance.uniform(0.85, 1.15), box.height * 1.25)
    y = min(box.bottom, box.centre[1] + height * 0.7) - em * chance.uniform(-0.1, 0.25)
    if box.width > 3.5 * em and chance.maybe(0.7):
        x = box.x + chance.uniform(0, min(3 * em, box.width * 0.3))
        writer.line(x, y, x + (box.right - x) * chance.uniform(0.4, 1.05), height)
        return
    count = max(1, min(3, int(box.width / height / 0.8)))
    kind = chance.among(ANSWERS)
    text = {
        "choice": chance.choice("AABBCCCDDEFTabcd"),
        "sign": chance.choice("√√√√××<>=+-○○△△△□☆"),
        "hanzi": words.hanzi(chance, chance.randint(1, count)),
    }.get(kind, words.number(chance)[: count + 1])
    if kind == "ring":
        radius = height * chance.uniform(0.45, 0.75)
        loop(writer, np.array(box.centre), radius * chance.uniform(0.8, 1.2), radius)
        return
    x = box.centre[0] - len(text) * height * (0.52 if kind == "hanzi" else 0.38)
    x += chance.gauss(0, 0.15) * em
    if kind == "fraction":
        writer.fraction(x, y, height)
    elif kind == "sign":  # Shapes are drawn larger than letters.
        grown = height * chance.uniform(0, 0.35)
        writer.write(text, x - grown / 2, y + grown / 2, math.inf, height + grown)
    else:
        writer.write(text, x, y, math.inf, height)


def working(writer: Writer, box: Box) -> None:
    chance, height = writer.chance, writer.height
    x, y = box.x + chance.uniform(0, box.width * 0.4), box.y + height * chance.uniform(0.8, 1.4)
    in_columns = chance.maybe(0.15)
    while y < box.bottom + height * 0.4:
        if in_columns:
            text = chance.choice(" +-×") + str(chance.randint(10, 9999))
            end = writer.write(text, x, y, math.inf, height)
            if chance.maybe(0.5):
                writer.pen.sweep([(x - height / 2, y + height / 4), (end, y + height / 5)], height)
        else:
            right = x + (box.right - x) * chance.uniform(0.4, 1)
            writer.line(x + chance.gauss(0, height / 2), y, right, height)
        y += height * chance.uniform(1.25, 2)


def heading(degrees: float) -> Array:
    return np.array((math.cos(math.radians(degrees)), -math.sin(math.radians(degrees))))


def stroke(writer: Writer, start: Array, end: Array) -> None:
    """A line as straight as a free hand makes it, which is never quite."""
    bend = writer.chance.log_uniform(0.025, 0.14) * writer.chance.choice((-1, 1))
    bow = (end - start)[::-1] * (bend, -bend) + (end - start) * writer.chance.gauss(0, 0.1)
    writer.pen.sweep(rounded([start, (start + end) / 2 + bow, end], 3), writer.em)


def tick(writer: Writer, word: Box) -> None:
    """From a pupil's small, sharp tick to a teacher's long one with a round bottom."""
    chance = writer.chance
    length, rise = writer.em * chance.log_uniform(0.9, 12), chance.uniform(25, 62)
    down = heading(chance.uniform(95, 145)) * length * chance.uniform(0.22, 0.7)
    bend = chance.uniform(4, 18) * chance.choice((-1, -1, 1))
    up, tail = heading(rise) * length * 0.55, heading(rise + bend) * length * 0.45
    belly = np.array((length * chance.choice((0, 1, 1)) * chance.uniform(0.02, 0.12), 0))
    hook = [down + chance.normal(2) * writer.em * 0.15] if chance.maybe(0.3) else []
    path = [*hook, down, down * 0.5 - belly * 0.6, -belly, belly, up, up + tail]
    foot = np.array((word.centre[0], word.bottom)) + chance.normal(2) * writer.em * 0.4
    writer.pen.sweep(rounded(np.array(path) + foot, 3), writer.em, quick=True)
    if chance.maybe(0.08):  # Half right.
        stroke(writer, foot + up + down * 0.4, foot + up - down * 0.4)


def cross(writer: Writer, word: Box) -> None:
    chance = writer.chance
    size = writer.em * chance.log_uniform(0.4, 2)
    for degrees in (50, 130):
        reach = heading(chance.gauss(degrees, 10)) * size
        centre = word.centre + chance.normal(2) * size * 0.15
        stroke(writer, centre + reach, centre - reach)


def loop(writer: Writer, centre: Array, rx: float, ry: float) -> None:
    """A ring. A careful one meets its own start, and only its uneven shape shows the hand."""
    chance, careful = writer.chance, writer.chance.maybe(0.5)
    turns = chance.uniform(0.98, 1.08) if careful else chance.uniform(0.85, 1.3)
    angles = np.linspace(0, math.tau * turns, 72) + chance.uniform(0, math.tau)
    radii = np.linspace(1, 1 + chance.gauss(0, 0.025 if careful else 0.13), len(angles))
    unevenness = chance.uniform(0.04, 0.11) if careful else chance.uniform(0.04, 0.2)
    for lobes in range(2, 7):
        depth = unevenness * chance.uniform(0.3, 1.5) / lobes**1.2
        radii += np.sin(angles * lobes + chance.uniform(0, math.tau)) * depth
    path = np.stack([np.cos(angles) * rx, np.sin(angles) * ry], 1) * radii[:, None]
    path = path @ (np.eye(2) + chance.normal(2, 2) * (0.04 if careful else 0.1))
    writer.pen.sweep(path + centre + chance.normal(2) * writer.em * 0.12, writer.em, quick=careful)


def ring(writer: Writer, word: Box) -> None:
    chance, em = writer.chance, writer.em
    room = chance.log_uniform(0.1, 0.9)
    ry = em * (0.5 + room * chance.uniform(0.5, 1.1))
    loop(writer, np.array(word.centre), max(ry * 0.8, word.width / 2 + em * room), ry)


def underline(writer: Writer, word: Box) -> None:
    chance, em = writer.chance, writer.em
    xs = np.arange(0, word.width + em * chance.uniform(0.5, 6), 2)
    ys = xs * chance.gauss(0, 0.03) + np.sin(xs / xs[-1] * 4) * em * chance.uniform(0.04, 0.12)
    if chance.maybe(0.25):
        phase = xs / em * chance.uniform(6, 13) + np.sin(xs / em * 2)
        ys += np.sin(phase) * em * chance.uniform(0.06, 0.14)
    y = word.bottom + em * chance.choice((0.1, 0.15, 0.25, -0.45))
    writer.pen.sweep(np.stack([word.x + xs, y + ys], 1), em)


def strike(writer: Writer, word: Box) -> None:
    chance = writer.chance
    reach = heading(chance.uniform(-70, 70)) * writer.em * chance.uniform(0.6, 1.8)
    for repeat in range(chance.choice((1, 1, 1, 2))):
        centre = np.array(word.centre) + repeat * writer.em * 0.2
        stroke(writer, centre - reach, centre + reach)


def divide(writer: Writer, word: Box) -> None:
    """An upright stroke, whole or in dashes, that parts syllables, phrases or digits."""
    chance = writer.chance
    reach = heading(chance.gauss(90, 12)) * writer.em * chance.uniform(0.55, 1.25)
    centre = np.array((word.x + word.width * chance.random(), word.centre[1]))
    dashes = chance.choice((1, 1, 2, 3, 4, 5))
    for start in np.linspace(1, -1, dashes, endpoint=False):
        top = centre + reach * start + chance.normal(2) * writer.em * 0.04
        dash = reach * (2 if dashes == 1 else chance.uniform(0.6, 1.6) / dashes)
        stroke(writer, top, top - dash + chance.normal(2) * writer.em * 0.04)


def scribble(writer: Writer, word: Box) -> None:
    chance, em = writer.chance, writer.em
    turns = chance.randint(5, 22)
    zigzag = np.stack([np.linspace(-1, 1, turns), (np.arange(turns) % 2 - 0.5) * 1.2], 1)
    zigzag = (zigzag + chance.normal(turns, 2) * 0.2) * em * chance.uniform(0.5, 1.2)
    writer.pen.sweep(rounded(zigzag + word.centre + (0, em * chance.uniform(0, 2))), em)


def link(writer: Writer, word: Box) -> None:
    """A line or an arrow that leads somewhere else."""
    chance, em = writer.chance, writer.em
    reach = chance.normal(2) * em * 3
    bend = reach / 2 + chance.normal(2) * em * 0.7
    writer.pen.sweep(rounded(np.array([(0, 0), bend, reach]) + word.centre, 3), em)
    if chance.maybe(0.35):
        back = (bend - reach) / (np.hypot(*(bend - reach)) + 1e-6) * em * 0.4
        across = back[::-1] * (0.6, -0.6)
        writer.pen.sweep(np.array([back + across, (0, 0), back - across]) + reach + word.centre, em)


def sign(writer: Writer, word: Box) -> None:
    """A lone letter, bracket or shape."""
    chance = writer.chance
    x, y = (word.x, word.bottom) + chance.normal(2) * writer.em * 0.7
    writer.write(chance.choice("ABCD()()△○☆?√×123"), x, y, math.inf, writer.height)


def note(writer: Writer, word: Box) -> None:
    chance, (x, y) = writer.chance, word.centre
    baseline, right = y + writer.em * chance.uniform(-1, 1.5), x + writer.em * chance.uniform(1, 6)
    writer.line(x, baseline, right, writer.height * chance.uniform(0.55, 1))


MARKS: dict[Callable[[Writer, Box], None], float] = {
    tick: 4,
    cross: 1.2,
    ring: 3.5,
    underline: 2,
    strike: 1.3,
    divide: 2.4,
    scribble: 0.6,
    link: 1.2,
    sign: 1.5,
    note: 2,
}


def mark_up(sheet: Sheet, chance: Chance) -> list[Pen]:
    """Has a pupil fill in the sheet and a teacher mark it, and returns their pens."""
    first = chance.among({"black": 6.0, "pencil": 2.2, "blue": 2.4, "red": 0.6})
    second = chance.among({"red": 6.0, "black": 2, "blue": 1, "pencil": 1})
    pupil, teacher = (Writer(chance, Pen(chance, sheet.em, k), sheet.em) for k in (first, second))
    diligence = chance.uniform(0.5, 1)
    for blank in sheet.blanks:
        if chance.maybe(diligence):
            answer(pupil if chance.maybe(0.9) else teacher, blank)
    for square in sheet.squares:
        if chance.maybe(diligence):
            character(pupil, square)
    for space in sheet.spaces:
        if chance.maybe(diligence):
            working(pupil if chance.maybe(0.85) else teacher, space)
    choose = chance.among({ring: 8.0, tick: 2, strike: 0.7, cross: 0.5, underline: 0.7})
    for mark, places, odds in ((choose, sheet.options, 0.5), (divide, sheet.numbers * 2, 0.35)):
        for place in places:
            if chance.maybe(diligence * odds):
                mark(pupil if chance.maybe(0.75) else teacher, place)
    targets = sheet.words + [blank for blank in sheet.blanks if blank.width < 5 * sheet.em] * 3
    targets += [Box(*space.centre, sheet.em, sheet.em) for space in sheet.spaces] * 3
    for writer in (pupil, teacher):
        if targets and chance.maybe(0.7):
            habit, habitual = (tick, 0.5) if writer is teacher else (chance.among(MARKS), 0.35)
            count = chance.randint(1, round(SIDE / sheet.em / 3) + 1)
            for word in chance.sample(targets, min(count, len(targets))):
                (habit if chance.maybe(habitual) else chance.among(MARKS))(writer, word)
    return [pupil.pen, teacher.pen]
