from functools import partial
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path, Query

from app.auth.dependencies import CurrentUser
from app.bookings import service
from app.bookings.input_schemas import (
    AdvanceInput,
    BookingInput,
    BookingListQuery,
    CancellationInput,
    DeclineInput,
    ExpectedMoves,
    QuoteInput,
    RescheduleChoice,
    RescheduleInput,
    SeriesCancellationInput,
)
from app.bookings.lifecycle import cancellation
from app.bookings.models import RescheduleRequest
from app.bookings.presentation import action_items, lists, views
from app.bookings.requesting import answers, quotes, requests
from app.bookings.rescheduling import reschedule_previews, reschedules
from app.bookings.schemas import (
    ActionItems,
    BookingDetail,
    BookingListItem,
    BookingQuote,
    NextLesson,
    ReschedulePreview,
    RescheduleView,
)
from app.dependencies import BookingIdPath, IdempotencyKeyHeader, TransactionDep
from app.idempotency.dependencies import OptionalRequestKey
from app.idempotency.service import create_once
from app.pagination import Page

router = APIRouter(tags=["bookings"])

RescheduleIdPath = Annotated[str, Path(alias="rescheduleId")]


@router.post("/bookings/quote")
def quote_booking(user: CurrentUser, transaction: TransactionDep, body: QuoteInput) -> BookingQuote:
    return quotes.quote_booking(transaction, user, body)


@router.post("/bookings", status_code=HTTPStatus.CREATED)
def create_booking(
    user: CurrentUser,
    transaction: TransactionDep,
    body: BookingInput,
    idempotency_key: IdempotencyKeyHeader,
) -> BookingDetail:
    """Request one lesson or a weekly series. The response is the first lesson."""
    booking = requests.create_booking(transaction, user, body, idempotency_key)
    return views.build_booking_detail(transaction, user, booking)


@router.get("/bookings")
def list_bookings(
    user: CurrentUser, transaction: TransactionDep, query: Annotated[BookingListQuery, Query()]
) -> Page[BookingListItem]:
    return lists.list_bookings(transaction, user, query)


@router.get("/me/next-lesson")
def get_next_lesson(user: CurrentUser, transaction: TransactionDep) -> NextLesson:
    return lists.get_next_lesson(transaction, user)


@router.get("/me/action-items")
def get_action_items(user: CurrentUser, transaction: TransactionDep) -> ActionItems:
    """What awaits the caller as a learner."""
    return action_items.get_action_items(transaction, user)


@router.get("/bookings/{bookingId}")
def get_booking(
    user: CurrentUser, transaction: TransactionDep, booking_id: BookingIdPath
) -> BookingDetail:
    return views.get_booking_detail(transaction, user, booking_id)


@router.post("/bookings/{bookingId}/accept")
def accept_booking(
    user: CurrentUser, transaction: TransactionDep, booking_id: BookingIdPath
) -> BookingDetail:
    """Accept every lesson of the booking's request whose time is still free."""
    booking = answers.accept_booking(transaction, user, booking_id)
    return views.build_booking_detail(transaction, user, booking)


@router.post("/bookings/{bookingId}/decline")
def decline_booking(
    user: CurrentUser,
    transaction: TransactionDep,
    booking_id: BookingIdPath,
    body: DeclineInput | None = None,
) -> BookingDetail:
    """Decline every lesson of the booking's request."""
    booking = answers.decline_booking(transaction, user, booking_id, body.reason if body else "")
    return views.build_booking_detail(transaction, user, booking)


@router.post("/bookings/{bookingId}/advance")
def advance_booking(
    user: CurrentUser, transaction: TransactionDep, booking_id: BookingIdPath, body: AdvanceInput
) -> BookingDetail:
    booking = service.advance_booking(transaction, user, booking_id, body.target_status)
    return views.build_booking_detail(transaction, user, booking)


@router.post("/bookings/{bookingId}/cancel")
def cancel_booking(
    user: CurrentUser,
    transaction: TransactionDep,
    booking_id: BookingIdPath,
    body: CancellationInput,
) -> BookingDetail:
    booking = cancellation.cancel_booking(transaction, user, booking_id, body)
    return views.build_booking_detail(transaction, user, booking)


@router.post("/bookings/{bookingId}/cancel-series")
def cancel_series(
    user: CurrentUser,
    transaction: TransactionDep,
    booking_id: BookingIdPath,
    body: SeriesCancellationInput,
) -> BookingDetail:
    """Cancel several lessons of the booking's series, either all of them or none."""
    booking = cancellation.cancel_series_lessons(transaction, user, booking_id, body)
    return views.build_booking_detail(transaction, user, booking)


@router.get("/bookings/{bookingId}/reschedule-preview")
def preview_reschedule(
    user: CurrentUser,
    transaction: TransactionDep,
    booking_id: BookingIdPath,
    query: Annotated[RescheduleChoice, Query()],
) -> ReschedulePreview:
    return reschedule_previews.preview_reschedule(transaction, user, booking_id, query)


@router.post("/bookings/{bookingId}/reschedules", status_code=HTTPStatus.CREATED)
def propose_reschedule(
    user: CurrentUser,
    transaction: TransactionDep,
    booking_id: BookingIdPath,
    body: RescheduleInput,
    request_key: OptionalRequestKey,
) -> RescheduleView:
    create_proposal = partial(reschedules.propose_reschedule, transaction, user, booking_id, body)
    proposal = create_once(transaction, request_key, RescheduleRequest, create_proposal)
    return RescheduleView.model_validate(proposal)


@router.get("/reschedules/{rescheduleId}/preview")
def preview_proposal(
    user: CurrentUser, transaction: TransactionDep, reschedule_id: RescheduleIdPath
) -> ReschedulePreview:
    """What accepting the proposal would do now."""
    return reschedule_previews.preview_proposal(transaction, user, reschedule_id)


@router.post("/reschedules/{rescheduleId}/accept")
def accept_reschedule(
    user: CurrentUser,
    transaction: TransactionDep,
    reschedule_id: RescheduleIdPath,
    body: ExpectedMoves | None = None,
) -> RescheduleView:
    expected_ids = body.expected_booking_ids if body else None
    proposal = reschedules.accept_reschedule(transaction, user, reschedule_id, expected_ids)
    return RescheduleView.model_validate(proposal)


@router.post("/reschedules/{rescheduleId}/decline")
def decline_reschedule(
    user: CurrentUser, transaction: TransactionDep, reschedule_id: RescheduleIdPath
) -> RescheduleView:
    proposal = reschedules.decline_reschedule(transaction, user, reschedule_id)
    return RescheduleView.model_validate(proposal)


@router.post("/reschedules/{rescheduleId}/withdraw")
def withdraw_reschedule(
    user: CurrentUser, transaction: TransactionDep, reschedule_id: RescheduleIdPath
) -> RescheduleView:
    proposal = reschedules.withdraw_reschedule(transaction, user, reschedule_id)
    return RescheduleView.model_validate(proposal)
