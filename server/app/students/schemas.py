from datetime import datetime
from enum import StrEnum

from pydantic import Field

from app.bookings.schemas import BookingListItem
from app.learner_profiles.schemas import LearnerProfileItem
from app.notes.schemas import LessonNoteDetail
from app.pagination import CursorQuery
from app.schemas import ApiModel
from app.teachers.models import Subject
from app.users.schemas import UserSummary


class StudentGroup(StrEnum):
    CURRENT = "current"
    FORMER = "former"


class StudentListQuery(ApiModel):
    group: StudentGroup = StudentGroup.CURRENT
    cursor: CursorQuery = None


class StudentListItem(ApiModel):
    id: str = Field(description="Of the learner profile, or else of the account.")
    learner: UserSummary = Field(description="Who booked.")
    learner_profiles: list[LearnerProfileItem] = Field(description="The student's, or none.")
    subjects: list[Subject]
    next_lesson_at: datetime | None


class StudentDetail(StudentListItem):
    taught_count: int
    booked_count: int = Field(description="Confirmed, and not yet finished.")
    first_lesson_at: datetime
    last_note: LessonNoteDetail | None
    upcoming_lessons: list[BookingListItem] = Field(description="Requests included, by start.")
    is_reachable: bool = Field(description="The teacher can write to the learner.")
    is_blocked_by_viewer: bool
    next_suggestion_at: datetime | None = Field(description="Null if one can be sent now.")
