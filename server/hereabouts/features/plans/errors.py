from hereabouts.core.errors import ApiError
from hereabouts.core.limits import MAX_PLAN_DAY_COUNT, MAX_PLAN_DAY_STOP_COUNT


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


class PlanDayConflictError(ApiError):
    status = 409
    code = "plan_day_conflict"
    title = f"dayIndex must name a day of the plan, or the next one up to {MAX_PLAN_DAY_COUNT}."


class PlanDayStopLimitError(ApiError):
    status = 409
    code = "plan_day_stop_limit_reached"
    title = f"A day holds at most {MAX_PLAN_DAY_STOP_COUNT} stops."


class ListEmptyError(ApiError):
    status = 409
    code = "list_empty"
    title = "The list has no place to plan."
