from decimal import ROUND_HALF_UP, Decimal

from sqlmodel import col, func, select

from app.bookings.enums import BookingStatus, BookingTab, Party
from app.bookings.lifecycle.locking import lock_request
from app.bookings.models import Booking
from app.bookings.queries import get_booking_as_party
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
from app.teachers.models import TeacherProfile
from app.transaction import Transaction
from app.translation.service import AuthoredText, load_translations
from app.users.models import User
from app.users.service import load_user_summaries

RATING_PRECISION = Decimal("0.01")
NEWEST_FIRST = PageOrder(col(Review.created_at), col(Review.id), descending=True)


def find_review(transaction: Transaction, booking: Booking) -> Review | None:
    return transaction.session.exec(select(Review).filter_by(booking_id=booking.id)).first()


def find_own_review(transaction: Transaction, user: User, booking_id: str) -> Review | None:
    booking = get_booking_as_party(transaction, user, booking_id, Party.LEARNER)
    return find_review(transaction, booking)


def save_review(
    transaction: Transaction, user: User, booking_id: str, review_input: ReviewInput
) -> Review:
    """Create the booking's review, or edit the one that it has."""
    booking = get_booking_as_party(transaction, user, booking_id, Party.LEARNER)
    lock_request(transaction, booking.request)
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
    adjust_rating(transaction, review, count_delta=1)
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
    adjust_rating(transaction, review, count_delta=-1)
    review.stars = review_input.stars
    review.text = review_input.text
    adjust_rating(transaction, review, count_delta=1)
    return review


def hide_review(transaction: Transaction, review: Review) -> None:
    """Remove a visible review from the list and rating of a teacher whom the caller has locked."""
    review.hidden_at = transaction.now
    adjust_rating(transaction, review, count_delta=-1)


def calculate_rating_avg(rating_sum: int, rating_count: int) -> Decimal:
    if rating_count == 0:
        return Decimal(0)
    return (Decimal(rating_sum) / rating_count).quantize(RATING_PRECISION, ROUND_HALF_UP)


def adjust_rating(transaction: Transaction, review: Review, count_delta: int) -> None:
    """Derive the locked teacher's average from integer counts, so rounding never accumulates."""
    profile = transaction.session.get_one(TeacherProfile, review.teacher_id, populate_existing=True)
    star_counts = profile.star_counts.copy()
    star_counts[review.stars - 1] += count_delta
    rating_sum = sum(stars * count for stars, count in enumerate(star_counts, start=1))
    profile.star_counts = star_counts
    profile.rating_count = sum(star_counts)
    profile.rating_avg = calculate_rating_avg(rating_sum, profile.rating_count)


def list_teacher_reviews(
    transaction: Transaction, reader: User, teacher_id: str, cursor: str | None
) -> Page[TeacherReview]:
    statement = select(Review).filter_by(teacher_id=teacher_id, hidden_at=None)
    reviews, next_cursor = fetch_page(transaction.session, statement, NEWEST_FIRST, cursor)
    return Page(items=build_teacher_reviews(transaction, reader, reviews), next_cursor=next_cursor)


def count_completed_lessons(
    transaction: Transaction, teacher_id: str, learner_ids: list[str]
) -> dict[str, int]:
    statement = (
        select(col(Booking.learner_id), func.count())
        .where(
            col(Booking.learner_id).in_(learner_ids),
            Booking.teacher_id == teacher_id,
            # Equal to the status `completed`, and part of the pair's index.
            Booking.tab == BookingTab.PAST,
        )
        .group_by(col(Booking.learner_id))
    )
    return dict(transaction.session.exec(statement).all())


def build_teacher_reviews(
    transaction: Transaction, reader: User, reviews: list[Review]
) -> list[TeacherReview]:
    """All of `reviews` are of one teacher."""
    if not reviews:
        return []
    author_ids = [review.learner_id for review in reviews]
    authors = load_user_summaries(transaction, author_ids)
    lesson_counts = count_completed_lessons(transaction, reviews[0].teacher_id, author_ids)
    texts = [AuthoredText(review.text, review.learner_id) for review in reviews]
    translations = load_translations(transaction, reader, texts)
    return [
        TeacherReview(
            **vars(ReviewContent.model_validate(review)),
            author=authors[review.learner_id],
            translation=translations[text],
            lesson_count=lesson_counts.get(review.learner_id, 0),
        )
        for review, text in zip(reviews, texts, strict=True)
    ]
