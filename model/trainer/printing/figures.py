"""Printed figures. Each draws itself inside a box."""

import math
from collections.abc import Callable

import cv2
import numpy as np

from trainer.common.arrays import Array, arc, resample, rounded
from trainer.material import fonts, words
from trainer.printing.drafting import any_plate, arrow, arrowhead, bezier, caption, scatter, shade
from trainer.printing.sheet import Box, Plate
from trainer.printing.typesetter import Typesetter


def swatch(setter: Typesetter, box: Box) -> None:
    """A large shaded area."""
    outline = setter.chance.choice((box.outline, arc(*box.centre, box.width / 2, box.height / 2)))
    setter.sheet.line(outline, setter.plate)
    shade(setter, outline)


def drawing(setter: Typesetter, box: Box) -> None:
    """The parts that any drawing program offers, joined at random, in mixed weights and inks."""
    chance, sheet, size = setter.chance, setter.sheet, setter.size
    anchors = scatter(setter, box, 5)
    for _ in range(chance.randint(3, 7)):
        a, b, c = (anchors[i] for i in chance.sample(range(5), 3))
        plate = any_plate(setter, 0.25)
        weight = chance.choice((0.6, 1, 1, 1, 1.5, 2.5, 3.5))
        dash = size * chance.uniform(0.08, 0.4) * chance.maybe(0.2)
        match chance.among({"line": 4.0, "arcs": 3, "curve": 1, "outline": 1.5}):
            case "line":
                paths = [resample([a, b], 4)]
            case "arcs":
                radius, start = size * chance.log_uniform(0.5, 3), chance.uniform(0, math.tau)
                end = start + min(math.tau, chance.uniform(0.7, 8))
                radii = radius + np.arange(chance.choice((1, 1, 1, 2, 3))) * size * 0.2
                paths = [arc(a[0], a[1], r, r, start, end) for r in radii]
            case "curve":
                paths = [bezier(a, c, c, b)]
            case _:
                frame = Box(a[0], a[1], *size * chance.arrays.uniform(1, 4, 2))
                paths = [rounded(resample(frame.outline, size / 2), chance.choice((0, 3)))]
        for path in paths:
            sheet.line(path, plate, weight, dash)
        middle, before = path[len(path) // 2], path[len(path) // 2 - 1]
        match chance.among({"plain": 3.0, "arrow": 2, "dot": 1.5, "equal": 1.2}):
            case "arrow":
                arrowhead(setter, path[-min(len(path), 4)], path[-1], plate)
            case "dot":
                sheet.fill(arc(path[0, 0], path[0, 1], size * 0.13, size * 0.13), plate)
            case "equal":
                along = (middle - before) / (np.hypot(*(middle - before)) + 1e-6) * size * 0.2
                across = along[::-1] * (1.4, -1.4)
                for index in range(chance.randint(1, 3)):
                    centre = middle + along * index
                    sheet.line([centre - across, centre + across], plate)
        if chance.maybe(0.5):
            caption(setter, *(path[-1] + chance.normal(2) * size * 0.6))


def geometry(setter: Typesetter, box: Box) -> None:
    chance, sheet, size = setter.chance, setter.sheet, setter.size
    count = chance.randint(3, 6)
    angles = (np.arange(count) + chance.normal(count) * 0.2) * math.tau / count + chance.random()
    outward = np.stack([np.cos(angles), np.sin(angles)], 1)
    radius = min(box.width, box.height) * 0.42
    corners = box.centre + outward * radius
    if chance.maybe(0.35):
        sheet.line(arc(*box.centre, radius, radius), setter.plate)
    elif chance.maybe(0.6):
        corners = box.centre + outward * (box.width * 0.45, box.height * 0.45)
        corners[1, 1] = corners[0, 1]
    sheet.line([*corners, corners[0]], setter.plate, chance.uniform(1, 1.6))
    for _ in range(chance.randint(0, 3)):
        a, b, c = (corners[i] for i in chance.sample(range(count), 3))
        foot = b + (c - b) * chance.choice((0, 0.5, chance.random()))
        sheet.line([a, foot], setter.plate, dash=size * 0.3 * chance.maybe(0.35))
        caption(setter, *(foot + chance.normal(2) * size * 0.5))
    for corner, direction, angle in zip(corners, outward, angles, strict=True):
        caption(setter, *(corner + direction * size * 0.7))
        if chance.maybe(0.2):
            x, y = corner
            sheet.line(arc(x, y, size * 0.7, size * 0.7, angle + 2.5, angle + 3.8), setter.plate)
    if chance.maybe(0.25):
        shade(setter, corners[:3])


def solid(setter: Typesetter, box: Box) -> None:
    sheet, plate, dash = setter.sheet, setter.plate, setter.size * 0.25
    face = Box(box.x, box.y + box.height * 0.25, box.width * 0.65, box.height * 0.6)
    if setter.chance.maybe(0.5):
        front, back = face.outline, face.outline + (box.width * 0.2, -box.height * 0.2)
        sheet.line(front, plate)
        sheet.line(back[:3], plate)
        sheet.line(back[2:], plate, dash=dash)
        for near, far in zip(front, back, strict=True):
            sheet.line([near, far], plate)
    else:
        x, rx = face.centre[0], face.width / 2
        top = rx * setter.chance.choice((0, 0.5, 1))
        sheet.line(arc(x, face.y, top, top / 3), plate)
        sheet.line(arc(x, face.bottom, rx, rx / 3, 0, math.pi), plate)
        sheet.line(arc(x, face.bottom, rx, rx / 3, math.pi), plate, dash=dash)
        for side in (-1, 1):
            sheet.line([(x + side * top, face.y), (x + side * rx, face.bottom)], plate)
    caption(setter, face.right + setter.size, face.centre[1])


def rays(setter: Typesetter, box: Box) -> None:
    """Long slanting lines and curves, which are easily taken for a teacher's tick, and springs."""
    chance, size = setter.chance, setter.size
    plate, weight = any_plate(setter, 0.3), chance.log_uniform(0.7, 2.2)
    for _ in range(chance.randint(1, 4)):
        angle, length = chance.uniform(-1.4, 1.1), box.height * chance.uniform(0.15, 0.7)
        along = np.array((math.cos(angle), math.sin(angle)))
        t: Array = np.linspace(-length, length, max(12, round(length / size * 10)))
        offset: Array = t * t / length * chance.choice((0, 0, chance.uniform(-0.6, 0.6)))
        if chance.maybe(0.2):
            along = np.array(chance.choice(((1, 0), (0, 1))))
            offset = (np.arange(len(t)) % 2 - 0.5) * size * 0.8 * (np.abs(t) < size)
        centre = box.centre + chance.normal(2) * size * chance.choice((1, 2.5))
        path = centre + np.outer(t, along) + np.outer(offset, along[::-1] * (1, -1))
        setter.sheet.line(path, plate, weight)
        if chance.maybe(0.5):
            caption(setter, *(path[-1] + along * size * 0.6))


def table(setter: Typesetter, box: Box) -> None:
    chance, sheet = setter.chance, setter.sheet
    width, height = setter.size * chance.uniform(1.6, 6.5), setter.size * chance.uniform(1.3, 2.4)
    printed = chance.uniform(0.3, 1)
    for row in range(max(1, int(box.height / height))):
        tinted = chance.maybe(0.15)
        for column in range(max(1, int(box.width / width))):
            cell = Box(box.x + column * width, box.y + row * height, width, height)
            sheet.line(cell.outline, setter.plate)
            if tinted:
                sheet.fill(cell.outline, Plate.TINT)
            setter.answer(cell, printed)


def writing_grid(setter: Typesetter, box: Box) -> None:
    """Groups of squares with dashed guides, for Chinese characters, under their pinyin."""
    chance, sheet, size = setter.chance, setter.sheet, setter.size
    side, dash = size * chance.uniform(1.4, 2.6), size * chance.uniform(0.06, 0.2)
    guide = chance.choice((Plate.FAINT, setter.plate, setter.plate))
    guides, printed = chance.among({0: 1.0, 1: 5, 2: 1.5}), chance.choice((0, 0, 0.1, 0.4))
    for y in np.arange(box.y + size * 1.3, box.bottom - side * 0.6, side + size * 1.8):
        for x in np.arange(box.x, box.right - side, side):
            if chance.maybe(0.2):
                continue
            cell = Box(float(x), float(y), side, side)
            setter.x, setter.y = cell.x + side * 0.1, cell.y - size * 0.4
            setter.syllable(min(1, side / size / 2.2))
            corners = cell.outline
            middles = (corners[:-1] + corners[1:]) / 2
            sheet.line(corners, setter.plate)
            for ends in (middles, corners)[:guides]:
                sheet.line(ends[[0, 2]], guide, 0.6, dash)
                sheet.line(ends[[1, 3]], guide, 0.6, dash)
            if chance.maybe(printed):
                scale = side / size * chance.uniform(0.6, 0.82)
                setter.x, setter.y = cell.centre + np.array((-0.5, 0.36)) * size * scale
                setter.put(words.hanzi(chance, 1), setter.chinese, scale)
            else:
                sheet.squares.append(cell)


def shapes(setter: Typesetter, box: Box) -> None:
    """A row of small, exact shapes to count or compare, or a figure made of blocks."""
    chance, sheet = setter.chance, setter.sheet
    side = setter.size * chance.uniform(0.8, 2.2)
    blocks, weight = chance.maybe(0.35), chance.uniform(1, 1.6)
    corners, pitch = chance.choice((3, 4, 5, 6, 10, 40, 40)), side * (1 if blocks else 1.35)
    angles = np.linspace(0, math.tau, corners + 1) + (math.pi / 4 if corners == 4 else 0)
    radii = np.where((np.arange(corners + 1) % 2 == 1) & (corners == 10), 0.22, 0.55) * side
    shape = np.stack([np.sin(angles), -np.cos(angles)], 1) * radii[:, None]
    for y in np.arange(box.y, box.bottom - side, pitch)[:3]:
        for x in np.arange(box.x, box.right - side, pitch)[:7]:
            cell = Box(float(x), float(y), side, side)
            if chance.maybe(0.7):
                outline = cell.outline if blocks else shape + cell.centre
                sheet.line(outline, setter.plate, weight)
                if chance.maybe(0.12):
                    sheet.fill(outline, chance.choice((setter.plate, Plate.TINT, Plate.FAINT)))


def dial(setter: Typesetter, box: Box) -> None:
    """A clock, a meter or a pie chart."""
    chance, sheet = setter.chance, setter.sheet
    radius, centre = min(box.width, box.height) * 0.48, np.array(box.centre)
    sheet.line(arc(*box.centre, radius, radius), setter.plate, chance.uniform(1, 2.5))
    numbered = chance.maybe(0.6)
    for hour in range(1, 13):
        outward = np.array((math.sin(hour * math.tau / 12), -math.cos(hour * math.tau / 12)))
        if numbered:
            sheet.line(centre + np.outer((0.92, 1), outward) * radius, setter.plate)
        if numbered and (hour % 3 == 0 or radius > setter.size * 3):
            x, y = centre + outward * radius * 0.72
            caption(setter, x, y, str(hour))
        if chance.maybe(0.22):
            arrow(setter, centre, centre + outward * radius * (0.55 if numbered else 1))


def number_line(setter: Typesetter, box: Box) -> None:
    """A scale with hops or a brace over it."""
    chance, sheet, size = setter.chance, setter.sheet, setter.size
    y, step = box.centre[1], size * chance.uniform(0.3, 0.9)
    arrow(setter, np.array((box.x, y)), np.array((box.right, y)))
    hops = chance.maybe(0.4)
    for index, x in enumerate(np.arange(box.x, box.right - size, step)):
        sheet.line([(x, y), (x, y - size * (0.2 if index % 5 else 0.4))], setter.plate)
        if index % 5 == 0:
            caption(setter, float(x), y + size * 0.8, str(index))
            if hops:
                hop = arc(float(x) + step * 2.5, y - size * 0.4, step * 2.5, size, math.pi)
                sheet.line(hop, setter.plate, dash=size * 0.2 * chance.maybe(0.3))
    if not hops:
        half = [(-1, 0), (-1, -0.4), (-0.8, -0.4), (-0.2, -0.4), (0, -0.4), (0, -0.8)]
        for side in (-1, 1):
            brace = np.array(half) * (side * box.width * 0.35, size) + (box.centre[0], y - size)
            sheet.line(rounded(brace), setter.plate)


def column_sum(setter: Typesetter, box: Box) -> None:
    setter.y = box.y
    for sign in ("", setter.chance.choice("+−×")):
        setter.x, setter.y = box.x, setter.y + setter.size * 1.2
        for character in (sign or " ", *str(setter.chance.randint(10, 999)).rjust(3)):
            start = setter.x
            setter.put(character)
            setter.x = start + setter.size * 0.9
    setter.rule(box.x, setter.x, -0.3)
    setter.answer(Box(box.x, setter.y + setter.size * 0.4, setter.x - box.x, setter.size * 1.3))


def clip_art(setter: Typesetter, box: Box) -> None:
    chance = setter.chance
    font = fonts.choose(chance, fonts.ICONS)
    icons = fonts.letters(font, "\u2600", "\U0001faff")
    size = min(box.height * 0.8, setter.size * chance.log_uniform(1.2, 7))
    for x in np.arange(box.x, box.right - size * 0.5, size * 1.3)[:6]:
        run = fonts.render(chance.choice(icons), font, size)
        image = run.image
        if size > 90 and chance.maybe(0.6):
            image = cv2.Canny(image, 80, 160) if chance.maybe(0.3) else image
            image = cv2.dilate(image, np.ones((2, 2), np.uint8))
        if chance.maybe(0.4):
            outlines, _ = cv2.findContours(image, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
            body = cv2.fillPoly(np.zeros_like(image), outlines, 255)
            plate = chance.choice((Plate.TINT, Plate.FAINT, Plate.COLOUR))
            setter.sheet.stamp(body, float(x) - run.left, box.y + size - run.top, plate)
        setter.sheet.stamp(image, float(x) - run.left, box.y + size - run.top, setter.plate)


def picture(setter: Typesetter, box: Box) -> None:
    """A photograph's tones, a map's outline, or a matrix code."""
    chance, side = setter.chance, round(min(box.width, box.height))
    kind = chance.among({"photograph": 3.0, "map": 1, "code": 0.7})
    if kind == "map":
        coast = resample(arc(*box.centre, box.width * 0.4, box.height * 0.4), side / 8)
        coast = resample(coast + chance.normal(len(coast), 2) * side / 20, 5)
        coast += chance.normal(len(coast), 2) * 1.5
        setter.sheet.line([*coast, coast[0]], setter.plate)
        shade(setter, coast)
        caption(setter, *box.centre)
    elif kind == "code":
        cells = (chance.normal(25, 25) > 0).astype(np.uint8) * 255
        code = cv2.resize(cells, (side, side), interpolation=cv2.INTER_NEAREST)
        setter.sheet.stamp(code, box.x, box.y, Plate.BLACK)
    else:
        for plate in (Plate.BLACK, Plate.COLOUR):
            tones = sum(chance.field(side, side / n) * chance.random() / n**0.4 for n in (3, 9, 40))
            tones = tones + np.sign(chance.field(side, side / 5)) * 0.3
            setter.sheet.stamp(
                np.clip(130 + 80 * tones, 0, 255).astype(np.uint8), box.x, box.y, plate
            )


FIGURES: dict[Callable[[Typesetter, Box], None], float] = {
    geometry: 4,
    solid: 1,
    rays: 3.5,
    table: 4.5,
    writing_grid: 1,
    shapes: 2,
    swatch: 0.7,
    drawing: 4,
    dial: 0.8,
    number_line: 1,
    column_sum: 0.8,
    clip_art: 3,
    picture: 1.2,
}
