import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from hereabouts.core.errors import ServiceUnavailableError
from hereabouts.core.settings import Settings

SEND_TIMEOUT_S = 10


class MailGateway(Protocol):
    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None: ...


class SmtpMailGateway:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        settings = self.settings
        message = EmailMessage()
        message["From"] = settings.smtp_sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)
        try:
            async with asyncio.timeout(SEND_TIMEOUT_S):
                await aiosmtplib.send(
                    message,
                    recipients=[recipient],
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=settings.smtp_password.get_secret_value()
                    if settings.smtp_password
                    else None,
                    use_tls=settings.smtp_security == "tls",
                    # An explicit True refuses a server without STARTTLS; None would send plaintext.
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise ServiceUnavailableError("The SMTP server did not accept the mail.") from error
