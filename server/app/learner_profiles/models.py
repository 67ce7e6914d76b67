from enum import StrEnum

from sqlmodel import Field

from app.database import ID_LENGTH, TABLE_OPTIONS, Entity, create_enum_type

PROFILE_NAME_MAX_LENGTH = 30


class LearnerLevel(StrEnum):
    BEGINNER = "beginner"
    INTERMEDIATE = "intermediate"
    ADVANCED = "advanced"


class LearnerProfile(Entity, table=True):
    __tablename__ = "learner_profiles"
    __table_args__ = (TABLE_OPTIONS,)

    user_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, index=True)
    name: str = Field(max_length=PROFILE_NAME_MAX_LENGTH)
    birth_year: int
    level: LearnerLevel = Field(sa_type=create_enum_type(LearnerLevel))
