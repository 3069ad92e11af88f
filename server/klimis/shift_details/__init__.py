"""A shift as the API shows it: with its summary, adjustments and pending reviews."""
