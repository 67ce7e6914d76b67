"""Accounts, with their avatars, saved addresses and favourites."""

from datetime import date, timedelta

from app.addresses.schemas import SavedAddressInput
from app.addresses.service import create_saved_address
from app.favourites.service import add_favourite
from app.languages import Language
from app.learner_profiles.models import LearnerLevel
from app.learner_profiles.schemas import LearnerProfileInput
from app.learner_profiles.service import create_learner_profile
from app.media.models import MediaPurpose
from app.media.service import replace_avatar
from app.users.models import Role, User
from dev.data_files import Record, load_records
from dev.seed.context import SeedContext

ACCOUNT_AGE = timedelta(days=400)


class ChildRecord(Record):
    name: str
    age: int
    level: LearnerLevel


class UserRecord(Record):
    key: str
    name: str
    language: Language
    role: Role = Role.LEARNER
    email: str | None = None
    addresses: tuple[SavedAddressInput, ...] = ()
    children: tuple[ChildRecord, ...] = ()
    favourites: tuple[str, ...] = ()

    @property
    def identifier(self) -> str:
        return self.email or f"{self.key}@example.com"


def create_user(context: SeedContext, record: UserRecord) -> User:
    transaction = context.transaction
    context.set_time(context.seed_time - ACCOUNT_AGE)
    user = User(
        name=record.name,
        role=record.role,
        email=record.identifier,
        language=record.language,
        # Later than any version, so that the app asks for no consent.
        accepted_terms_version=date.max,
        created_at=transaction.now,
    )
    transaction.session.add(user)
    transaction.session.flush()
    context.users[record.key] = user
    context.addresses[record.key] = record.addresses

    avatar = context.upload_asset(user, MediaPurpose.AVATAR, f"avatars/{record.key}.png")
    replace_avatar(transaction, user, avatar.key)
    for address in record.addresses:
        create_saved_address(transaction, user.id, address)
    for child in record.children:
        birth_year = context.get_date(0).year - child.age
        profile = LearnerProfileInput(name=child.name, birth_year=birth_year, level=child.level)
        create_learner_profile(transaction, user.id, profile)
    for teacher_key in record.favourites:
        add_favourite(transaction, user, context.users[teacher_key].id)
    return user


def seed_users(context: SeedContext) -> None:
    for record in load_records("users.json", UserRecord):
        create_user(context, record)
