from fastapi import APIRouter

from app.auth.dependencies import CurrentUser
from app.dependencies import BookingIdPath, TransactionDep
from app.pagination import Page
from app.series import regular_teachers, service
from app.series.schemas import ContinuationDetail, RegularTeacher, SeriesDetail

router = APIRouter(tags=["series"])


@router.get("/bookings/{bookingId}/series")
def get_series(
    user: CurrentUser, transaction: TransactionDep, booking_id: BookingIdPath
) -> SeriesDetail:
    """Every lesson of the booking's request."""
    return service.get_series(transaction, user, booking_id)


@router.get("/bookings/{bookingId}/continuation")
def get_continuation(
    user: CurrentUser, transaction: TransactionDep, booking_id: BookingIdPath
) -> ContinuationDetail:
    """The start and length of a request for the term after the booking's series."""
    return service.get_continuation(transaction, user, booking_id)


@router.get("/me/teachers")
def list_regular_teachers(user: CurrentUser, transaction: TransactionDep) -> Page[RegularTeacher]:
    """The caller's current and recent teachers. They all fit on the first page."""
    return Page(items=regular_teachers.list_regular_teachers(transaction, user), next_cursor=None)
