"""Printed graphs and charts. Their crosses and coloured curves are easily taken for marking."""

from collections.abc import Callable

import cv2
import numpy as np

from trainer.common.arrays import Array, arc, rounded
from trainer.printing.drafting import Strokes, any_plate, arrow, arrowhead, caption, scatter, shade
from trainer.printing.sheet import Box, Plate
from trainer.printing.typesetter import Typesetter

# Markers, a unit from their middle to their edge.
CROSS: Strokes = [[(-1, -1), (1, 1)], [(-1, 1), (1, -1)]]
PLUS: Strokes = [[(-1, 0), (1, 0)], [(0, -1), (0, 1)]]
ERROR_BAR: Strokes = [[(0, -1), (0, 1)], [(-0.7, -1), (0.7, -1)], [(-0.7, 1), (0.7, 1)]]
OUTLINES: list[Strokes] = [
    [arc(0, 0, 1, 1)],
    [Box(-1, -1, 2, 2).outline],
    [[(0, -1), (1, 1), (-1, 1), (0, -1)]],
]
MARKERS = (CROSS, CROSS, CROSS, PLUS, CROSS + PLUS, ERROR_BAR, *OUTLINES)


def graph(setter: Typesetter, box: Box) -> None:
    chance, sheet, size = setter.chance, setter.sheet, setter.size
    x0, y0 = box.x + box.width * chance.uniform(0, 0.5), box.y + box.height * chance.uniform(0.5, 1)
    arrow(setter, np.array((box.x, y0)), np.array((box.right, y0)))
    arrow(setter, np.array((x0, box.bottom)), np.array((x0, box.y)))
    caption(setter, x0 - size * 0.6, box.y)
    step, gridded = size * chance.uniform(1, 2.2), chance.maybe(0.3)
    for index, x in enumerate(np.arange(box.x, box.right - step, step)):
        sheet.line([(x, y0), (x, y0 - size * 0.25)], setter.plate)
        caption(setter, float(x), y0 + size * 0.7, str(index - 2))
        if gridded:
            y = min(box.bottom, box.y + index * step)
            sheet.line([(x, box.y), (x, box.bottom)], Plate.FAINT)
            sheet.line([(box.x, y), (box.right, y)], Plate.FAINT)
    t = np.linspace(-1, 1, 80)
    for _ in range(chance.randint(1, 3)):
        wave = np.sin(t * chance.uniform(2, 7) + chance.random())
        forms = (2 * t * t - 1, wave * 0.6, wave, t, t**3, 0.25 / (t + 1.13) - 1, np.abs(t) - 0.5)
        ys = box.centre[1] + chance.choice(forms) * box.height * chance.choice((-0.45, 0.45))
        curve = np.stack([box.centre[0] + t * box.width * chance.uniform(0.2, 0.45), ys], 1)
        plate = any_plate(setter, 0.55)
        sheet.line(curve[:: chance.choice((1, 1, 1, 13))], plate, chance.log_uniform(0.7, 2.4))
        x, y = curve[chance.randrange(80)]
        if chance.maybe(0.5):
            sheet.fill(arc(x, y, size * 0.12, size * 0.12), plate)


def chart(setter: Typesetter, box: Box) -> None:
    """Bars or marked points in a frame, with a small title."""
    chance, sheet, size = setter.chance, setter.sheet, setter.size
    count = chance.randint(3, 8)
    xs = np.linspace(box.x + size, box.right - size, count)
    points = np.stack([xs, scatter(setter, box, count)[:, 1]], 1)
    sheet.line(box.outline[chance.choice((0, 2)) :], setter.plate)
    plate, bars = chance.choice((setter.plate, Plate.COLOUR)), chance.maybe(0.4)
    if not bars or chance.maybe(0.3):
        sheet.line(rounded(points, chance.choice((0, 0, 4))), setter.plate)
    for x, y in points:
        if bars:
            bar = Box(x - size * 0.6, y, size * 1.2, box.bottom - y).outline
            sheet.line(bar, setter.plate)
            if chance.maybe(0.5):
                shade(setter, bar)
        else:
            marker = arc(x, y, size * 0.2, size * 0.2)
            chance.choice((sheet.fill, sheet.line))(marker, plate)
    setter.x, setter.y, setter.size = box.centre[0], box.bottom + size * 0.8, size * 0.6
    setter.word()
    setter.size = size


def frame(setter: Typesetter, box: Box) -> None:
    """Numbered axes, or a whole border."""
    sheet, size = setter.sheet, setter.size
    sheet.line(box.outline[setter.chance.choice((0, 0, 2)) :], setter.plate)
    step, tick = size * setter.chance.uniform(1.5, 5), size * setter.chance.choice((-0.3, 0.3))
    for index, x in enumerate(np.arange(box.x, box.right, step)):
        sheet.line([(x, box.bottom), (x, box.bottom + tick)], setter.plate)
        caption(setter, float(x), box.bottom + size * 0.8, str(index * 5))
    for index, y in enumerate(np.arange(box.bottom, box.y, -step)):
        sheet.line([(box.x, y), (box.x + tick, y)], setter.plate)
        caption(setter, box.x - size * 1.3, float(y), f"{index / 2:g}")


