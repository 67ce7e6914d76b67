"""Bookings as one of their parties sees them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlmodel import col, select

from app.bookings import rules
from app.bookings.enums import OPEN_STATUSES, Party
from app.bookings.lifecycle.actions import BookingAction, list_allowed_actions
from app.bookings.lifecycle.locking import apply_request_deadline
from app.bookings.models import Booking, RescheduleRequest
from app.bookings.money.pricing import calculate_completion
from app.bookings.presentation.participants import Participant, load_participants
from app.bookings.presentation.payment_views import build_payment_due, update_payment_actions
from app.bookings.presentation.summaries import build_booking_summary, build_timeline
from app.bookings.queries import collect_party_ids, get_own_booking
from app.bookings.requesting.learners import load_learner_profiles
from app.bookings.scheduling.request_slots import is_time_taken
from app.bookings.schemas import (
    BookingDetail,
    BookingListItem,
    BookingSeries,
    PendingReschedule,
    SeriesLesson,
)
from app.learner_profiles.schemas import LearnerProfileItem
from app.transaction import Transaction
from app.translation.service import load_translation
from app.users.models import User


@dataclass(frozen=True)
class ViewContext:
    """What a view needs besides the booking, loaded once for a whole page."""

    viewer_id: str
    now: datetime
    participants: dict[str, Participant]
    proposals_by_booking_id: dict[str, RescheduleRequest]


def get_booking_detail(transaction: Transaction, viewer: User, booking_id: str) -> BookingDetail:
    booking = get_own_booking(transaction, viewer, booking_id)
    apply_request_deadline(transaction, booking.request)
    return build_booking_detail(transaction, viewer, booking)


def build_list_items(
    transaction: Transaction, viewer: User, bookings: Sequence[Booking]
) -> list[BookingListItem]:
    if not bookings:
        return []
    context = load_view_context(transaction, viewer, bookings)
    profiles = load_learner_profiles(transaction, (booking.request_id for booking in bookings))
    return [build_list_item(context, booking, profiles[booking.request_id]) for booking in bookings]


def build_booking_detail(transaction: Transaction, viewer: User, booking: Booking) -> BookingDetail:
    now = transaction.now
    party = booking.get_party(viewer.id)
    request = booking.request
    is_series = request.lesson_count > 1
    lessons = request.lessons if is_series else []
    context = load_view_context(transaction, viewer, [booking])
    profiles = [LearnerProfileItem.model_validate(row) for row in request.learner_profiles]
    item = build_list_item(context, booking, profiles)
    if any(lesson.id != booking.id for lesson in rules.list_remaining_lessons(lessons, now)):
        item.allowed_actions.append(BookingAction.CANCEL_SERIES)

    teacher = context.participants[booking.teacher_id]
    is_learner = party == Party.LEARNER
    payment_due = build_payment_due(transaction, request) if is_learner else None
    if payment_due is not None:
        item.allowed_actions = update_payment_actions(item.allowed_actions, payment_due)
    is_address_visible = is_learner or rules.is_confirmed(booking)
    address = request.address if is_address_visible else None
    can_cancel = rules.is_cancellable(booking, party)
    return BookingDetail(
        **vars(item),
        learner_id=booking.learner_id,
        teacher_id=booking.teacher_id,
        teacher_rating_avg=teacher.rating_avg,
        teacher_rating_count=teacher.rating_count,
        subject_id=request.subject_id,
        language=request.language,
        address=address,
        address_translation=load_translation(transaction, viewer, address, booking.learner_id),
        address_label=request.address_label if is_learner else None,
        lat=request.lat if is_address_visible else None,
        lng=request.lng if is_address_visible else None,
        price_per_hour_satang=request.price_per_hour_satang,
        wallet_applied_satang=booking.wallet_applied_satang,
        refunded_satang=booking.refund_satang,
        transfer_credit_satang=request.transfer_credit_satang if is_learner else 0,
        payment_due=payment_due,
        is_slot_lost=is_time_taken(transaction, booking),
        cancellation_rule=rules.get_cancellation_rule(booking, party, now) if can_cancel else None,
        free_cancellation_until=get_free_cancellation_deadline(booking, now),
        message=request.message or "",
        message_translation=load_translation(
            transaction, viewer, request.message, request.learner_id
        ),
        closing_reason=booking.closing_reason or "",
        closing_reason_translation=load_translation(
            transaction,
            viewer,
            booking.closing_reason,
            booking.closing_reason_author_id or viewer.id,
        ),
        timeline=build_timeline(booking),
        remaining_statuses=rules.list_remaining_statuses(booking),
        series=build_series(lessons, party, now) if is_series else None,
        has_open_report=booking.has_open_report,
        updated_at=booking.updated_at,
    )


def load_view_context(
    transaction: Transaction, viewer: User, bookings: Sequence[Booking]
) -> ViewContext:
    return ViewContext(
        viewer_id=viewer.id,
        now=transaction.now,
        participants=load_participants(transaction, viewer.id, collect_party_ids(bookings)),
        proposals_by_booking_id=load_pending_proposals(transaction, bookings),
    )


def load_pending_proposals(
    transaction: Transaction, bookings: Sequence[Booking]
) -> dict[str, RescheduleRequest]:
    proposal_ids = {booking.pending_reschedule_id for booking in bookings} - {None}
    if not proposal_ids:
        return {}
    statement = select(RescheduleRequest).where(
        col(RescheduleRequest.id).in_(proposal_ids), RescheduleRequest.expires_at > transaction.now
    )
    return {proposal.booking_id: proposal for proposal in transaction.session.exec(statement)}


def build_list_item(
    context: ViewContext, booking: Booking, learner_profiles: list[LearnerProfileItem]
) -> BookingListItem:
    now = context.now
    party = booking.get_party(context.viewer_id)
    learner = context.participants[booking.learner_id]
    teacher = context.participants[booking.teacher_id]
    other_user = teacher if party == Party.LEARNER else learner
    pending_reschedule = build_pending_reschedule(context, booking)
    proposer = pending_reschedule.proposed_by if pending_reschedule else None
    return BookingListItem(
        **vars(build_booking_summary(booking, learner.summary, teacher.summary)),
        viewer_role=party,
        allowed_actions=list_allowed_actions(booking, party, other_user, proposer, now),
        learner_count=booking.request.learner_count,
        learner_profiles=learner_profiles,
        media_allowed=booking.request.media_allowed,
        distance_km=booking.request.distance_km,
        series_position=booking.series_position,
        series_length=booking.request.lesson_count,
        due_satang=booking.due_satang,
        cancellation_refund_satang=get_cancellation_refund_satang(booking, party, now),
        earning_satang=get_earning_satang(booking) if party == Party.TEACHER else None,
        expires_at=booking.request.expires_at if booking.is_pending else None,
        is_payment_overdue=rules.is_payment_overdue(booking),
        next_status=rules.get_next_advance_status(booking),
        next_status_unlocks_at=get_future_unlock_time(booking, now),
        cancelled_by=booking.cancelled_by,
        pending_reschedule=pending_reschedule,
    )


def build_pending_reschedule(context: ViewContext, booking: Booking) -> PendingReschedule | None:
    proposal = context.proposals_by_booking_id.get(booking.id)
    if proposal is None:
        return None
    change = rules.get_free_cancellation_change(booking, proposal.new_start_at, context.now)
    return PendingReschedule(
        id=proposal.id,
        proposed_by=booking.get_party(proposal.proposed_by),
        new_start_at=proposal.new_start_at,
        include_following=proposal.include_following,
        lesson_count=proposal.lesson_count,
        free_cancellation_change=change,
    )


def build_series(lessons: list[Booking], party: Party, now: datetime) -> BookingSeries:
    remaining_lessons = rules.list_remaining_lessons(lessons, now)
    pending_lessons = [lesson for lesson in lessons if lesson.is_pending]
    earning_satang = sum(get_earning_satang(lesson) for lesson in pending_lessons)
    return BookingSeries(
        lessons=[SeriesLesson.model_validate(lesson) for lesson in lessons],
        remaining_count=len(remaining_lessons),
        due_satang=sum(lesson.due_satang for lesson in lessons),
        cancellation_refund_satang=rules.calculate_refund_satang(remaining_lessons, party, now),
        unconfirmed_count=len(pending_lessons),
        unconfirmed_total_satang=sum(lesson.total_satang for lesson in pending_lessons),
        unconfirmed_earning_satang=earning_satang if party == Party.TEACHER else None,
    )


def get_cancellation_refund_satang(booking: Booking, party: Party, now: datetime) -> int:
    if not rules.is_cancellable(booking, party):
        return 0
    return rules.calculate_cancellation(booking, party, now).refund_satang


def get_earning_satang(booking: Booking) -> int:
    if booking.is_final:
        return booking.earning_satang
    return calculate_completion(booking).earning_satang


def get_future_unlock_time(booking: Booking, now: datetime) -> datetime | None:
    if not rules.is_confirmed(booking):
        return None
    unlocks_at = rules.get_advance_unlock_time(booking)
    return unlocks_at if now < unlocks_at else None


def get_free_cancellation_deadline(booking: Booking, now: datetime) -> datetime | None:
    if rules.is_always_free_to_cancel(booking):
        return None
    if booking.status in OPEN_STATUSES and rules.is_cancellation_free(booking.start_at, now):
        return booking.start_at - rules.FREE_CANCELLATION_NOTICE
    return None
