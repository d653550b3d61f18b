from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, Id, PlaceId, UserId

ListId = Annotated[UUID, mapped_column(ForeignKey("lists.id", ondelete="CASCADE"))]


class SharedList(Base):
    """The owner is also a member."""

    __tablename__ = "lists"

    id: Mapped[Id]
    owner_id: Mapped[UserId] = mapped_column(index=True)
    name: Mapped[str]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class ListMember(Base):
    __tablename__ = "list_members"

    list_id: Mapped[ListId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    joined_at: Mapped[datetime]


class ListRemoval(Base):
    """A user whom the owner removed, and who cannot join by a link."""

    __tablename__ = "list_removals"

    list_id: Mapped[ListId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)


class ListPlace(Base):
    __tablename__ = "list_places"

    list_id: Mapped[ListId] = mapped_column(primary_key=True)
    place_id: Mapped[PlaceId] = mapped_column(primary_key=True, index=True)
    added_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]


class ListVote(Base):
    """Deleted with its entry or its voter's membership."""

    __tablename__ = "list_votes"
    __table_args__ = (
        ForeignKeyConstraint(
            ["list_id", "place_id"],
            ["list_places.list_id", "list_places.place_id"],
            ondelete="CASCADE",
        ),
        ForeignKeyConstraint(
            ["list_id", "user_id"],
            ["list_members.list_id", "list_members.user_id"],
            ondelete="CASCADE",
        ),
        Index("ix_list_votes_member", "user_id", "list_id"),
    )

    list_id: Mapped[UUID] = mapped_column(primary_key=True)
    place_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
