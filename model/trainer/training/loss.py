"""What each kind of mistake costs."""

import torch
from torch import Tensor
from torch.nn import functional

from trainer.training.dataset import BY_HAND, BY_PRINT, HAND, PRINT

PLAIN = 0.25  # The darkness from which ink has its full cost.
INK_COST = 8  # Of an error on ink, against one on paper.
PRINT_COST = 1.5  # Of taking print for handwriting, against the reverse.
EDGE_COST = 0.2  # Of drawing a stroke a pixel too wide, which does no harm.
SIZE_COST = 0.1
RARE_SIZE_COST = 1  # For each doubling from the ideal, or the usual size would be a safe guess.


def loneliness(ink: Tensor) -> Tensor:
    """About 1 in text and more where ink is sparse, since a lone sign matters as much as a word."""
    density = functional.avg_pool2d(functional.avg_pool2d(ink, 8), 5, 1, 2, count_include_pad=False)
    result: Tensor = functional.interpolate(0.27 / (density + 0.07), scale_factor=8)
    return result


def plainness(dark: Tensor) -> Tensor:
    """1 for ink that is plain to see, and less for a stroke's faint rim, whose label is a guess."""
    return (dark.amax(1, keepdim=True) / PLAIN).square().clamp(0.15, 1)


def losses(dark: Tensor, logits: Tensor, size: Tensor, labels: Tensor, true_size: Tensor) -> Tensor:
    """One loss for each crop."""
    hand, printed, by_hand, by_print = (
        (labels & bit).bool().float() for bit in (HAND, PRINT, BY_HAND, BY_PRINT)
    )
    ink, only_print = torch.maximum(hand, printed), printed * (1 - hand)
    cost = INK_COST * loneliness(ink) * plainness(dark)
    # Beside handwriting, the edge of print decides what is painted over, so it keeps its cost.
    hand_edge, print_edge = by_hand * (1 - ink), (by_print - printed) * (1 - by_hand)
    hand_weight = 1 + (hand + only_print * PRINT_COST) * cost - hand_edge * (1 - EDGE_COST)
    print_weight = 1 + (ink + hand * printed) * 0.5 * cost - print_edge * (1 - EDGE_COST)
    entropy = functional.binary_cross_entropy_with_logits
    labelling = entropy(logits[:, :1].contiguous(), hand, hand_weight, reduction="none")
    labelling += entropy(logits[:, 1:].contiguous(), printed, print_weight, reduction="none")

    wanted = true_size.view(-1, 1, 1, 1).expand_as(size)
    sizing = functional.smooth_l1_loss(size, wanted, reduction="none", beta=0.2)
    sizing = sizing * functional.avg_pool2d(printed, 16)
    sizing = sizing * (SIZE_COST + RARE_SIZE_COST * wanted.abs())
    return labelling.mean((1, 2, 3)) / 2 + sizing.mean((1, 2, 3))
