from typing import Annotated

from pydantic import Field

from app.media.models import FILE_KEY_LENGTH, MediaKind, MediaVariant
from app.schemas import ApiModel

FileKey = Annotated[str, Field(min_length=1, max_length=FILE_KEY_LENGTH)]


class MediaView(ApiModel):
    """A file with URLs relative to the API's root. A private file's URLs expire within an hour."""

    file_key: str
    kind: MediaKind
    url: str
    thumbnail_url: str | None = Field(description="A video's poster. Null for a PDF.")
    width: int | None
    height: int | None
    duration_seconds: float | None
    file_name: str | None = Field(description="Null for avatars and portfolio files.")


class DownloadQuery(ApiModel):
    variant: MediaVariant = MediaVariant.FULL
    expires: int = Field(default=0, description="Unix time in seconds.")
    signature: str = ""
