"""Copy the blocked user's names to each block, so that a later rename stays undisclosed"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    for name in ("username", "display_name"):
        op.add_column("blocks", sa.Column(name, sa.Text(), server_default="", nullable=False))
    op.execute(
        "UPDATE blocks SET username = users.username, display_name = users.display_name"
        " FROM users WHERE users.id = blocks.blocked_id"
    )
