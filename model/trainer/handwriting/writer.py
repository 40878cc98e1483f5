"""One person's handwriting."""

import numpy as np

from trainer.common.chance import Chance
from trainer.handwriting.pen import Pen
from trainer.material import words
from trainer.material.glyphs import Glyph, alphabets


class Writer:
    def __init__(self, chance: Chance, pen: Pen, em: float) -> None:
        self.chance = chance
        self.pen = pen
        self.em = em
        self.height = em * chance.log_uniform(0.6, 1.7)
        pen.width = min(pen.width, max(1.3, self.height * 0.115))  # Small writing takes a fine nib.
        self.mess = chance.uniform(0.15, 1.45) * chance.choice((0.45, 1, 1))
        self.slant = chance.gauss(0.08, 0.14)
        self.climb = chance.gauss(0.05, 0.07)
        self.stretch = chance.uniform(0.75, 1.2)
        self.spacing = chance.uniform(0, 0.25)
        self.gap = chance.choice(("", "", " "))  # Round the signs of a sum.
        self.joining = chance.choice((0, 0, 0.15, 0.5))
        self.schooled = chance.choice((0, 0.4, 0.8, 1))
        self.latin = chance.choice(alphabets().latin)
        self.brush = chance.choice(alphabets().brush) if chance.maybe(0.3) else {}

    def glyph(self, character: str) -> Glyph | None:
        known = alphabets()
        if character in known.medians:
            return self.brush.get(character, known.medians[character])
        forms = known.school.get(character)
        if forms and (character not in self.latin or self.chance.maybe(self.schooled)):
            return self.chance.choice(forms)
        return self.latin.get(character)

    def letter(self, glyph: Glyph, x: float, y: float, height: float, chinese: bool) -> float:
        """Writes one glyph, never twice the same, and returns where it ends."""
        chance, mess = self.chance, self.mess
        stroke, points = glyph.stroke, glyph.points
        counts = np.bincount(stroke)
        centres = np.stack([np.bincount(stroke, axis) / counts for axis in points.T], 1)[stroke]
        jitter = chance.normal(len(counts), 2, 3)[stroke] * mess * (1 if chinese else 0.5)
        local = points - centres
        points = (
            points + (jitter[:, :, :2] * local[:, None]).sum(2) * 0.09 + jitter[:, :, 2] * 0.022
        )
        for rate, depth in ((3, 0.035), (8, 0.009)):
            waves = points @ chance.normal(2, 2) * rate + chance.normal(2) * 3
            points = points + np.sin(waves) * depth * mess
        shape = np.array([[self.stretch, -self.climb], [-self.slant * (0.5 if chinese else 1), 1]])
        points = points @ (shape + chance.normal(2, 2) * 0.055 * mess) * height
        points += (x - points[:, 0].min() * 0.7, y + chance.gauss(0, 0.045 * mess) * height)
        if chinese and self.joining:
            lifted = chance.arrays.random(len(counts)) > self.joining
            lifted[0] = True
            stroke = (np.cumsum(lifted) - 1)[stroke]
            inner = np.flatnonzero(stroke[:-2] == stroke[2:]) + 1
            points[inner] = (points[inner - 1] + 2 * points[inner] + points[inner + 1]) / 4
        self.pen.draw(points, stroke)
        return float(points[:, 0].max())

    def write(self, text: str, x: float, y: float, right: float, height: float) -> float:
        chance = self.chance
        slope = chance.gauss(0, 0.025 * self.mess)
        for character in text:
            glyph, chinese = self.glyph(character), character in alphabets().medians
            if glyph is None:
                x += height * chance.uniform(0.4, 0.9)
                continue
            size = height * chance.lognormvariate(0.15 if chinese else 0, 0.07 * self.mess)
            end = self.letter(glyph, x, y, size, chinese)
            gap = height * (self.spacing + chance.gauss(0.03, 0.05))
            if character.islower() and chance.maybe(self.joining * 1.5):
                link = [(-0.1, -0.1), (0.05, -0.12), (gap / height + 0.1, -0.4)]
                self.pen.draw(np.array(link) * height + (end, y), np.zeros(3, int))
            x, y = end + gap, y + slope * (end + gap - x)
            if x > right:
                break
        return x

    def fraction(self, x: float, y: float, height: float) -> float:
        above, below = (words.number(self.chance)[:2] for _ in range(2))
        end = max(
            self.write(above, x + height * 0.1, y - height * 0.6, np.inf, height * 0.75),
            self.write(below, x + height * 0.1, y + height * 0.5, np.inf, height * 0.75),
        )
        self.pen.sweep([(x, y - height * 0.4), (end, y - height * 0.45)], height)
        return end + height * 0.2

    def line(self, x: float, y: float, right: float, height: float) -> None:
        chance = self.chance
        kind = chance.among({"english": 3.0, "chinese": 3, "working": 4})
        while x < right - height * 0.5:
            if kind == "english":
                text = words.word(chance) + chance.choice((" ", " ", " ", "  ", ". ", ", "))
            elif kind == "chinese":
                text = words.hanzi(chance, chance.randint(1, 5))
                text += chance.choice(("", "", ",", ":", ".", words.number(chance)))
            else:
                if chance.maybe(0.2):
                    x = self.fraction(x, y, height)
                unit = f"({words.hanzi(chance, 1)})" if chance.maybe(0.2) else ""
                text = words.working(chance, self.gap) + unit + "  "
            x = self.write(text, x, y, right, height)
