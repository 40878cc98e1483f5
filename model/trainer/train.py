"""Trains the network in rounds, each on fresh pages. It resumes from the last finished round."""

import argparse
import time

import torch
from torch import Tensor
from torch.nn import functional

from trainer import glyphs
from trainer.arrays import Array
from trainer.dataset import HAND, PRINT, Pool
from trainer.muon import Muon
from trainer.network import Conv, Eraser
from trainer.paths import CHECKPOINT

ROUNDS = 13
PAGES = 1700  # In a round. Seeds count up from 0.
STEPS = 3000  # In a round.
# Muon's and Adam's rates: in the first round, which has batch norms, and afterwards.
FIRST_RATES = (0.012, 0.003)
RATES = (0.004, 0.001)
WARM_UP = 100
INK_COST = 6  # Of an error on ink, against one on paper.
PRINT_COST = 2  # Of taking print for handwriting, against the reverse.


def loneliness(ink: Tensor) -> Tensor:
    """About 1 in text and more where ink is sparse, since a lone sign matters as much as a word."""
    density = functional.avg_pool2d(functional.avg_pool2d(ink, 8), 5, 1, 2, count_include_pad=False)
    result: Tensor = functional.interpolate(0.27 / (density + 0.07), scale_factor=8)
    return result


def losses(network: Eraser, crops: Array, sizes: Array) -> Tensor:
    """One loss for each crop."""
    pixels = torch.from_numpy(crops).permute(0, 3, 1, 2)
    contrast = torch.empty(len(crops), 1, 1, 1).uniform_(0.8, 1.2)
    dark = (pixels[:, :3] * (contrast / 255)).clamp_(max=1)
    hand, printed = (((pixels[:, 3:] & bit) > 0).float() for bit in (HAND, PRINT))
    logits, size = network(dark.contiguous(memory_format=torch.channels_last))

    only_print = printed * (1 - hand)
    weights = torch.cat([hand + only_print * PRINT_COST, hand * 0.7 + only_print * 0.7], 1)
    weights = 1 + weights * INK_COST * loneliness(torch.maximum(hand, printed))
    ink = functional.binary_cross_entropy_with_logits(
        logits, torch.cat([hand, printed], 1), weights, reduction="none"
    )
    error = functional.smooth_l1_loss(
        size, torch.from_numpy(sizes).view(-1, 1, 1, 1).expand_as(size), reduction="none", beta=0.2
    )
    return ink.mean((1, 2, 3)) + 0.1 * (error * functional.avg_pool2d(printed, 16)).mean((1, 2, 3))


def schedule(step: int, total: int) -> float:
    """Warms up, holds, and falls to nothing over the last 80% of the run."""
    return min((step + 1) / WARM_UP, 1, (1 - step / total) / 0.8)


def train_round(network: Eraser, index: int, rounds: int, threads: int) -> None:
    pool = Pool(range(index * PAGES, (index + 1) * PAGES), threads)
    network.to(memory_format=torch.channels_last)  # type: ignore[call-overload]
    hidden: list[Tensor] = [m.conv.weight for m in network.modules() if isinstance(m, Conv)][1:]
    muon = Muon(hidden)
    rest = [p for p in network.parameters() if not any(p is weight for weight in hidden)]
    adam = torch.optim.AdamW(rest, betas=(0.9, 0.99), weight_decay=0, fused=True)
    muon_rate, adam_rate = RATES if index else FIRST_RATES
    torch.manual_seed(index)
    for step in range(index * STEPS, (index + 1) * STEPS):
        cells, crops, sizes = pool.draw()
        loss = losses(network, crops, sizes)
        pool.report(cells, loss.detach().numpy())
        network.zero_grad()
        torch.autograd.backward(loss.mean())
        torch.nn.utils.clip_grad_norm_(network.parameters(), 2, foreach=True)
        rate = schedule(step, rounds * STEPS)
        adam.param_groups[0]["lr"] = adam_rate * rate
        adam.step()
        muon.step(muon_rate * rate)
        if (step + 1) % 500 == 0:
            print(f"{time.strftime('%X')} step {step + 1}: loss {pool.usual_loss:.4f}", flush=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--rounds", type=int, default=ROUNDS)
    parser.add_argument("--threads", type=int, default=3)
    arguments = parser.parse_args()
    torch.set_num_threads(arguments.threads)
    torch.set_flush_denormal(True)
    torch.manual_seed(0)

    network, done = Eraser(), 0
    if CHECKPOINT.exists():
        saved = torch.load(CHECKPOINT)
        network.fold().load_state_dict(saved["weights"])
        done = saved["rounds"]
    else:
        glyphs.build()
    for index in range(done, arguments.rounds):
        train_round(network, index, arguments.rounds, arguments.threads)
        torch.save({"weights": network.fold().state_dict(), "rounds": index + 1}, CHECKPOINT)


if __name__ == "__main__":
    main()
