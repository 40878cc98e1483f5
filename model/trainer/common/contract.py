"""The numbers that the trainer, the graph and an app must agree on."""

TILE = 512
MARGIN = 32  # What is thrown away from each side of a tile's result.
IDEAL_EM = 24  # The size of type, in pixels, that the model reads best.

# The paper's brightness is a closing of the picture, taken on cells of 4 px.
PAPER_CELL = 4
PAPER_CLOSING = 9
PAPER_FLOOR = 24  # Out of 255. It keeps the noise of black areas from being magnified.
