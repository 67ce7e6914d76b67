"""Selects child rows as a column of their parent's row.

PyMySQL parses results in Python, so a JSON array costs less than another statement and its rows.
Ordinary queries add about a sixth (teachers) and a third (schedules) to a search's CPU time.
"""

from sqlalchemy import JSON, ColumnElement, select, type_coerce
from sqlalchemy.orm import Mapped
from sqlmodel import func


def select_child_rows(
    columns: list[Mapped[object]], *conditions: ColumnElement[bool]
) -> ColumnElement[object]:
    """Return an unordered list with the `columns` of each matching row. Dates become strings."""
    rows = func.coalesce(func.json_arrayagg(func.json_array(*columns)), func.json_array())
    return type_coerce(select(rows).where(*conditions).scalar_subquery(), JSON)
