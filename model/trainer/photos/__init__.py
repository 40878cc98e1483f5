"""A finished page, photographed, with its labels."""
