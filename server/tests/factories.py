"""Inserts signed-in users and approved teachers without going through sign-up and review."""

from dataclasses import dataclass, replace

from app.auth.sessions import issue_token
from app.availability.models import AvailabilityRule
from app.database import generate_id
from app.languages import Language
from app.teachers.models import Subject, TeacherProfile, TeacherStatus, TeacherSubject
from app.users.models import Role, User
from tests.helpers import run_transaction

BANGKOK_CENTER = {"lat": 13.745, "lng": 100.535}
MONDAY_10_TO_14 = {"weekday": 0, "start_min": 600, "end_min": 840}
ALL_HOURS = [{"weekday": weekday, "start_min": 0, "end_min": 1440} for weekday in range(7)]


@dataclass(frozen=True)
class SignedInUser:
    id: str
    name: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


@dataclass(frozen=True)
class SignedInTeacher(SignedInUser):
    subject_ids: dict[str, str]

    @property
    def subject_id(self):
        """The id of the teacher's first subject."""
        return next(iter(self.subject_ids.values()))


def insert_user(transaction, *, name="Hana", role="learner", language="en", **columns):
    user = User(
        name=name,
        role=Role(role),
        language=Language(language),
        created_at=transaction.now,
        **({"email": f"{generate_id()}@example.com"} | columns),
    )
    transaction.session.add(user)
    transaction.session.flush()
    return SignedInUser(id=user.id, name=name, token=issue_token(transaction, user.id))


def insert_teacher(
    transaction, *, name="Ploy S.", language="en", prices=None, rules=(MONDAY_10_TO_14,), **columns
):
    """`prices` maps each subject to its hourly price in satang; `columns` go to the profile."""
    user = insert_user(transaction, name=name, role="teacher", language=language)
    defaults = BANGKOK_CENTER | {
        "status": TeacherStatus.APPROVED,
        "submitted_at": transaction.now,
        "approved_name": name,
        "bio": "Classical and pop piano for children and adults.",
        "years_teaching": 9,
        "languages": ["th", "en"],
        "radius_km": 10,
        "accepts_qr": True,
        "accepts_cash": True,
    }
    transaction.session.add(TeacherProfile(user_id=user.id, **(defaults | columns)))
    transaction.session.flush()

    subjects = [
        TeacherSubject(teacher_id=user.id, subject=Subject(subject), price_per_hour_satang=price)
        for subject, price in (prices or {"piano": 60_000}).items()
    ]
    transaction.session.add_all(subjects)
    transaction.session.add_all(AvailabilityRule(teacher_id=user.id, **rule) for rule in rules)
    subject_ids = {subject.subject.value: subject.id for subject in subjects}
    return SignedInTeacher(id=user.id, name=name, token=user.token, subject_ids=subject_ids)


def create_user(client, **options):
    return run_transaction(client, insert_user, **options)


def create_teacher(client, **options):
    return run_transaction(client, insert_teacher, **options)


def renew_session(client, user):
    """Return `user` with a new token, issued at the clock's current time."""
    return replace(user, token=run_transaction(client, issue_token, user.id))
