"""Routes for the preview's device panel and end-to-end tests. Only the dev entry mounts them."""

from datetime import timedelta

from fastapi import APIRouter, Response

from dev.database import delete_all_rows
from dev.factories import create_onboarded_user
from dev.fakes import FakeMailGateway, OffsetClock
from dev.jpeg import create_jpeg
from hereabouts.core.schemas import ApiModel, Position, Timestamp
from hereabouts.features.auth.schemas import Account, SignInResult
from hereabouts.features.auth.sessions import create_session_token
from hereabouts.features.dependencies import ContextDep, NowDep, SessionDep
from hereabouts.scheduler import run_all_jobs


class TestLogin(ApiModel):
    username: str


class ClockUpdate(ApiModel):
    time: Timestamp


def create_dev_router(*, mail: FakeMailGateway, clock: OffsetClock, can_reset: bool) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/codes")
    async def list_codes() -> dict[str, str]:
        return mail.codes_by_email

    @router.post("/sessions")
    async def create_test_session(
        body: TestLogin, session: SessionDep, context: ContextDep, now: NowDep
    ) -> SignInResult:
        user = await create_onboarded_user(session, username=body.username, now=now)
        token = await create_session_token(
            session, user=user, jwt_secret=context.settings.jwt_secret, now=now
        )
        return SignInResult(token=token, user=Account.model_validate(user))

    @router.get("/jpeg")
    async def get_geotagged_jpeg(lat: float, lng: float, now: NowDep) -> Response:
        jpeg = create_jpeg(position=Position(lat=lat, lng=lng), captured_at=now)
        return Response(jpeg, media_type="image/jpeg", headers={"x-captured-at": now.isoformat()})

    @router.put("/clock", status_code=204)
    async def set_clock(body: ClockUpdate) -> None:
        clock.set_time(body.time)

    @router.post("/jobs", status_code=204)
    async def run_jobs(context: ContextDep) -> None:
        await run_all_jobs(context)

    if can_reset:

        @router.post("/reset", status_code=204)
        async def reset_state(session: SessionDep) -> None:
            clock.offset = timedelta()
            await delete_all_rows(session)

    return router
