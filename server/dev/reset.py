"""Recreates and seeds the development database: `python -m dev.reset`."""

import asyncio
import shutil

from sqlalchemy import NullPool, create_engine, inspect
from sqlmodel import select

from app.clock import SystemClock
from app.users.models import User
from dev.database import build_database_url, create_database, drop_database, prepare_database
from dev.seed.runner import seed_database
from dev.settings import DEV_DATABASE_NAME, create_dev_settings


def is_database_seeded(database_name: str) -> bool:
    """The seed is one transaction, so an interrupted migration or seed leaves no user."""
    create_database(database_name)
    engine = create_engine(build_database_url(database_name), poolclass=NullPool)
    with engine.connect() as connection:
        if not inspect(connection).has_table("users"):
            return False
        return connection.scalar(select(User.id).limit(1)) is not None


def reset_dev_database() -> None:
    print(f"Creating and seeding {DEV_DATABASE_NAME}...", flush=True)
    settings = create_dev_settings()
    drop_database(DEV_DATABASE_NAME)
    if settings.media_directory.exists():
        shutil.rmtree(settings.media_directory)
    prepare_database(DEV_DATABASE_NAME)
    asyncio.run(seed_database(settings, SystemClock().get_time()))


if __name__ == "__main__":
    reset_dev_database()
