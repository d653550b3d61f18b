from uuid import UUID

from sqlalchemy import BigInteger, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base
from hereabouts.models.places import Category

# Cells of about 600 m at the equator. Finer views hold few enough places to read them directly.
LEAF_LEVEL = 16


class MapCell(Base):
    """The totals of one category's listed places in one cell, for levels 0 to `LEAF_LEVEL`.

    A cell always equals the sum of its children. A leaf equals its places unless it is dirty.
    """

    __tablename__ = "map_cells"

    level: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    cell: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    category: Mapped[Category] = mapped_column(primary_key=True)
    place_count: Mapped[int]
    lat_sum: Mapped[float]
    lng_sum: Mapped[float]
    top_love_count: Mapped[int]
    # No foreign key: readers verify it, and a deleted place's cells are refreshed.
    top_place_id: Mapped[UUID]


class DirtyMapCell(Base):
    """A leaf whose places changed. Duplicates are allowed, so that writers never wait."""

    __tablename__ = "dirty_map_cells"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    cell: Mapped[int] = mapped_column(BigInteger)
