from hereabouts.core.errors import ApiError
from hereabouts.core.limits import (
    MAX_ACTIVE_MEETUPS_PER_HOST,
    MAX_MEETUP_ATTENDEE_COUNT,
    MAX_MEETUP_INVITEE_COUNT,
)


class MeetupStartPastError(ApiError):
    code = "meetup_start_past"
    title = "The meetup's start is earlier than the current time."


class MeetupStartTooFarError(ApiError):
    code = "meetup_start_too_far"
    title = "The meetup's start is more than 365 days after the current time."


class MeetupClosedError(ApiError):
    status = 409
    code = "meetup_closed"
    title = "The meetup has ended or was cancelled."


class MeetupFullError(ApiError):
    status = 409
    code = "meetup_full"
    title = f"A meetup has at most {MAX_MEETUP_ATTENDEE_COUNT} attendees."


class MeetupHostLeaveError(ApiError):
    status = 409
    code = "meetup_host_leave"
    title = "The host cannot leave a meetup before it ends or is cancelled."


class MeetupEndPastError(ApiError):
    code = "meetup_end_past"
    title = "The edit ends the meetup at or before the current time, and isEndConfirmed is false."


class MeetupLimitError(ApiError):
    status = 409
    code = "meetup_limit_reached"
    title = f"A user hosts at most {MAX_ACTIVE_MEETUPS_PER_HOST} meetups that have not ended."


class InviteeLimitError(ApiError):
    status = 409
    code = "meetup_invitee_limit_reached"
    title = f"A meetup has at most {MAX_MEETUP_INVITEE_COUNT} invitees."


class InviteeUnavailableError(ApiError):
    status = 409
    code = "meetup_invitee_unavailable"
    title = "An invitee is neither a friend of the host nor a member of the meetup's list."
