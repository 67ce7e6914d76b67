"""Who belongs to a conversation, and who may be contacted through it."""

from sqlmodel import select

from app.blocks.service import ensure_not_blocked
from app.chat.errors import RecipientUnavailableError
from app.chat.models import Conversation, ConversationMember
from app.errors import NotFoundError
from app.realtime.schemas import ServerEvent
from app.transaction import Transaction
from app.users.models import User


def get_own_conversation(
    transaction: Transaction, user_id: str, conversation_id: str
) -> Conversation:
    conversation = transaction.session.get(Conversation, conversation_id)
    if conversation is None or user_id not in (conversation.learner_id, conversation.teacher_id):
        raise NotFoundError(f"{conversation_id=} is not a conversation of the caller")
    return conversation


def load_members(transaction: Transaction, conversation_id: str) -> dict[str, ConversationMember]:
    """Return both members by user id."""
    members = transaction.session.exec(
        select(ConversationMember).where(ConversationMember.conversation_id == conversation_id)
    )
    return {member.user_id: member for member in members}


def ensure_contactable(transaction: Transaction, sender: User, recipient: User) -> None:
    if not recipient.is_active:
        raise RecipientUnavailableError(f"user_id={recipient.id} is suspended or deleted")
    ensure_not_blocked(transaction, sender.id, recipient.id)


def publish_to_members(
    transaction: Transaction, conversation: Conversation, event: ServerEvent
) -> None:
    transaction.publish_event(conversation.learner_id, event)
    transaction.publish_event(conversation.teacher_id, event)
