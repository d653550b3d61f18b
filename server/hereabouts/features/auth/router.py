from fastapi import APIRouter

from hereabouts.core.errors import InvalidInputError, describe_errors
from hereabouts.features.auth import codes, errors, sessions
from hereabouts.features.auth.dependencies import ClientNetworkDep
from hereabouts.features.auth.schemas import Account, CodeRequest, CodeVerification, SignInResult
from hereabouts.features.dependencies import ContextDep, NowDep, SessionDep
from hereabouts.gateways.mail import EmailUndeliverableError

router = APIRouter(tags=["auth"])


@router.post(
    "/auth/code",
    status_code=204,
    responses=describe_errors(InvalidInputError, EmailUndeliverableError),
)
async def request_code(
    body: CodeRequest,
    client_network: ClientNetworkDep,
    session: SessionDep,
    context: ContextDep,
    now: NowDep,
) -> None:
    await codes.send_code(
        session,
        mail=context.gateways.mail,
        email=body.email,
        client_network=client_network,
        now=now,
    )


@router.post(
    "/auth/verify",
    responses=describe_errors(
        errors.CodeInvalidError, errors.CodeExpiredError, errors.AccountSuspendedError
    ),
)
async def verify_code(
    body: CodeVerification,
    client_network: ClientNetworkDep,
    session: SessionDep,
    context: ContextDep,
    now: NowDep,
) -> SignInResult:
    await codes.consume_code(
        session, email=body.email, code=body.code, client_network=client_network, now=now
    )
    user = await sessions.get_or_create_user(session, email=body.email, now=now)
    token = await sessions.create_session_token(
        session, user=user, jwt_secret=context.settings.jwt_secret, now=now
    )
    return SignInResult(token=token, user=Account.model_validate(user))
