from pydantic import Field

from app.bookings.models import PaymentMethod
from app.search.schemas import TeacherListItem
from app.teachers.schemas import PortfolioItemView, TeachingHistoryEntry


class TeacherDetail(TeacherListItem):
    bio: str
    completed_lesson_count: int
    teaching_history: list[TeachingHistoryEntry]
    portfolio: list[PortfolioItemView]
    payment_methods: list[PaymentMethod] = Field(
        description="The methods with which a lesson can be requested now. May be empty."
    )
    is_blocked: bool = Field(description="Whether the caller has blocked the teacher.")
