from enum import StrEnum

from sqlalchemy import BigInteger, Index
from sqlmodel import Field, Relationship, SQLModel

from app.database import (
    ID_LENGTH,
    TABLE_OPTIONS,
    Entity,
    OptionalTextColumn,
    OptionalTimestampColumn,
    TimestampColumn,
    create_enum_type,
)
from app.notifications.kinds import Channel, NotificationGroup, NotificationKind

DEVICE_TOKEN_MAX_LENGTH = 512


class Notification(Entity, table=True):
    """A kind and its values. The text is rendered on each read, in the reader's language."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(None, "user_id", "is_read", "target_id"),
        Index(None, "user_id", "target_id", "kind"),
        Index(None, "created_at"),
        TABLE_OPTIONS,
    )

    user_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    # The user whom the text names.
    other_user_id: str | None = Field(foreign_key="users.id", max_length=ID_LENGTH, index=True)
    kind: NotificationKind = Field(sa_type=create_enum_type(NotificationKind))
    target_id: str | None = Field(max_length=ID_LENGTH)
    start_at: OptionalTimestampColumn = None
    deadline_at: OptionalTimestampColumn = None
    amount_satang: int | None = Field(default=None, sa_type=BigInteger)
    lesson_count: int | None = None
    # Only the rows of release 1.0 have a stored text. They have none of the values above.
    title: str | None = None
    body: OptionalTextColumn = None
    is_read: bool = False
    created_at: TimestampColumn


class Delivery(Entity, table=True):
    """One notification on one channel. The row is written in the notification's transaction."""

    __tablename__ = "deliveries"
    __table_args__ = (
        Index(None, "due_at", "attempted_at"),
        Index(None, "user_id", "channel", "attempted_at"),
        TABLE_OPTIONS,
    )

    notification_id: str = Field(
        foreign_key="notifications.id", ondelete="CASCADE", max_length=ID_LENGTH, index=True
    )
    notification: Notification = Relationship()
    # A copy of the notification's, by which the SMS limit counts.
    user_id: str = Field(max_length=ID_LENGTH)
    channel: Channel = Field(sa_type=create_enum_type(Channel))
    # Set for a push only. An e-mail or SMS goes to the address that the user has when it is sent.
    device_token: str | None = Field(default=None, max_length=DEVICE_TOKEN_MAX_LENGTH)
    # The time of the next attempt. None once an attempt has succeeded.
    due_at: OptionalTimestampColumn = None
    attempt_count: int = 0
    attempted_at: OptionalTimestampColumn = None


class NotificationOptOut(SQLModel, table=True):
    """The user gets no e-mail or SMS of this group."""

    __tablename__ = "notification_opt_outs"
    __table_args__ = (TABLE_OPTIONS,)

    user_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, primary_key=True)
    group: NotificationGroup = Field(sa_type=create_enum_type(NotificationGroup), primary_key=True)


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class DeviceToken(SQLModel, table=True):
    """The push address of one phone. It is deleted with the session that registered it."""

    __tablename__ = "device_tokens"
    __table_args__ = (TABLE_OPTIONS,)

    token: str = Field(primary_key=True, max_length=DEVICE_TOKEN_MAX_LENGTH)
    user_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, index=True)
    auth_session_id: str = Field(
        foreign_key="auth_sessions.id", ondelete="CASCADE", max_length=ID_LENGTH, index=True
    )
    platform: DevicePlatform = Field(sa_type=create_enum_type(DevicePlatform))
