from fastapi import APIRouter

from app.auth.dependencies import CurrentUser
from app.dependencies import BookingIdPath, TeacherIdPath, TransactionDep
from app.pagination import CursorQuery, Page
from app.reviews import received, service
from app.reviews.schemas import BookingReview, ReviewInput, TeacherReview
from app.teachers.service import get_visible_teacher

router = APIRouter(tags=["reviews"])


@router.get("/bookings/{bookingId}/review")
def get_booking_review(
    user: CurrentUser, transaction: TransactionDep, booking_id: BookingIdPath
) -> BookingReview | None:
    """Return the caller's review of the booking, or null before they write one."""
    review = service.find_own_review(transaction, user, booking_id)
    return None if review is None else BookingReview.model_validate(review)


@router.get("/bookings/{bookingId}/received-review")
def get_received_review(
    user: CurrentUser, transaction: TransactionDep, booking_id: BookingIdPath
) -> received.ReceivedReview:
    """Return the review of a lesson that the caller taught."""
    review = received.find_received_review(transaction, user, booking_id)
    return received.ReceivedReview(review=review)


@router.put("/bookings/{bookingId}/review")
def save_booking_review(
    user: CurrentUser, transaction: TransactionDep, booking_id: BookingIdPath, body: ReviewInput
) -> BookingReview:
    return BookingReview.model_validate(service.save_review(transaction, user, booking_id, body))


@router.get("/teachers/{teacherId}/reviews")
def list_teacher_reviews(
    user: CurrentUser,
    transaction: TransactionDep,
    teacher_id: TeacherIdPath,
    cursor: CursorQuery = None,
) -> Page[TeacherReview]:
    profile = get_visible_teacher(transaction, user, teacher_id)
    return service.list_teacher_reviews(transaction, user, profile.user_id, cursor)
