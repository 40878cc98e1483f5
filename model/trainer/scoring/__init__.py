"""Using the .tflite as an app does, and scoring it."""
