"""Writes the last checkpoint, inside its graph, to eraser.tflite."""

import tensorflow as tf
import torch

from trainer.common.contract import TILE
from trainer.common.paths import CHECKPOINT, MODEL
from trainer.exporting.graph import Thresholds, erase_tile
from trainer.training.network import Eraser


def convert(network: Eraser) -> bytes:
    def erase(tile: tf.Tensor) -> dict[str, tf.Tensor]:
        return erase_tile(tile, network, Thresholds())

    tile = tf.TensorSpec((1, TILE, TILE, 4), tf.uint8, "tile")
    function = tf.function(erase, autograph=False).get_concrete_function(tile)
    converter = tf.lite.TFLiteConverter.from_concrete_functions([function])
    # Only the file holds float16. A runtime widens the weights as it loads them.
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.target_spec.supported_types = [tf.float16]
    return bytes(converter.convert())


def main() -> None:
    network = Eraser().fold()
    network.load_state_dict(torch.load(CHECKPOINT)["weights"])
    MODEL.write_bytes(convert(network))


if __name__ == "__main__":
    main()
