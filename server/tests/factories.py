"""Writes users, teachers and bookings directly, without sign-up, review or a request."""

from dataclasses import dataclass, replace
from datetime import date

from app.auth.sessions import issue_token
from app.availability.models import AvailabilityRule
from app.bookings.enums import BookingStatus, PaymentMethod, RequestState
from app.bookings.lifecycle.transitions import update_tab
from app.bookings.models import Booking, BookingRequest
from app.database import generate_id
from app.languages import Language
from app.teachers.models import Subject, TeacherProfile, TeacherStatus, TeacherSubject
from app.users.models import Role, User
from app.users.service import get_user
from tests.helpers import parse_bangkok_time, run_transaction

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
    defaults = {"email": f"{generate_id()}@example.com", "accepted_terms_version": date.max}
    user = User(
        name=name,
        role=Role(role),
        language=Language(language),
        created_at=transaction.now,
        **(defaults | columns),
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
        "min_notice_hours": 0,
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


def update_user(client, user, **columns):
    def update_row(transaction):
        get_user(transaction, user.id).sqlmodel_update(columns)

    run_transaction(client, update_row)


def insert_booking(
    client,
    learner,
    teacher,
    *,
    start="2027-03-01 10:00",
    status="accepted",
    duration_min=60,
    expires_at=None,
):
    """Store a booking in any state, without the booking process, and return its id."""

    def add_booking(transaction):
        state = RequestState.CONFIRMED
        if status == "requested":
            state = RequestState.AWAITING_ANSWER
        elif status in ("declined", "expired"):
            state = RequestState.CLOSED
        elif expires_at is not None:
            state = RequestState.AWAITING_PAYMENT
        request = BookingRequest(
            learner_id=learner.id,
            teacher_id=teacher.id,
            idempotency_key=generate_id(),
            state=state,
            expires_at=expires_at,
            subject_id=teacher.subject_id,
            subject=Subject.PIANO,
            price_per_hour_satang=60_000,
            learner_count=1,
            language=Language.ENGLISH,
            media_allowed=False,
            address="Tower B",
            distance_km=0,
            payment_method=PaymentMethod.QR,
            created_at=transaction.now,
            **BANGKOK_CENTER,
        )
        booking = Booking(
            request=request,
            learner_id=learner.id,
            teacher_id=teacher.id,
            status=BookingStatus(status),
            start_at=parse_bangkok_time(start),
            duration_min=duration_min,
            total_satang=60_000,
            confirmed_at=transaction.now if state == RequestState.CONFIRMED else None,
            created_at=transaction.now,
            updated_at=transaction.now,
        )
        update_tab(booking)
        transaction.session.add(booking)
        return booking.id

    return run_transaction(client, add_booking)
