from sqlmodel import col, select

from app.clock import get_bangkok_date
from app.errors import InvalidInputError, NotFoundError
from app.learner_profiles.errors import LearnerProfileLimitError, LearnerProfileUnavailableError
from app.learner_profiles.models import LearnerProfile
from app.learner_profiles.schemas import LearnerProfileInput, LearnerProfileItem
from app.transaction import Transaction
from app.users.service import lock_users

MAX_LEARNER_PROFILE_COUNT = 10


def list_learner_profiles(transaction: Transaction, user_id: str) -> list[LearnerProfileItem]:
    statement = select(LearnerProfile).filter_by(user_id=user_id).order_by(col(LearnerProfile.id))
    return [LearnerProfileItem.model_validate(row) for row in transaction.session.exec(statement)]


def create_learner_profile(
    transaction: Transaction, user_id: str, profile_input: LearnerProfileInput
) -> LearnerProfile:
    validate_birth_year(transaction, profile_input.birth_year)
    lock_users(transaction, user_id)
    if len(list_learner_profiles(transaction, user_id)) >= MAX_LEARNER_PROFILE_COUNT:
        raise LearnerProfileLimitError(f"{user_id=} has reached {MAX_LEARNER_PROFILE_COUNT=}")

    profile = LearnerProfile(user_id=user_id, **profile_input.model_dump(by_alias=False))
    transaction.session.add(profile)
    return profile


def update_learner_profile(
    transaction: Transaction, user_id: str, profile_id: str, profile_input: LearnerProfileInput
) -> LearnerProfileItem:
    validate_birth_year(transaction, profile_input.birth_year)
    profile = lock_learner_profile(transaction, user_id, profile_id)
    profile.sqlmodel_update(profile_input.model_dump(by_alias=False))
    return LearnerProfileItem.model_validate(profile)


def delete_learner_profile(transaction: Transaction, user_id: str, profile_id: str) -> None:
    transaction.session.delete(lock_learner_profile(transaction, user_id, profile_id))


def get_own_profiles(
    transaction: Transaction, user_id: str, profile_ids: list[str]
) -> list[LearnerProfile]:
    if not profile_ids:
        return []
    statement = (
        select(LearnerProfile)
        .where(LearnerProfile.user_id == user_id, col(LearnerProfile.id).in_(profile_ids))
        .order_by(col(LearnerProfile.id))
    )
    profiles = list(transaction.session.exec(statement))
    if {profile.id for profile in profiles} != set(profile_ids):
        raise LearnerProfileUnavailableError(f"{profile_ids=} are not all profiles of the caller")
    return profiles


def validate_birth_year(transaction: Transaction, birth_year: int) -> None:
    current_year = get_bangkok_date(transaction.now).year
    if birth_year > current_year:
        raise InvalidInputError(f"body.birthYear: must not be after {current_year=}")


def lock_learner_profile(transaction: Transaction, user_id: str, profile_id: str) -> LearnerProfile:
    lock_users(transaction, user_id)
    profile = transaction.session.get(LearnerProfile, profile_id)
    if profile is None or profile.user_id != user_id:
        raise NotFoundError(f"{profile_id=} is not one of the caller's learner profiles")
    return profile
