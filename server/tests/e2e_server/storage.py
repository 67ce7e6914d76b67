"""A storage is a test database with its media directory."""

import os
import shutil

from sqlalchemy import column, insert, select, table, text
from sqlmodel import SQLModel

from dev.database import build_database_url
from dev.seed.runner import seed_database
from dev.settings import DATA_DIRECTORY
from tests.database import create_test_database, get_test_database_name
from tests.helpers import START_TIME
from tests.settings import create_test_settings


def get_storage_settings(storage_name):
    database_url = build_database_url(get_test_database_name(storage_name))
    return create_test_settings(database_url, DATA_DIRECTORY / storage_name)


def create_storage(storage_name):
    """Create an empty storage and return the settings that use it."""
    create_test_database(storage_name)
    settings = get_storage_settings(storage_name)
    if settings.media_directory.exists():
        shutil.rmtree(settings.media_directory)
    return settings


def copy_rows(source_database_name, engine):
    with engine.begin() as connection:
        connection.execute(text("SET foreign_key_checks = 0"))
        for target in SQLModel.metadata.tables.values():
            names = [field.name for field in target.columns if field.computed is None]
            source = table(target.name, *map(column, names), schema=source_database_name)
            connection.execute(insert(target).from_select(names, select(source)))
        connection.execute(text("SET foreign_key_checks = 1"))


def link_missing_file(source_path, target_path):
    """Media files are never modified, so a hard link serves as a copy."""
    if not os.path.exists(target_path):
        os.link(source_path, target_path)


class SeedSnapshot:
    """The development seed as of `START_TIME`, kept in a storage of its own from first use."""

    def __init__(self, storage_name):
        self.storage_name = storage_name
        self.is_seeded = False

    async def restore_into(self, runtime):
        if not self.is_seeded:
            await seed_database(create_storage(self.storage_name), START_TIME)
            self.is_seeded = True
        copy_rows(get_test_database_name(self.storage_name), runtime.engine)
        shutil.copytree(
            get_storage_settings(self.storage_name).media_directory,
            runtime.settings.media_directory,
            copy_function=link_missing_file,
            dirs_exist_ok=True,
        )
