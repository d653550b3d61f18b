from functools import cache
from zoneinfo import ZoneInfo


@cache
def load_zone(name: str) -> ZoneInfo:
    """`ZoneInfo` itself keeps only 8 zones, and parses the file of any other again."""
    return ZoneInfo(name)
