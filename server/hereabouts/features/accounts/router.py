from fastapi import APIRouter

from hereabouts.core.errors import describe_errors
from hereabouts.features.accounts import service
from hereabouts.features.accounts.errors import UsernameTakenError
from hereabouts.features.accounts.schemas import OnboardingUpdate, UsernameUpdate
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.auth.schemas import Account
from hereabouts.features.dependencies import SessionDep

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
