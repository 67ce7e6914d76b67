"""Keyset pagination: a deep page costs the same as the first."""

import base64
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Generic, TypeVar

from fastapi import Query
from pydantic import BaseModel
from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel import Session, and_, asc, desc, or_
from sqlmodel.sql.expression import SelectOfScalar

from app.errors import InvalidInputError
from app.schemas import ApiModel, EntityId, Instant

PAGE_SIZE = 20
CURSOR_MAX_LENGTH = 300

ItemT = TypeVar("ItemT")
CursorT = TypeVar("CursorT", bound=BaseModel)

CursorQuery = Annotated[str | None, Query(max_length=CURSOR_MAX_LENGTH)]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class TimeCursor(ApiModel):
    time: Instant
    id: EntityId


@dataclass(frozen=True)
class PageOrder:
    """A sort by time with ties broken by id. The table needs an index that ends in `time`."""

    time: Mapped[datetime | None]
    id: Mapped[str]
    descending: bool


def encode_cursor(cursor: BaseModel) -> str:
    return base64.urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(cursor: str, cursor_class: type[CursorT]) -> CursorT:
    try:
        return cursor_class.model_validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("cursor is not a nextCursor value of this list") from error


def build_cursor_condition(order: PageOrder, cursor: TimeCursor) -> ColumnElement[bool]:
    if order.descending:
        return or_(order.time < cursor.time, and_(order.time == cursor.time, order.id < cursor.id))
    return or_(order.time > cursor.time, and_(order.time == cursor.time, order.id > cursor.id))


def fetch_page(
    session: Session,
    statement: SelectOfScalar[ItemT],
    order: PageOrder,
    cursor: str | None,
    page_size: int = PAGE_SIZE,
) -> tuple[list[ItemT], str | None]:
    """Return the rows of `statement` that follow `cursor`, and the cursor of the next page."""
    if cursor is not None:
        statement = statement.where(
            build_cursor_condition(order, decode_cursor(cursor, TimeCursor))
        )
    direction = desc if order.descending else asc
    rows = session.execute(
        statement.add_columns(order.time, order.id)
        .order_by(direction(order.time), direction(order.id))
        .limit(page_size + 1)
    ).all()

    items = [item for item, _, _ in rows[:page_size]]
    if len(rows) <= page_size:
        return items, None
    _, last_time, last_id = rows[page_size - 1]
    return items, encode_cursor(TimeCursor(time=last_time, id=last_id))
