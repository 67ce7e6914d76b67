"""The databases that tests create for themselves."""

import os
from itertools import compress

from sqlalchemy import exists, select, text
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
    tables = SQLModel.metadata.tables.values()
    with engine.begin() as connection:
        # A test fills few of the tables, and one query is cheaper than a DELETE for each other one.
        has_rows = connection.execute(select(*(exists(table.select()) for table in tables))).one()
        connection.execute(text("SET foreign_key_checks = 0"))
        for table in compress(tables, has_rows):
            connection.execute(table.delete())
        connection.execute(text("SET foreign_key_checks = 1"))


def dump_insert_statements(engine):
    """Return one INSERT for each table that has rows, with its values escaped by the driver."""
    statements = []
    with engine.connect() as connection, connection.connection.cursor() as cursor:
        for table in SQLModel.metadata.tables.values():
            cursor.execute(str(table.select().compile(engine)))
            values = ",".join(cursor.mogrify("%s", [row]) for row in cursor.fetchall())
            names = ",".join(f"`{column.name}`" for column in table.columns)
            if values:
                statements.append(f"INSERT INTO `{table.name}` ({names}) VALUES {values}")
    return statements


def execute_insert_statements(engine, statements):
    with engine.begin() as connection, connection.connection.cursor() as cursor:
        cursor.execute("SET foreign_key_checks = 0")
        for statement in statements:
            cursor.execute(statement)
        cursor.execute("SET foreign_key_checks = 1")
