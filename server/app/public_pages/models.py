from sqlmodel import Field, SQLModel

from app.database import ID_LENGTH, TABLE_OPTIONS


class PublicPage(SQLModel, table=True):
    """The teacher has turned their public page on."""

    __tablename__ = "public_pages"
    __table_args__ = (TABLE_OPTIONS,)

    teacher_id: str = Field(
        foreign_key="teacher_profiles.user_id", max_length=ID_LENGTH, primary_key=True
    )
