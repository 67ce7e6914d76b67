"""Opens a database and a media directory that the release with revision 0002 filled.

The rows in revision_0002/ were written through that release's API, up to `START_TIME`. The ids
that tests refer to were then replaced with names, such as "hana" and "overdue_series_1".
"""

import shutil
from functools import cache
from pathlib import Path

from app.auth.sessions import issue_token
from app.users.service import get_user
from tests.database import (
    dump_insert_statements,
    execute_insert_statements,
    migrate_rows,
)
from tests.factories import SignedInUser
from tests.helpers import run_transaction

FIXTURE_DIRECTORY = Path(__file__).parent / "revision_0002"
RELEASED_ROWS = (FIXTURE_DIRECTORY / "rows.sql").read_text(encoding="utf-8").split("\n\n")


@cache
def upgrade_released_database(worker_id):
    """Load the rows at revision 0002 and migrate to head. Return the migrated rows as INSERTs."""
    engine = migrate_rows(f"upgrade_{worker_id}", RELEASED_ROWS)
    return dump_insert_statements(engine)


def load_upgraded_data(runtime, worker_id):
    """Fill the runtime's empty database and media directory."""
    execute_insert_statements(runtime.engine, upgrade_released_database(worker_id))
    media_directory = runtime.settings.media_directory
    shutil.copytree(FIXTURE_DIRECTORY / "media", media_directory, dirs_exist_ok=True)


def sign_in_as(client, user_id):
    """`user_id` is hana, leo (learners), ploy, anan (teachers), sasi (applicant) or nok (staff)."""
    name = run_transaction(client, get_user, user_id).name
    return SignedInUser(id=user_id, name=name, token=run_transaction(client, issue_token, user_id))
