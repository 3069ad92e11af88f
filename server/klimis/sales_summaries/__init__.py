"""Sums of the sales per hour, barber and service, which reports read instead of the sales."""
