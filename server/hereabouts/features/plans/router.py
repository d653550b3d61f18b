from uuid import UUID

from fastapi import APIRouter

from hereabouts.core.errors import describe_errors
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.dependencies import NowDep, SessionDep
from hereabouts.features.plans import details, errors, service, stops
from hereabouts.features.plans.list_plans import get_or_create_list_plan
from hereabouts.features.plans.schemas import (
    DayStart,
    ListPlanCreation,
    PlanDetail,
    PlanSummary,
    PlanUpdate,
    StopAddition,
    StopOrder,
    StopReplacement,
    StopUpdate,
)
from hereabouts.queries.summaries import PlaceSummary

router = APIRouter(tags=["plans"])

DAY_ERRORS = describe_errors(errors.PlanDayConflictError, errors.PlanDayStopLimitError)


@router.get("/plans")
async def list_plans(page: PageQuery, viewer: ViewerDep, session: SessionDep) -> Page[PlanSummary]:
    """The viewer's plans from `POST /assistant/search` and those of their lists, newest first."""
    return await details.list_plans(session, viewer_id=viewer.id, page=page)


@router.get("/plans/{plan_id}")
async def get_plan(plan_id: UUID, viewer: ViewerDep, session: SessionDep) -> PlanDetail:
    return await details.get_plan(session, viewer_id=viewer.id, plan_id=plan_id)


@router.post("/lists/{list_id}/plan", responses=describe_errors(errors.ListEmptyError))
async def create_list_plan(
    list_id: UUID, body: ListPlanCreation, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> PlanDetail:
    """Plans the most voted places. A list has one plan: if it exists, it is returned unchanged."""
    plan_id = await get_or_create_list_plan(
        session, viewer_id=viewer.id, list_id=list_id, day_count=body.day_count, now=now
    )
    return await details.get_plan(session, viewer_id=viewer.id, plan_id=plan_id)


@router.patch("/plans/{plan_id}")
async def rename_plan(
    plan_id: UUID, body: PlanUpdate, viewer: ViewerDep, session: SessionDep
) -> PlanDetail:
    await service.rename_plan(session, viewer_id=viewer.id, plan_id=plan_id, name=body.name)
    return await details.get_plan(session, viewer_id=viewer.id, plan_id=plan_id)


@router.put("/plans/{plan_id}/day-start", responses=describe_errors(errors.PlanDayConflictError))
async def set_plan_day_start(
    plan_id: UUID, body: DayStart, viewer: ViewerDep, session: SessionDep
) -> PlanDetail:
    await stops.set_day_start(session, viewer_id=viewer.id, plan_id=plan_id, start=body)
    return await details.get_plan(session, viewer_id=viewer.id, plan_id=plan_id)


@router.post("/plans/{plan_id}/stops", responses=DAY_ERRORS)
async def add_plan_stops(
    plan_id: UUID, body: StopAddition, viewer: ViewerDep, session: SessionDep
) -> PlanDetail:
    """Appends the places that the plan lacks to the day. Safe to repeat."""
    await stops.add_stops(session, viewer_id=viewer.id, plan_id=plan_id, addition=body)
    return await details.get_plan(session, viewer_id=viewer.id, plan_id=plan_id)


@router.patch("/plans/{plan_id}/stops/{stop_id}", responses=DAY_ERRORS)
async def update_plan_stop(
    plan_id: UUID, stop_id: UUID, body: StopUpdate, viewer: ViewerDep, session: SessionDep
) -> PlanDetail:
    await stops.update_stop(
        session, viewer_id=viewer.id, plan_id=plan_id, stop_id=stop_id, update=body
    )
    return await details.get_plan(session, viewer_id=viewer.id, plan_id=plan_id)


@router.delete("/plans/{plan_id}", status_code=204)
async def delete_plan(plan_id: UUID, viewer: ViewerDep, session: SessionDep) -> None:
    await service.delete_plan(session, viewer_id=viewer.id, plan_id=plan_id)


@router.put("/plans/{plan_id}/stop-order", responses=describe_errors(errors.StopOrderConflictError))
async def reorder_plan_stops(
    plan_id: UUID, body: StopOrder, viewer: ViewerDep, session: SessionDep
) -> PlanDetail:
    await stops.reorder_stops(session, viewer_id=viewer.id, plan_id=plan_id, stop_ids=body.stop_ids)
    return await details.get_plan(session, viewer_id=viewer.id, plan_id=plan_id)


@router.delete(
    "/plans/{plan_id}/stops/{stop_id}", responses=describe_errors(errors.LastPlanStopError)
)
async def remove_plan_stop(
    plan_id: UUID, stop_id: UUID, viewer: ViewerDep, session: SessionDep
) -> PlanDetail:
    """A day that loses its only stop is removed too."""
    await stops.remove_stop(session, viewer_id=viewer.id, plan_id=plan_id, stop_id=stop_id)
    return await details.get_plan(session, viewer_id=viewer.id, plan_id=plan_id)


@router.put(
    "/plans/{plan_id}/stops/{stop_id}", responses=describe_errors(errors.PlaceAlreadyPlannedError)
)
async def replace_plan_stop(
    plan_id: UUID, stop_id: UUID, body: StopReplacement, viewer: ViewerDep, session: SessionDep
) -> PlanDetail:
    await stops.replace_stop(
        session, viewer_id=viewer.id, plan_id=plan_id, stop_id=stop_id, place_id=body.place_id
    )
    return await details.get_plan(session, viewer_id=viewer.id, plan_id=plan_id)


@router.get("/plans/{plan_id}/stops/{stop_id}/alternatives")
async def list_stop_alternatives(
    plan_id: UUID, stop_id: UUID, viewer: ViewerDep, session: SessionDep
) -> list[PlaceSummary]:
    """Nearby places that the plan lacks, preferring the stop's category."""
    return await stops.list_alternatives(
        session, viewer_id=viewer.id, plan_id=plan_id, stop_id=stop_id
    )
