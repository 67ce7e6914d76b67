"""The review of one lesson, as its teacher sees it."""

from pydantic import Field

from app.bookings.enums import Party
from app.bookings.queries import get_booking_as_party
from app.reviews.schemas import TeacherReview
from app.reviews.service import build_teacher_reviews, find_review
from app.schemas import ApiModel
from app.transaction import Transaction
from app.users.models import User


class ReceivedReview(ApiModel):
    review: TeacherReview | None = Field(description="Null if none was written or staff hid it.")


def find_received_review(
    transaction: Transaction, teacher: User, booking_id: str
) -> TeacherReview | None:
    booking = get_booking_as_party(transaction, teacher, booking_id, Party.TEACHER)
    review = find_review(transaction, booking)
    if review is None or review.hidden_at is not None:
        return None
    return build_teacher_reviews(transaction, teacher, [review])[0]
