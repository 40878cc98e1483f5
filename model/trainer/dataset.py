"""A pool of pages in memory, and the batches of crops that are cut from it."""

import math
from multiprocessing import get_context

import cv2
import numpy as np

from trainer.arrays import Array
from trainer.contract import IDEAL_EM
from trainer.pages import make_page
from trainer.paper import darkness
from trainer.sheet import PAGE

CROP = 128
BATCH = 16
HAND, PRINT = 1, 2  # Bits of a pixel's label.


def example(seed: int) -> tuple[Array, float]:
    """A page as bytes (three of darkness and one of label a pixel), and log2 of its type size."""
    cv2.setNumThreads(1)
    page = make_page(seed)
    pixels = np.dstack(
        [np.rint(darkness(page.photo) * 255), page.hand * HAND + page.printed * PRINT]
    )
    return pixels.astype(np.uint8), math.log2(page.em / IDEAL_EM)


class Pool:
    """Each page is cut into cells. Cells that the network got wrong are drawn more often."""

    CELLS = PAGE // CROP

    def __init__(self, seeds: range, workers: int) -> None:
        self.random = np.random.default_rng(seeds.start)
        self.pixels = np.empty((len(seeds), PAGE, PAGE, 4), np.uint8)
        self.sizes = np.empty(len(seeds), np.float32)
        with get_context("spawn").Pool(workers) as processes:
            for index, made in enumerate(processes.imap(example, seeds, 16)):
                self.pixels[index], self.sizes[index] = made
        labels = self.pixels[:, ::4, ::4, 3].reshape(
            -1, self.CELLS, CROP // 4, self.CELLS, CROP // 4
        )
        inked = (labels > 0).mean((2, 4)).ravel()
        self.odds = np.where(inked > 0.01, 1.6, 0.3)
        self.usual_loss = 1.0

    def draw(self) -> tuple[Array, Array, Array]:
        """Returns the cells that it drew, a crop near each, and their type sizes."""
        cells = self.random.choice(len(self.odds), BATCH, p=self.odds / self.odds.sum())
        pages, *places = np.unravel_index(cells, (len(self.pixels), self.CELLS, self.CELLS))
        shifts = self.random.integers(-CROP // 3, CROP // 3, (2, BATCH))
        tops, lefts = np.clip(np.array(places) * CROP + shifts, 0, PAGE - CROP)
        crops = [
            self.pixels[page, top : top + CROP, left : left + CROP]
            for page, top, left in zip(pages, tops, lefts, strict=True)
        ]
        return cells, np.stack(crops), self.sizes[pages]

    def report(self, cells: Array, losses: Array) -> None:
        self.usual_loss += 0.02 * (losses.mean() - self.usual_loss)
        self.odds[cells] = np.clip(losses / self.usual_loss, 0.25, 1.6)
