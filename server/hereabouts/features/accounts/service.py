from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import InvalidInputError, UnauthorizedError
from hereabouts.core.events import ResourceType, SessionsRevoked, publish_event
from hereabouts.features.accounts.errors import UsernameTakenError
from hereabouts.features.auth.schemas import Account, Viewer
from hereabouts.models.auth import UserSession
from hereabouts.models.users import OnboardingStep, User
from hereabouts.queries.changes import publish_change, publish_user_changes
from hereabouts.queries.locks import lock_user


async def get_account(session: AsyncSession, *, user_id: UUID) -> Account:
    user = await session.get(User, user_id)
    if user is None:
        raise UnauthorizedError
    return Account.model_validate(user)


async def set_username(session: AsyncSession, *, user_id: UUID, username: str) -> Account:
    user = await lock_user(session, user_id)
    if user.display_name == user.username:
        user.display_name = username
    user.username = username
    if user.onboarding_step == OnboardingStep.USERNAME:
        user.onboarding_step = OnboardingStep.LOCATION
    try:
        await session.flush()
    except IntegrityError as error:
        raise UsernameTakenError from error
    await publish_user_changes(session, user_id)
    return Account.model_validate(user)


async def set_onboarding_step(
    session: AsyncSession, *, user_id: UUID, step: OnboardingStep
) -> Account:
    user = await lock_user(session, user_id)
    if OnboardingStep.USERNAME in (user.onboarding_step, step):
        raise InvalidInputError("Only PUT /me/username completes the `username` step.")
    user.onboarding_step = step
    await publish_change(session, ResourceType.ACCOUNT, user_ids=[user_id])
    return Account.model_validate(user)


async def sign_out(session: AsyncSession, *, viewer: Viewer) -> None:
    user = await lock_user(session, viewer.id)
    user.push_token = None
    await session.execute(delete(UserSession).where(UserSession.id == viewer.session_id))
    await publish_event(session, SessionsRevoked(user_id=viewer.id, session_id=viewer.session_id))
