from uuid import UUID

from fastapi import APIRouter

from hereabouts.core.errors import describe_errors
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.dependencies import SessionDep
from hereabouts.features.plans import errors, service, stops
from hereabouts.features.plans.schemas import PlanDetail, PlanSummary, StopOrder, StopReplacement
from hereabouts.queries.summaries import PlaceSummary

router = APIRouter(tags=["plans"])


@router.get("/plans")
async def list_plans(page: PageQuery, viewer: ViewerDep, session: SessionDep) -> Page[PlanSummary]:
    """Newest first. `POST /assistant/search` creates plans."""
    return await service.list_plans(session, viewer_id=viewer.id, page=page)


@router.get("/plans/{plan_id}")
async def get_plan(plan_id: UUID, viewer: ViewerDep, session: SessionDep) -> PlanDetail:
    return await service.get_plan(session, viewer_id=viewer.id, plan_id=plan_id)


@router.delete("/plans/{plan_id}", status_code=204)
async def delete_plan(plan_id: UUID, viewer: ViewerDep, session: SessionDep) -> None:
    await service.delete_plan(session, viewer_id=viewer.id, plan_id=plan_id)


@router.put("/plans/{plan_id}/stop-order", responses=describe_errors(errors.StopOrderConflictError))
async def reorder_plan_stops(
    plan_id: UUID, body: StopOrder, viewer: ViewerDep, session: SessionDep
) -> PlanDetail:
    await stops.reorder_stops(session, viewer_id=viewer.id, plan_id=plan_id, stop_ids=body.stop_ids)
    return await service.get_plan(session, viewer_id=viewer.id, plan_id=plan_id)


@router.delete(
    "/plans/{plan_id}/stops/{stop_id}", responses=describe_errors(errors.LastPlanStopError)
)
async def remove_plan_stop(
    plan_id: UUID, stop_id: UUID, viewer: ViewerDep, session: SessionDep
) -> PlanDetail:
    """A day that loses its only stop is removed too."""
    await stops.remove_stop(session, viewer_id=viewer.id, plan_id=plan_id, stop_id=stop_id)
    return await service.get_plan(session, viewer_id=viewer.id, plan_id=plan_id)


@router.put(
    "/plans/{plan_id}/stops/{stop_id}", responses=describe_errors(errors.PlaceAlreadyPlannedError)
)
async def replace_plan_stop(
    plan_id: UUID, stop_id: UUID, body: StopReplacement, viewer: ViewerDep, session: SessionDep
) -> PlanDetail:
    await stops.replace_stop(
        session, viewer_id=viewer.id, plan_id=plan_id, stop_id=stop_id, place_id=body.place_id
    )
    return await service.get_plan(session, viewer_id=viewer.id, plan_id=plan_id)


@router.get("/plans/{plan_id}/stops/{stop_id}/alternatives")
async def list_stop_alternatives(
    plan_id: UUID, stop_id: UUID, viewer: ViewerDep, session: SessionDep
) -> list[PlaceSummary]:
    """Nearby places that the plan lacks, preferring the stop's category."""
    return await stops.list_alternatives(
        session, viewer_id=viewer.id, plan_id=plan_id, stop_id=stop_id
    )
