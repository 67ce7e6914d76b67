"""The parties of a page of bookings, and their relation to the viewer, in one statement."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, select
from sqlmodel import and_, col, func, or_

from app.blocks.models import Block
from app.bookings.models import BookingRequest
from app.teachers.models import TeacherProfile
from app.transaction import Transaction
from app.users.models import User
from app.users.schemas import UserSummary
from app.users.service import IS_ACTIVE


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


def build_acceptance_condition(viewer_id: str) -> ColumnElement[bool]:
    # Each subquery reads one index entry of the pair. With a correlated OR, with EXISTS or with
    # IS NOT NULL, MySQL may instead scan every request of the viewer.
    accepted_at = col(BookingRequest.accepted_at)
    acceptance = select(accepted_at).where(func.isnull(accepted_at) == 0).limit(1)
    as_learner = acceptance.filter_by(learner_id=viewer_id, teacher_id=User.id).scalar_subquery()
    as_teacher = acceptance.filter_by(learner_id=User.id, teacher_id=viewer_id).scalar_subquery()
    return or_(as_learner.is_not(None), as_teacher.is_not(None))


def load_participants(
    transaction: Transaction, viewer_id: str, user_ids: set[str]
) -> dict[str, Participant]:
    is_blocked = select(Block).filter_by(blocker_id=viewer_id, blocked_id=User.id).exists()
    has_blocked_viewer = select(Block).filter_by(blocker_id=User.id, blocked_id=viewer_id).exists()
    statement = (
        select(
            col(User.id),
            col(User.name),
            col(User.avatar_url),
            col(TeacherProfile.rating_avg),
            col(TeacherProfile.rating_count),
            and_(IS_ACTIVE, ~is_blocked, ~has_blocked_viewer).label("is_reachable"),
            is_blocked.label("is_blocked_by_viewer"),
            build_acceptance_condition(viewer_id).label("has_accepted_booking"),
        )
        .outerjoin(TeacherProfile)
        .where(col(User.id).in_(user_ids))
    )
    return {
        row.id: Participant(
            summary=UserSummary(id=row.id, name=row.name, avatar_url=row.avatar_url),
            rating_avg=float(row.rating_avg or 0),
            rating_count=row.rating_count or 0,
            is_reachable=row.is_reachable,
            is_blocked_by_viewer=row.is_blocked_by_viewer,
            has_accepted_booking=row.has_accepted_booking,
        )
        for row in transaction.session.execute(statement)
    }


def load_participant(transaction: Transaction, viewer_id: str, user_id: str) -> Participant:
    return load_participants(transaction, viewer_id, {user_id})[user_id]
