from pydantic import Field

from app.schemas import ApiModel

REASON_MAX_LENGTH = 1000


class ReasonInput(ApiModel):
    reason: str = Field(min_length=1, max_length=REASON_MAX_LENGTH)
