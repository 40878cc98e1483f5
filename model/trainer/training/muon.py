"""The Muon optimiser (Jordan et al., 2024) for convolutions, which PyTorch's own refuses."""

import torch
from torch import Tensor

MOMENTUM = 0.9
WEIGHT_DECAY = 0.02


def orthogonalise(matrix: Tensor) -> Tensor:
    """Brings every singular value close to 1, by Newton-Schulz iteration."""
    x: Tensor = matrix / (matrix.norm() + 1e-7)
    for _ in range(4):
        gram = x @ x.T
        x = 3.4445 * x + (-4.775 * gram + 2.0315 * gram @ gram) @ x
    return x


class Muon:
    """For one weight, so that several can be stepped at once."""

    def __init__(self, weight: Tensor) -> None:
        self.weight = weight
        self.velocity = torch.zeros_like(weight)

    @torch.no_grad()
    def step(self, rate: float) -> None:
        weight = self.weight
        assert weight.grad is not None
        self.velocity.lerp_(weight.grad, 1 - MOMENTUM)
        update = orthogonalise(weight.grad.lerp(self.velocity, MOMENTUM).flatten(1))
        weight.mul_(1 - rate * WEIGHT_DECAY).sub_(update.view_as(weight), alpha=rate)
