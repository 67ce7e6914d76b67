from typing import Literal

from app.chat.schemas import ChatMessage
from app.realtime.schemas import ServerEvent
from app.translation.schemas import TextTranslation


class NewMessageEvent(ServerEvent):
    """Sent to both users. For the sender it acknowledges `message.clientMessageId`."""

    type: Literal["message.new"] = "message.new"
    message: ChatMessage


class MessageTranslatedEvent(ServerEvent):
    """Sent to both users with the first result of a new message's translation."""

    type: Literal["message.translated"] = "message.translated"
    conversation_id: str
    message_id: str
    translation: TextTranslation


class ConversationReadEvent(ServerEvent):
    """Sent to both users when `userId` has read further."""

    type: Literal["conversation.read"] = "conversation.read"
    conversation_id: str
    user_id: str
    last_read_sequence: int


ChatEvent = NewMessageEvent | MessageTranslatedEvent | ConversationReadEvent
