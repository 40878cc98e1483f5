"""Fonts, glyphs and words that pages are made of."""
