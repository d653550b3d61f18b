from hereabouts.core.errors import ApiError, RateLimitedError
from hereabouts.core.limits import CHAT_REQUESTS_PER_USER, MAX_UNANSWERED_MESSAGE_COUNT


class ReplyRequiredError(ApiError):
    status = 409
    code = "chat_reply_required"
    title = f"A request holds at most {MAX_UNANSWERED_MESSAGE_COUNT} messages until it is answered."


class FollowedOnlyError(ApiError):
    status = 403
    code = "chat_followed_only"
    title = "The recipient accepts messages only from users whom they follow."


class ChatRequestLimitError(RateLimitedError):
    code = "chat_request_limit_reached"
    title = f"A user starts at most {CHAT_REQUESTS_PER_USER.max_count} requests a day."
