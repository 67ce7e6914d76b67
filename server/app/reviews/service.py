from decimal import ROUND_HALF_UP, Decimal

from sqlmodel import col, select

from app.bookings.locking import lock_request
from app.bookings.models import Booking, BookingStatus, Party
from app.bookings.queries import ensure_party, get_own_booking
from app.bookings.rules import is_review_editable
from app.notifications.kinds import NotificationKind
from app.notifications.service import notify_user
from app.pagination import Page, PageOrder, fetch_page
from app.reviews.errors import (
    LessonNotCompletedError,
    ReviewEditPeriodEndedError,
    ReviewHiddenError,
)
from app.reviews.models import Review
from app.reviews.schemas import ReviewContent, ReviewInput, TeacherReview
from app.runtime import Transaction
from app.teachers.models import TeacherProfile
from app.users.models import User
from app.users.service import load_user_summaries

RATING_PRECISION = Decimal("0.01")
NEWEST_FIRST = PageOrder(col(Review.created_at), col(Review.id), descending=True)


def get_learner_booking(transaction: Transaction, user: User, booking_id: str) -> Booking:
    booking = get_own_booking(transaction, user, booking_id)
    ensure_party(booking, user, Party.LEARNER)
    return booking


def find_review(transaction: Transaction, booking: Booking) -> Review | None:
    return transaction.session.exec(select(Review).filter_by(booking_id=booking.id)).first()


def find_own_review(transaction: Transaction, user: User, booking_id: str) -> Review | None:
    return find_review(transaction, get_learner_booking(transaction, user, booking_id))


def save_review(
    transaction: Transaction, user: User, booking_id: str, review_input: ReviewInput
) -> Review:
    """Create the booking's review, or edit the one that it has."""
    booking = get_learner_booking(transaction, user, booking_id)
    lock_request(transaction, booking)
    if booking.status != BookingStatus.COMPLETED:
        raise LessonNotCompletedError(f"booking_id={booking.id} has status={booking.status}")

    review = find_review(transaction, booking)
    if review is None:
        return create_review(transaction, booking, review_input)
    if not is_review_editable(booking, transaction.now):
        raise ReviewEditPeriodEndedError(
            f"review_id={review.id} was editable until {review.editable_until.isoformat()}"
        )
    return edit_review(transaction, review, review_input)


def create_review(transaction: Transaction, booking: Booking, review_input: ReviewInput) -> Review:
    review = Review(
        booking_id=booking.id,
        learner_id=booking.learner_id,
        teacher_id=booking.teacher_id,
        subject=booking.request.subject,
        stars=review_input.stars,
        text=review_input.text,
        created_at=transaction.now,
    )
    transaction.session.add(review)
    booking.reviewed_at = transaction.now
    adjust_rating(transaction, review.teacher_id, sum_delta=review.stars, count_delta=1)
    notify_user(
        transaction,
        booking.teacher_id,
        NotificationKind.NEW_REVIEW,
        target_id=booking.id,
        other_user_id=booking.learner_id,
    )
    return review


def edit_review(transaction: Transaction, review: Review, review_input: ReviewInput) -> Review:
    if review.hidden_at is not None:
        raise ReviewHiddenError(f"review_id={review.id} was hidden by staff")
    sum_delta = review_input.stars - review.stars
    adjust_rating(transaction, review.teacher_id, sum_delta=sum_delta, count_delta=0)
    review.stars = review_input.stars
    review.text = review_input.text
    return review


def hide_review(transaction: Transaction, review: Review) -> None:
    """Remove a visible review from the list and rating of a teacher whom the caller has locked."""
    review.hidden_at = transaction.now
    adjust_rating(transaction, review.teacher_id, sum_delta=-review.stars, count_delta=-1)


def calculate_rating_avg(rating_sum: int, rating_count: int) -> Decimal:
    if rating_count == 0:
        return Decimal(0)
    return (Decimal(rating_sum) / rating_count).quantize(RATING_PRECISION, ROUND_HALF_UP)


def adjust_rating(
    transaction: Transaction, teacher_id: str, *, sum_delta: int, count_delta: int
) -> None:
    """Derive the locked teacher's average from integer totals, so rounding never accumulates."""
    profile = transaction.session.get_one(TeacherProfile, teacher_id, populate_existing=True)
    profile.rating_sum += sum_delta
    profile.rating_count += count_delta
    profile.rating_avg = calculate_rating_avg(profile.rating_sum, profile.rating_count)


def list_teacher_reviews(
    transaction: Transaction, teacher_id: str, cursor: str | None
) -> Page[TeacherReview]:
    statement = select(Review).filter_by(teacher_id=teacher_id, hidden_at=None)
    reviews, next_cursor = fetch_page(transaction.session, statement, NEWEST_FIRST, cursor)
    authors = load_user_summaries(transaction, [review.learner_id for review in reviews])
    items = [
        TeacherReview(
            author=authors[review.learner_id], **vars(ReviewContent.model_validate(review))
        )
        for review in reviews
    ]
    return Page(items=items, next_cursor=next_cursor)
