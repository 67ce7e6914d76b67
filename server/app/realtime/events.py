from typing import Literal

from app.realtime.resources import Resource
from app.realtime.schemas import ServerEvent

# A version is opaque, like an ETag. A resource that has never changed has none.
Versions = dict[Resource, str]


class DataChangedEvent(ServerEvent):
    """The new versions of the resources that one transaction changed."""

    type: Literal["data.changed"] = "data.changed"
    versions: Versions


class DataVersionsEvent(ServerEvent):
    """Every version of the user's data, sent periodically."""

    type: Literal["data.versions"] = "data.versions"
    versions: Versions
