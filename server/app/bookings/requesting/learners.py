"""The learner profiles that requests are for."""

from collections import defaultdict
from collections.abc import Iterable

from sqlmodel import col, select

from app.bookings.models import RequestLearner
from app.learner_profiles.models import LearnerProfile
from app.learner_profiles.schemas import LearnerProfileItem
from app.transaction import Transaction


def load_learner_profiles(
    transaction: Transaction, request_ids: Iterable[str]
) -> defaultdict[str, list[LearnerProfileItem]]:
    """Return the profiles by request id. Show them only to the parties of that request."""
    profiles_by_request_id = defaultdict[str, list[LearnerProfileItem]](list)
    statement = (
        select(RequestLearner.request_id, LearnerProfile)
        .join(LearnerProfile)
        .where(col(RequestLearner.request_id).in_(set(request_ids)))
        .order_by(col(LearnerProfile.id))
    )
    for request_id, profile in transaction.session.exec(statement):
        profiles_by_request_id[request_id].append(LearnerProfileItem.model_validate(profile))
    return profiles_by_request_id
