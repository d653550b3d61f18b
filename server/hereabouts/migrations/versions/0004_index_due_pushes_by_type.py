"""Index due pushes by type"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(
        "ix_notifications_push_type_due",
        "notifications",
        ["type", "push_due_at"],
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.drop_index("ix_notifications_push_due", "notifications")
