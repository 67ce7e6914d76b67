from sqlmodel import Field, SQLModel

from app.database import ID_LENGTH, TABLE_OPTIONS, create_enum_type
from app.realtime.resources import Resource


class DataVersion(SQLModel, table=True):
    __tablename__ = "data_versions"
    __table_args__ = TABLE_OPTIONS

    # A foreign key would lock the user's row outside the order of `lock_users`.
    user_id: str = Field(max_length=ID_LENGTH, primary_key=True)
    resource: Resource = Field(sa_type=create_enum_type(Resource), primary_key=True)
    version: str = Field(max_length=ID_LENGTH)
