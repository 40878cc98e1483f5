"""The model that ships, in TensorFlow: flatten the paper, label the ink, and make a patch.

Everything is in the graph because an app cannot afford a loop over pixels. Masks are floats of
0 or 1, and pictures run from 0 to 255.
"""

from dataclasses import dataclass

import tensorflow as tf
from torch import nn

from trainer.common.contract import MARGIN, PAPER_CELL, PAPER_CLOSING, PAPER_FLOOR, TILE
from trainer.training.network import (
    CONTEXT_REACH,
    FAINTEST,
    HUE_GAIN,
    INKS,
    Context,
    Conv,
    Eraser,
    Likeness,
    Residual,
)


@dataclass(frozen=True)
class Thresholds:
    """Nothing is erased from a tile until a patch of it is `sure` to be handwriting.

    In such a tile, ink goes if it is `likely` handwriting and joins a patch that is `fairly` so.
    """

    sure: float = 0.85
    sure_pixels: int = 50
    fairly: float = 0.75
    fair_pixels: int = 10
    likely: float = 0.3
    reach: int = 7  # The side of a patch, in cells of 4 px.
    spread: int = 4  # Steps by which support then follows the writing.
    stride: int = 6  # The length of a step, in cells. It crosses the space between words.
    printed: float = 0.5
    crossed: float = 0.65  # Under handwriting, print must be this likely to stay.
    border: int = 2  # Pixels erased round each stroke, to take its blur.
    halo: int = 3  # Cells of 2 px erased on bare paper, to take what sharpening and JPEG leave.


def grow(x: tf.Tensor, radius: int) -> tf.Tensor:
    side = 2 * radius + 1
    return tf.nn.max_pool2d(tf.nn.max_pool2d(x, (1, side), 1, "SAME"), (side, 1), 1, "SAME")


def mean(x: tf.Tensor, side: int) -> tf.Tensor:
    return tf.nn.avg_pool2d(tf.nn.avg_pool2d(x, (1, side), 1, "SAME"), (side, 1), 1, "SAME")


def largest(x: tf.Tensor, factor: int) -> tf.Tensor:
    return tf.nn.max_pool2d(x, factor, factor, "VALID")


def shrink(x: tf.Tensor, factor: int) -> tf.Tensor:
    return tf.nn.avg_pool2d(x, factor, factor, "VALID")


def enlarge(x: tf.Tensor, factor: int, method: str = "bilinear") -> tf.Tensor:
    return tf.image.resize(x, (x.shape[1] * factor, x.shape[2] * factor), method)


def over(x: tf.Tensor, threshold: float) -> tf.Tensor:
    return tf.cast(x > threshold, tf.float32)


def trim(x: tf.Tensor) -> tf.Tensor:
    return x[:, MARGIN : TILE - MARGIN, MARGIN : TILE - MARGIN]


def greyed(x: tf.Tensor) -> tf.Tensor:
    return tf.nn.conv2d(x, tf.fill((1, 1, 3, 1), 1 / 3), 1, "SAME")


