"""Printed diagrams of things that are joined: flow charts, webs, circuits and molecules."""

import math
from collections.abc import Callable
from itertools import pairwise, product

import numpy as np

from trainer.common.arrays import arc, rounded
from trainer.material import words
from trainer.printing.drafting import Strokes, any_plate, arrow, arrowhead, bezier, caption, scatter
from trainer.printing.sheet import Box
from trainer.printing.typesetter import Typesetter

TURNS = np.linspace(0, 1, 80)
# The parts of a circuit, as strokes. Each joins (-1, 0) to (1, 0).
COMPONENTS: tuple[Strokes, ...] = (
    [arc(0, 0, 1, 1), [(-0.7, -0.7), (0.7, 0.7)], [(-0.7, 0.7), (0.7, -0.7)]],
    [Box(-1, -0.35, 2, 0.7).outline],
    [
        [(-1, 0), (-0.2, 0)],
        [(-0.2, -0.8), (-0.2, 0.8)],
        [(0.2, -0.4), (0.2, 0.4)],
        [(0.2, 0), (1, 0)],
    ],
    [[(-1, 0), (0.9, -0.8)], arc(-1, 0, 0.15, 0.15)],
    [np.stack([np.linspace(-1, 1, 8), [0, 0.5, -0.5, 0.5, -0.5, 0.5, -0.5, 0]], 1)],
    [
        np.stack(
            [TURNS * 1.4 - 0.7 - np.cos(TURNS * 7 * math.pi) * 0.3, np.sin(TURNS * 22) * 0.5], 1
        )
    ],
)


def flow_chart(setter: Typesetter, box: Box) -> None:
    """Labelled nodes and arrows, some left for the pupil to fill in."""
    chance, size = setter.chance, setter.size
    nodes = scatter(setter, box, chance.randint(2, 5))
    for start, end in pairwise(nodes):
        gap = (end - start) / np.hypot(*(end - start)) * size
        if chance.maybe(0.4):
            arrow(setter, start + gap, end - gap)
        elif chance.maybe(0.7):
            setter.sheet.line([start + gap, end - gap], setter.plate)
        else:
            elbow = [start + (size, 0), (end[0], start[1]), end - (0, size)]
            setter.sheet.line(rounded(elbow, chance.choice((0, 4))), setter.plate)
    for x, y in nodes:
        node = Box.about((x, y), size * 0.8, size * 0.8)
        ring = arc(x, y, size * chance.choice((0.8, 0.8, 1.5)), size * 0.8)
        setter.sheet.line(chance.choice((node.outline, ring)), setter.plate)
        setter.answer(node, 0.6)


def web(setter: Typesetter, box: Box) -> None:
    """Words joined by curved arrows, as in food webs, cycles and concept maps."""
    chance, sheet, size = setter.chance, setter.sheet, setter.size
    columns, rows = np.arange(box.x, box.right, size * 5), np.arange(box.y, box.bottom, size * 3.2)
    cells = np.array(list(product(columns, rows)))
    nodes = cells[chance.arrays.random(len(cells)) < 0.7] + size
    nodes += chance.normal(len(nodes), 2) * size * 0.5
    reaches = []
    for x, y in nodes:
        setter.x, setter.y = x - size, y + size * 0.35
        chance.choice((setter.word, setter.word, setter.entry))()
        reaches.append((setter.since(x - size), chance.maybe(0.5)))
    framed, bend = chance.maybe(0.8), chance.choice((0, 0.15, 0.15, 0.35))
    for word, is_round in reaches:
        radii = np.array((word.width / 2 + size * 0.5, size * 0.8))
        if framed:
            frame = Box.about(word.centre, *radii).outline
            sheet.line(arc(*word.centre, *radii) if is_round else frame, setter.plate)
        for other, _ in chance.sample(reaches, min(len(reaches), chance.randint(1, 2))):
            step = np.subtract(other.centre, word.centre)
            if (distance := np.hypot(*(step / radii))) < 2.5:
                continue
            start, end = word.centre + step / distance, other.centre - step / distance
            bows = np.outer(chance.normal(2) * bend + bend, step[::-1] * (1, -1))
            path = bezier(start, start + step / 4 + bows[0], end - step / 4 + bows[1], end)
            plate = any_plate(setter, 0.15)
            sheet.line(path, plate, dash=size * 0.3 * chance.maybe(0.1))
            if chance.maybe(0.8):
                arrowhead(setter, path[-4], path[-1], plate)


def circuit(setter: Typesetter, box: Box) -> None:
    chance, sheet, size = setter.chance, setter.sheet, setter.size
    wires = list(pairwise(box.outline))
    if chance.maybe(0.5):
        wires.append((np.array((box.x, box.centre[1])), np.array((box.right, box.centre[1]))))
    for start, end in wires:
        along = (end - start) / np.hypot(*(end - start)) * size * 0.7
        centre, across = start + (end - start) * chance.uniform(0.3, 0.7), along[::-1] * (1, -1)
        sheet.line([start, centre - along], setter.plate)
        sheet.line([centre + along, end], setter.plate)
        for stroke in chance.choice(COMPONENTS):
            sheet.line(np.array(stroke) @ (along, across) + centre, setter.plate)
        caption(setter, *(centre - across * 2.2))


def molecule(setter: Typesetter, box: Box) -> None:
    """A skeletal formula: rings and zigzag chains."""
    chance, sheet = setter.chance, setter.sheet
    bond, at = setter.size * chance.uniform(1, 1.8), np.array((box.x, box.centre[1]))
    angles = np.linspace(0, math.tau, 7) + math.pi / 6
    hexagon, rise = np.stack([np.cos(angles), np.sin(angles)], 1) * bond, 1
    while at[0] < box.right - bond:
        step = hexagon[0] * (1, rise)
        if chance.maybe(0.3):
            sheet.line(hexagon + at + step, setter.plate)
            inner = [arc(0, 0, bond * 0.6, bond * 0.6)], np.split(hexagon[:6] * 0.8, 3)
            for stroke in chance.choice(inner):
                sheet.line(stroke + at + step, setter.plate)
            at = at + step * 2
        else:
            for shift in np.arange(chance.choice((1, 1, 1, 2))) * bond * 0.2:
                sheet.line(np.array([at, at + step]) + (0, shift), setter.plate)
            at, rise = at + step, -rise
        if chance.maybe(0.25):
            sheet.line([at, at - (0, bond * rise * 0.7)], setter.plate)
            caption(setter, at[0], at[1] - bond * rise * 1.2, chance.choice(words.GROUPS))


DIAGRAMS: dict[Callable[[Typesetter, Box], None], float] = {
    flow_chart: 1.5,
    web: 3.5,
    circuit: 1.3,
    molecule: 0.8,
}
