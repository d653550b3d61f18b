"""Add meetup audiences, chat request rules, inbox subjects and report retention"""

from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0010"
down_revision = "0009"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    upgrade_meetups()
    op.add_column("chat_members", build_count("history_start_sequence"))
    op.add_column("chat_members", build_flag("is_dismissed"))
    op.add_column("users", build_flag("has_followed_only_messages"))
    upgrade_notifications()
    upgrade_moderation()


def build_count(name: str) -> sa.Column[int]:
    return sa.Column(name, sa.Integer(), server_default="0", nullable=False)


def build_flag(name: str) -> sa.Column[bool]:
    return sa.Column(name, sa.Boolean(), server_default="false", nullable=False)


def build_key(name: str, table: str) -> sa.Column[UUID]:
    key = sa.ForeignKey(f"{table}.id", ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), key, primary_key=True)


def add_reference(table: str, name: str, target: str, *, ondelete: str) -> None:
    op.add_column(table, sa.Column(name, sa.Uuid()))
    op.create_foreign_key(
        op.f(f"fk_{table}_{name}"), table, target, [name], ["id"], ondelete=ondelete
    )


def upgrade_meetups() -> None:
    add_reference("meetups", "list_id", "lists", ondelete="SET NULL")
    op.create_index("ix_meetups_list_id", "meetups", ["list_id"])
    op.add_column(
        "meetups", sa.Column("audience", sa.String(32), server_default="public", nullable=False)
    )
    op.create_check_constraint(
        op.f("ck_meetups_meetupaudience"), "meetups", "audience IN ('public', 'friends', 'invited')"
    )
    op.add_column("meetups", build_count("audience_sequence"))
    op.add_column("meetups", sa.Column("hidden_reason", sa.Text()))
    op.create_table(
        "meetup_invitations",
        build_key("meetup_id", "meetups"),
        build_key("user_id", "users"),
        build_flag("is_declined"),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    op.create_index("ix_meetup_invitations_user_id", "meetup_invitations", ["user_id"])


def upgrade_notifications() -> None:
    for name, target in (("list_id", "lists"), ("meetup_id", "meetups")):
        add_reference("notifications", name, target, ondelete="CASCADE")
        op.create_index(
            f"ix_notifications_{name}",
            "notifications",
            [name],
            postgresql_where=sa.text(f"{name} IS NOT NULL"),
        )
    op.add_column("notifications", sa.Column("hidden_content", postgresql.JSONB()))
    for table in ("notifications", "push_deliveries"):
        op.drop_constraint(op.f(f"ck_{table}_notificationtype"), table)
        op.create_check_constraint(
            op.f(f"ck_{table}_notificationtype"),
            table,
            "type IN ('trending', 'weekend', 'saved_your_place', 'note_reaction', 'area_taken',"
            " 'profile_view', 'new_follower', 'added_to_list', 'meetup_invitation',"
            " 'meetup_changed', 'meetup_cancelled', 'meetup_at_your_place', 'content_hidden')",
        )


def upgrade_moderation() -> None:
    op.alter_column("reports", "author_id", nullable=True)
    op.add_column("reports", sa.Column("author_address_hash", sa.Text()))
    op.add_column("reports", sa.Column("announced_at", TIMESTAMP))
    op.add_column("reports", sa.Column("expires_at", TIMESTAMP))
    op.create_index("ix_reports_author_address_hash", "reports", ["author_address_hash"])
    op.create_index("ix_reports_expires_at", "reports", ["expires_at"])
    op.drop_constraint(op.f("ck_reports_reporttargettype"), "reports")
    op.create_check_constraint(
        op.f("ck_reports_reporttargettype"),
        "reports",
        "target_type IN ('user', 'place', 'photo', 'note', 'song', 'message', 'meetup')",
    )
    op.create_table(
        "withheld_loves",
        build_key("user_id", "users"),
        build_key("place_id", "places"),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    op.create_index("ix_withheld_loves_place_id", "withheld_loves", ["place_id"])
