"""Scores eraser.tflite on synthetic pages that training never draws."""

import numpy as np

from trainer.photos.pages import make_page
from trainer.scoring.erase import Model
from trainer.scoring.metric import ink, surviving

SEEDS = range(10**9, 10**9 + 200)
CLOSING = 41  # These pages are fragments, so 3% of their edge would be narrower than a stroke.


def main() -> None:
    model, scores = Model(), []
    for seed in SEEDS:
        page = make_page(seed)
        before, after = ink(page.photo, CLOSING), ink(model.erase(page.photo), CLOSING)
        removed = 1 - surviving(before, after, page.hand & ~page.printed)
        scores.append((removed, surviving(before, after, page.printed & ~page.hand)))
    removed, kept = np.nanmean(scores, 0)
    print(f"{len(SEEDS)} synthetic pages: removed {removed:.2%}, kept {kept:.2%}")


if __name__ == "__main__":
    main()
