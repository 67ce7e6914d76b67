"""Reads and writes the fields that the application and the profile editor share."""

from sqlmodel import col, select

from app.teachers.models import TeacherProfile, TeacherSubject
from app.teachers.portfolio import load_portfolio
from app.teachers.schemas import (
    OwnTeacherProfile,
    SubjectPrice,
    TeacherProfileFields,
    TeacherProfileInput,
    TeachingHistoryEntry,
)
from app.transaction import Transaction
from app.users.service import lock_users

# A 0.005° grid has cells of about 550 m, too coarse to identify a home.
GRID_CELLS_PER_DEGREE = 200


def snap_coordinate(degrees: float) -> float:
    return round(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE


def list_subjects(transaction: Transaction, teacher_id: str) -> list[TeacherSubject]:
    statement = select(TeacherSubject).where(TeacherSubject.teacher_id == teacher_id)
    return list(transaction.session.exec(statement.order_by(col(TeacherSubject.id))))


def replace_subjects(transaction: Transaction, teacher_id: str, prices: list[SubjectPrice]) -> None:
    """A subject that remains keeps its id, which an open booking form may hold."""
    old_rows = {row.subject: row for row in list_subjects(transaction, teacher_id)}
    for price in prices:
        if price.subject in old_rows:
            row = old_rows.pop(price.subject)
            row.price_per_hour_satang = price.price_per_hour_satang
        else:
            transaction.session.add(TeacherSubject(teacher_id=teacher_id, **dict(price)))
    for removed_row in old_rows.values():
        transaction.session.delete(removed_row)


def build_profile_columns(fields: TeacherProfileInput) -> dict[str, object]:
    # With exclude_unset, an omitted optional field keeps its saved value.
    columns = fields.model_dump(
        by_alias=False, exclude={"location", "subjects"}, exclude_unset=True
    )
    return columns | {
        "lat": snap_coordinate(fields.location.lat),
        "lng": snap_coordinate(fields.location.lng),
    }


def save_profile_fields(
    transaction: Transaction, profile: TeacherProfile, fields: TeacherProfileInput
) -> None:
    profile.sqlmodel_update(build_profile_columns(fields))
    transaction.session.add(profile)
    transaction.session.flush()
    replace_subjects(transaction, profile.user_id, fields.subjects)


def load_teaching_history(profile: TeacherProfile) -> list[TeachingHistoryEntry]:
    return [TeachingHistoryEntry.model_validate(entry) for entry in profile.teaching_history]


def load_profile_fields(transaction: Transaction, profile: TeacherProfile) -> TeacherProfileFields:
    subjects = list_subjects(transaction, profile.user_id)
    return TeacherProfileFields(
        bio=profile.bio,
        years_teaching=profile.years_teaching,
        teaching_history=load_teaching_history(profile),
        languages=profile.languages,
        age_groups=profile.age_groups,
        min_notice_hours=profile.min_notice_hours,
        location=profile.location,
        radius_km=profile.radius_km,
        accepts_qr=profile.accepts_qr,
        accepts_cash=profile.accepts_cash,
        subjects=[SubjectPrice.model_validate(subject) for subject in subjects],
    )


def get_own_profile(transaction: Transaction, teacher_id: str) -> OwnTeacherProfile:
    profile = transaction.session.get_one(TeacherProfile, teacher_id)
    fields = load_profile_fields(transaction, profile)
    return OwnTeacherProfile(**dict(fields), portfolio=load_portfolio(transaction, teacher_id))


def update_own_profile(
    transaction: Transaction, teacher_id: str, fields: TeacherProfileInput
) -> OwnTeacherProfile:
    lock_users(transaction, teacher_id)
    profile = transaction.session.get_one(TeacherProfile, teacher_id, populate_existing=True)
    save_profile_fields(transaction, profile, fields)
    return get_own_profile(transaction, teacher_id)
