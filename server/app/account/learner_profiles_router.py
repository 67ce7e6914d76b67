"""These routes are in this layer because a profile also appears on its teachers' screens."""

from functools import partial
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from app.auth.dependencies import CurrentUser
from app.contacts.service import mark_contacts_affected
from app.dependencies import TransactionDep
from app.idempotency.dependencies import OptionalRequestKey
from app.idempotency.service import create_once
from app.learner_profiles import service
from app.learner_profiles.models import LearnerProfile
from app.learner_profiles.schemas import LearnerProfileInput, LearnerProfileItem
from app.pagination import Page

router = APIRouter(tags=["learner profiles"])

ProfileIdPath = Annotated[str, Path(alias="profileId")]


@router.get("/me/learner-profiles")
def list_learner_profiles(
    user: CurrentUser, transaction: TransactionDep
) -> Page[LearnerProfileItem]:
    """Every profile fits on the first page."""
    return Page(items=service.list_learner_profiles(transaction, user.id), next_cursor=None)


@router.post("/me/learner-profiles", status_code=HTTPStatus.CREATED)
def create_learner_profile(
    user: CurrentUser,
    transaction: TransactionDep,
    body: LearnerProfileInput,
    request_key: OptionalRequestKey,
) -> LearnerProfileItem:
    create_profile = partial(service.create_learner_profile, transaction, user.id, body)
    profile = create_once(transaction, request_key, LearnerProfile, create_profile)
    return LearnerProfileItem.model_validate(profile)


@router.put("/me/learner-profiles/{profileId}")
def update_learner_profile(
    user: CurrentUser,
    transaction: TransactionDep,
    profile_id: ProfileIdPath,
    body: LearnerProfileInput,
) -> LearnerProfileItem:
    mark_contacts_affected(transaction, user.id)
    return service.update_learner_profile(transaction, user.id, profile_id, body)


@router.delete("/me/learner-profiles/{profileId}", status_code=HTTPStatus.NO_CONTENT)
def delete_learner_profile(
    user: CurrentUser, transaction: TransactionDep, profile_id: ProfileIdPath
) -> None:
    """Bookings and notes stay, and no longer name the learner."""
    mark_contacts_affected(transaction, user.id)
    service.delete_learner_profile(transaction, user.id, profile_id)
