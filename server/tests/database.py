"""The databases that tests create for themselves."""

import os

from sqlalchemy import text
from sqlmodel import SQLModel

from dev.database import drop_database, prepare_database


def get_test_database_name(suffix):
    return f"{os.environ.get('TEST_DATABASE_PREFIX', 'jangwa_test')}_{suffix}"


def create_test_database(suffix):
    """Migrate a new, empty database and return its URL."""
    database_name = get_test_database_name(suffix)
    drop_database(database_name)
    return prepare_database(database_name)


def delete_all_rows(engine):
    with engine.begin() as connection:
        connection.execute(text("SET foreign_key_checks = 0"))
        for table in SQLModel.metadata.tables.values():
            connection.execute(table.delete())
        connection.execute(text("SET foreign_key_checks = 1"))
