"""Keeps the search tables consistent with names and profiles, in the same transaction.

Lower layers write those and cannot import this package, so mapper events trigger the updates.
A bulk INSERT or UPDATE fires no event and must write the rows of the `build_…` functions itself.
"""

import math
import unicodedata

from sqlalchemy import Connection, event
from sqlalchemy.orm import Mapper
from sqlalchemy.orm.attributes import get_history
from sqlmodel import SQLModel, delete, insert, select

from app.geo import GeoPoint
from app.languages import Language
from app.search.models import TeacherLanguageLocation, TeacherNameSuffix
from app.teachers.models import LAT_BANDS_PER_DEGREE, TeacherProfile
from app.users.models import NAME_MAX_LENGTH, User

RowValues = dict[str, str | float]


def normalize_name(name: str) -> str:
    """Remove differences of case, spacing and Unicode form. Tone marks and accents remain."""
    words = unicodedata.normalize("NFKC", name).casefold().split()
    # Normalisation can lengthen a name beyond the column.
    return " ".join(words)[:NAME_MAX_LENGTH]


def get_lat_band(lat: float) -> int:
    return math.floor(lat * LAT_BANDS_PER_DEGREE)


def build_suffix_rows(teacher_id: str, name: str) -> list[RowValues]:
    normalized_name = normalize_name(name)
    return [
        {"teacher_id": teacher_id, "suffix": normalized_name[start_index:]}
        for start_index in range(len(normalized_name))
    ]


def build_language_rows(
    teacher_id: str, languages: list[Language], location: GeoPoint
) -> list[RowValues]:
    lat_band = get_lat_band(location.lat)
    return [
        {"teacher_id": teacher_id, "language": language, "lat_band": lat_band, "lng": location.lng}
        for language in languages
    ]


def replace_rows(
    connection: Connection, table: type[SQLModel], teacher_id: str, rows: list[RowValues]
) -> None:
    connection.execute(delete(table).filter_by(teacher_id=teacher_id))
    if rows:
        connection.execute(insert(table), rows)


def index_name(connection: Connection, user_id: str) -> None:
    name = connection.scalar(select(User.name).join(TeacherProfile).where(User.id == user_id))
    if name is not None:
        replace_rows(connection, TeacherNameSuffix, user_id, build_suffix_rows(user_id, name))


def index_languages(connection: Connection, profile: TeacherProfile) -> None:
    rows = build_language_rows(profile.user_id, profile.languages, profile.location)
    replace_rows(connection, TeacherLanguageLocation, profile.user_id, rows)


def has_changed(entity: SQLModel, *attribute_names: str) -> bool:
    return any(get_history(entity, name).has_changes() for name in attribute_names)


@event.listens_for(TeacherProfile, "after_insert")
def handle_profile_insert(
    mapper: Mapper[TeacherProfile], connection: Connection, profile: TeacherProfile
) -> None:
    index_name(connection, profile.user_id)
    index_languages(connection, profile)


@event.listens_for(TeacherProfile, "after_update")
def handle_profile_update(
    mapper: Mapper[TeacherProfile], connection: Connection, profile: TeacherProfile
) -> None:
    if has_changed(profile, "languages", "lat", "lng"):
        index_languages(connection, profile)


@event.listens_for(User, "after_update")
def handle_user_update(mapper: Mapper[User], connection: Connection, user: User) -> None:
    if has_changed(user, "name"):
        index_name(connection, user.id)
