"""Scores eraser.tflite on a folder of pictures.

The folder's labels.json gives, for each written page, boxes of only "hand" and of only "print".
A picture that it does not list is taken to have no handwriting.
"""

import argparse
import json
from pathlib import Path

import numpy as np
from PIL import Image

from trainer.common.arrays import Array
from trainer.scoring.erase import Model
from trainer.scoring.metric import ink, inside, surviving


def read(path: Path) -> Array:
    return np.asarray(Image.open(path).convert("RGB"))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("folder", type=Path)
    parser.add_argument("--pictures", type=Path, help="a folder for before-and-after pictures")
    parser.add_argument("--from-app", type=Path, help="score what the app made of the pictures")
    arguments = parser.parse_args()
    listing = arguments.folder / "labels.json"
    labels = json.loads(listing.read_text()) if listing.exists() else {}

    model, written, clean = Model(), [], []
    for path in sorted([*arguments.folder.glob("*.png"), *arguments.folder.glob("*.jpg")]):
        if arguments.from_app:
            photo = read(arguments.from_app / "written" / f"{path.stem}.jpg")
            erased = read(arguments.from_app / "erased" / f"{path.stem}.jpg")
        else:
            photo = read(path)
            erased = model.erase(photo)
        before, after = ink(photo), ink(erased)
        if boxes := labels.get(path.name):
            removed = 1 - surviving(before, after, inside(boxes["hand"], before.shape))
            kept = surviving(before, after, inside(boxes["print"], before.shape))
            written.append((removed, kept))
            print(f"{path.name:32} removed {removed:7.2%}  kept {kept:7.2%}")
        else:
            kept, changed = surviving(before, after, before), (erased != photo).any(2).sum()
            clean.append((kept, changed == 0))
            print(f"{path.name:32} changed {changed:7}  kept {kept:7.2%}")
        if arguments.pictures:
            arguments.pictures.mkdir(parents=True, exist_ok=True)
            Image.fromarray(np.hstack([photo, erased])).save(arguments.pictures / path.name)

    if written:
        removed, kept = np.nanmean(written, 0)
        print(f"{len(written)} written pages: removed {removed:.2%}, kept {kept:.2%}")
    if clean:
        shares, untouched = zip(*clean, strict=True)
        print(
            f"{len(clean)} clean pages: kept {np.nanmean(shares):.3%}, {sum(untouched)} untouched"
        )


if __name__ == "__main__":
    main()
