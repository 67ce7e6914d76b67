"""The engine, and the column types that every table uses."""

import secrets
import time
from datetime import datetime
from enum import StrEnum
from typing import Annotated, TypeVar

import pydantic_core
import sqlalchemy
from sqlalchemy.dialects import mysql
from sqlmodel import Field, Session, SQLModel, create_engine
from sqlmodel.sql.sqltypes import UTCDateTime

from app.errors import NotFoundError

ID_LENGTH = 32
ENUM_VALUE_MAX_LENGTH = 40

# A host that loses power closes no connection. Without this timeout, a lost database host holds
# every connection of the pool for hours. It exceeds MySQL's lock wait timeout of 50 s.
NETWORK_TIMEOUT_SECONDS = 120
# MySQL releases the row locks of a lost instance after this time, instead of after 8 hours.
IDLE_TIMEOUT_SECONDS = 300

# MySQL's accent-insensitive collations equate Thai words that differ only in tone marks.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
}


class PreciseDateTime(UTCDateTime):
    """A UTC DATETIME(6). Plain DATETIME rounds 23:59:59.6 into the next day."""

    cache_ok = True

    def load_dialect_impl(self, dialect: sqlalchemy.Dialect) -> mysql.DATETIME:
        return mysql.DATETIME(fsp=6)


TimestampColumn = Annotated[datetime, Field(sa_type=PreciseDateTime)]
OptionalTimestampColumn = Annotated[datetime | None, Field(sa_type=PreciseDateTime)]
SatangColumn = Annotated[int, Field(sa_type=sqlalchemy.BigInteger)]
CoordinateColumn = Annotated[float, Field(sa_type=sqlalchemy.Double)]
TextColumn = Annotated[str, Field(sa_type=sqlalchemy.Text)]
OptionalTextColumn = Annotated[str | None, Field(sa_type=sqlalchemy.Text)]


def create_enum_type(enum_class: type[StrEnum]) -> sqlalchemy.Enum:
    """Store the enum's values in a VARCHAR, so that a new member needs no migration."""
    return sqlalchemy.Enum(
        enum_class,
        native_enum=False,
        length=ENUM_VALUE_MAX_LENGTH,
        values_callable=lambda members: [member.value for member in members],
    )


def generate_id() -> str:
    """Return a unique id that sorts by creation order, which keeps index inserts sequential."""
    return f"{time.time_ns():016x}{secrets.token_hex(8)}"


class Entity(SQLModel):
    """Base class of the tables whose primary key is a generated id."""

    id: str = Field(default_factory=generate_id, primary_key=True, max_length=ID_LENGTH)


EntityT = TypeVar("EntityT", bound=Entity)


def get_entity(session: Session, table: type[EntityT], entity_id: str) -> EntityT:
    entity = session.get(table, entity_id)
    if entity is None:
        raise NotFoundError(f"{table.__name__} with id={entity_id!r} does not exist")
    return entity


def clear_written_tables(connection: sqlalchemy.Connection) -> None:
    connection.info["written_tables"] = set()


def record_written_table(
    conn: sqlalchemy.Connection,
    clauseelement: sqlalchemy.Executable,
    result: sqlalchemy.CursorResult[tuple[()]],
    **other_arguments: object,
) -> None:
    if isinstance(clauseelement, sqlalchemy.UpdateBase) and result.rowcount > 0:
        conn.info["written_tables"].add(clauseelement.table.description)


def get_written_tables(session: Session) -> set[str]:
    """Return the names of the tables that the open transaction has written, except as raw SQL."""
    table_names: set[str] = session.connection().info["written_tables"]
    return table_names


def create_database_engine(database_url: str, pool_size: int) -> sqlalchemy.Engine:
    engine = create_engine(
        database_url,
        # Under REPEATABLE READ, a query after a row lock reads the snapshot from before the lock.
        isolation_level="READ COMMITTED",
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # A session always ends its transaction, so the pool's ROLLBACK would only add a round trip.
        pool_reset_on_return=None,
        hide_parameters=True,
        json_deserializer=pydantic_core.from_json,
        connect_args={
            "charset": "utf8mb4",
            "read_timeout": NETWORK_TIMEOUT_SECONDS,
            "write_timeout": NETWORK_TIMEOUT_SECONDS,
            "init_command": f"SET SESSION wait_timeout = {IDLE_TIMEOUT_SECONDS}",
        },
    )
    sqlalchemy.event.listen(engine, "begin", clear_written_tables)
    sqlalchemy.event.listen(engine, "after_execute", record_written_table, named=True)
    return engine
