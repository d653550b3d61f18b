"""Index listed places by love count, saves by place and user, and area scores by score"""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.create_index(
        "ix_places_listed_love",
        "places",
        ["love_count", "id"],
        postgresql_include=["quadkey", "category", "owner_id"],
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        "ix_saves_place_id_user_id", "saves", ["place_id", "user_id"], postgresql_include=["kind"]
    )
    op.drop_index("ix_saves_place_id", "saves")
    op.create_index(
        "ix_area_scores_area_id_score",
        "area_scores",
        ["area_id", "score"],
        postgresql_include=["user_id"],
    )
