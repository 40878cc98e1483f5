"""What pupils and teachers put on a worksheet: answers, working, ticks, rings and scribbles."""

import math

import numpy as np

from trainer import words
from trainer.arrays import arc, rounded
from trainer.chance import Chance
from trainer.pen import Pen
from trainer.sheet import SIDE, Box, Sheet
from trainer.writer import Writer


def answer(writer: Writer, box: Box) -> None:
    chance, em = writer.chance, writer.em
    height = min(writer.height * chance.uniform(0.9, 1.1), box.height * 1.05)
    y = min(box.bottom, box.centre[1] + height * 0.75) - em * chance.uniform(-0.08, 0.25)
    if box.width > 3.5 * em and chance.maybe(0.8):
        x = box.x + chance.uniform(0, min(3 * em, box.width * 0.3))
        writer.line(x, y, x + (box.right - x) * chance.uniform(0.4, 1.05), height)
        return
    count = max(1, min(3, int(box.width / height / 0.8)))
    kind = chance.among({"number": 5.0, "choice": 2.5, "sign": 1.5, "hanzi": 3, "fraction": 0.4})
    if box.height > 1.45 * em and box.width == box.height and chance.maybe(0.7):
        kind, height, y = "hanzi", box.height * chance.uniform(0.5, 0.7), box.bottom - em * 0.4
    text = {
        "choice": chance.choice("AABBCCDDEFTabcd"),
        "sign": chance.choice("√×<>=+-√×"),
        "hanzi": words.hanzi(chance, max(1, count - 1)),
    }.get(kind, words.number(chance)[: count + 1])
    x = box.centre[0] - len(text) * height * (0.52 if kind == "hanzi" else 0.35)
    x += chance.gauss(0, 0.12) * em
    if kind == "fraction":
        writer.fraction(x, y, height)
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


def mark(writer: Writer, word: Box) -> None:
    """Puts one mark on or beside a printed word."""
    chance, em, pen = writer.chance, writer.em, writer.pen
    x, y = np.array(word.centre) + chance.normal(2) * em * 0.12
    kinds = {"tick": 4.0, "cross": 1.5, "ring": 3, "underline": 2, "wave": 0.6, "strike": 1.5}
    match chance.among(kinds | {"scribble": 0.8, "link": 1.2, "note": 2.5}):
        case "tick":
            shape = np.array([(-0.3, -0.3), (-0.05, 0.05), (0.1, 0.05), (0.5, -0.4), (1, -0.9)])
            shape = (shape + chance.normal(5, 2) * 0.06) * em * chance.log_uniform(0.9, 6)
            pen.sweep(rounded(shape + (x, y + em / 2), chance.choice((0, 2, 2))), em)
        case "cross":
            size = em * chance.log_uniform(0.4, 1.5)
            for lean in (-1, 1):
                ends = np.array([(-lean, -1), (0, 0), (lean, 1)]) + chance.normal(3, 2) * 0.17
                pen.sweep(rounded(ends * size + (x, y)), em)
        case "ring":
            start = chance.uniform(0, math.tau)
            rx, ry = word.width / 2 + em * chance.uniform(0.15, 0.5), em * chance.uniform(0.55, 1)
            ring = arc(0, 0, rx, ry, start, start + math.tau * chance.uniform(0.92, 1.25))
            ring *= np.linspace(1, chance.choice((0.8, 0.88, 1.12, 1.25)), len(ring))[:, None]
            pen.sweep(ring @ (np.eye(2) + chance.normal(2, 2) * 0.1) + (x, y), em)
        case "underline" | "wave" as kind:
            xs = np.arange(0, word.width + em * chance.uniform(0.5, 5), 2)
            ys = xs * chance.gauss(0, 0.03) + np.sin(xs / em * 9) * em * 0.1 * (kind == "wave")
            pen.sweep(np.stack([word.x + xs, word.bottom + em * 0.15 + ys], 1), em)
        case "strike":
            reach = np.array((chance.uniform(0.4, 1.8), chance.uniform(-1, 1))) * em
            pen.sweep(rounded([(x, y) - reach, (x, y) + chance.normal(2) * 3, (x, y) + reach]), em)
        case "scribble":
            turns = chance.randint(5, 14)
            zigzag = np.stack([np.linspace(-1, 1, turns), (np.arange(turns) % 2 - 0.5) * 1.2], 1)
            zigzag = (zigzag + chance.normal(turns, 2) * 0.2) * em
            pen.sweep(rounded(zigzag + (x, y + em * chance.uniform(0, 2))), em)
        case "link":
            reach = chance.normal(2) * em * 3
            bend = reach / 2 + chance.normal(2) * em * 0.6
            pen.sweep(rounded(np.array([(0, 0), bend, reach]) + (x, y), 3), em)
        case _:
            baseline = y + em * chance.uniform(-1, 1.5)
            right = x + em * chance.uniform(1, 6)
            writer.line(x, baseline, right, writer.height * chance.uniform(0.6, 1))


def mark_up(sheet: Sheet, chance: Chance) -> list[Pen]:
    """Has a pupil fill in the sheet and a teacher mark it, and returns their pens."""
    first = chance.among({"black": 6.0, "pencil": 2.2, "blue": 1.6, "red": 0.3})
    second = chance.among({"red": 6.0, "black": 2, "blue": 1, "pencil": 1})
    pupil, teacher = (Writer(chance, Pen(chance, sheet.em, k), sheet.em) for k in (first, second))
    diligence = chance.uniform(0.5, 1)
    for blank in sheet.blanks:
        if chance.maybe(diligence):
            answer(pupil if chance.maybe(0.9) else teacher, blank)
    for space in sheet.spaces:
        if chance.maybe(diligence):
            working(pupil if chance.maybe(0.85) else teacher, space)
    targets = sheet.words + [blank for blank in sheet.blanks if blank.width < 5 * sheet.em] * 3
    for writer in (pupil, teacher):
        if targets and chance.maybe(0.65):
            for word in chance.choices(
                targets, k=chance.randint(1, round(SIDE / sheet.em / 3) + 1)
            ):
                mark(writer, word)
    return [pupil.pen, teacher.pen]
