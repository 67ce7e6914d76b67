"""Opens a database and a media directory that the release with revision 0002 filled.

The rows in revision_0002/ were written through that release's API, up to `START_TIME`. The ids
that tests refer to were then replaced with names, such as "hana" and "overdue_series_1".
"""

import shutil
from contextlib import contextmanager
from functools import cache
from pathlib import Path

from fastapi.testclient import TestClient
from sqlalchemy import NullPool, create_engine

from app.auth.sessions import issue_token
from app.factory import create_app
from app.users.service import get_user
from dev.database import drop_database, prepare_database
from tests.database import (
    delete_all_rows,
    dump_insert_statements,
    execute_insert_statements,
    get_test_database_name,
)
from tests.factories import SignedInUser
from tests.helpers import run_transaction
from tests.settings import create_test_settings

FIXTURE_DIRECTORY = Path(__file__).parent / "revision_0002"


@cache
def upgrade_released_database(worker_id):
    """Load the rows at revision 0002 and migrate to head. Return the URL and the migrated rows."""
    database_name = get_test_database_name(f"upgrade_{worker_id}")
    drop_database(database_name)
    engine = create_engine(prepare_database(database_name, revision="0002"), poolclass=NullPool)
    sql = (FIXTURE_DIRECTORY / "rows.sql").read_text(encoding="utf-8")
    execute_insert_statements(engine, sql.split("\n\n"))
    return prepare_database(database_name), dump_insert_statements(engine)


@contextmanager
def open_upgraded_client(worker_id, media_directory, integrations):
    database_url, insert_statements = upgrade_released_database(worker_id)
    shutil.copytree(FIXTURE_DIRECTORY / "media", media_directory)
    app = create_app(create_test_settings(database_url, media_directory), integrations)
    delete_all_rows(app.state.runtime.engine)
    execute_insert_statements(app.state.runtime.engine, insert_statements)
    with TestClient(app) as client:
        yield client


def sign_in_as(client, user_id):
    """`user_id` is hana, leo (learners), ploy, anan (teachers), sasi (applicant) or nok (staff)."""
    name = run_transaction(client, get_user, user_id).name
    return SignedInUser(id=user_id, name=name, token=run_transaction(client, issue_token, user_id))
