"""The subject and price filters, which one of a teacher's subjects must pass together."""

from typing import NamedTuple

from sqlalchemy import bindparam
from sqlmodel import and_, col

from app.search.schemas import MAX_PRICE_BOUND_SATANG, TeacherSearchQuery
from app.teachers.models import Subject, TeacherSubject

IS_MATCHING_SUBJECT = and_(
    col(TeacherSubject.subject).in_(bindparam("subjects")),
    col(TeacherSubject.price_per_hour_satang).between(
        bindparam("min_price_satang"), bindparam("max_price_satang")
    ),
)


class SubjectFilter(NamedTuple):
    """The parameters of `IS_MATCHING_SUBJECT`."""

    subjects: list[Subject]
    min_price_satang: int
    max_price_satang: int


ANY_SUBJECT = SubjectFilter(list(Subject), 0, MAX_PRICE_BOUND_SATANG)


def build_subject_filter(search: TeacherSearchQuery) -> SubjectFilter:
    # Listing every subject lets a price filter alone use the (subject, price) index.
    subjects = list(Subject) if search.subject is None else [search.subject]
    return SubjectFilter(subjects, search.min_price_satang, search.max_price_satang)
