from hereabouts.core.errors import ApiError
from hereabouts.core.limits import MAX_MEETUP_ATTENDEE_COUNT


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
