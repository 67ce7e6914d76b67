"""Record call connections and note revisions."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column("call_participants", sa.Column("auth_session_id", sa.String(32)))
    op.add_column("calls", sa.Column("has_connected", sa.Boolean(), nullable=False))
    op.execute("UPDATE calls SET has_connected = answered_at IS NOT NULL")
    op.add_column("lesson_notes", sa.Column("revision", sa.Integer(), nullable=False))
    op.execute("UPDATE lesson_notes SET revision = 1")
