"""Coordinates and great-circle distance."""

import math
from typing import Annotated

from pydantic import Field

from app.schemas import ApiModel

EARTH_RADIUS_KM = 6371.0

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class GeoPoint(ApiModel):
    lat: Latitude
    lng: Longitude


def calculate_distance_km(origin: GeoPoint, destination: GeoPoint) -> float:
    """Return the haversine distance."""
    latitude_term = math.sin(math.radians(destination.lat - origin.lat) / 2) ** 2
    longitude_term = math.sin(math.radians(destination.lng - origin.lng) / 2) ** 2
    longitude_scale = math.cos(math.radians(origin.lat)) * math.cos(math.radians(destination.lat))
    haversine = min(latitude_term + longitude_scale * longitude_term, 1.0)
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(haversine))
