"""Makes one synthetic page, with its labels, from a seed."""

import colorsys
from dataclasses import dataclass

import cv2
import numpy as np

from trainer.common.arrays import Array, blur
from trainer.common.chance import Chance
from trainer.common.contract import IDEAL_EM
from trainer.handwriting.marking import mark_up
from trainer.photos import camera
from trainer.printing.layout import worksheet
from trainer.printing.sheet import PAGE, SIDE, Plate

COVERED = 0.2  # A pixel is labelled as ink when this much of it is covered.
# The ranges of hue, saturation and value of each kind of ink.
INKS = {
    "black": ((0, 1), (0, 0.2), (0.02, 0.33)),
    "pencil": ((0, 1), (0, 0.06), (0.25, 0.62)),
    "blue": ((0.57, 0.72), (0.3, 0.9), (0.25, 0.8)),
    "red": ((-0.08, 0.03), (0.4, 0.9), (0.42, 0.95)),
    "colour": ((0, 1), (0.4, 1), (0.35, 0.85)),
    "faint": ((0, 1), (0, 0.4), (0.55, 0.85)),
    "tint": ((0, 1), (0, 0.3), (0.72, 0.98)),
}


@dataclass(frozen=True)
class Page:
    photo: Array
    hand: Array
    printed: Array
    em: float


def ink(chance: Chance, kind: str) -> Array:
    hue, saturation, value = (chance.uniform(*bounds) for bounds in INKS[kind])
    return np.array(colorsys.hsv_to_rgb(hue % 1, saturation, value), np.float32)


def lay(reflectance: Array, cover: Array, colour: Array) -> None:
    reflectance *= cv2.merge([1 - cover * (1 - channel) for channel in colour])


def lay_dye(reflectance: Array, cover: Array, colour: Array, chance: Chance) -> None:
    """A pen's dye shows a hue where it is thin, even if it is black where it is thick."""
    powers = np.exp(chance.normal(3) * 0.12 + np.array((0.25, -0.1, 0)) * chance.uniform(-0.5, 1.2))
    reflectance *= cv2.merge(
        [1 - cover ** float(power) * (1 - tone) for tone, power in zip(colour, powers, strict=True)]
    )


def blemish(reflectance: Array, hand: Array, printed: Array, chance: Chance) -> None:
    """Adds show-through, dust, a crease or the desk. The desk must stay, so it counts as print."""
    if chance.maybe(0.3):
        back = np.roll(1 - reflectance[:, ::-1], chance.randrange(PAGE), 0)
        back = blur(back, chance.uniform(0.7, 2))
        back *= np.clip(1 + chance.field(PAGE, chance.log_uniform(2, 60)) * 0.4, 0, 2)[..., None]
        reflectance *= 1 - back * chance.uniform(0.03, 0.2)
    if chance.maybe(0.15):
        dust = np.zeros((PAGE, PAGE), np.float32)
        ys, xs = chance.arrays.integers(0, PAGE, (2, round(chance.log_uniform(3, 200))))
        dust[ys, xs] = chance.arrays.random(len(ys)) ** 2 * 2
        reflectance *= 1 - np.minimum(blur(dust, chance.uniform(0.5, 0.9)), 0.8)[..., None]
    if chance.maybe(0.15):
        axis = np.arange(PAGE, dtype=np.float32)
        across = axis[None] + axis[:, None] * chance.gauss(0, 0.05) + chance.field(PAGE, 150) * 2
        across = np.rot90(across, chance.randrange(4))
        if chance.maybe(0.5):
            crease = np.exp(-np.abs(across - chance.uniform(0, PAGE)) / chance.uniform(0.7, 5))
            reflectance *= 1 - crease[..., None] * chance.uniform(0.1, 0.5)
        else:
            desk = np.clip(chance.uniform(2, 25) - across, 0, 1)
            grain = chance.uniform(0.3, 0.9) + chance.field(PAGE, chance.uniform(2, 20)) * 0.06
            wood = 1 - grain[..., None] * (1 - ink(chance, "colour") * 0.5)
            reflectance += (wood - reflectance) * desk[..., None]
            hand &= desk < COVERED
            printed |= desk > COVERED


def make_page(seed: int) -> Page:
    chance = Chance(seed)
    em = chance.log_uniform(10, 64) if chance.maybe(0.14) else IDEAL_EM * 2 ** chance.gauss(0, 0.25)
    sheet = worksheet(chance, em * SIDE / PAGE)
    where = camera.warp(chance)
    reflectance = np.ones((PAGE, PAGE, 3), np.float32)
    hand, printed = np.zeros((2, PAGE, PAGE), bool)

    black = ink(chance, "black")
    colours = {
        Plate.BLACK: black if chance.maybe(0.85) else ink(chance, "pencil") * 0.8,
        Plate.COLOUR: ink(chance, chance.among({"colour": 4.0, "red": 2, "blue": 2, "black": 2})),
        Plate.SECOND_COLOUR: ink(chance, chance.choice(("colour", "red", "blue"))),
        Plate.FAINT: ink(chance, "faint"),
        Plate.TINT: ink(chance, "tint"),
    }
    for plate, colour in colours.items():
        image = sheet.plates[plate]
        if not image.any():
            continue
        if plate < Plate.FAINT and em > 14 and chance.maybe(0.45):
            image = camera.reweigh(image, chance)
        cover = camera.coverage(image, where)
        if plate != Plate.TINT:
            printed |= cover > COVERED
        if chance.maybe(0.4):
            cover *= 1 - np.abs(chance.field(PAGE, chance.log_uniform(1, 30))) * chance.uniform(
                0, 0.15
            )
        lay(reflectance, cover, colour)

    for pen in mark_up(sheet, chance) if chance.maybe(0.87) else []:
        image = pen.plate()
        if pen.width > 2.5 and chance.maybe(0.15 if pen.ball else 0.4):
            image = camera.reweigh(image, chance)
        cover = camera.coverage(image, where)
        hand |= cover > COVERED * 0.8
        grain = chance.uniform(0, 0.4 if pen.kind == "pencil" or chance.maybe(0.2) else 0.12)
        cover *= np.clip(1 - np.abs(chance.field(PAGE, chance.uniform(1, 4))) * grain, 0.3, 1)
        as_print = pen.kind == "black" and chance.maybe(0.4)
        colour = black if as_print else ink(chance, pen.kind)
        if chance.maybe(0.4):
            lay_dye(reflectance, cover, colour, chance)
        else:
            lay(reflectance, cover, colour)

    blemish(reflectance, hand, printed, chance)
    return Page(camera.photograph(reflectance, chance, em), hand, printed, em)
