from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from hereabouts.core.errors import describe_errors
from hereabouts.features.accounts import deletion, service
from hereabouts.features.accounts.errors import UsernameTakenError
from hereabouts.features.accounts.export.response import ExportResponse
from hereabouts.features.accounts.export.service import create_export
from hereabouts.features.accounts.schemas import OnboardingUpdate, UsernameUpdate
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.auth.schemas import Account
from hereabouts.features.dependencies import ContextDep, NowDep, SessionDep

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_account(viewer: ViewerDep, session: SessionDep) -> Account:
    return await service.get_account(session, user_id=viewer.id)


@router.put("/me/username", responses=describe_errors(UsernameTakenError))
async def set_username(body: UsernameUpdate, viewer: ViewerDep, session: SessionDep) -> Account:
    return await service.set_username(session, user_id=viewer.id, username=body.username)


@router.put("/me/onboarding")
async def set_onboarding_step(
    body: OnboardingUpdate, viewer: ViewerDep, session: SessionDep
) -> Account:
    return await service.set_onboarding_step(session, user_id=viewer.id, step=body.step)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(viewer: ViewerDep, session: SessionDep) -> None:
    await service.sign_out(session, viewer=viewer)


@router.delete("/me", status_code=204)
async def delete_account(
    viewer: ViewerDep, session: SessionDep, context: ContextDep, now: NowDep
) -> None:
    await deletion.delete_account(
        session, user_id=viewer.id, secret=context.settings.jwt_secret, now=now
    )


@router.get(
    "/me/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/zip": {}}}},
)
async def export_account(
    viewer: ViewerDep, session: SessionDep, context: ContextDep, now: NowDep
) -> StreamingResponse:
    chunks = await create_export(
        session, storage=context.gateways.photo_storage, user_id=viewer.id, now=now
    )
    return ExportResponse(chunks)
