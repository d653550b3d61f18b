from datetime import datetime

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.models.base import Base, Id, UserId


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    # A hash of `email` and the network that requested the code.
    network_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    # By the same hash of the network that made the attempts.
    attempt_counts: Mapped[dict[str, int]] = mapped_column(JSONB)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[Id]
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # A hash of the limit's name and its subject (an email, IP address or user id).
    key: Mapped[str] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime]
