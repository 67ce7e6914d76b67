"""The development seed as of `START_TIME`, cached on disk until the server's source changes."""

import hashlib
import json
import os
import shutil
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import NullPool, create_engine, func, select

from dev.database import SERVER_DIRECTORY
from dev.seed.runner import seed_database
from dev.settings import DATA_DIRECTORY
from tests.database import (
    delete_all_rows,
    dump_insert_statements,
    execute_insert_statements,
    get_test_database_name,
)
from tests.helpers import START_TIME

SOURCE_DIRECTORY_NAMES = ["app", "dev", "migrations"]
LOCK_NAME = get_test_database_name("seed_snapshot")
NO_TIMEOUT = -1


def calculate_source_hash():
    digest = hashlib.sha256(START_TIME.isoformat().encode())
    for directory_name in SOURCE_DIRECTORY_NAMES:
        for path in sorted((SERVER_DIRECTORY / directory_name).rglob("*")):
            if path.is_file() and path.parent.name != "__pycache__":
                digest.update(path.read_bytes())
    return digest.hexdigest()


SNAPSHOT_DIRECTORY = DATA_DIRECTORY / "seed_snapshots" / calculate_source_hash()


def delete_outdated_snapshots():
    for directory in SNAPSHOT_DIRECTORY.parent.iterdir():
        if directory != SNAPSHOT_DIRECTORY:
            shutil.rmtree(directory)


def publish_snapshot(staging_directory):
    staging_directory.rename(SNAPSHOT_DIRECTORY)
    delete_outdated_snapshots()


@contextmanager
def lock_snapshot(database_url):
    """Make the servers of the other workers wait for the seed, instead of building it too."""
    # MySQL releases the lock when the connection closes.
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        connection.execute(select(func.get_lock(LOCK_NAME, NO_TIMEOUT)))
        yield


async def create_snapshot(runtime):
    """Seed the runtime's empty database, save the result, and empty the database again."""
    SNAPSHOT_DIRECTORY.parent.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=DATA_DIRECTORY) as directory_name:
        directory = Path(directory_name)
        settings = runtime.settings.model_copy(update={"media_directory": directory / "media"})
        await seed_database(settings, START_TIME)
        statements = dump_insert_statements(runtime.engine)
        (directory / "statements.json").write_text(json.dumps(statements))
        publish_snapshot(directory)
    delete_all_rows(runtime.engine)


def link_missing_file(source_path, target_path):
    """Media files are never modified, so a hard link serves as a copy."""
    if not os.path.exists(target_path):
        os.link(source_path, target_path)


async def restore_seed(runtime):
    """Fill the runtime's empty database."""
    with lock_snapshot(runtime.engine.url):
        if not SNAPSHOT_DIRECTORY.exists():
            await create_snapshot(runtime)
    statements = json.loads((SNAPSHOT_DIRECTORY / "statements.json").read_text())
    execute_insert_statements(runtime.engine, statements)
    shutil.copytree(
        SNAPSHOT_DIRECTORY / "media",
        runtime.settings.media_directory,
        copy_function=link_missing_file,
        dirs_exist_ok=True,
    )
