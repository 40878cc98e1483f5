# What training, scoring and the checks need. `run` installs it.
channels:
  - conda-forge
  - nodefaults
dependencies:
  - python=3.12
  - brotli-python=1.2.1
  - fonttools=4.67.0
  - mypy=1.20.0
  - numpy=2.5.4
  - pillow=12.3.0
  - py-opencv=4.13.0
  - pytest=9.1.1
  - pytorch-cpu=2.10.0
  - ruff=0.16.9
  - scikit-image=0.26.0
  - tensorflow-cpu=2.19.1
