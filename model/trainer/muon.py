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
    def __init__(self, weights: list[Tensor]) -> None:
        self.weights = weights
        self.velocities = [torch.zeros_like(weight) for weight in weights]

    @torch.no_grad()
    def step(self, rate: float) -> None:
        for weight, velocity in zip(self.weights, self.velocities, strict=True):
            assert weight.grad is not None
            velocity.lerp_(weight.grad, 1 - MOMENTUM)
            update = orthogonalise(weight.grad.lerp(velocity, MOMENTUM).flatten(1))
            weight.mul_(1 - rate * WEIGHT_DECAY).sub_(update.view_as(weight), alpha=rate)
