"""Add share links"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "list_removals",
        sa.Column("list_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["list_id"], ["lists.id"], name=op.f("fk_list_removals_list_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_list_removals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("list_id", "user_id", name=op.f("pk_list_removals")),
    )
    op.create_index(op.f("ix_list_removals_user_id"), "list_removals", ["user_id"], unique=False)
    op.create_table(
        "share_links",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "place",
                "list",
                "meetup",
                "plan",
                "user",
                name="linktargettype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "target_id",
            sa.Uuid(),
            sa.Computed("coalesce(place_id, list_id, meetup_id, plan_id, user_id)", persisted=True),
            nullable=False,
        ),
        sa.Column("place_id", sa.Uuid(), nullable=True),
        sa.Column("list_id", sa.Uuid(), nullable=True),
        sa.Column("meetup_id", sa.Uuid(), nullable=True),
        sa.Column("plan_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(place_id, list_id, meetup_id, plan_id, user_id) = 1",
            name=op.f("ck_share_links_target"),
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["users.id"], name=op.f("fk_share_links_creator_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["list_id"], ["lists.id"], name=op.f("fk_share_links_list_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["meetup_id"], ["meetups.id"], name=op.f("fk_share_links_meetup_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_share_links_place_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["plans.id"], name=op.f("fk_share_links_plan_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_share_links_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_share_links")),
        sa.UniqueConstraint(
            "creator_id",
            "target_type",
            "target_id",
            name=op.f("uq_share_links_creator_id_target_type_target_id"),
        ),
    )
    op.create_index(op.f("ix_share_links_list_id"), "share_links", ["list_id"], unique=False)
    op.create_index(op.f("ix_share_links_meetup_id"), "share_links", ["meetup_id"], unique=False)
    op.create_index(op.f("ix_share_links_place_id"), "share_links", ["place_id"], unique=False)
    op.create_index(op.f("ix_share_links_plan_id"), "share_links", ["plan_id"], unique=False)
    op.create_index(op.f("ix_share_links_user_id"), "share_links", ["user_id"], unique=False)
    op.create_table(
        "link_friendships",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["token"],
            ["share_links.token"],
            name=op.f("fk_link_friendships_token"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_link_friendships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", "user_id", name=op.f("pk_link_friendships")),
    )
    op.create_index(
        op.f("ix_link_friendships_user_id"), "link_friendships", ["user_id"], unique=False
    )
