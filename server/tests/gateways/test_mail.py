from email import message_from_bytes

import pytest

from hereabouts.core.errors import ServiceUnavailableError
from hereabouts.gateways.mail import SmtpMailGateway


async def send_test_mail(settings, smtp_server, security):
    update = {"smtp_port": smtp_server.port, "smtp_security": security}
    gateway = SmtpMailGateway(settings.model_copy(update=update))
    await gateway.send_mail(recipient="ada@example.com", subject="Code", body="123456")


async def test_mail_is_delivered_over_smtp(settings, smtp_server):
    await send_test_mail(settings, smtp_server, "none")

    [envelope] = smtp_server.handler.envelopes
    assert envelope.rcpt_tos == ["ada@example.com"]
    assert message_from_bytes(envelope.content).get_payload().strip() == "123456"


async def test_starttls_never_falls_back_to_plaintext(settings, smtp_server):
    with pytest.raises(ServiceUnavailableError):
        await send_test_mail(settings, smtp_server, "starttls")

    assert smtp_server.handler.envelopes == []
