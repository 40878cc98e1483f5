"""Where things are kept. Only the finished model is written inside the checkout."""

import os
from pathlib import Path

ROOT = Path(__file__).resolve().parents[2]
MODEL = ROOT / "eraser.tflite"

CACHE = Path(os.environ.get("XDG_CACHE_HOME", Path.home() / ".cache")) / "mistake-notebook-model"
PACKAGES = CACHE / "packages"
FONTS = CACHE / "fonts"
GLYPHS = CACHE / "alphabets.pickle"
CHECKPOINT = CACHE / "checkpoint.pt"
