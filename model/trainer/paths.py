"""Where things are kept. Only the finished model is written inside the checkout."""

import os
from pathlib import Path

ROOT = Path(__file__).resolve().parent.parent
MODEL = ROOT / "eraser.tflite"

CACHE = Path(os.environ.get("XDG_CACHE_HOME", Path.home() / ".cache")) / "mistake-notebook-model"
PACKAGES = CACHE / "packages"
FONTS = CACHE / "fonts"
GLYPHS = CACHE / "glyphs.pickle"
CHECKPOINT = CACHE / "checkpoint.pt"
