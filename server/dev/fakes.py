import re
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.gateways.push import PushPayload


class SentMail(NamedTuple):
    recipient: str
    subject: str
    body: str


class FakeMailGateway:
    """Records each mail, and prints its sign-in code, instead of sending it."""

    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}
        self.sent_mails: list[SentMail] = []

    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        self.sent_mails.append(SentMail(recipient, subject, body))
        if code := re.search(r"[0-9]{6}", body):
            self.codes_by_email[recipient] = code[0]
            print(f"Sign-in code for {recipient}: {code[0]}", flush=True)


class FakePushGateway:
    """Records each call, and reports `is_delivered` as the result of each send."""

    def __init__(self, *, is_delivered: bool = True) -> None:
        self.is_delivered = is_delivered
        self.tokens: list[str] = []
        self.sent_pushes: list[tuple[UUID, PushPayload]] = []

    async def register(self, token: str) -> None:
        self.tokens.append(token)

    async def send(self, user_id: UUID, payload: PushPayload, *, session: AsyncSession) -> bool:
        self.sent_pushes.append((user_id, payload))
        return self.is_delivered


class OffsetClock:
    """The system clock, shifted by an adjustable offset."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def set_time(self, time: datetime) -> None:
        self.offset = time - datetime.now(UTC)
