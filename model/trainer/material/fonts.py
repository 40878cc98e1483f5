"""The typefaces of print."""

from dataclasses import dataclass
from functools import cache, lru_cache
from pathlib import Path

import cv2
import numpy as np
from fontTools.ttLib import TTFont
from PIL import Image, ImageDraw, ImageFont

from trainer.common.arrays import Array, resized
from trainer.common.chance import Chance
from trainer.common.paths import FONTS

FALLBACKS = ("world/gbsn00lp.ttf", "maths/KaTeX_Main-Regular.ttf", "maths/KaTeX_AMS-Regular.ttf")
# File patterns, each with how often it is chosen.
LATIN = {
    "serif/tinos-latin-400-normal*": 4.0,
    "maths/KaTeX_Main-Regular*": 1,
    "world/g*00mp*": 1,
    "serif/*-latin-400-normal*": 3,
    "sans/arimo-latin-400-normal*": 1.5,
    "sans/*-latin-400-normal*": 4,
    "s*/*-latin-*": 4,
    "sans/comic*-latin-*normal*": 0.7,
}
ITALIC = {"maths/KaTeX_Math-Italic*": 2.0, "serif/*-latin-400-italic*": 2, "serif/tinos-l*ic.*": 2}
CHINESE = {
    "world/gbsn*": 4.0,
    "world/gkai*": 3,
    "world/noto-serif-sc-chinese*": 3,
    "world/noto-sans-sc-chinese*": 2,
    "world/lxgw*": 0.7,
    "world/zcool*chinese*": 0.2,
}
TYPEWRITERS = {"serif/courier*": 1.0, "sans/cousine-latin*": 1, "sans/*mono-latin*": 1}
PINYIN = {"world/g*00mp*": 2.0, "world/lxgw*": 1, "world/noto-sans-sc-chinese*": 2}
ICONS = {"world/noto-emoji*": 4.0, "world/material*": 1}
# For other scripts: a file pattern, and the first and last letter to draw from.
SCRIPTS = (
    ("s*/*-cyrillic-*", "а", "я"),
    ("s*/*-greek-*", "α", "ω"),
    ("world/*-japanese-*", "ぁ", "ヶ"),
    ("world/noto-s*-chinese-*", "ぁ", "ヶ"),
    ("world/*-japanese-*", "ぁ", "ん"),
    ("world/*-japanese-*", "ァ", "ー"),
    ("world/noto-s*-chinese-*", "ァ", "ー"),
    ("world/lxgw*", "ぁ", "ヶ"),
    ("world/*-korean-*", "가", "힣"),
    ("world/*-arabic-[47]*", "ا", "ي"),
    ("world/*-devanagari-[347]*", "अ", "ौ"),
    ("world/*-thai-[347]*", "ก", "ู"),
    ("world/*-hebrew-[347]*", "א", "ת"),
)
SYMBOLS = (
    ("world/noto-sans-math-*", "←", "⇔"),
    ("world/noto-sans-math-*", "∀", "⊥"),
    ("world/noto-sans-math-*", "\U0001d434", "\U0001d467"),  # Italic letters.
    ("world/noto-sans-symbols-2-symbols*", "■", "◯"),
    ("world/noto-sans-symbols-2-symbols*", "✁", "❧"),
    ("world/g*00mp*", "①", "⒛"),
    ("maths/KaTeX_Math-Italic*", "α", "ω"),
    ("maths/KaTeX_Caligraphic-Regular*", "A", "Z"),
)


@cache
def matching(pattern: str) -> list[Path]:
    return sorted(FONTS.glob(pattern))


@cache
def characters(path: Path) -> frozenset[str]:
    return frozenset(map(chr, TTFont(path, lazy=True).getBestCmap()))


@cache
def letters(path: Path, first: str, last: str) -> list[str]:
    return sorted(character for character in characters(path) if first <= character <= last)


@lru_cache(maxsize=64)
def sized(path: Path, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(path, size)


def choose(chance: Chance, patterns: dict[str, float]) -> Path:
    return chance.choice(matching(chance.among(patterns)))


@dataclass(frozen=True)
class Run:
    """A drawn piece of text. Its origin, on the baseline, is at `left` and `top` in the image."""

    image: Array
    left: float
    top: float
    advance: float


def render(text: str, path: Path, size: float, slant: float = 0, stretch: float = 1) -> Run:
    for candidate in (path, *(FONTS / name for name in FALLBACKS)):
        if set(text) - {" "} <= characters(candidate):
            path = candidate
            break
    font = sized(path, max(6, round(size)))
    advance = font.getlength(text)
    margin, top = round(size * 0.4), round(size * 1.2)
    width, height = round(advance) + 2 * margin + 1, round(size * 1.7)
    canvas = Image.new("L", (width, height))
    ImageDraw.Draw(canvas).text((margin, top), text, 255, font, anchor="ls")
    image: Array = np.asarray(canvas)
    if slant:
        shear = np.array([[1, -slant, slant * top], [0, 1, 0]])
        image = cv2.warpAffine(image, shear, (width, height))
    if stretch != 1:
        image = resized(image, width * stretch, height)
    return Run(image, margin * stretch, top, advance * stretch)
