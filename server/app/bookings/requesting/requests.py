"""Creates the bookings of a learner's request: one lesson, or a weekly series."""

import hashlib
from datetime import datetime

from app.bookings import errors
from app.bookings.enums import ActorRole, BookingStatus
from app.bookings.input_schemas import BookingInput
from app.bookings.lifecycle.actors import Actor
from app.bookings.lifecycle.locking import lock_user_with_deadlines
from app.bookings.lifecycle.request_states import reset_deadline
from app.bookings.lifecycle.transitions import record_transition
from app.bookings.models import Booking, BookingRequest
from app.bookings.money.escrow import prepay_from_wallet
from app.bookings.notices.notifications import notify_party
from app.bookings.requesting.quotes import (
    calculate_lesson_total_satang,
    get_offer,
    list_payment_methods,
    list_quoted_lessons,
)
from app.bookings.requesting.recent_requests import (
    ensure_below_request_limits,
    list_recent_requests,
)
from app.bookings.scheduling.overlaps import find_duplicate_request, list_overlapping_lessons
from app.bookings.scheduling.slot_obstacles import ensure_no_obstacle
from app.errors import IdempotencyKeyReusedError
from app.geo import calculate_distance_km
from app.learner_profiles.service import get_own_profiles
from app.notifications.kinds import NotificationKind
from app.teachers.models import TeacherProfile, TeacherSubject
from app.transaction import Transaction
from app.users.models import User

MIN_DISPLAYED_DISTANCE_KM = 1


def create_booking(
    transaction: Transaction, learner: User, body: BookingInput, idempotency_key: str
) -> Booking:
    """Return the first lesson of the request."""
    lock_user_with_deadlines(transaction, learner.id, body.teacher_id)
    recent_requests = list_recent_requests(transaction, learner.id, idempotency_key)
    for recent_request in recent_requests:
        if recent_request.idempotency_key == idempotency_key:
            request = transaction.session.get_one(BookingRequest, recent_request.id)
            ensure_same_input(request, body)
            return request.first_lesson

    profile, subject = get_offer(transaction, learner, body)
    ensure_terms_offered(transaction, profile, body)
    ensure_below_request_limits(recent_requests, transaction.now)
    start_times = list_requested_start_times(transaction, profile, body)
    if any(recent.is_unanswered and recent.subject_id == subject.id for recent in recent_requests):
        ensure_not_duplicate(transaction, learner, body, start_times)
    lessons = build_lessons(transaction, learner, subject, body, start_times)

    distance_km = round(calculate_distance_km(profile.location, body.location))
    request = BookingRequest(
        learner_id=learner.id,
        teacher_id=profile.user_id,
        idempotency_key=idempotency_key,
        input_hash=hash_input(body),
        lessons=lessons,
        lesson_count=len(lessons),
        subject_id=subject.id,
        subject=subject.subject,
        price_per_hour_satang=subject.price_per_hour_satang,
        learner_count=body.learner_count,
        learner_profiles=get_own_profiles(transaction, learner.id, body.learner_profile_ids),
        language=body.language,
        media_allowed=body.media_allowed,
        message=body.message or None,
        address=body.address,
        address_label=body.address_label or None,
        lat=body.lat,
        lng=body.lng,
        distance_km=max(distance_km, MIN_DISPLAYED_DISTANCE_KM),
        payment_method=body.payment_method,
        apply_wallet_credit=body.apply_wallet_credit,
        created_at=transaction.now,
    )
    submit_request(transaction, request)
    # Checked once the wallet credit is applied. A refusal rolls the request back.
    ensure_expected_amounts(request, body)
    return request.first_lesson


def hash_input(body: BookingInput) -> str:
    """Omit the defaults, so that a new optional field does not change the hash of a retry."""
    return hashlib.sha256(body.model_dump_json(exclude_defaults=True).encode()).hexdigest()


def ensure_same_input(request: BookingRequest, body: BookingInput) -> None:
    if request.input_hash != hash_input(body):
        raise IdempotencyKeyReusedError(
            f"the idempotency key created request_id={request.id} from a different body"
        )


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


def ensure_not_duplicate(
    transaction: Transaction, learner: User, body: BookingInput, start_times: list[datetime]
) -> None:
    overlaps = list_overlapping_lessons(transaction, learner.id, start_times, body.duration_min)
    if duplicate := find_duplicate_request(overlaps, body, start_times):
        raise errors.DuplicateRequestError(f"booking_id={duplicate.id} is the same request")


def ensure_expected_amounts(request: BookingRequest, body: BookingInput) -> None:
    total_satang = sum(lesson.total_satang for lesson in request.lessons)
    if total_satang != body.expected_total_satang:
        raise errors.PriceChangedError(
            f"{total_satang=} differs from expected_total_satang={body.expected_total_satang}"
        )
    if body.expected_due_satang not in (None, request.due_satang):
        raise errors.PriceChangedError(
            f"due_satang={request.due_satang} differs from "
            f"expected_due_satang={body.expected_due_satang}"
        )


def list_requested_start_times(
    transaction: Transaction, profile: TeacherProfile, body: BookingInput
) -> list[datetime]:
    """Leave out the later dates of a series that are taken. The first date must be free."""
    quoted_lessons = list_quoted_lessons(transaction, profile, body)
    ensure_no_obstacle(body.start_at, quoted_lessons[0].obstacle)
    return [lesson.start_at for lesson in quoted_lessons if lesson.is_included]


def build_lessons(
    transaction: Transaction,
    learner: User,
    subject: TeacherSubject,
    body: BookingInput,
    start_times: list[datetime],
) -> list[Booking]:
    return [
        Booking(
            learner_id=learner.id,
            teacher_id=subject.teacher_id,
            status=BookingStatus.REQUESTED,
            series_position=position,
            start_at=start_at,
            duration_min=body.duration_min,
            total_satang=calculate_lesson_total_satang(subject, body),
            created_at=transaction.now,
            updated_at=transaction.now,
        )
        for position, start_at in enumerate(start_times, start=1)
    ]


def submit_request(transaction: Transaction, request: BookingRequest) -> None:
    transaction.session.add(request)
    reset_deadline(transaction, request)
    actor = Actor(ActorRole.LEARNER, request.learner_id)
    for lesson in request.lessons:
        record_transition(transaction, lesson, actor, transaction.now)
    prepay_from_wallet(transaction, request)

    is_series = request.lesson_count > 1
    kind = NotificationKind.SERIES_REQUESTED if is_series else NotificationKind.BOOKING_REQUESTED
    notify_party(
        transaction, request.first_lesson, request.teacher_id, kind, deadline_at=request.expires_at
    )
