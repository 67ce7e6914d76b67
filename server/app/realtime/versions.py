"""Writes and reads the versions of each user's resources."""

from collections.abc import Collection

from sqlalchemy import text
from sqlmodel import Session, col, select

from app.database import generate_id, get_written_tables
from app.realtime.events import Versions
from app.realtime.models import DataVersion
from app.realtime.resources import Resource, list_resources

# This is text because SQLAlchemy compiles its MySQL upsert construct again on every call.
SET_VERSION_STATEMENT = text("""
    INSERT INTO data_versions (user_id, resource, version)
    VALUES (:user_id, :resource, :version)
    ON DUPLICATE KEY UPDATE version = VALUES(version)
""")


def renew_versions(session: Session, user_ids: Collection[str]) -> Versions:
    """Store and return a new version of each resource that the session has written."""
    session.flush()
    versions = dict.fromkeys(list_resources(get_written_tables(session)), generate_id())
    # The rows are sorted, and are the last that a transaction locks, so they cannot deadlock.
    rows = [
        {"user_id": user_id, "resource": resource.value, "version": version}
        for user_id in sorted(user_ids)
        for resource, version in versions.items()
    ]
    if rows:
        session.execute(SET_VERSION_STATEMENT, rows)
    return versions


def load_versions(session: Session, user_ids: Collection[str]) -> dict[str, Versions]:
    versions_by_user: dict[str, Versions] = {user_id: {} for user_id in user_ids}
    statement = select(DataVersion.user_id, DataVersion.resource, DataVersion.version).where(
        col(DataVersion.user_id).in_(user_ids)
    )
    for user_id, resource, version in session.exec(statement):
        versions_by_user[user_id][Resource(resource)] = version
    return versions_by_user
