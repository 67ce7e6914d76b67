from pydantic import Field, field_validator

from app.applications.models import DocumentKind
from app.audit.schemas import ReasonInput
from app.digests import SHA256_HEX_LENGTH
from app.media.schemas import FileKey, MediaView
from app.schemas import ApiModel, Instant
from app.teachers.models import Subject, TeacherStatus
from app.teachers.schemas import TeacherProfileInput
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


class TeacherApplication(TeacherProfileInput):
    """Also a valid `TeacherApplicationInput`, so it can prefill a resubmission."""

    applicant: UserAccount
    documents: list[ApplicationDocumentView]
    status: TeacherStatus
    reject_reason: str | None
    submission_count: int
    submitted_at: Instant
    decided_at: Instant | None


class OwnApplicationResponse(ApiModel):
    application: TeacherApplication | None = Field(description="Null until the caller has applied.")


class ApplicationReviewDetail(TeacherApplication):
    last_reject_reason: str | None = Field(description="Kept after a resubmission.")
    revision: str = Field(description="Changes with the answers, documents and applicant's name.")


class ApplicationApprovalInput(ApiModel):
    expected_revision: str | None = Field(
        default=None, max_length=SHA256_HEX_LENGTH, description="The revision that staff have read."
    )


class ApplicationRejectionInput(ApplicationApprovalInput, ReasonInput):
    pass


class ApplicationQueueItem(ApiModel):
    applicant: UserSummary
    subjects: list[Subject]
    years_teaching: int
    submission_count: int
    submitted_at: Instant
