"""Sums a shift's sales and cash movements, and closes it with that summary."""
