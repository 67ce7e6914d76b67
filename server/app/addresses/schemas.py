from pydantic import Field

from app.addresses.models import ADDRESS_MAX_LENGTH, ADDRESS_NAME_MAX_LENGTH
from app.geo import GeoPoint


class SavedAddressInput(GeoPoint):
    name: str = Field(min_length=1, max_length=ADDRESS_NAME_MAX_LENGTH)
    address: str = Field(min_length=1, max_length=ADDRESS_MAX_LENGTH)


class SavedAddressItem(SavedAddressInput):
    id: str
