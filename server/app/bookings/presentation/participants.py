"""The parties of a page of bookings, and their relation to the viewer, in one statement."""

from dataclasses import dataclass

from sqlalchemy import String, bindparam, select
from sqlmodel import and_, col, func, or_

from app.blocks.models import Block
from app.bookings.models import BookingRequest
from app.teachers.models import TeacherProfile
from app.transaction import Transaction
from app.users.models import User
from app.users.schemas import UserSummary
from app.users.service import IS_ACTIVE

VIEWER_ID = bindparam("viewer_id", type_=String)
IS_BLOCKED = select(Block).filter_by(blocker_id=VIEWER_ID, blocked_id=User.id).exists()
HAS_BLOCKED_VIEWER = select(Block).filter_by(blocker_id=User.id, blocked_id=VIEWER_ID).exists()

# Each subquery reads one index entry of the pair. With a correlated OR, with EXISTS or with
# IS NOT NULL, MySQL may instead scan every request of the viewer.
ACCEPTED_AT = col(BookingRequest.accepted_at)
ACCEPTANCE = select(ACCEPTED_AT).where(func.isnull(ACCEPTED_AT) == 0).limit(1)
HAS_ACCEPTED_BOOKING = or_(
    ACCEPTANCE.filter_by(learner_id=VIEWER_ID, teacher_id=User.id).scalar_subquery().is_not(None),
    ACCEPTANCE.filter_by(learner_id=User.id, teacher_id=VIEWER_ID).scalar_subquery().is_not(None),
)

# Built once: constructing it for each response took a fifth of a booking request's CPU time.
PARTICIPANTS_STATEMENT = (
    select(
        col(User.id),
        col(User.name),
        col(User.avatar_url),
        col(TeacherProfile.rating_avg),
        col(TeacherProfile.rating_count),
        and_(IS_ACTIVE, ~IS_BLOCKED, ~HAS_BLOCKED_VIEWER).label("is_reachable"),
        IS_BLOCKED.label("is_blocked_by_viewer"),
        HAS_ACCEPTED_BOOKING.label("has_accepted_booking"),
    )
    .outerjoin(TeacherProfile)
    .where(col(User.id).in_(bindparam("user_ids")))
)


@dataclass(frozen=True)
class Participant:
    summary: UserSummary
    rating_avg: float
    rating_count: int
    # Neither suspended nor deleted, and no block exists between this user and the viewer.
    is_reachable: bool
    is_blocked_by_viewer: bool
    # This user or the viewer has ever accepted a booking of the other.
    has_accepted_booking: bool

    @property
    def is_callable(self) -> bool:
        return self.is_reachable and self.has_accepted_booking


def load_participants(
    transaction: Transaction, viewer_id: str, user_ids: set[str]
) -> dict[str, Participant]:
    parameters = {"viewer_id": viewer_id, "user_ids": list(user_ids)}
    return {
        row.id: Participant(
            summary=UserSummary(id=row.id, name=row.name, avatar_url=row.avatar_url),
            rating_avg=float(row.rating_avg or 0),
            rating_count=row.rating_count or 0,
            is_reachable=row.is_reachable,
            is_blocked_by_viewer=row.is_blocked_by_viewer,
            has_accepted_booking=row.has_accepted_booking,
        )
        for row in transaction.session.execute(PARTICIPANTS_STATEMENT, parameters)
    }


def load_participant(transaction: Transaction, viewer_id: str, user_id: str) -> Participant:
    return load_participants(transaction, viewer_id, {user_id})[user_id]
