from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, UserId


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class Purchase(Base):
    """The primary key binds a purchase to one account. Deleting the account releases it."""

    __tablename__ = "purchases"

    store: Mapped[Store] = mapped_column(primary_key=True)
    purchase_key: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    is_sandbox: Mapped[bool]
    created_at: Mapped[datetime]


class RevokedPurchase(Base):
    """Names no account, so that deleting one does not release the purchase."""

    __tablename__ = "revoked_purchases"

    purchase_hash: Mapped[str] = mapped_column(primary_key=True)
    revoked_at: Mapped[datetime]
