from app.languages import Language
from app.schemas import ApiModel
from app.users.models import Role


class UserSummary(ApiModel):
    """What any other user may see."""

    id: str
    name: str
    avatar_url: str | None


class UserAccount(UserSummary):
    """What the user and staff may see."""

    role: Role
    language: Language
    phone: str | None
    email: str | None
