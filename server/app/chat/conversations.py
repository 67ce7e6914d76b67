"""Opens, describes and lists conversations."""

from sqlmodel import col, exists, select, tuple_

from app.bookings.enums import OPEN_STATUSES, RequestState
from app.bookings.models import Booking
from app.bookings.presentation.lists import find_next_booking
from app.bookings.presentation.participants import load_participant
from app.bookings.queries import build_pair_condition
from app.chat.errors import ConversationNotAllowedError
from app.chat.history import build_chat_messages
from app.chat.membership import ensure_contactable, load_members
from app.chat.models import Conversation, ConversationMember, Message
from app.chat.schemas import (
    ChatMessage,
    ConversationDetail,
    ConversationLesson,
    ConversationPartner,
    ConversationSummary,
)
from app.pagination import Page, PageOrder, fetch_page
from app.teachers.models import TeacherProfile, TeacherStatus
from app.transaction import Transaction
from app.users.models import User
from app.users.service import get_user, load_user_summaries, lock_users

LATEST_ACTIVITY_FIRST = PageOrder(
    col(ConversationMember.last_activity_at),
    col(ConversationMember.conversation_id),
    descending=True,
)


def open_conversation(transaction: Transaction, user: User, other_user_id: str) -> Conversation:
    """Return the conversation of the two users, creating it on first use."""
    other_user = get_user(transaction, other_user_id)
    if other_user.id == user.id:
        raise ConversationNotAllowedError(f"user_id={other_user.id} is the caller")
    lock_users(transaction, user.id, other_user.id)

    external_id = "".join(sorted([user.id, other_user.id]))
    conversation = transaction.session.exec(
        select(Conversation).where(Conversation.external_id == external_id)
    ).first()
    if conversation and load_members(transaction, conversation.id)[user.id].last_sequence > 0:
        return conversation

    profile = transaction.session.get(TeacherProfile, other_user.id)
    if profile is not None and profile.status == TeacherStatus.APPROVED:
        learner, teacher = user, other_user
    elif has_shared_booking(transaction, user.id, other_user.id):
        learner, teacher = other_user, user
    else:
        raise ConversationNotAllowedError(
            f"user_id={other_user.id} is not a teacher and has neither written nor booked"
        )
    if conversation is None:
        ensure_contactable(transaction, user, other_user)
        conversation = Conversation(
            learner_id=learner.id, teacher_id=teacher.id, external_id=external_id
        )
        insert_conversation(transaction, conversation)
    return conversation


def has_shared_booking(transaction: Transaction, user_id: str, other_user_id: str) -> bool:
    statement = select(exists().where(build_pair_condition(user_id, other_user_id)))
    return transaction.session.exec(statement).one()


def insert_conversation(transaction: Transaction, conversation: Conversation) -> None:
    transaction.session.add(conversation)
    transaction.session.flush()
    transaction.session.add_all(
        ConversationMember(
            conversation_id=conversation.id,
            user_id=user_id,
            other_user_id=conversation.get_other_user_id(user_id),
            last_activity_at=transaction.now,
        )
        for user_id in (conversation.learner_id, conversation.teacher_id)
    )


def build_conversation_lesson(booking: Booking) -> ConversationLesson:
    return ConversationLesson(
        id=booking.id,
        subject=booking.request.subject,
        start_at=booking.start_at,
        duration_min=booking.duration_min,
        status=booking.status,
        is_awaiting_payment=booking.request.state == RequestState.AWAITING_PAYMENT,
    )


def build_conversation_detail(
    transaction: Transaction, user: User, conversation: Conversation
) -> ConversationDetail:
    other_user = get_user(transaction, conversation.get_other_user_id(user.id))
    members = load_members(transaction, conversation.id)
    participant = load_participant(transaction, user.id, other_user.id)
    pair_condition = build_pair_condition(user.id, other_user.id)
    next_lesson = find_next_booking(transaction, pair_condition, OPEN_STATUSES)
    return ConversationDetail(
        id=conversation.id,
        other_user=ConversationPartner.model_validate(other_user),
        is_teacher=conversation.teacher_id == user.id,
        next_lesson=build_conversation_lesson(next_lesson) if next_lesson else None,
        can_send=participant.is_reachable,
        can_call=participant.is_callable,
        is_blocked_by_me=participant.is_blocked_by_viewer,
        last_read_sequence=members[user.id].last_read_sequence,
        other_last_read_sequence=members[other_user.id].last_read_sequence,
    )


def list_conversations(
    transaction: Transaction, user: User, cursor: str | None
) -> Page[ConversationSummary]:
    """A conversation is listed from its first message."""
    statement = select(ConversationMember).where(
        ConversationMember.user_id == user.id, ConversationMember.last_sequence > 0
    )
    members, next_cursor = fetch_page(transaction.session, statement, LATEST_ACTIVITY_FIRST, cursor)
    other_users = load_user_summaries(transaction, [member.other_user_id for member in members])
    last_messages = load_last_messages(transaction, user, members)
    items = [
        ConversationSummary(
            id=member.conversation_id,
            other_user=other_users[member.other_user_id],
            last_message=last_messages[member.conversation_id],
            unread_count=member.unread_count,
        )
        for member in members
    ]
    return Page(items=items, next_cursor=next_cursor)


def load_last_messages(
    transaction: Transaction, reader: User, members: list[ConversationMember]
) -> dict[str, ChatMessage]:
    """Return the last message of each conversation, by conversation id."""
    keys = [(member.conversation_id, member.last_sequence) for member in members]
    key_columns = tuple_(col(Message.conversation_id), col(Message.sequence))
    messages = transaction.session.exec(select(Message).where(key_columns.in_(keys))).all()
    views = build_chat_messages(transaction, reader, messages)
    return {view.conversation_id: view for view in views}
