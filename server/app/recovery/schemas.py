from pydantic import Field

from app.audit.schemas import ReasonInput
from app.auth.schemas import TYPED_CODE_MAX_LENGTH, IdentifierInput
from app.schemas import ApiModel


class IdentifierChangeInput(IdentifierInput):
    code: str = Field(
        max_length=TYPED_CODE_MAX_LENGTH,
        description="The code that `POST /auth/request-code` sent to `identifier`.",
    )


class IdentifierReplacementInput(IdentifierInput, ReasonInput):
    pass


class OtherSessions(ApiModel):
    session_count: int
