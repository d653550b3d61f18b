from hereabouts.core.errors import ApiError
from hereabouts.core.limits import MAX_LIST_MEMBER_COUNT, MAX_LIST_PLACE_COUNT


class ListPlaceLimitError(ApiError):
    status = 409
    code = "list_place_limit_reached"
    title = f"A list holds at most {MAX_LIST_PLACE_COUNT} places."


class ListMemberLimitError(ApiError):
    status = 409
    code = "list_member_limit_reached"
    title = f"A list has at most {MAX_LIST_MEMBER_COUNT} members."


class FriendRequiredError(ApiError):
    code = "friend_required"
    title = "The new member and the list's owner must follow each other."
