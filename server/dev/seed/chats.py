"""Conversations. Their texts are in dev/data/phrases, so each gets its translation."""

from datetime import timedelta

from app.chat.conversations import open_conversation
from app.chat.frames import SendMessageFrame
from app.chat.messages import send_message
from app.chat.models import Conversation
from app.chat.unread import mark_conversation_read
from app.database import generate_id
from app.media.models import MediaPurpose
from dev.data_files import Record, load_records
from dev.seed.context import SeedContext


class MessageRecord(Record):
    sender: str
    minutes_ago: int
    text: str = ""
    attachment: str | None = None
    is_read: bool = True


class ChatRecord(Record):
    learner: str
    teacher: str
    messages: list[MessageRecord]


def create_message(context: SeedContext, conversation: Conversation, record: MessageRecord) -> None:
    context.set_time(context.seed_time - timedelta(minutes=record.minutes_ago))
    sender = context.users[record.sender]
    file_key = None
    if record.attachment is not None:
        file_key = context.upload_asset(sender, MediaPurpose.CHAT, record.attachment).key
    frame = SendMessageFrame(
        type="message.send",
        conversation_id=conversation.id,
        client_message_id=generate_id(),
        text=record.text,
        file_key=file_key,
    )
    message = send_message(context.transaction, sender, frame)
    if record.is_read:
        recipient_id = conversation.get_other_user_id(sender.id)
        mark_conversation_read(context.transaction, recipient_id, conversation, message.sequence)


def seed_chats(context: SeedContext) -> None:
    for chat in load_records("chats.json", ChatRecord):
        conversation = open_conversation(
            context.transaction, context.users[chat.learner], context.users[chat.teacher].id
        )
        for record in chat.messages:
            create_message(context, conversation, record)
