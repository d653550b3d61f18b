"""Add meetup lines to chats, and the check-in photo purpose"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("messages", sa.Column("meetup_time", postgresql.JSONB(), nullable=True))
    op.alter_column("messages", "sender_id", nullable=True)
    op.drop_constraint(op.f("ck_messages_messagekind"), "messages")
    op.create_check_constraint(
        op.f("ck_messages_messagekind"),
        "messages",
        "kind IN ('text', 'place', 'meetup_moved', 'meetup_cancelled')",
    )
    op.drop_constraint(op.f("ck_photos_photopurpose"), "photos")
    op.create_check_constraint(
        op.f("ck_photos_photopurpose"),
        "photos",
        "purpose IN ('public', 'private', 'avatar', 'checkin')",
    )
