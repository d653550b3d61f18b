import asyncio
import logging
import re
from contextlib import closing, suppress
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from hereabouts.core import metrics
from hereabouts.core.errors import ApiError, ServiceUnavailableError
from hereabouts.core.mail_address import parse_sender
from hereabouts.core.settings import Settings

logger = logging.getLogger(__name__)

SEND_TIMEOUT_S = 10
QUIT_TIMEOUT_S = 0.5
# RFC 3463: a bad mailbox, domain or syntax, a moved or disabled mailbox, or a null MX record.
MAILBOX_STATUS_CODES = frozenset({"5.1.0", "5.1.1", "5.1.2", "5.1.3", "5.1.6", "5.1.10", "5.2.1"})
MAILBOX_REPLY_CODES = frozenset({501, 550, 551, 553})


class EmailUndeliverableError(ApiError):
    code = "email_undeliverable"
    title = "The mail server refused the address."


class MailGateway(Protocol):
    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        """Raises `EmailUndeliverableError` or `ServiceUnavailableError`."""


def is_mailbox_refusal(reply: aiosmtplib.SMTPRecipientRefused) -> bool:
    """A server also answers RCPT with 5xx when it denies relaying, which no user can correct."""
    if status_code := re.match(r"\d\.\d+\.\d+", reply.message):
        return status_code[0] in MAILBOX_STATUS_CODES
    return reply.code in MAILBOX_REPLY_CODES and "relay" not in reply.message.lower()


def describe_failure(error: Exception, recipient: str) -> str:
    """A reply may quote `recipient` or its local part, which the log must not hold."""
    if isinstance(error, aiosmtplib.SMTPResponseException):
        reason = f"{error.code} {error.message}"
    else:
        reason = str(error) or f"no answer within {SEND_TIMEOUT_S} s"
    local_part = re.escape(recipient.rpartition("@")[0])
    pattern = rf"\S+@\S+|(?<!\w){local_part}(?!\w)"
    return re.sub(pattern, "[address]", " ".join(reason.split()), flags=re.IGNORECASE)


class SmtpMailGateway:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.sender = parse_sender(settings.smtp_sender)

    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self.sender.domain)
        message.set_content(body)
        try:
            await self._send_message(message, recipient)
        except (aiosmtplib.SMTPException, OSError) as error:
            cause = (
                error.recipients[0]
                if isinstance(error, aiosmtplib.SMTPRecipientsRefused)
                else error
            )
            logger.error(
                "SMTP failure: %s: %s", type(cause).__name__, describe_failure(cause, recipient)
            )
            if isinstance(cause, aiosmtplib.SMTPRecipientRefused) and is_mailbox_refusal(cause):
                metrics.MAILS.labels("undeliverable").inc()
                raise EmailUndeliverableError from error
            metrics.MAILS.labels("failed").inc()
            raise ServiceUnavailableError("The SMTP server did not accept the mail.") from error
        metrics.MAILS.labels("sent").inc()

    async def _send_message(self, message: EmailMessage, recipient: str) -> None:
        settings = self.settings
        client = aiosmtplib.SMTP(
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            # An explicit True refuses a server without STARTTLS; None would send plaintext.
            start_tls=settings.smtp_security == "starttls",
        )
        with closing(client):
            async with asyncio.timeout(SEND_TIMEOUT_S):
                await client.connect()
                await client.send_message(
                    message, sender=self.sender.addr_spec, recipients=[recipient]
                )
            # The server has accepted the mail, whatever it answers to QUIT.
            with suppress(aiosmtplib.SMTPException, OSError):
                await client.quit(timeout=QUIT_TIMEOUT_S)
