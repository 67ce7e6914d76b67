from sqlmodel import select, union

from app.blocks.models import Block
from app.bookings.models import Booking
from app.chat.models import ConversationMember
from app.favourites.models import Favourite
from app.transaction import Transaction


def mark_contacts_affected(transaction: Transaction, user_id: str) -> None:
    """Send the transaction's changes to everyone whose own data shows this user."""
    statement = union(
        select(ConversationMember.other_user_id).filter_by(user_id=user_id),
        select(Booking.teacher_id).filter_by(learner_id=user_id),
        select(Booking.learner_id).filter_by(teacher_id=user_id),
        select(Favourite.learner_id).filter_by(teacher_id=user_id),
        select(Block.blocker_id).filter_by(blocked_id=user_id),
    )
    transaction.affected_user_ids.update(transaction.session.scalars(statement))
