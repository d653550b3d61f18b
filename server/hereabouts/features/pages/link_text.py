"""The sentences of a link's page."""

from dataclasses import dataclass
from datetime import datetime

from hereabouts.features.links.schemas import LinkContent, LinkSchedule
from hereabouts.features.meetups.schemas import MeetupStatus
from hereabouts.models.places import Category
from hereabouts.models.share_links import LinkTargetType

CATEGORY_LABELS = {
    Category.VIEWPOINT: "Viewpoint",
    Category.CAFE: "Cafe",
    Category.STUDY: "Study",
    Category.HIDDEN: "Hidden gem",
    Category.PHOTO: "Photo spot",
    Category.FOOD: "Food",
    Category.NATURE: "Nature",
    Category.OTHER: "Place",
}
CLOSED_MEETUP_NOTICES = {
    MeetupStatus.CANCELLED: "This meetup was cancelled",
    MeetupStatus.ENDED: "This meetup has ended",
}


@dataclass(frozen=True)
class LinkText:
    title: str
    # Follows the inviter's name.
    predicate: str
    summary: str
    prompt: str
    notice: str | None = None


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def format_duration(duration_min: int) -> str:
    hours, minutes = divmod(duration_min, 60)
    return " ".join(f"{value} {unit}" for value, unit in ((hours, "h"), (minutes, "min")) if value)


def format_schedule(schedule: LinkSchedule, *, city_name: str, now: datetime) -> tuple[str, str]:
    """The date and the hours, in the time zone of the meetup's place."""
    start, end = schedule.starts_at, schedule.ends_at
    year = "" if start.year == now.astimezone(start.tzinfo).year else f" {start.year}"
    end_day = "" if end.date() == start.date() else f"{end:%A} "
    return (
        f"{start:%A} {start.day} {start:%B}{year}",
        f"{start:%H:%M} to {end_day}{end:%H:%M}, {city_name} time",
    )


def build_link_text(content: LinkContent, now: datetime) -> LinkText:
    title, places = content.title, content.places
    place_count = format_count(content.place_count, "place")
    if content.schedule:
        date, hours = format_schedule(content.schedule, city_name=places[0].city_name, now=now)
        notice = CLOSED_MEETUP_NOTICES.get(content.schedule.status)
        summary = notice or f"{date}, {hours} · {places[0].title}"
        prompt = "Find meetups near you" if notice else "Say you’re going and join the chat"
        return LinkText(title, "invited you", summary, prompt, notice)
    match content.target_type:
        case LinkTargetType.PLACE:
            summary = f"{CATEGORY_LABELS[places[0].category]} · {places[0].city_name}"
            return LinkText(title, "shared a place", summary, "Save it to your map")
        case LinkTargetType.LIST:
            prompt = "Join the list to add places and vote"
            return LinkText(title, "invited you", f"Shared list · {place_count}", prompt)
        case LinkTargetType.PLAN:
            title = f"{format_count(places[-1].day_number or 1, 'day')} in {title}"
            summary = f"Plan · {format_count(content.place_count, 'stop')}"
            return LinkText(title, "shared a plan", summary, "See each stop, and save your picks")
        case _ if content.target_id == content.inviter.id:
            summary = f"@{content.inviter.username} · {place_count}"
            return LinkText(title, "invited you", summary, "Become friends and share places")
        case _:
            summary = "Profiles are shown only in the app"
            return LinkText("Someone to follow", "shared a profile", summary, "See their places")
