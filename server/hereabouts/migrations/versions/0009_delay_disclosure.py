"""Delay places and visitor photos, and keep visits without their place"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column("places", sa.Column("publish_at", sa.DateTime(timezone=True), nullable=True))
    op.drop_constraint(op.f("ck_places_placestatus"), "places")
    op.create_check_constraint(
        op.f("ck_places_placestatus"),
        "places",
        "status IN ('active', 'scheduled', 'hidden', 'deleted')",
    )
    op.create_index(
        "ix_places_publish_at",
        "places",
        ["publish_at"],
        postgresql_where=sa.text("status = 'scheduled'"),
    )

    for name in ("place_id", "lat", "lng", "distance_m"):
        op.alter_column("checkins", name, nullable=True)
    op.add_column("checkins", sa.Column("city_name", sa.Text(), nullable=True))
    op.add_column("checkins", sa.Column("photo_due_at", sa.DateTime(timezone=True), nullable=True))
    for name in ("is_photo_removed", "is_superseded"):
        op.add_column(
            "checkins", sa.Column(name, sa.Boolean(), server_default="false", nullable=False)
        )
    op.create_index("ix_checkins_user_created", "checkins", ["user_id", "created_at", "id"])
    op.drop_index(op.f("ix_checkins_user_id"), "checkins")
    op.create_index(
        "ix_checkins_photo_due_at",
        "checkins",
        ["photo_due_at"],
        postgresql_where=sa.text("photo_due_at IS NOT NULL"),
    )
    op.execute(
        """
        UPDATE checkins SET is_superseded = true
        WHERE source = 'live' AND created_at > now() - interval '2 hours' AND EXISTS (
            SELECT FROM checkins AS later
            WHERE later.user_id = checkins.user_id
                AND later.source = 'live'
                AND later.created_at > checkins.created_at
        )
        """
    )
