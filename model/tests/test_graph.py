"""The TensorFlow graph computes what the trainer does."""

import numpy as np
import tensorflow as tf
import torch

from trainer.common.contract import TILE
from trainer.exporting import graph
from trainer.exporting.export import convert
from trainer.scoring.erase import Model
from trainer.training import background
from trainer.training.network import Eraser


def test_paper_is_flattened_as_in_training() -> None:
    random = np.random.default_rng(0)
    light = np.linspace(0, 1, 128)[None, :, None]
    photo = (random.integers(0, 256, (96, 128, 3)) * light).astype(np.uint8)
    in_graph = graph.darkness(tf.constant(photo[None], tf.float32))[0]
    np.testing.assert_allclose(in_graph, background.darkness(photo), atol=1e-4)


def test_network_is_rebuilt_exactly() -> None:
    torch.manual_seed(0)
    network, dark = Eraser(), torch.rand(1, 3, 64, 96)
    with torch.no_grad():
        for _ in range(50):  # Gives the batch norms something to fold.
            network(dark)
        logits, size = network.eval()(dark)
    rebuilt = graph.label(tf.constant(dark.permute(0, 2, 3, 1).numpy()), network.fold())
    for actual, expected in zip(rebuilt, (*logits[0].sigmoid(), size[0, 0]), strict=True):
        np.testing.assert_allclose(actual[0, :, :, 0], expected, atol=1e-4)


def test_converted_file_paints_what_the_graph_does() -> None:
    """The converter has been seen to drop steps without a word."""
    network = Eraser().fold().requires_grad_(False)
    for weight in network.parameters():
        weight.zero_()
    # Wired so that whatever is dark is handwriting.
    network.get_parameter("down.0.conv.weight")[0, 0, 1, 1] = 1
    network.get_parameter("up.0.conv.weight")[0, 0, 1, 1] = 1
    network.get_parameter("ink.weight")[:4, 0, 1, 1] = 40
    network.get_parameter("ink.bias").fill_(-10)
    tile = np.full((TILE, TILE, 4), 255, np.uint8)
    tile[200:204, 100:300, :3] = 0

    patch = Model(convert(network)).run(tile).patch
    expected = graph.erase_tile(tf.constant(tile[None]), network, graph.Thresholds())["patch"][0]
    np.testing.assert_allclose(patch.astype(int), expected, atol=1)
    assert patch[:, 150, 3].nonzero()[0].tolist() == list(range(162, 178))
