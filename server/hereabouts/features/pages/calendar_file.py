from datetime import UTC, datetime
from unicodedata import category

from icalendar import Calendar, Event

from hereabouts.core.errors import NotFoundError
from hereabouts.features.links.schemas import LinkContent
from hereabouts.features.meetups.schemas import MeetupStatus


def clean_property_text(text: str) -> str:
    """RFC 5545 allows no control character, and some readers end a line at U+2028."""
    characters = (" " if category(item) in ("Cc", "Zl", "Zp") else item for item in text)
    return "".join(characters)


def build_calendar_file(content: LinkContent, *, url: str, now: datetime) -> bytes:
    """Its UID is the meetup's, so that a second import updates the first."""
    if content.schedule is None:
        raise NotFoundError
    [place] = content.places
    is_cancelled = content.schedule.status == MeetupStatus.CANCELLED
    event = Event()
    event.add("uid", f"{content.target_id}@hereabouts")
    event.add("dtstamp", now)
    event.add("dtstart", content.schedule.starts_at.astimezone(UTC))
    event.add("dtend", content.schedule.ends_at.astimezone(UTC))
    event.add("summary", clean_property_text(content.title))
    event.add("location", clean_property_text(f"{place.title}, {place.city_name}"))
    event.add("geo", (place.lat, place.lng))
    event.add("url", url)
    event.add("status", "CANCELLED" if is_cancelled else "CONFIRMED")
    calendar = Calendar()
    calendar.add("prodid", "-//Hereabouts//Meetups//EN")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    return bytes(calendar.to_ical())
