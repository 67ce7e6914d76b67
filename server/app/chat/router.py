from http import HTTPStatus

from fastapi import APIRouter

from app.auth.dependencies import CurrentUser
from app.chat import conversations, history, unread
from app.chat.membership import get_own_conversation
from app.chat.schemas import (
    ChatMessage,
    ConversationDetail,
    ConversationInput,
    ConversationSummary,
    ReadPositionInput,
    UnreadMessageCount,
)
from app.dependencies import ConversationIdPath, TransactionDep
from app.pagination import CursorQuery, Page

router = APIRouter(tags=["chat"])


@router.post("/conversations")
def open_conversation(
    user: CurrentUser, transaction: TransactionDep, body: ConversationInput
) -> ConversationDetail:
    conversation = conversations.open_conversation(transaction, user, body.user_id)
    return conversations.build_conversation_detail(transaction, user, conversation)


@router.get("/conversations")
def list_conversations(
    user: CurrentUser, transaction: TransactionDep, cursor: CursorQuery = None
) -> Page[ConversationSummary]:
    return conversations.list_conversations(transaction, user, cursor)


@router.get("/conversations/unread-count")
def get_unread_message_count(user: CurrentUser, transaction: TransactionDep) -> UnreadMessageCount:
    return UnreadMessageCount(unread_count=unread.count_unread_messages(transaction, user.id))


@router.get("/conversations/{conversationId}")
def get_conversation(
    user: CurrentUser, transaction: TransactionDep, conversation_id: ConversationIdPath
) -> ConversationDetail:
    conversation = get_own_conversation(transaction, user.id, conversation_id)
    return conversations.build_conversation_detail(transaction, user, conversation)


@router.get("/conversations/{conversationId}/messages")
def list_messages(
    user: CurrentUser,
    transaction: TransactionDep,
    conversation_id: ConversationIdPath,
    cursor: CursorQuery = None,
) -> Page[ChatMessage]:
    """Newest first."""
    conversation = get_own_conversation(transaction, user.id, conversation_id)
    return history.list_messages(transaction, user, conversation, cursor)


@router.post("/conversations/{conversationId}/read", status_code=HTTPStatus.NO_CONTENT)
def mark_conversation_read(
    user: CurrentUser,
    transaction: TransactionDep,
    conversation_id: ConversationIdPath,
    body: ReadPositionInput,
) -> None:
    conversation = get_own_conversation(transaction, user.id, conversation_id)
    unread.mark_conversation_read(transaction, user.id, conversation, body.sequence)
