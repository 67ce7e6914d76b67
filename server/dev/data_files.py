"""Reads the JSON files of dev/data."""

from pathlib import Path
from typing import TypeVar

from pydantic import TypeAdapter

DEV_DIRECTORY = Path(__file__).parent
ASSET_DIRECTORY = DEV_DIRECTORY / "assets"

ContentT = TypeVar("ContentT")


def load_data_file(file_name: str, content_type: type[ContentT]) -> ContentT:
    path = DEV_DIRECTORY / "data" / file_name
    return TypeAdapter(content_type).validate_json(path.read_bytes())
