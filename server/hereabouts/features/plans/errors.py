from hereabouts.core.errors import ApiError


class PlaceAlreadyPlannedError(ApiError):
    status = 409
    code = "place_already_planned"
    title = "placeId is already a stop of this plan."


class LastPlanStopError(ApiError):
    status = 409
    code = "last_plan_stop"
    title = "The plan's only stop cannot be removed; delete the plan instead."


class StopOrderConflictError(ApiError):
    status = 409
    code = "stop_order_conflict"
    title = "stopIds must list every stop of one day exactly once."
