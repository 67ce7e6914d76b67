"""Share the request logs between limits."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.drop_index("ix_code_request_logs_expires_at", "code_request_logs")
    op.rename_table("code_request_logs", "request_logs")
    op.create_index("ix_request_logs_expires_at", "request_logs", ["expires_at"])
