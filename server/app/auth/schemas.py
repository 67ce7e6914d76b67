from pydantic import Field

from app.languages import Language
from app.schemas import ApiModel
from app.users.models import EMAIL_MAX_LENGTH
from app.users.schemas import UserAccount

IDENTIFIER_MAX_LENGTH = EMAIL_MAX_LENGTH
TYPED_CODE_MAX_LENGTH = 32


class IdentifierInput(ApiModel):
    identifier: str = Field(
        max_length=IDENTIFIER_MAX_LENGTH, description="An e-mail address or an E.164 phone number."
    )


class CodeRequestInput(IdentifierInput):
    language: Language = Field(
        default=Language.ENGLISH, description="The language of the message and of a new account."
    )


class CodeReceipt(ApiModel):
    resend_after_seconds: int


class CodeVerificationInput(CodeRequestInput):
    code: str = Field(max_length=TYPED_CODE_MAX_LENGTH)


class SignInResult(ApiModel):
    token: str
    user: UserAccount = Field(description="An empty `name` means that sign-up is unfinished.")
