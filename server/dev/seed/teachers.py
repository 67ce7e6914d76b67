"""Approved teachers, and the applicants who wait for review."""

from datetime import timedelta

from app.applications.models import DocumentKind
from app.applications.schemas import ApplicationDocumentInput, TeacherApplicationInput
from app.applications.service import submit_application
from app.currency import SATANG_PER_BAHT
from app.geo import GeoPoint
from app.languages import Language
from app.media.models import MediaPurpose
from app.teachers.models import (
    DEFAULT_NOTICE_HOURS,
    AgeGroup,
    Subject,
    TeacherProfile,
    TeacherStatus,
)
from app.teachers.portfolio import add_portfolio_item
from app.teachers.profiles import build_profile_columns, list_subjects, save_profile_fields
from app.teachers.schemas import (
    PortfolioItemInput,
    SubjectPrice,
    TeacherProfileInput,
    TeachingHistoryEntry,
)
from app.users.models import Role
from dev.data_files import Record, load_records
from dev.seed.context import SeedContext
from dev.seed.users import UserRecord, create_user


class PositionRecord(Record):
    title: str
    organization: str
    years: int


class ProfileRecord(UserRecord):
    bio: str
    years_teaching: int
    # The current position first.
    positions: list[PositionRecord]
    languages: list[Language]
    age_groups: tuple[AgeGroup, ...] = ()
    min_notice_hours: int = DEFAULT_NOTICE_HOURS
    location: GeoPoint
    radius_km: int
    prices_baht: dict[Subject, int]
    accepts_qr: bool = True
    accepts_cash: bool = True


class TeacherRecord(ProfileRecord):
    role: Role = Role.TEACHER
    schedule: str
    portfolio: list[str]
    review_count_by_stars: dict[int, int]
    repeat_lesson_count: int = 0


class ApplicantRecord(ProfileRecord):
    hours_ago: int


class CaptionRecord(Record):
    file: str
    caption: str


def load_teacher_records() -> list[TeacherRecord]:
    return load_records("teachers/*.json", TeacherRecord)


def build_teaching_history(
    positions: list[PositionRecord], current_year: int
) -> list[TeachingHistoryEntry]:
    entries = []
    end_year = None
    for position in positions:
        start_year: int = (end_year or current_year) - position.years
        entries.append(
            TeachingHistoryEntry(
                title=position.title,
                organization=position.organization,
                start_year=start_year,
                end_year=end_year,
            )
        )
        end_year = start_year
    return entries


def build_profile_input(context: SeedContext, record: ProfileRecord) -> TeacherProfileInput:
    subjects = [
        SubjectPrice(subject=subject, price_per_hour_satang=price_baht * SATANG_PER_BAHT)
        for subject, price_baht in record.prices_baht.items()
    ]
    teaching_history = build_teaching_history(record.positions, context.seed_time.year)
    return TeacherProfileInput.model_validate(
        dict(record, subjects=subjects, teaching_history=teaching_history)
    )


def create_teacher(context: SeedContext, record: TeacherRecord, captions: dict[str, str]) -> None:
    transaction = context.transaction
    user = create_user(context, record)
    profile_input = build_profile_input(context, record)
    approval_columns = {
        "user_id": user.id,
        "status": TeacherStatus.APPROVED,
        "submitted_at": transaction.now,
        "decided_at": transaction.now,
        "approved_name": user.name,
    }
    profile = TeacherProfile.model_validate(build_profile_columns(profile_input) | approval_columns)
    save_profile_fields(transaction, profile, profile_input)
    context.profiles[record.key] = profile
    context.subjects[record.key] = {row.subject: row for row in list_subjects(transaction, user.id)}

    for file_name in record.portfolio:
        file = context.upload_asset(user, MediaPurpose.PORTFOLIO, f"portfolio/{file_name}")
        item_input = PortfolioItemInput(file_key=file.key, caption=captions[file_name])
        add_portfolio_item(transaction, user.id, item_input)


def seed_teachers(context: SeedContext) -> None:
    captions = {row.file: row.caption for row in load_records("captions.json", CaptionRecord)}
    for record in load_teacher_records():
        create_teacher(context, record, captions)


def seed_applicants(context: SeedContext) -> None:
    for record in load_records("applicants.json", ApplicantRecord):
        user = create_user(context, record)
        context.set_time(context.seed_time - timedelta(hours=record.hours_ago))
        documents = []
        for kind in (DocumentKind.ID, DocumentKind.CERTIFICATE):
            asset_path = f"documents/{record.key}-{kind}.jpg"
            file = context.upload_asset(user, MediaPurpose.DOCUMENT, asset_path)
            documents.append(ApplicationDocumentInput(kind=kind, file_key=file.key))
        profile_input = build_profile_input(context, record)
        application_input = TeacherApplicationInput(**dict(profile_input), documents=documents)
        submit_application(context.transaction, user, application_input)
