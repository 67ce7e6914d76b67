from datetime import date
from typing import Self

from app.languages import Language
from app.schemas import ApiModel
from app.users.models import Role


class UserSummary(ApiModel):
    """What any other user may see."""

    id: str
    name: str
    avatar_url: str | None

    def replace_name(self, recorded_name: str | None) -> Self:
        """Return a copy under the name that a record kept, if it kept one."""
        return self.model_copy(update={"name": recorded_name or self.name})


class UserAccount(UserSummary):
    """What the user and staff may see."""

    role: Role
    language: Language
    phone: str | None
    email: str | None
    accepted_terms_version: date | None
