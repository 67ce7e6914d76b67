"""Reads the JSON files of dev/data, each of which is an array of records."""

from pathlib import Path
from typing import TypeVar

from pydantic import ConfigDict, TypeAdapter
from pydantic_core import from_json

from app.schemas import ApiModel

RecordT = TypeVar("RecordT")


class Record(ApiModel):
    model_config = ConfigDict(extra="forbid")


def load_records(file_pattern: str, record_type: type[RecordT]) -> list[RecordT]:
    adapter = TypeAdapter(record_type)
    paths = sorted((Path(__file__).parent / "data").glob(file_pattern))
    return [
        adapter.validate_python(item) for path in paths for item in from_json(path.read_bytes())
    ]
