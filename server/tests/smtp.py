import re
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support import find_free_port


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"

    def get_code(self, recipient):
        envelope = [item for item in self.envelopes if item.rcpt_tos == [recipient]][-1]
        text = message_from_bytes(envelope.content, policy=policy.default).get_content()
        return re.search(r"\b[0-9]{6}\b", text)[0]


@contextmanager
def run_smtp_server(handler=None):
    controller = Controller(
        handler or RecordingHandler(), hostname="127.0.0.1", port=find_free_port(), ready_timeout=60
    )
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
