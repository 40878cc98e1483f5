"""Makes the handwriting eraser: synthetic pages, training, export and scoring."""
