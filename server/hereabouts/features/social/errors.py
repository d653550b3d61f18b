from hereabouts.core.errors import ApiError


class SelfTargetError(ApiError):
    code = "self_target"
    title = "A user cannot follow, block or report themselves or their own content."
