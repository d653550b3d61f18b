"""Index the search entries of public and private places separately"""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.drop_index("ix_place_search_entries_lexemes", "place_search_entries")
    op.create_index(
        "ix_place_search_entries_public_lexemes",
        "place_search_entries",
        ["lexemes"],
        postgresql_using="gin",
        postgresql_where=sa.text("lexemes @@ '@'::tsquery"),
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_place_search_entries_private_lexemes",
        "place_search_entries",
        ["lexemes"],
        postgresql_using="gin",
        postgresql_where=sa.text("NOT lexemes @@ '@'::tsquery"),
    )
