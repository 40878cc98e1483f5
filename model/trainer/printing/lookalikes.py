"""Print that is shaped like a pupil's marks, set beside places for the marks themselves.

A lone ring or letter is the hardest thing to judge, and an ordinary page has one or two. These rows
and figures have many, so that the network must go by the stroke and not by the shape or the place.
"""

from collections.abc import Callable

import numpy as np

from trainer.common.arrays import Array, arc
from trainer.printing.drafting import any_plate, arrowhead, caption, shade
from trainer.printing.sheet import Box
from trainer.printing.typesetter import Typesetter


def printed_ring(setter: Typesetter, box: Box) -> None:
    """An exact circle or ellipse round a box, as in a worked example."""
    chance, size = setter.chance, setter.size
    ry = size * chance.uniform(0.55, 1)
    rx = max(ry, box.width / 2 + size * chance.uniform(0.1, 0.5))
    plate = any_plate(setter, 0.2)
    setter.sheet.line(arc(*box.centre, rx, ry), plate, chance.log_uniform(0.7, 2.2))


def ringed(setter: Typesetter, right: float) -> None:
    """Short words and numbers to choose from. The printer has ringed some, and a pupil may."""
    chance = setter.chance
    part = chance.choice((setter.entry, setter.entry, setter.term, setter.word))
    share = chance.choice((0.15, 0.4, 1))
    while (start := setter.x) < right:
        part()
        if chance.maybe(share):
            printed_ring(setter, setter.since(start))
        else:
            setter.sheet.options.append(setter.since(start))
        setter.skip(1.2, 3)


def quiz(setter: Typesetter, right: float) -> None:
    """Places for one mark each, with little or nothing between them."""
    chance = setter.chance
    kind = chance.among({"brackets": 6.0, "ring": 1.5, "box": 1, "bare": 1})
    stem = chance.choice((None, None, setter.label, setter.word, setter.term))
    while setter.x < right:
        if stem:
            stem()
        setter.blank(kind, 2.8)
        setter.skip(0.2, 2.5)


def tree(setter: Typesetter, box: Box) -> None:
    """Round nodes joined by lines, as in factor trees, number bonds and mind maps."""
    chance, sheet, size = setter.chance, setter.sheet, setter.size
    ry = size * chance.uniform(0.6, 1.3)
    radii = np.array((ry * chance.choice((1, 1, chance.uniform(1.2, 2.4))), ry))
    weight, printed = chance.log_uniform(0.7, 2.2), chance.choice((0.4, 1, 1))
    pointed, drop = chance.maybe(0.3), ry * chance.uniform(2.6, 4)

    def branch(centre: Array, spread: float) -> None:
        sheet.line(arc(*centre, *radii), setter.plate, weight)
        setter.answer(Box.about(centre, *(radii * 0.8)), printed)
        if centre[1] + drop > box.bottom or spread < radii[0]:
            return
        for side in chance.sample((-1, 1), chance.choice((1, 2, 2))):
            step = np.array((side * spread, drop))
            rim = step / np.hypot(*(step / radii))
            sheet.line([centre + rim, centre + step - rim], setter.plate, weight)
            if pointed:
                arrowhead(setter, centre + rim, centre + step - rim, setter.plate)
            branch(centre + step, spread * 0.6)

    branch(np.array((box.centre[0], box.y + ry)), box.width * 0.28)


def sets(setter: Typesetter, box: Box) -> None:
    """Overlapping circles or tilted ellipses, as in Venn diagrams and orbits."""
    chance, size = setter.chance, setter.size
    weight, squash = chance.log_uniform(0.7, 2.2), chance.choice((1, chance.uniform(0.35, 0.9)))
    for _ in range(chance.randint(1, 3)):
        radius = min(box.width, box.height) * chance.uniform(0.15, 0.45)
        turn = chance.choice((0, 0, chance.uniform(0, np.pi)))
        axes = np.array([[np.cos(turn), np.sin(turn)], [-np.sin(turn), np.cos(turn)]])
        centre = box.centre + chance.normal(2) * (box.width / 6, box.height / 12)
        outline = arc(0, 0, radius, radius * squash) @ axes + centre
        setter.sheet.line(outline, any_plate(setter, 0.25), weight)
        if chance.maybe(0.12):
            shade(setter, outline)
        caption(setter, *(chance.choice(outline) + chance.normal(2) * size * 0.6))
        setter.answer(Box.about(centre, size * 0.7, size * 0.7), 0.4)


LOOKALIKES: dict[Callable[[Typesetter, Box], None], float] = {tree: 2.5, sets: 2}
