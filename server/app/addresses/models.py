from sqlmodel import Field

from app.database import ID_LENGTH, TABLE_OPTIONS, CoordinateColumn, Entity

ADDRESS_MAX_LENGTH = 300
ADDRESS_NAME_MAX_LENGTH = 40


class SavedAddress(Entity, table=True):
    __tablename__ = "saved_addresses"
    __table_args__ = (TABLE_OPTIONS,)

    user_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH, index=True)
    name: str = Field(max_length=ADDRESS_NAME_MAX_LENGTH)
    address: str = Field(max_length=ADDRESS_MAX_LENGTH)
    lat: CoordinateColumn
    lng: CoordinateColumn
