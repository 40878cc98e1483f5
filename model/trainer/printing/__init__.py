"""The printed part of a page."""
