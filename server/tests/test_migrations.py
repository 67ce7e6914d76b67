from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import text
from sqlmodel import SQLModel

from dev.database import SERVER_DIRECTORY
from tests.helpers import get_runtime


def test_migrations_produce_the_schema_of_the_models(client):
    with get_runtime(client).engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)

    assert differences == []


def test_every_table_has_the_binary_utf8mb4_collation(client):
    statement = text(
        "SELECT DISTINCT table_collation FROM information_schema.tables"
        " WHERE table_schema = DATABASE() AND table_name != 'alembic_version'"
    )

    with get_runtime(client).engine.connect() as connection:
        assert connection.scalars(statement).all() == ["utf8mb4_bin"]


def test_revisions_are_numbered_in_order():
    scripts = ScriptDirectory(SERVER_DIRECTORY / "migrations").walk_revisions()

    revisions = [script.revision for script in scripts]

    assert revisions == [f"{number:04}" for number in range(len(revisions), 0, -1)]
