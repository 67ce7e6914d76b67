from datetime import datetime

from pydantic import Field

from app.schemas import ApiModel
from app.teachers.models import Subject
from app.translation.schemas import TextTranslation
from app.users.schemas import UserSummary

MAX_STARS = 5
REVIEW_TEXT_MAX_LENGTH = 1000


class ReviewInput(ApiModel):
    stars: int = Field(ge=1, le=MAX_STARS)
    text: str = Field(default="", max_length=REVIEW_TEXT_MAX_LENGTH)


class ReviewContent(ApiModel):
    id: str
    stars: int
    text: str
    subject: Subject
    created_at: datetime


class BookingReview(ReviewContent):
    editable_until: datetime


class TeacherReview(ReviewContent):
    author: UserSummary
    translation: TextTranslation
    lesson_count: int = Field(description="The author's completed lessons with this teacher.")
