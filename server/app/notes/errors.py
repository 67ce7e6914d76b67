from http import HTTPStatus

from app.errors import ApiError


class LessonNoteNotAllowedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "lesson_note_not_allowed"


class LessonNoteChangedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "lesson_note_changed"
