"""Handwritten glyphs as pen strokes: from fonts' skeletons, stroke fonts and stroke medians."""

import json
import pickle
import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from xml.etree import ElementTree

import numpy as np
from PIL import Image, ImageDraw, ImageFont
from skimage.morphology import skeletonize

from trainer.common.arrays import Array, resample, rounded
from trainer.common.paths import FONTS, GLYPHS, PACKAGES
from trainer.material import school_hand, words
from trainer.material.fonts import characters

STROKE_FONTS = ("EMSTech", "EMSFelix", "EMSElfin", "EMSAllure", "HersheySans1", "HersheyScript1")
CHINESE_HANDS = ("long-cang-chinese", "zhi-mang-xing-chinese", "liu-jian-mao-cao-chinese")
NEIGHBOURS = ((1, 0), (0, 1), (-1, 0), (0, -1), (1, 1), (-1, 1), (1, -1), (-1, -1))


@dataclass(frozen=True)
class Glyph:
    """Points in units of a capital's height, from x = 0, with y down and the baseline at 0."""

    points: Array
    stroke: Array  # The stroke that each point belongs to.

    @staticmethod
    def of(strokes: list[Array]) -> "Glyph":
        paths = [resample(stroke, 0.06) for stroke in strokes]
        points = np.concatenate(paths)
        points[:, 0] -= points[:, 0].min()
        return Glyph(points, np.repeat(np.arange(len(paths)), [len(path) for path in paths]))


type Alphabet = dict[str, Glyph]


@dataclass(frozen=True)
class Alphabets:
    latin: list[Alphabet]
    brush: list[Alphabet]
    medians: Alphabet
    school: dict[str, list[Glyph]]


def trace(skeleton: Array) -> Iterator[Array]:
    """Walks a one-pixel skeleton into paths, starting at loose ends and going straight on."""
    everything = {(int(x), int(y)) for y, x in np.argwhere(skeleton)}
    left = set(everything)

    def around(pixel: tuple[int, int], among: set[tuple[int, int]]) -> list[tuple[int, int]]:
        return [near for dx, dy in NEIGHBOURS if (near := (pixel[0] + dx, pixel[1] + dy)) in among]

    for start in sorted(everything, key=lambda pixel: (len(around(pixel, everything)) > 1, pixel)):
        if start not in left:
            continue
        left.remove(start)
        path = [*around(start, everything - left)[:1], start]
        while onward := around(path[-1], left):
            behind = path[max(0, len(path) - 5)]
            path.append(
                max(onward, key=lambda p: (p[0] - behind[0]) ** 2 + (p[1] - behind[1]) ** 2)
            )
            left.remove(path[-1])
        path += [near for near in around(path[-1], everything) if near not in path[-4:]][:1]
        if len(path) > 4 or len(around(start, everything)) < 2:
            yield rounded(resample(path, 3.5), 1)


def from_outlines(path: Path, wanted: str) -> Alphabet:
    font = ImageFont.truetype(path, 72)
    height = -font.getbbox("H" if "H" in wanted else "我", anchor="ls")[1]
    alphabet = {}
    for character in sorted(set(wanted) & characters(path)):
        image = Image.new("L", (144, 144))
        ImageDraw.Draw(image).text((24, 100), character, 255, font, anchor="ls")
        skeleton = skeletonize(np.asarray(image) > 90)  # type: ignore[no-untyped-call]
        if strokes := [(stroke - (0, 100)) / height for stroke in trace(skeleton)]:
            alphabet[character] = Glyph.of(strokes)
    return alphabet


def from_stroke_font(name: str) -> Alphabet:
    alphabet = {}
    font = ElementTree.parse(PACKAGES / f"hersheytext/svg_fonts/{name}.svg")
    for glyph in font.iterfind(".//{*}glyph[@d]"):
        moves = re.sub("[LC,]", " ", glyph.attrib["d"]).split("M")[1:]
        strokes = [np.array(move.split(), float).reshape(-1, 2) / (660, -660) for move in moves]
        if strokes:
            alphabet[glyph.attrib["unicode"]] = Glyph.of(strokes)
    return alphabet


def from_medians(character: str) -> Glyph:
    medians = json.loads((PACKAGES / f"hanzi-writer-data/{character}.json").read_text())["medians"]
    return Glyph.of([np.array(median) / (850, -850) for median in medians])


@cache
def alphabets() -> Alphabets:
    loaded: Alphabets = pickle.loads(GLYPHS.read_bytes())
    return loaded


def build() -> None:
    hands = sorted((FONTS / "hand").glob("*.ttf"))
    latin = [path for path in hands if "-latin-400" in path.name]
    brush = [path for path in hands if path.name.startswith(CHINESE_HANDS)]
    built = Alphabets(
        latin=[from_outlines(path, words.LATIN) for path in latin]
        + [from_stroke_font(name) for name in STROKE_FONTS],
        brush=[from_outlines(path, words.COMMON_HANZI) for path in brush],
        medians={hanzi: from_medians(hanzi) for hanzi in words.COMMON_HANZI + words.HANZI},
        school={
            character: [Glyph.of(strokes) for strokes in forms]
            for character, forms in school_hand.forms().items()
        },
    )
    GLYPHS.write_bytes(pickle.dumps(built))
