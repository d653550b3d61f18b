"""Key sign-in codes by network"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("DELETE FROM sign_in_codes WHERE attempt_count >= 5")
    op.drop_column("sign_in_codes", "attempt_count")
    # A pending code matches no network's hash, and any network may enter it.
    for name, column_type, value in (
        ("network_hash", sa.Text(), ""),
        ("attempt_counts", postgresql.JSONB(), "{}"),
    ):
        op.add_column(
            "sign_in_codes", sa.Column(name, column_type, nullable=False, server_default=value)
        )
        op.alter_column("sign_in_codes", name, server_default=None)
    op.drop_constraint(op.f("pk_sign_in_codes"), "sign_in_codes")
    op.create_primary_key(op.f("pk_sign_in_codes"), "sign_in_codes", ["email", "network_hash"])
