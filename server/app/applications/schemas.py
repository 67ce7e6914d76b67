from pydantic import Field, field_validator

from app.applications.models import DocumentKind
from app.audit.schemas import ReasonInput
from app.digests import SHA256_HEX_LENGTH
from app.media.schemas import FileKey, MediaView
from app.schemas import ApiModel, Instant
from app.teachers.models import Subject, TeacherStatus
from app.teachers.schemas import TeacherProfileFields, TeacherProfileInput
from app.translation.schemas import TextTranslation
from app.users.models import NAME_MAX_LENGTH
from app.users.schemas import UserAccount, UserSummary

MAX_DOCUMENTS = 10


class ApplicationDocumentInput(ApiModel):
    kind: DocumentKind
    file_key: FileKey


class TeacherApplicationInput(TeacherProfileInput):
    documents: list[ApplicationDocumentInput] = Field(max_length=MAX_DOCUMENTS)

    @field_validator("documents")
    @classmethod
    def validate_unique_files(
        cls, documents: list[ApplicationDocumentInput]
    ) -> list[ApplicationDocumentInput]:
        if len({document.file_key for document in documents}) < len(documents):
            raise ValueError("a fileKey occurs more than once")
        return documents


class ApplicationDocumentView(ApplicationDocumentInput):
    uploaded_at: Instant
    media: MediaView


class TeacherApplication(TeacherProfileFields):
    """Also a valid `TeacherApplicationInput`, so it can prefill a resubmission."""

    applicant: UserAccount
    documents: list[ApplicationDocumentView]
    status: TeacherStatus
    reject_reason: str | None
    submission_count: int
    submitted_at: Instant
    decided_at: Instant | None
    approved_name: str | None
    renamed_at: Instant | None = Field(description="Set while a changed name waits for staff.")
    name_reject_reason: str | None = Field(description="Why staff restored `approvedName`.")
    reason_translation: TextTranslation = Field(
        description="Of `rejectReason` or `nameRejectReason`, in the applicant's language."
    )


class OwnApplicationResponse(ApiModel):
    application: TeacherApplication | None = Field(description="Null until the caller has applied.")


class ApplicationReviewDetail(TeacherApplication):
    last_reject_reason: str | None = Field(description="Kept after a resubmission.")
    bio_translation: TextTranslation
    is_suspended: bool
    revision: str = Field(description="Changes with the answers, documents and applicant's name.")


class ApplicationApprovalInput(ApiModel):
    expected_revision: str | None = Field(
        default=None, max_length=SHA256_HEX_LENGTH, description="The revision that staff have read."
    )


class ApplicationRejectionInput(ApplicationApprovalInput, ReasonInput):
    pass


class ApplicationQueueItem(ApiModel):
    applicant: UserSummary
    is_suspended: bool
    subjects: list[Subject]
    years_teaching: int
    submission_count: int
    submitted_at: Instant


class NameChange(ApiModel):
    teacher: UserSummary
    approved_name: str | None
    renamed_at: Instant


class NameApprovalInput(ApiModel):
    expected_name: str = Field(
        max_length=NAME_MAX_LENGTH, description="The new name that staff have read."
    )


class NameRejectionInput(NameApprovalInput, ReasonInput):
    pass
