from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from hereabouts.core.errors import UnauthorizedError
from hereabouts.core.limits import WRITES_PER_USER
from hereabouts.features.auth.schemas import Viewer
from hereabouts.features.auth.sessions import authenticate_token
from hereabouts.features.dependencies import SessionDep, get_context
from hereabouts.queries.rate_limits import consume_rate_limit

bearer_scheme = HTTPBearer(auto_error=False)


async def get_viewer(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    session: SessionDep,
) -> Viewer:
    if credentials is None:
        raise UnauthorizedError
    context = await get_context(request)
    now = context.gateways.clock.get_time()
    viewer = await authenticate_token(
        session, token=credentials.credentials, jwt_secret=context.settings.jwt_secret, now=now
    )
    if request.method != "GET":
        await consume_rate_limit(session, WRITES_PER_USER, subject=viewer.id, now=now)
        await session.commit()
    return viewer


async def get_client_network(request: Request) -> str:
    """The client's IPv4 address, or its IPv6 /64, which one subscriber holds whole."""
    if request.client is None:
        return "local"
    try:
        address = ip_address(request.client.host)
    except ValueError:
        # A proxy may report a name, such as "unknown".
        return request.client.host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, 64), strict=False))
    return str(address)


ViewerDep = Annotated[Viewer, Depends(get_viewer)]
ClientNetworkDep = Annotated[str, Depends(get_client_network)]