def readings(setter: Typesetter, box: Box, count: int) -> Array:
    """Points across a box: a trend, a wave or a peak, with or without noise."""
    chance, t = setter.chance, np.linspace(-1, 1, count)
    wave = np.sin(t * chance.log_uniform(1, 14) + chance.uniform(0, 6))
    peak = 2 * np.exp(-(((t - chance.gauss(0, 0.3)) / chance.uniform(0.1, 0.5)) ** 2)) - 1
    walk = np.cumsum(chance.normal(count)) / count**0.5 / 2
    ys = chance.choice((t, wave, wave, wave * (1 - t) / 2, peak, walk)) * chance.uniform(0.5, 0.9)
    ys = np.clip(ys + chance.normal(count) * chance.choice((0, 0, 0, 0.03, 0.2)), -1, 1)
    points: Array = np.stack([t, ys * chance.choice((-1, 1))], 1) * (box.width, box.height) * 0.48
    return points + box.centre


def series(setter: Typesetter, box: Box) -> None:
    """Measurements, as markers, lines, steps or stems."""
    chance, sheet, size = setter.chance, setter.sheet, setter.size
    frame(setter, box)
    for _ in range(chance.choice((1, 1, 2, 3))):
        plate, weight = any_plate(setter, 0.55), chance.log_uniform(0.6, 2)
        join = chance.among({"none": 3.0, "line": 2.5, "curve": 4, "steps": 1, "stems": 0.6})
        pitch = 3 if join == "curve" else size * chance.log_uniform(0.25, 2)
        points = readings(setter, box, max(4, round(box.width / pitch)))
        if join == "steps":
            corners = np.stack([points[:, 0].repeat(2)[1:], points[:, 1].repeat(2)[:-1]], 1)
            sheet.line(corners, any_plate(setter, 0.3), weight)
        elif join == "stems":
            for x, y in points:
                sheet.line([(x, y), (x, box.bottom)], plate, weight)
        elif join != "none":
            sheet.line(points, plate, weight, size * 0.25 * chance.maybe(0.15))
        if join == "none" or chance.maybe(0.25 if join == "curve" else 0.65):
            points = points[:: chance.randint(3, 12) if join == "curve" else 1]
            marker, radius = chance.choice(MARKERS), size * chance.uniform(0.12, 0.3)
            for point in points:
                tall = chance.uniform(0.5, 3) if marker is ERROR_BAR else 1
                for stroke in marker:
                    sheet.line(np.array(stroke) * (radius, radius * tall) + point, plate, weight)


def contours(setter: Typesetter, box: Box) -> None:
    """Smooth, irregular loops, as on relief and weather maps and in drawings of cells."""
    chance, cells = setter.chance, 160
    across = np.linspace(-1, 1, cells)
    heights = (
        chance.field(cells, chance.uniform(25, 60)) - np.hypot(across, across[:, None]) ** 4 * 4
    )
    if chance.maybe(0.5):
        frame(setter, box)
    plate, weight = any_plate(setter, 0.4), chance.log_uniform(0.6, 1.6)
    for level in np.linspace(-1, 1.2, chance.randint(3, 7)):
        above = (heights > level).astype(np.uint8)
        for loop in cv2.findContours(above, cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)[0]:
            if len(loop) > 20:
                wrapped = np.concatenate([loop[-6:, 0], loop[:, 0], loop[:7, 0]]).astype("f4")
                path = cv2.GaussianBlur(wrapped, (1, 13), 0, sigmaY=3)[6:-6] / cells
                setter.sheet.line(path * (box.width, box.height) + (box.x, box.y), plate, weight)
        caption(setter, *scatter(setter, box, 1)[0])


def field(setter: Typesetter, box: Box) -> None:
    """A family of curves or of small arrows: a surface, field lines or a flow."""
    chance, count = setter.chance, setter.chance.randint(4, 14)
    plate, weight = any_plate(setter, 0.5), chance.log_uniform(0.6, 1.3)
    u, v = np.meshgrid(*[np.linspace(-1, 1, count * 6 + 1)] * 2)
    height = np.cos(np.hypot(u, v) * chance.uniform(1, 7)) * np.exp(-u * u - v * v) * 0.6
    grid = np.stack([u + v * 0.4, v * 0.6 - u * 0.2 - height], 2) * (box.width, box.height) * 0.36
    grid += box.centre
    kind = chance.choice(("mesh", "lines", "arrows"))
    for row in [*grid[::6], *(grid.swapaxes(0, 1)[::6] if kind == "mesh" else [])]:
        for path in np.split(row[1:], count) if kind == "arrows" else [row]:
            setter.sheet.line(path[:-1], plate, weight)
            if kind == "arrows":
                arrowhead(setter, path[-3], path[-2], plate)


PLOTS: dict[Callable[[Typesetter, Box], None], float] = {
    graph: 4,
    chart: 1.2,
    series: 6,
    contours: 1.3,
    field: 0.8,
}
