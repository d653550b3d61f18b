import re
from datetime import UTC, datetime, timedelta


class FakeMailGateway:
    """Prints each sign-in code instead of sending it."""

    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}

    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        code = re.findall(r"[0-9]{6}", body)[0]
        self.codes_by_email[recipient] = code
        print(f"Sign-in code for {recipient}: {code}", flush=True)


class OffsetClock:
    """The system clock, shifted by an adjustable offset."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def set_time(self, time: datetime) -> None:
        self.offset = time - datetime.now(UTC)
