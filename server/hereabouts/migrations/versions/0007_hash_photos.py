"""Hash photos, so that each is published once"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("photos", sa.Column("pixel_hash", sa.LargeBinary(), nullable=True))
    op.add_column(
        "photos", sa.Column("is_published", sa.Boolean(), server_default="false", nullable=False)
    )
    op.create_index(
        "uq_photos_published_pixel_hash",
        "photos",
        ["pixel_hash"],
        unique=True,
        postgresql_where=sa.text("is_published"),
    )
