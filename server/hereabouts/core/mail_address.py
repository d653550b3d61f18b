import re
from contextlib import suppress
from email.errors import MessageError
from email.headerregistry import Address
from email.utils import unquote

SENDER_PATTERN = re.compile(r"(?:(?P<name>[^<>\r\n]*)<)?(?P<address>[^<>\s]+@[^<>\s]+)(?(name)>)")


def parse_sender(sender: str) -> Address:
    """Unlike a From header, takes everything before `<` as the name, unquoted commas included."""
    if match := SENDER_PATTERN.fullmatch(sender.strip()):
        with suppress(MessageError, ValueError):
            return Address(unquote((match["name"] or "").strip()), addr_spec=match["address"])
    raise ValueError("the sender must have the form hello@example.com or Name <hello@example.com>")


def validate_sender(sender: str) -> str:
    parse_sender(sender)
    return sender
