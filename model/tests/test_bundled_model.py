"""eraser.tflite keeps the contract in README.md."""

import math
from collections.abc import Callable

import cv2
import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageFont
from tensorflow.lite.python import schema_py_generated as schema

from trainer.common.arrays import Array, blur, rounded
from trainer.common.paths import MODEL
from trainer.scoring.erase import Model, cut

PAPER = (214, 205, 188)


@pytest.fixture(scope="module")
def model() -> Model:
    return Model()


def worksheet(em: int = 24) -> Array:
    """Print in Pillow's own typeface, which training never draws, above room for working."""
    image = Image.new("RGB", (512, 512), PAPER)
    text = "1. Solve 3x - 7 = 11 and check.\n2. Which is larger, 0.5 or 1/3?\n3. Find (a + b) - 12."
    ImageDraw.Draw(image).text((40, 40), text, (35, 35, 35), ImageFont.load_default(em), spacing=16)
    return blur(np.array(image), 0.6)


def test_file_is_small_and_has_only_builtin_operators() -> None:
    content = MODEL.read_bytes()
    assert len(content) <= 3_000_000
    for code in schema.ModelT.InitFromPackedBuf(content).operatorCodes:
        assert code.customCode is None
        assert code.builtinCode <= schema.BuiltinOperator.SELECT_V2  # Added in TensorFlow 2.1.
        assert code.version <= 3


def test_tensors_are_as_documented(model: Model) -> None:
    tensors = model.interpreter.get_input_details() + model.interpreter.get_output_details()
    assert [(tensor["shape"].tolist(), tensor["dtype"]) for tensor in tensors] == [
        ([1, 512, 512, 4], np.uint8),
        ([3], np.float32),
        ([1, 448, 448, 4], np.uint8),
    ]


@pytest.mark.parametrize("shade", [0, 255])
def test_blank_tile_gives_an_empty_patch(model: Model, shade: int) -> None:
    result = model.run(np.full((512, 512, 4), shade, np.uint8))
    assert not result.patch.any()
    assert result.erased_pixels == 0
    assert np.isfinite(result.zoom)


def test_print_alone_is_untouched(model: Model) -> None:
    np.testing.assert_array_equal(model.erase(worksheet()), worksheet())


@pytest.mark.parametrize("em", [12, 24, 44])
def test_zoom_brings_type_near_its_ideal_size(model: Model, em: int) -> None:
    assert 18 < em * model.run(cut(worksheet(em), 0, 0)).zoom < 32


@pytest.mark.parametrize(
    "ink",
    [
        pytest.param((40, 50, 150), id="blue"),
        pytest.param((200, 50, 50), id="red"),
        pytest.param((30, 30, 30), id="black"),
        pytest.param((110, 110, 110), id="pencil"),
    ],
)
def test_a_tick_goes_without_a_ghost(model: Model, ink: tuple[int, int, int]) -> None:
    photo = worksheet()
    tick = rounded([(150, 320), (172, 362), (190, 358), (228, 300), (290, 262)], 3)
    cv2.polylines(photo, [np.rint(tick * 16).astype(np.int32)], False, ink, 2, cv2.LINE_AA, 4)
    photo[220:] = blur(photo[220:], 0.6)
    assert np.abs(model.erase(photo).astype(int) - worksheet()).max() <= 3


def plotted_crosses(pen: ImageDraw.ImageDraw) -> None:
    pen.line([(160, 420), (160, 900), (900, 900)], "#232323", 3)
    for step in range(1, 15):
        x, y = 160 + step * 50, 880 - 400 * math.exp(-(((step - 8) / 3.5) ** 2))
        pen.line([(x, 900), (x, 885)], "#232323", 3)
        for lean in (-10, 10):
            pen.line([(x - 10, y - lean), (x + 10, y + lean)], "#c82828", 3)


def ringed_words(pen: ImageDraw.ImageDraw) -> None:
    for x, y, word in ((500, 520, "plants"), (280, 800, "rabbit"), (720, 800, "mouse")):
        pen.text((x, y), word, "#232323", ImageFont.load_default(40), "mm")
        pen.ellipse((x - 110, y - 45, x + 110, y + 45), None, "#232323", 3)
    for side in (-1, 1):
        pen.line([(500 + side * 34, 563), (500 + side * 186, 757)], "#232323", 3)


@pytest.mark.parametrize("figure", [plotted_crosses, ringed_words])
def test_a_figure_shaped_like_marking_is_untouched(
    model: Model, figure: Callable[[ImageDraw.ImageDraw], None]
) -> None:
    twice = Image.fromarray(worksheet()).resize((1024, 1024))
    figure(ImageDraw.Draw(twice))
    photo = blur(np.array(twice.reduce(2)), 0.5)
    np.testing.assert_array_equal(model.erase(photo), photo)
