from math import asin, cos, floor, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_M = 6_371_000


class Position(NamedTuple):
    lat: float
    lng: float


def calculate_distance_m(origin: Position, destination: Position) -> int:
    """Return the great-circle distance in whole meters, rounded half up."""
    lat_term = sin(radians(destination.lat - origin.lat) / 2) ** 2
    lng_term = sin(radians(destination.lng - origin.lng) / 2) ** 2
    haversine = lat_term + cos(radians(origin.lat)) * cos(radians(destination.lat)) * lng_term
    # For antipodal positions, rounding can push `haversine` above 1.
    return floor(2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1))) + 0.5)
