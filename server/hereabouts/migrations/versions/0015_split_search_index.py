"""Index the search entries of public and private places separately"""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.drop_index("ix_place_search_entries_lexemes", "place_search_entries")
    for visibility, condition in (
        ("public", "lexemes @@ '@'::tsquery"),
        ("private", "NOT lexemes @@ '@'::tsquery"),
    ):
        op.create_index(
            f"ix_place_search_entries_{visibility}_lexemes",
            "place_search_entries",
            ["lexemes"],
            postgresql_using="gin",
            postgresql_where=sa.text(condition),
            postgresql_with={"fastupdate": "off"},
        )
