from typing import Literal, Self

from pydantic import Field, model_validator

from app.chat.schemas import ClientId
from app.media.schemas import FileKey
from app.realtime.schemas import ClientFrame
from app.schemas import EntityId

MESSAGE_MAX_LENGTH = 4000


class SendMessageFrame(ClientFrame):
    type: Literal["message.send"]
    conversation_id: EntityId
    client_message_id: ClientId
    text: str = Field(default="", max_length=MESSAGE_MAX_LENGTH)
    file_key: FileKey | None = Field(default=None, description="An upload with purpose `chat`.")

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and self.file_key is None:
            raise ValueError("text is empty and fileKey is missing")
        return self
