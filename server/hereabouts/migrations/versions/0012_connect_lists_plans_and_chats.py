"""Add list chats, list plans, plan names and start times, and cards in messages"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0012"
down_revision = "0011"


def add_reference(table: str, column: str, target_table: str, *, ondelete: str) -> None:
    op.add_column(table, sa.Column(column, sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f(f"fk_{table}_{column}"), table, target_table, [column], ["id"], ondelete=ondelete
    )


def upgrade_plans() -> None:
    add_reference("plans", "list_id", "lists", ondelete="CASCADE")
    op.create_unique_constraint(op.f("uq_plans_list_id"), "plans", ["list_id"])
    op.alter_column("plans", "user_id", nullable=True)
    op.create_check_constraint(
        op.f("ck_plans_owner"), "plans", "num_nonnulls(user_id, list_id) = 1"
    )
    op.add_column("plans", sa.Column("name", sa.Text(), nullable=True))
    add_reference("plans", "named_by_id", "users", ondelete="SET NULL")
    op.create_index(op.f("ix_plans_named_by_id"), "plans", ["named_by_id"])
    op.add_column(
        "plans", sa.Column("start_mins", postgresql.JSONB(), server_default="{}", nullable=False)
    )


def upgrade_chats() -> None:
    add_reference("chats", "list_id", "lists", ondelete="CASCADE")
    op.create_unique_constraint(op.f("uq_chats_list_id"), "chats", ["list_id"])
    op.drop_constraint(op.f("ck_chats_chatkind"), "chats")
    op.create_check_constraint(
        op.f("ck_chats_chatkind"), "chats", "kind IN ('direct', 'meetup', 'list')"
    )
    op.execute(
        "INSERT INTO chats (id, kind, list_id, updated_at)"
        " SELECT gen_random_uuid(), 'list', id, created_at FROM lists"
    )
    op.execute(
        "INSERT INTO chat_members (chat_id, user_id, joined_at)"
        " SELECT chats.id, user_id, joined_at FROM list_members JOIN chats USING (list_id)"
    )


def upgrade_messages() -> None:
    for subject in ("list", "plan", "meetup"):
        column = f"{subject}_id"
        add_reference("messages", column, f"{subject}s", ondelete="SET NULL")
        op.create_index(
            f"ix_messages_{column}",
            "messages",
            [column],
            postgresql_where=sa.text(f"{column} IS NOT NULL"),
        )
    op.add_column("messages", sa.Column("link_token", sa.Text(), nullable=True))
    op.drop_constraint(op.f("ck_messages_messagekind"), "messages")
    op.create_check_constraint(
        op.f("ck_messages_messagekind"),
        "messages",
        "kind IN ('text', 'place', 'list', 'plan', 'meetup', 'meetup_moved', 'meetup_cancelled')",
    )


def upgrade() -> None:
    upgrade_plans()
    upgrade_chats()
    upgrade_messages()
