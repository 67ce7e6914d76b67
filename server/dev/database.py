"""Creates and migrates the databases for development, tests and benchmarks."""

import os
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.schema import CreateSchema, DropSchema, ExecutableDDLElement

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_MYSQL_URL = "mysql+pymysql://root@127.0.0.1:3306/"


def build_database_url(database_name: str) -> str:
    """Return the URL of `database_name` on the server, and with the login, of DATABASE_URL."""
    mysql_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_MYSQL_URL))
    return mysql_url.set(database=database_name).render_as_string(hide_password=False)


def execute_server_statement(statement: ExecutableDDLElement) -> None:
    engine = create_engine(build_database_url(""), poolclass=NullPool)
    try:
        with engine.begin() as connection:
            connection.execute(statement)
    except OperationalError as error:
        raise SystemExit(
            f"Cannot use MySQL at {engine.url}: {error.orig}. "
            "Start MySQL, or set DATABASE_URL to a login that works (see README.md)."
        ) from None


def create_database(database_name: str) -> None:
    execute_server_statement(CreateSchema(database_name, if_not_exists=True))


def drop_database(database_name: str) -> None:
    execute_server_statement(DropSchema(database_name, if_exists=True))


def prepare_database(database_name: str, revision: str = "head") -> str:
    """Create `database_name` if it is missing, migrate it to `revision`, and return its URL."""
    create_database(database_name)
    database_url = build_database_url(database_name)
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
    command.upgrade(config, revision)
    return database_url
