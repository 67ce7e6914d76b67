from datetime import datetime

from pydantic import Field

from app.bookings.enums import PaymentMethod
from app.schemas import ApiModel
from app.search.day_periods import DayPeriod
from app.search.schemas import TeacherListItem
from app.teachers.schemas import PortfolioItemView, TeachingHistoryEntry
from app.translation.schemas import TextTranslation


class TranslatedHistoryEntry(TeachingHistoryEntry):
    title_translation: TextTranslation
    organization_translation: TextTranslation


class TranslatedPortfolioItem(PortfolioItemView):
    caption_translation: TextTranslation


class TimetableCell(ApiModel):
    weekday: int = Field(description="0 is Monday.")
    day_period: DayPeriod
    start_at: datetime = Field(description="The first free one-hour start.")


class TeacherDetail(TeacherListItem):
    bio: str
    bio_translation: TextTranslation
    completed_lesson_count: int
    star_counts: list[int] = Field(description="The number of reviews with 1 to 5 stars.")
    reply_time_min: int | None = Field(
        description="The median time to answer a request. Null before the fifth answer."
    )
    timetable: list[TimetableCell] = Field(description="What is free in the next 14 days.")
    teaching_history: list[TranslatedHistoryEntry]
    portfolio: list[TranslatedPortfolioItem]
    payment_methods: list[PaymentMethod] = Field(
        description="The methods with which a lesson can be requested now. May be empty."
    )
    is_blocked: bool = Field(description="Whether the caller has blocked the teacher.")
