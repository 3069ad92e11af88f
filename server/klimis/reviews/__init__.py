"""Rejected outbox entries as rows. `klimis.entries` uploads, records and discards them."""
