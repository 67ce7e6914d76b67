"""Counts for the app's badges. They stop at a bound, so a long history costs nothing."""

from sqlalchemy import ColumnElement, ScalarSelect
from sqlmodel import func, literal, select

MAX_BADGE_COUNT = 100


def select_badge_count(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    rows = select(literal(1)).where(*conditions).limit(MAX_BADGE_COUNT).subquery()
    return select(func.count()).select_from(rows).scalar_subquery()
