"""Read positions and unread counts. The entry of a call counts as unread only if it was missed."""

from sqlmodel import col, func, or_, select

from app.chat.events import ConversationReadEvent
from app.chat.membership import publish_to_members
from app.chat.models import MISSED_CALL_OUTCOMES, Conversation, ConversationMember, Message
from app.counts import MAX_BADGE_COUNT
from app.notifications.inbox import mark_conversation_notifications_read
from app.transaction import Transaction
from app.users.service import lock_users


def count_unread_messages(transaction: Transaction, user_id: str) -> int:
    unread_counts = transaction.session.exec(
        select(ConversationMember.unread_count)
        .where(ConversationMember.user_id == user_id, ConversationMember.unread_count > 0)
        .limit(MAX_BADGE_COUNT)
    )
    return min(sum(unread_counts), MAX_BADGE_COUNT)


def mark_conversation_read(
    transaction: Transaction, user_id: str, conversation: Conversation, sequence: int
) -> None:
    """Move the read position forward to `sequence`. It never moves back."""
    lock_users(transaction, user_id)
    member = transaction.session.get_one(ConversationMember, (conversation.id, user_id))
    read_sequence = min(sequence, member.last_sequence)
    if read_sequence <= member.last_read_sequence:
        return

    member.unread_count = count_unread_after(transaction, member, read_sequence)
    member.last_read_sequence = read_sequence
    if member.unread_count == 0:
        mark_conversation_notifications_read(transaction, user_id, conversation.id)
    event = ConversationReadEvent(
        conversation_id=conversation.id, user_id=user_id, last_read_sequence=read_sequence
    )
    publish_to_members(transaction, conversation, event)


def count_unread_after(transaction: Transaction, member: ConversationMember, sequence: int) -> int:
    if sequence == member.last_sequence:
        return 0
    call_outcome = col(Message.call_outcome)
    statement = select(func.count()).where(
        Message.conversation_id == member.conversation_id,
        Message.sequence > sequence,
        Message.sender_id != member.user_id,
        or_(call_outcome.is_(None), call_outcome.in_(MISSED_CALL_OUTCOMES)),
    )
    return transaction.session.exec(statement).one()
