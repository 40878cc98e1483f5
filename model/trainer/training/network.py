"""The U-Net. graph.py rebuilds `Eraser.forward` in TensorFlow: change them together."""

from itertools import pairwise

import torch
from torch import Tensor, nn
from torch.nn import functional
from torch.nn.utils import fuse_conv_bn_eval

WIDTHS = (16, 32, 64, 96)
DEPTHS = (0, 1, 2, 3)  # Residual blocks at each level, on the way down.
UP_DEPTHS = (0, 1, 1)
CONTEXT_REACH = 6  # Cells of 16 px.
INKS = 3  # Kinds that a cell is compared with, such as print and two pens.
TRAITS = 13  # Learnt ones, by which inks are compared besides their colour.
HUE_GAIN = 5  # A black pen and black print differ in hue by a few hundredths.
FAINTEST = 0.003  # Of squared darkness. A cell with less has no hue to speak of.


class Conv(nn.Module):
    """A convolution with batch norm. One of stride 2 has an even kernel, so it shifts nothing."""

    def __init__(
        self, inputs: int, outputs: int, size: int = 3, stride: int = 1, gain: float = 1
    ) -> None:
        super().__init__()
        self.conv = nn.Conv2d(inputs, outputs, size, stride, (size - 1) // 2, bias=False)
        self.norm: nn.Module = nn.BatchNorm2d(outputs, momentum=0.02)
        nn.init.constant_(self.norm.get_parameter("weight"), gain)

    def forward(self, x: Tensor) -> Tensor:
        result: Tensor = self.norm(self.conv(x))
        return result


class Residual(nn.Module):
    def __init__(self, width: int) -> None:
        super().__init__()
        self.first = Conv(width, width)
        self.second = Conv(width, width, gain=0.3)

    def forward(self, x: Tensor) -> Tensor:
        result: Tensor = (x + self.second(self.first(x).relu_())).relu_()
        return result


class Context(nn.Module):
    """Tells each cell what is in the lines round it, since a lone mark is judged against them."""

    def __init__(self, width: int) -> None:
        super().__init__()
        self.first = Conv(width, width, 1)
        self.second = Conv(width, width, 1, gain=0.3)

    def forward(self, x: Tensor) -> Tensor:
        found, side = self.first(x).relu_(), 2 * CONTEXT_REACH + 1
        found = functional.max_pool2d(found, (1, side), 1, (0, CONTEXT_REACH))
        found = functional.max_pool2d(found, (side, 1), 1, (CONTEXT_REACH, 0))
        result: Tensor = (x + self.second(found)).relu_()
        return result


def colours(dark: Tensor, cell: int) -> Tensor:
    """The ink of each cell, in three channels: how red it is, how yellow, and how dark."""
    grey = dark.mean(1, keepdim=True)
    tints = functional.avg_pool2d((dark[:, 1:] - dark[:, :2]) * grey, cell)
    hues = tints * HUE_GAIN / (functional.avg_pool2d(grey * grey, cell) + FAINTEST)
    return torch.cat([hues.tanh(), functional.max_pool2d(grey, cell)], 1) * 3


class Likeness(nn.Module):
    """Tells each cell how it differs from each kind of ink in the whole tile.

    A stroke whose shape says little is then known by its pen, which has written elsewhere too.
    """

    def __init__(self, width: int) -> None:
        super().__init__()
        self.inks = Conv(width, INKS, 1)
        self.traits = Conv(width, TRAITS, 1)
        self.first = Conv(width + 3 + 2 * INKS * (TRAITS + 3), width, 1)
        self.second = Conv(width, width, 1, gain=0.3)

    def forward(self, x: Tensor, dark: Tensor) -> Tensor:
        colour = colours(dark, dark.shape[2] // x.shape[2])
        traits, seen = torch.cat([self.traits(x), colour], 1), [x, colour]
        for ink in self.inks(x).sigmoid().split(1, 1):
            cells, total = (y.sum((2, 3), keepdim=True) for y in (ink, traits * ink))
            gap = (traits * cells - total) / (cells + 1)  # Nothing, if the tile has no such ink.
            seen += [gap.relu(), (-gap).relu()]
        result: Tensor = (x + self.second(self.first(torch.cat(seen, 1)).relu_())).relu_()
        return result


def residuals(width: int, depth: int) -> nn.Sequential:
    return nn.Sequential(*(Residual(width) for _ in range(depth)))


class Eraser(nn.Module):
    """Takes darkness (0 is paper, 1 is black) and labels each pixel.

    It returns the logits of handwriting and of print, which are independent so that a crossing
    can be both, and, at a sixteenth of the size, log2 of the type's size over the ideal one.
    """

    def __init__(self) -> None:
        super().__init__()
        steps = list(pairwise(WIDTHS))
        self.down = nn.ModuleList(
            [Conv(3, WIDTHS[0], 4, 2), *(Conv(fine, coarse, 2, 2) for fine, coarse in steps)]
        )
        self.blocks = nn.ModuleList(map(residuals, WIDTHS, DEPTHS))
        self.bottom = nn.Sequential(Context(WIDTHS[-1]), *residuals(WIDTHS[-1], 2))
        self.likeness = nn.ModuleList(map(Likeness, WIDTHS[-2:]))
        self.narrow = nn.ModuleList(Conv(coarse, fine, 1) for fine, coarse in steps)
        self.up = nn.ModuleList(Conv(fine, fine) for fine, _ in steps)
        self.up_blocks = nn.ModuleList(map(residuals, WIDTHS, UP_DEPTHS))
        self.ink = nn.Conv2d(WIDTHS[0], 8, 3, padding=1)
        self.size = nn.Conv2d(WIDTHS[-1], 1, 1)

    def fold(self) -> "Eraser":
        """Moves each batch norm into its convolution.

        The norms get training started. After that they only slow it, and add the noise of small
        batches of very unlike crops.
        """
        for layer in list(self.eval().modules()):
            if isinstance(layer, Conv) and isinstance(layer.norm, nn.BatchNorm2d):
                layer.conv, layer.norm = fuse_conv_bn_eval(layer.conv, layer.norm), nn.Identity()
        return self.requires_grad_()  # Folding leaves the new biases frozen.

    def forward(self, dark: Tensor) -> tuple[Tensor, Tensor]:
        x, skips = dark, []
        for down, blocks in zip(self.down, self.blocks, strict=True):
            x = blocks(down(x).relu_())
            skips.append(x)
        x = self.bottom(x)
        size = self.size(x)
        for level in reversed(range(len(self.up))):
            if level:  # At the two coarsest sizes.
                x = self.likeness[level - 1](x, dark)
            coarse = functional.interpolate(self.narrow[level](x), scale_factor=2)
            x = self.up[level]((skips[level] + coarse).relu_()).relu_()
            x = self.up_blocks[level](x)
        return functional.pixel_shuffle(self.ink(x), 2), size
