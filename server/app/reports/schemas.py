from datetime import datetime
from typing import Self

from pydantic import Field, model_validator

from app.audit.schemas import ReasonInput
from app.reports.models import ReportCategory, ReportResolution, ReportState, ReportTargetKind
from app.schemas import ApiModel, EntityId

DESCRIPTION_MAX_LENGTH = 2000

BOOKING_CATEGORIES = (
    ReportCategory.NO_SHOW,
    ReportCategory.FALSE_COMPLETION,
    ReportCategory.CONDUCT,
    ReportCategory.OTHER,
)
CONTENT_CATEGORIES = (
    ReportCategory.CONDUCT,
    ReportCategory.INAPPROPRIATE_CONTENT,
    ReportCategory.SPAM,
    ReportCategory.OTHER,
)
CATEGORIES_BY_TARGET_KIND = {
    ReportTargetKind.BOOKING: BOOKING_CATEGORIES,
    ReportTargetKind.USER: CONTENT_CATEGORIES,
    ReportTargetKind.MESSAGE: CONTENT_CATEGORIES,
    ReportTargetKind.REVIEW: CONTENT_CATEGORIES,
    ReportTargetKind.WORK_SAMPLE: CONTENT_CATEGORIES,
}


class ReportInput(ApiModel):
    target_kind: ReportTargetKind
    target_id: EntityId
    category: ReportCategory = Field(
        description=(
            f"For a booking: {', '.join(BOOKING_CATEGORIES)}. "
            f"Otherwise: {', '.join(CONTENT_CATEGORIES)}."
        )
    )
    description: str = Field(default="", max_length=DESCRIPTION_MAX_LENGTH)

    @model_validator(mode="after")
    def validate_category(self) -> Self:
        if self.category not in CATEGORIES_BY_TARGET_KIND[self.target_kind]:
            raise ValueError(
                f"category={self.category} does not apply to target_kind={self.target_kind}"
            )
        return self


class ReportResolutionInput(ReasonInput):
    """The reported user can read `reason` if the resolution removes content or suspends them."""

    resolution: ReportResolution
    work_sample_id: EntityId | None = Field(
        default=None, description="The sample that remove_work_sample removes from a reported user."
    )


class ReportSummary(ApiModel):
    id: str
    target_kind: ReportTargetKind
    target_id: str
    category: ReportCategory
    description: str
    state: ReportState
    resolution: ReportResolution | None
    created_at: datetime
    resolved_at: datetime | None
