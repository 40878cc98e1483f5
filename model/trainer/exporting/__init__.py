"""Making the .tflite, through TensorFlow."""
