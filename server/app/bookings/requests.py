"""Creates the bookings of a learner's request: one lesson, or a weekly series."""

import hashlib
from datetime import datetime

from sqlalchemy import bindparam
from sqlmodel import col, func, select

from app.blocks.service import ensure_not_blocked
from app.bookings import errors
from app.bookings.escrow import apply_wallet_credit
from app.bookings.input_schemas import BookingInput
from app.bookings.locking import lock_user_with_deadlines
from app.bookings.models import ActorRole, Booking, BookingStatus, BookingTab
from app.bookings.quotes import (
    calculate_lesson_total_satang,
    get_offer,
    list_payment_methods,
    list_quoted_lessons,
)
from app.bookings.rules import get_reply_deadline
from app.bookings.transitions import Actor, notify_parties, record_transition
from app.database import generate_id
from app.errors import IdempotencyKeyReusedError
from app.geo import calculate_distance_km
from app.ledger.balances import get_spendable_satang
from app.notifications.kinds import NotificationKind
from app.runtime import Transaction
from app.teachers.models import TeacherProfile, TeacherSubject
from app.users.models import User

MAX_OPEN_REQUESTS = 30
MIN_DISPLAYED_DISTANCE_KM = 1

REPEATED_REQUEST_STATEMENT = select(Booking.id).filter_by(
    learner_id=bindparam("learner_id"), idempotency_key=bindparam("idempotency_key")
)
OPEN_REQUEST_COUNT_STATEMENT = select(func.count(col(Booking.request_id).distinct())).where(
    Booking.learner_id == bindparam("learner_id"),
    Booking.tab == BookingTab.UPCOMING,
    Booking.status == BookingStatus.REQUESTED,
)


def create_booking(
    transaction: Transaction, learner: User, body: BookingInput, idempotency_key: str
) -> Booking:
    """Return the first lesson of the request."""
    lock_user_with_deadlines(transaction, learner.id, body.teacher_id)
    input_hash = hashlib.sha256(body.model_dump_json().encode()).hexdigest()
    existing_booking = find_repeated_request(transaction, learner, idempotency_key, input_hash)
    if existing_booking is not None:
        return existing_booking

    profile, subject = get_offer(transaction, learner, body)
    ensure_not_blocked(transaction, learner.id, profile.user_id)
    ensure_terms_offered(transaction, profile, body)
    ensure_below_request_limit(transaction, learner)
    lessons = build_lessons(transaction, learner, profile, subject, body)
    total_satang = sum(lesson.total_satang for lesson in lessons)
    if total_satang != body.expected_total_satang:
        raise errors.PriceChangedError(
            f"{total_satang=} differs from expected_total_satang={body.expected_total_satang}"
        )

    lessons[0].idempotency_key = idempotency_key
    lessons[0].input_hash = input_hash
    submit_lessons(transaction, learner, lessons)
    return lessons[0]


def find_repeated_request(
    transaction: Transaction, learner: User, idempotency_key: str, input_hash: str
) -> Booking | None:
    parameters = {"learner_id": learner.id, "idempotency_key": idempotency_key}
    booking_id = transaction.session.exec(REPEATED_REQUEST_STATEMENT, params=parameters).first()
    if booking_id is None:
        return None
    booking = transaction.session.get_one(Booking, booking_id)
    if booking.input_hash != input_hash:
        raise IdempotencyKeyReusedError(
            f"{idempotency_key=} created booking_id={booking.id} from a different body"
        )
    return booking


def ensure_terms_offered(
    transaction: Transaction, profile: TeacherProfile, body: BookingInput
) -> None:
    if body.language not in profile.languages:
        raise errors.LanguageUnavailableError(
            f"language={body.language} is not in the teacher's languages={profile.languages}"
        )
    if body.payment_method not in list_payment_methods(transaction, profile):
        raise errors.PaymentMethodUnavailableError(
            f"payment_method={body.payment_method} is not offered by teacher_id={profile.user_id}"
        )
    if calculate_distance_km(profile.location, body.location) > profile.radius_km:
        raise errors.OutsideTravelRadiusError(
            f"lat and lng are outside the teacher's radius_km={profile.radius_km}"
        )


def ensure_below_request_limit(transaction: Transaction, learner: User) -> None:
    parameters = {"learner_id": learner.id}
    request_count = transaction.session.exec(OPEN_REQUEST_COUNT_STATEMENT, params=parameters).one()
    if request_count >= MAX_OPEN_REQUESTS:
        raise errors.OpenRequestLimitError(f"the caller has reached {MAX_OPEN_REQUESTS=}")


def list_requested_start_times(transaction: Transaction, body: BookingInput) -> list[datetime]:
    """Leave out the later dates of a series that are taken. The first date must be free."""
    quoted_lessons = list_quoted_lessons(transaction, body, body.start_at)
    if not quoted_lessons[0].is_free:
        raise errors.SlotTakenError(f"start_at={body.start_at.isoformat()} is not free")
    return [lesson.start_at for lesson in quoted_lessons if lesson.is_included]


def build_lessons(
    transaction: Transaction,
    learner: User,
    profile: TeacherProfile,
    subject: TeacherSubject,
    body: BookingInput,
) -> list[Booking]:
    start_times = list_requested_start_times(transaction, body)
    request_id = generate_id()
    distance_km = round(calculate_distance_km(profile.location, body.location))
    return [
        Booking(
            id=request_id if position == 1 else generate_id(),
            learner_id=learner.id,
            teacher_id=profile.user_id,
            status=BookingStatus.REQUESTED,
            request_id=request_id,
            series_position=position,
            series_length=len(start_times),
            subject_id=subject.id,
            subject=subject.subject,
            price_per_hour_satang=subject.price_per_hour_satang,
            start_at=start_at,
            duration_min=body.duration_min,
            learner_count=body.learner_count,
            language=body.language,
            media_allowed=body.media_allowed,
            address=body.address,
            address_label=body.address_label or None,
            lat=body.lat,
            lng=body.lng,
            distance_km=max(distance_km, MIN_DISPLAYED_DISTANCE_KM),
            payment_method=body.payment_method,
            apply_wallet_credit=body.apply_wallet_credit,
            total_satang=calculate_lesson_total_satang(subject, body),
            expires_at=get_reply_deadline(transaction.now, body.start_at),
            created_at=transaction.now,
            updated_at=transaction.now,
        )
        for position, start_at in enumerate(start_times, start=1)
    ]


def submit_lessons(transaction: Transaction, learner: User, lessons: list[Booking]) -> None:
    transaction.session.add_all(lessons)
    transaction.session.flush()
    actor = Actor(ActorRole.LEARNER, learner.id)
    for lesson in lessons:
        record_transition(transaction, lesson, actor, transaction.now)
    if lessons[0].apply_wallet_credit:
        apply_wallet_credit(transaction, lessons, get_spendable_satang(transaction, learner.id))

    is_series = len(lessons) > 1
    kind = NotificationKind.SERIES_REQUESTED if is_series else NotificationKind.BOOKING_REQUESTED
    notify_parties(transaction, lessons[0], kind, actor)
