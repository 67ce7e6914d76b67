from datetime import datetime

from pydantic import Field

from app.bookings.schemas import BookingListItem, Continuation, PaymentDue
from app.schemas import ApiModel
from app.translation.schemas import TextTranslation


class SeriesLessonItem(ApiModel):
    booking: BookingListItem
    is_cancellable: bool = Field(description="Whether cancel-series accepts its id.")
    moved_from_at: datetime | None = Field(description="Null at the series' weekly time.")
    note_text: str = Field(description="What was covered, or else what to practise.")
    note_translation: TextTranslation


class SeriesDetail(ApiModel):
    booking: BookingListItem = Field(description="The lesson that the path names.")
    weekly_start_at: datetime = Field(description="Has the usual weekday and time.")
    lessons: list[SeriesLessonItem] = Field(description="Earliest first.")
    remaining_count: int
    paid_satang: int = Field(description="By QR, wallet credit or cash, before refunds.")
    refunded_satang: int
    due_satang: int
    payment_due: PaymentDue | None = Field(description="Learner only.")
    continuation: Continuation | None = Field(
        description="The next term, from two lessons before the end. Learner only."
    )


class ContinuationDetail(Continuation):
    next_term_booking_id: str | None = Field(
        description="A lesson of the next term, if the learner has already requested one."
    )


class RegularTeacher(ApiModel):
    """A teacher, for one subject, one set of learners and one weekly time."""

    booking: BookingListItem = Field(description="The next lesson, or else the last one.")
    remaining_count: int
    practice_text: str = Field(description="From the latest note that has one.")
    practice_translation: TextTranslation
    continued_start_at: datetime | None = Field(
        description="Has the weekday and time of a series that can be continued now."
    )
