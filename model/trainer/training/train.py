"""Trains the network on a stream of fresh pages. It resumes from the last checkpoint."""

import argparse
import time
from concurrent.futures import ThreadPoolExecutor

import torch
from torch import Tensor

from trainer.common.paths import CHECKPOINT
from trainer.material import glyphs
from trainer.training.dataset import Pool, examples
from trainer.training.loss import losses
from trainer.training.muon import Muon
from trainer.training.network import Conv, Eraser

STEPS = 60_000
NORMED_SHARE = 0.04  # Of the steps: the first ones, which have batch norms.
SAVE_EVERY = 500
FIRST_PAGES = 200  # In the pool at the start. Seeds count up from 0.
STEPS_A_PAGE = 2
# Muon's and Adam's rates, with batch norms and afterwards.
NORMED_RATES = (0.012, 0.003)
RATES = (0.004, 0.001)
WARM_UP = 100
SHARDS = 4


def one_core() -> None:
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)


class Learner:
    """Gives each thread whole shards of a batch, which is faster than sharing each convolution."""

    def __init__(self, network: Eraser, rates: tuple[float, float], threads: int) -> None:
        self.network = network.to(memory_format=torch.channels_last)  # type: ignore[call-overload]
        self.rates = rates
        self.threads = ThreadPoolExecutor(threads, initializer=one_core)
        self.weights = list(network.parameters())
        hidden = [layer.conv.weight for layer in network.modules() if isinstance(layer, Conv)][1:]
        self.muons = [Muon(weight) for weight in hidden]
        rest = [p for p in self.weights if not any(p is weight for weight in hidden)]
        self.adam = torch.optim.AdamW(rest, betas=(0.9, 0.99), weight_decay=0, fused=True)

    def learn(self, crops: Tensor, sizes: Tensor, gains: Tensor) -> tuple[Tensor, ...]:
        """Returns a shard's losses, then its gradients."""
        pixels = crops.permute(0, 3, 1, 2)
        dark = (pixels[:, :3] * (gains / 255)).clamp_(max=1)
        logits, size = self.network(dark.contiguous(memory_format=torch.channels_last))
        loss = losses(dark, logits, size, pixels[:, 3:].contiguous(), sizes)
        return loss.detach(), *torch.autograd.grad(loss.mean() / SHARDS, self.weights)

    def step(self, pool: Pool, rate: float) -> None:
        cells, crops, sizes = pool.draw()
        gains = torch.empty(len(crops), 1, 1, 1).uniform_(0.8, 1.2)
        batch = (torch.from_numpy(crops), torch.from_numpy(sizes), gains)
        shards = self.threads.map(self.learn, *(part.chunk(SHARDS) for part in batch))
        loss, *gradients = zip(*shards, strict=True)
        pool.report(cells, torch.cat(loss).numpy())
        for weight, (first, *others) in zip(self.weights, gradients, strict=True):
            weight.grad = torch.empty_like(weight).copy_(sum(others, first))
        torch.nn.utils.clip_grad_norm_(self.weights, 2, foreach=True)
        muon_rate, adam_rate = self.rates
        self.adam.param_groups[0]["lr"] = adam_rate * rate
        self.adam.step()
        list(self.threads.map(lambda muon: muon.step(muon_rate * rate), self.muons))


def schedule(step: int, total: int) -> float:
    """Warms up, holds, and falls to nothing over the last 80% of the run."""
    return min((step + 1) / WARM_UP, 1, (1 - step / total) / 0.8)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--steps", type=int, default=STEPS)
    parser.add_argument("--threads", type=int, default=2)
    arguments = parser.parse_args()
    one_core()
    torch.manual_seed(0)
    glyphs.build()

    network, done = Eraser(), 0
    if CHECKPOINT.exists():
        saved = torch.load(CHECKPOINT)
        network.fold().load_state_dict(saved["weights"])
        done = saved["steps"]
    pool, pages = Pool(done), examples(done)
    for _ in range(FIRST_PAGES):
        pool.add(next(pages))

    def advance(learner: Learner, step: int) -> None:
        if step % STEPS_A_PAGE == 0:
            pool.add(next(pages))
        learner.step(pool, schedule(step, arguments.steps))

    if not done:
        learner = Learner(network, NORMED_RATES, 1)  # Threads would race for the norms' averages.
        done = round(arguments.steps * NORMED_SHARE)
        for step in range(done):
            advance(learner, step)
    learner = Learner(network.fold(), RATES, arguments.threads)
    for step in range(done + 1, arguments.steps + 1):
        advance(learner, step - 1)
        if step % SAVE_EVERY == 0 or step == arguments.steps:
            torch.save({"weights": network.state_dict(), "steps": step}, CHECKPOINT)
            print(f"{time.strftime('%X')} step {step}: loss {pool.usual_loss:.4f}", flush=True)
    pages.close()


if __name__ == "__main__":
    main()