def brightest_paper(photo: tf.Tensor) -> tf.Tensor:
    cells = largest(shrink(photo, 2), 2)
    closed = -grow(-grow(cells, PAPER_CLOSING // 2), PAPER_CLOSING // 2)
    return enlarge(tf.maximum(closed, PAPER_FLOOR), PAPER_CELL)


def darkness(photo: tf.Tensor) -> tf.Tensor:
    return tf.nn.relu(1 - photo / brightest_paper(photo))


def convolve(x: tf.Tensor, layer: nn.Module) -> tf.Tensor:
    conv = layer.conv if isinstance(layer, Conv) else layer
    assert isinstance(conv, nn.Conv2d) and conv.bias is not None
    kernel = conv.weight.detach().permute(2, 3, 1, 0).numpy()
    return tf.nn.conv2d(x, kernel, conv.stride, "SAME") + conv.bias.detach().numpy()


def refine(x: tf.Tensor, blocks: nn.Module) -> tf.Tensor:
    for block in blocks.children():
        assert isinstance(block, Residual | Context)
        found = tf.nn.relu(convolve(x, block.first))
        if isinstance(block, Context):
            found = grow(found, CONTEXT_REACH)
        x = tf.nn.relu(x + convolve(found, block.second))
    return x


def colours(dark: tf.Tensor, cell: int) -> tf.Tensor:
    grey = greyed(dark)
    tints = shrink((dark[..., 1:] - dark[..., :2]) * grey, cell)
    hues = tints * HUE_GAIN / (shrink(grey * grey, cell) + FAINTEST)
    return tf.concat([tf.tanh(hues), largest(grey, cell)], 3) * 3


def compare(x: tf.Tensor, dark: tf.Tensor, block: nn.Module) -> tf.Tensor:
    assert isinstance(block, Likeness)
    colour = colours(dark, dark.shape[1] // x.shape[1])
    traits, seen = tf.concat([convolve(x, block.traits), colour], 3), [x, colour]
    for ink in tf.split(tf.sigmoid(convolve(x, block.inks)), INKS, axis=3):
        cells, total = (tf.reduce_sum(y, (1, 2), keepdims=True) for y in (ink, traits * ink))
        gap = (traits * cells - total) / (cells + 1)
        seen += [tf.nn.relu(gap), tf.nn.relu(-gap)]
    found = tf.nn.relu(convolve(tf.concat(seen, 3), block.first))
    return tf.nn.relu(x + convolve(found, block.second))


def label(dark: tf.Tensor, network: Eraser) -> tuple[tf.Tensor, tf.Tensor, tf.Tensor]:
    """A folded `Eraser`: the probabilities of handwriting and print, and the size of type."""
    x, skips = dark, []
    for down, blocks in zip(network.down, network.blocks, strict=True):
        x = refine(tf.nn.relu(convolve(x, down)), blocks)
        skips.append(x)
    x = refine(x, network.bottom)
    size = convolve(x, network.size)
    for level in reversed(range(len(network.up))):
        if level:
            x = compare(x, dark, network.likeness[level - 1])
        coarse = enlarge(convolve(x, network.narrow[level]), 2, "nearest")
        x = tf.nn.relu(convolve(tf.nn.relu(skips[level] + coarse), network.up[level]))
        x = refine(x, network.up_blocks[level])
    hand, printed = tf.split(tf.sigmoid(convolve(x, network.ink)), 2, axis=3)
    return tf.nn.depth_to_space(hand, 2), tf.nn.depth_to_space(printed, 2), size


def nearby(photo: tf.Tensor, weight: tf.Tensor, cell: int, sides: tuple[int, ...]) -> tf.Tensor:
    """The weighted mean colour round each cell, from the smallest square that has any weight."""
    colours, weights = shrink(photo * weight, cell), shrink(weight, cell)
    # The file holds constants as float16, in which a much smaller last resort would be 0.
    total, count = shrink(photo, cell) * 1e-4, 1e-4
    for side, say in zip(sides, (10_000, 200, 4), strict=False):
        total += mean(colours, side) * say
        count += mean(weights, side) * say
    return total / count


def find_hand(hand: tf.Tensor, is_crossed: tf.Tensor, limits: Thresholds) -> tf.Tensor:
    """A mask of handwriting, without the doubtful specks that print gives rise to."""
    unprinted = hand * (1 - is_crossed)

    def patches(threshold: float, pixels: int) -> tf.Tensor:
        share = mean(shrink(over(unprinted, threshold), 4), limits.reach)
        return over(share, pixels / (4 * limits.reach) ** 2)

    is_written = over(tf.reduce_sum(patches(limits.sure, limits.sure_pixels)), 0)
    supported = patches(limits.fairly, limits.fair_pixels) * is_written
    strokes = over(largest(unprinted, 4), 0.5)
    for _ in range(limits.spread):
        supported = tf.maximum(supported, grow(supported * strokes, limits.stride))
    return over(hand, limits.likely) * enlarge(supported, 4, "nearest")


def erase_tile(rgba: tf.Tensor, network: Eraser, limits: Thresholds) -> dict[str, tf.Tensor]:
    pixels = tf.cast(rgba, tf.float32)
    on_page = over(pixels[..., 3:], 254)
    photo = pixels[..., :3] * on_page
    dark = darkness(photo) * on_page
    hand, printed, size = label(dark, network)
    is_crossed = over(printed * on_page, limits.crossed)
    is_hand = find_hand(hand * on_page, is_crossed, limits)
    is_print = tf.maximum(is_crossed, over(printed * on_page, limits.printed) * (1 - is_hand))

    grey = greyed(dark)
    inked = tf.maximum(over(hand + printed, 0.4), over(grey, 0.3))
    only_print, border = is_print * (1 - is_hand), grow(is_hand, limits.border)
    other_ink = tf.maximum(only_print, inked * (1 - border))
    alpha = tf.maximum(is_hand, border * (1 - grow(only_print, 1)))
    halo = grow(largest(is_hand, 2), limits.halo) * (1 - grow(largest(other_ink, 2), 1))
    alpha = trim(tf.maximum(alpha, enlarge(halo, 2, "nearest")))

    bare = 1 - grow(largest(tf.maximum(inked, 1 - on_page), 2), 1)
    paper = enlarge(nearby(shrink(photo, 2), bare, 4, (3, 7, 13)), 8)
    # Where a stroke crosses print, the pixel takes the colour of the print beside it.
    ink = enlarge(nearby(photo, only_print * grey, 4, (3, 7)), 4)
    fill = trim(paper + (tf.maximum(ink, photo) - paper) * is_print)
    patch = tf.concat([fill * alpha + 0.5, alpha * 255], 3)

    weight = shrink(is_print, 16)
    cells = tf.reduce_sum(weight)
    zoom = tf.exp(tf.reduce_sum(size * weight) / (cells + 1e-3) * -tf.math.log(2.0))
    facts = tf.stack([zoom, cells * 16**2, tf.reduce_sum(alpha)])
    return {"patch": tf.cast(tf.minimum(patch, 255), tf.uint8), "facts": facts}
