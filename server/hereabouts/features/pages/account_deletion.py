"""Deletion without the app. Only someone who has the emailed code learns if an account exists."""

from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from pydantic import ValidationError
from sqlalchemy import select

from hereabouts.core.errors import ApiError, RateLimitedError
from hereabouts.features.accounts.deletion import delete_account
from hereabouts.features.auth import codes
from hereabouts.features.auth.dependencies import ClientNetworkDep
from hereabouts.features.auth.errors import CodeExpiredError, CodeInvalidError
from hereabouts.features.auth.schemas import CodeRequest, CodeVerification
from hereabouts.features.dependencies import ContextDep, NowDep, SessionDep
from hereabouts.features.pages.rendering import READ_METHODS, PageRoute, render_page
from hereabouts.gateways.mail import EmailUndeliverableError
from hereabouts.models.users import User

DELETION_MAIL = codes.CodeMail(
    subject="Your code to delete your Hereabouts account",
    introduction="Your code to delete your Hereabouts account is",
)
INVALID_EMAIL_MESSAGE = "Enter an email address, like name@example.com."
ERROR_MESSAGES: dict[type[Exception], str] = {
    CodeExpiredError: "That code no longer works. Ask for a new one.",
    CodeInvalidError: "That code isn’t right. Check the email and try again.",
    EmailUndeliverableError: "We couldn’t send mail to that address. Check it and try again.",
    RateLimitedError: "Too many tries. Wait a while, then try again.",
}

FormField = Annotated[str, Form()]

router = APIRouter(prefix="/delete-account", route_class=PageRoute)


async def render_step(
    request: Request, step: str, *, email: str = "", message: str | None = None, status: int = 200
) -> Response:
    return await render_page(
        request, "delete_account.html", status=status, step=step, email=email, message=message
    )


async def render_refusal(request: Request, step: str, *, email: str, error: ApiError) -> Response:
    if type(error) not in ERROR_MESSAGES:
        raise error
    # A 401 would need a `WWW-Authenticate` challenge.
    status = 429 if isinstance(error, RateLimitedError) else 422
    message = ERROR_MESSAGES[type(error)]
    return await render_step(request, step, email=email, message=message, status=status)


@router.api_route("", methods=READ_METHODS)
async def get_deletion_page(request: Request) -> Response:
    return await render_step(request, "email")


@router.post("")
async def request_deletion_code(
    request: Request,
    client_network: ClientNetworkDep,
    session: SessionDep,
    context: ContextDep,
    now: NowDep,
    email: FormField = "",
) -> Response:
    try:
        email = CodeRequest(email=email).email
        await codes.send_code(
            session,
            mail=context.gateways.mail,
            email=email,
            client_network=client_network,
            now=now,
            text=DELETION_MAIL,
        )
    except ValidationError:
        return await render_step(
            request, "email", email=email, message=INVALID_EMAIL_MESSAGE, status=422
        )
    except ApiError as error:
        await session.rollback()
        return await render_refusal(request, "email", email=email, error=error)
    return await render_step(request, "code", email=email)


@router.post("/confirmation")
async def confirm_deletion(
    request: Request,
    client_network: ClientNetworkDep,
    session: SessionDep,
    context: ContextDep,
    now: NowDep,
    email: FormField = "",
    code: FormField = "",
) -> Response:
    try:
        form = CodeVerification(email=email, code=code)
        await codes.consume_code(
            session, email=form.email, code=form.code, client_network=client_network, now=now
        )
    except ValidationError:
        message = ERROR_MESSAGES[CodeInvalidError]
        return await render_step(request, "code", email=email, message=message, status=422)
    except ApiError as error:
        await session.rollback()
        step = "email" if isinstance(error, CodeExpiredError) else "code"
        return await render_refusal(request, step, email=email, error=error)
    user = await session.scalar(select(User).where(User.email == form.email))
    if user is None:
        return await render_step(request, "missing", email=form.email)
    # Deletion would end the suspension, and free the address for a new account.
    if user.suspended_at:
        return await render_step(request, "suspended", email=form.email, status=403)
    await delete_account(session, user_id=user.id, secret=context.settings.jwt_secret, now=now)
    return await render_step(request, "done", email=form.email)
