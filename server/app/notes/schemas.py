from datetime import datetime
from typing import Self

from pydantic import Field, model_validator

from app.learner_profiles.schemas import LearnerProfileItem
from app.media.schemas import FileKey, MediaView
from app.pagination import CursorQuery
from app.schemas import ApiModel, EntityId
from app.teachers.models import Subject
from app.translation.schemas import TextTranslation
from app.users.schemas import UserSummary

NOTE_TEXT_MAX_LENGTH = 2000
MAX_NOTE_ATTACHMENTS = 10


class LessonNoteInput(ApiModel):
    covered_text: str = Field(default="", max_length=NOTE_TEXT_MAX_LENGTH)
    practice_text: str = Field(default="", max_length=NOTE_TEXT_MAX_LENGTH)
    file_keys: list[FileKey] = Field(
        default=[],
        max_length=MAX_NOTE_ATTACHMENTS,
        description="Every attachment to keep, in order: uploads with purpose `lesson_note`.",
    )
    expected_revision: int | None = Field(
        default=None, description="The `revision` that was edited, or 0 for a new note."
    )

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if not (self.covered_text or self.practice_text or self.file_keys):
            raise ValueError("coveredText, practiceText and fileKeys are all empty")
        if len(set(self.file_keys)) < len(self.file_keys):
            raise ValueError("fileKeys contains a duplicate")
        return self


class LessonNoteQuery(ApiModel):
    learner_profile_id: EntityId | None = None
    cursor: CursorQuery = None


class LessonNoteDetail(ApiModel):
    booking_id: str
    subject: Subject
    lesson_start_at: datetime
    teacher: UserSummary
    learner_profiles: list[LearnerProfileItem]
    covered_text: str
    practice_text: str
    covered_translation: TextTranslation
    practice_translation: TextTranslation
    attachments: list[MediaView]
    revision: int


class BookingNote(ApiModel):
    note: LessonNoteDetail | None
    can_edit: bool
