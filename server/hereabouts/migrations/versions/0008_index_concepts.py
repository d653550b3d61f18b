"""Index concepts and display names, and give plan stops an occasion"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    # The data step `update_outdated_entries` writes the entries again.
    op.execute("TRUNCATE place_search_entries")
    for name, column_type in (
        ("version", sa.Text()),
        ("lat", sa.Double()),
        ("lng", sa.Double()),
        ("concept_weights", postgresql.JSONB()),
    ):
        op.add_column("place_search_entries", sa.Column(name, column_type, nullable=False))

    op.add_column("users", sa.Column("name_prefixes", postgresql.ARRAY(sa.Text())))
    op.create_index("ix_users_name_prefixes", "users", ["name_prefixes"], postgresql_using="gin")

    op.add_column("plans", sa.Column("exclusion_query", sa.Text()))
    op.add_column("plan_stops", sa.Column("occasion", sa.String(32)))
    op.create_check_constraint(
        op.f("ck_plan_stops_occasion"),
        "plan_stops",
        "occasion IN ('coffee', 'lunch', 'sunset', 'dinner', 'evening')",
    )
