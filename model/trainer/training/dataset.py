"""A rolling pool of pages in memory, and the batches of crops that are cut from it."""

import math
from collections import deque
from collections.abc import Generator
from concurrent.futures import ProcessPoolExecutor
from itertools import count
from multiprocessing import get_context

import cv2
import numpy as np

from trainer.common.arrays import Array
from trainer.common.chance import Chance
from trainer.common.contract import IDEAL_EM
from trainer.photos.pages import Page, make_page
from trainer.printing.sheet import PAGE
from trainer.training.background import darkness

# With smaller crops every pixel feels the padding, and the network misreads the inside of a tile.
CROP = 256
BATCH = 8
HAND, PRINT, BY_HAND, BY_PRINT = 1, 2, 4, 8  # Bits of a pixel's label. BY_ is on or touching.
VISIBLE = 0.06  # Ink that the camera left fainter than this is labelled as paper.
CUTS = np.arange(16, 90)  # How far into a page the photo's edge may lie.
LOOK_AHEAD = 200

type Example = tuple[Array, float]


def framing(page: Page, chance: Chance) -> Array:
    """The part of a page that is in the photo. Its edge mostly cuts through ink, of either kind."""
    in_photo = np.ones((PAGE, PAGE, 1), bool)
    for side in range(4):
        if chance.maybe(0.27):
            hand, printed = (np.rot90(ink, side)[CUTS].sum(1) for ink in (page.hand, page.printed))
            odds = 2 * hand + printed + 5
            np.rot90(in_photo, side)[: chance.arrays.choice(CUTS, p=odds / odds.sum())] = False
    return in_photo


def example(seed: int) -> Example:
    """A page as bytes (three of darkness and one of label a pixel), and log2 of its type size."""
    cv2.setNumThreads(1)
    page, square = make_page(seed), np.ones((3, 3), np.uint8)
    in_photo = framing(page, Chance(seed + 2**32))
    dark = cv2.split(cv2.convertScaleAbs(darkness(page.photo * in_photo) * in_photo, alpha=255))
    visible = (cv2.dilate(np.maximum.reduce(dark), square) > VISIBLE * 255) & in_photo[..., 0]
    hand, printed = ((mask & visible).astype(np.uint8) for mask in (page.hand, page.printed))
    touching = cv2.dilate(hand, square) * BY_HAND + cv2.dilate(printed, square) * BY_PRINT
    label = np.asarray(hand * HAND + printed * PRINT + touching, np.uint8)
    return cv2.merge([*dark, label]), math.log2(page.em / IDEAL_EM)


def examples(first_seed: int) -> Generator[Example]:
    """Pages in order of seed, drawn ahead of need by another process."""
    with ProcessPoolExecutor(1, get_context("spawn")) as process:
        seeds = count(first_seed)
        pending = deque(process.submit(example, next(seeds)) for _ in range(LOOK_AHEAD))
        try:
            for seed in seeds:
                pending.append(process.submit(example, seed))
                yield pending.popleft().result()
        finally:
            process.shutdown(cancel_futures=True)


class Pool:
    """The latest pages, in overlapping cells. Cells that the network got wrong are drawn more."""

    PAGES = 2000
    STRIDE = CROP // 2
    CELLS = (PAGE - CROP) // STRIDE + 1

    def __init__(self, seed: int) -> None:
        self.random = np.random.default_rng(seed)
        self.pixels = np.empty((self.PAGES, PAGE, PAGE, 4), np.uint8)
        self.sizes = np.empty(self.PAGES, np.float32)
        self.odds = np.zeros((self.PAGES, self.CELLS, self.CELLS))
        self.added = 0
        self.usual_loss = 0.3

    def add(self, page: Example) -> None:
        slot = self.added % self.PAGES
        self.pixels[slot], self.sizes[slot] = page
        for row, column in np.ndindex(self.CELLS, self.CELLS):
            labels = self.crop(slot, row * self.STRIDE, column * self.STRIDE)[::4, ::4, 3]
            self.odds[slot, row, column] = 1 if (labels > 0).mean() > 0.02 else 0.2
        self.added += 1

    def crop(self, slot: int, top: int, left: int) -> Array:
        return self.pixels[slot, top : top + CROP, left : left + CROP]

    def draw(self) -> tuple[Array, Array, Array]:
        """Returns the cells that it drew, a crop near each, and their type sizes."""
        cells = self.random.choice(self.odds.size, BATCH, p=self.odds.ravel() / self.odds.sum())
        slots, *places = np.unravel_index(cells, self.odds.shape)
        shifts = self.random.integers(-self.STRIDE // 3, self.STRIDE // 3, (2, BATCH))
        tops, lefts = np.clip(np.array(places) * self.STRIDE + shifts, 0, PAGE - CROP)
        crops = [self.crop(*place) for place in zip(slots, tops, lefts, strict=True)]
        return cells, np.stack(crops), self.sizes[slots]

    def report(self, cells: Array, losses: Array) -> None:
        self.usual_loss += 0.005 * (losses.mean() - self.usual_loss)
        self.odds.flat[cells] = np.clip(losses / self.usual_loss, 0.15, 1.3)
