"""The databases that tests create for themselves."""

import os
from functools import cache
from itertools import compress

from sqlalchemy import NullPool, create_engine, exists, select, text
from sqlmodel import SQLModel

from dev.database import drop_database, prepare_database


def get_test_database_name(suffix):
    return f"{os.environ.get('TEST_DATABASE_PREFIX', 'jangwa_test')}_{suffix}"


def create_test_database(suffix):
    """Migrate a new, empty database and return its URL."""
    database_name = get_test_database_name(suffix)
    drop_database(database_name)
    return prepare_database(database_name)


def migrate_rows(suffix, statements, source_revision="0002", target_revision="head"):
    """Run `statements` on a new database at `source_revision`, migrate it, and return an engine."""
    database_name = get_test_database_name(suffix)
    drop_database(database_name)
    engine = create_engine(prepare_database(database_name, source_revision), poolclass=NullPool)
    execute_insert_statements(engine, statements)
    prepare_database(database_name, target_revision)
    return engine


@cache
def build_has_rows_query():
    return select(*(exists(table.select()) for table in SQLModel.metadata.tables.values()))


def delete_all_rows(engine):
    tables = SQLModel.metadata.tables.values()
    with engine.begin() as connection:
        # A test fills few of the tables, and one query is cheaper than a DELETE for each other one.
        has_rows = connection.execute(build_has_rows_query()).one()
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


def get_table_checksums(engine):
    table_names = list(SQLModel.metadata.tables)
    statement = "CHECKSUM TABLE " + ",".join(f"`{name}`" for name in table_names)
    with engine.connect() as connection:
        checksums = connection.exec_driver_sql(statement).scalars("Checksum")
        return dict(zip(table_names, checksums, strict=True))


class DatabaseSnapshot:
    """The rows of a database, for tests that change few of its tables between two restores."""

    def __init__(self, engine):
        self.engine = engine
        self.insert_statements = dump_insert_statements(engine)
        self.checksums = get_table_checksums(engine)

    def restore_changed_tables(self):
        statements = []
        for name, checksum in get_table_checksums(self.engine).items():
            if checksum != self.checksums[name]:
                prefix = f"INSERT INTO `{name}`"
                statements.append(f"DELETE FROM `{name}`")
                statements += [sql for sql in self.insert_statements if sql.startswith(prefix)]
        execute_insert_statements(self.engine, statements)
