import asyncio
from email import message_from_bytes, policy

import pytest

from hereabouts.core.errors import ServiceUnavailableError
from hereabouts.core.mail_address import parse_sender
from hereabouts.gateways.mail import EmailUndeliverableError, SmtpMailGateway
from tests.smtp import RecordingHandler, run_smtp_server
from tests.support import find_free_port


class RefusingHandler(RecordingHandler):
    def __init__(self, reply):
        self.reply = reply

    async def handle_RCPT(self, *_):  # noqa: N802
        return self.reply


class StalledQuitHandler(RecordingHandler):
    async def handle_QUIT(self, *_):  # noqa: N802
        await asyncio.Event().wait()


async def send_test_mail(settings, port, **changes):
    update = {"smtp_port": port, "smtp_security": "none", **changes}
    gateway = SmtpMailGateway(settings.model_copy(update=update))
    await gateway.send_mail(recipient="ada@example.com", subject="Code", body="123456")


async def test_mail_is_delivered_over_smtp(settings, smtp_server):
    await send_test_mail(settings, smtp_server.port)

    [envelope] = smtp_server.handler.envelopes
    assert envelope.rcpt_tos == ["ada@example.com"]
    assert message_from_bytes(envelope.content).get_payload().strip() == "123456"


async def test_starttls_never_falls_back_to_plaintext(settings, smtp_server):
    with pytest.raises(ServiceUnavailableError):
        await send_test_mail(settings, smtp_server.port, smtp_security="starttls")

    assert smtp_server.handler.envelopes == []


@pytest.mark.parametrize(
    ("sender", "expected_name"),
    [
        ("hello@example.com", ""),
        ("Name, Inc. <hello@example.com>", "Name, Inc."),
        ('"Name, Inc." <hello@example.com>', "Name, Inc."),
        ("Città: (beta) <hello@example.com>", "Città: (beta)"),
    ],
)
async def test_sender_keeps_its_name_and_address(settings, smtp_server, sender, expected_name):
    await send_test_mail(settings, smtp_server.port, smtp_sender=sender)

    [envelope] = smtp_server.handler.envelopes
    [address] = message_from_bytes(envelope.content, policy=policy.default)["From"].addresses
    assert (address.display_name, address.addr_spec) == (expected_name, "hello@example.com")
    assert envelope.mail_from == "hello@example.com"


@pytest.mark.parametrize(
    "sender", ["Hereabouts", "Name <hello>", "Name <a@b.c", "a@b.c, d@e.f", "A\nB <a@b.c>", "a@b@c"]
)
def test_malformed_sender_is_refused(sender):
    with pytest.raises(ValueError, match="must have the form"):
        parse_sender(sender)


async def test_stalled_quit_does_not_fail_a_sent_mail(settings):
    with run_smtp_server(StalledQuitHandler()) as server:
        await send_test_mail(settings, server.port)

    assert len(server.handler.envelopes) == 1


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        ("550 5.1.1 <ada@example.com>: User unknown", EmailUndeliverableError),
        ("550 No such user", EmailUndeliverableError),
        ("550 5.7.1 Client host rejected", ServiceUnavailableError),
        ("550 relay not permitted", ServiceUnavailableError),
        ("530 Authentication required", ServiceUnavailableError),
        ("450 4.2.0 Greylisted", ServiceUnavailableError),
    ],
)
async def test_only_a_refused_mailbox_is_undeliverable(settings, reply, expected_error):
    with run_smtp_server(RefusingHandler(reply)) as server, pytest.raises(expected_error):
        await send_test_mail(settings, server.port)


async def test_log_holds_the_reply_without_the_address(settings, caplog):
    handler = RefusingHandler("452 4.2.2 <Ada@example.com>: mailbox ada is full")

    with run_smtp_server(handler) as server, pytest.raises(ServiceUnavailableError):
        await send_test_mail(settings, server.port)

    assert "452 4.2.2 [address] mailbox [address] is full" in caplog.text


async def test_log_holds_the_cause_of_a_failed_connection(settings, caplog):
    port = find_free_port()

    with pytest.raises(ServiceUnavailableError):
        await send_test_mail(settings, port)

    assert f"SMTPConnectError: Error connecting to 127.0.0.1 on port {port}" in caplog.text
