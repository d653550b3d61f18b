from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPBearer

from hereabouts.core.errors import UnauthorizedError
from hereabouts.core.limits import WRITES_PER_USER
from hereabouts.features.auth.schemas import Viewer
from hereabouts.features.auth.sessions import authenticate_token
from hereabouts.features.dependencies import get_context
from hereabouts.queries.rate_limits import consume_rate_limit


class ViewerBearer(HTTPBearer):
    """One dependency instead of a scheme and its consumer, since every request solves it twice."""

    async def authenticate_request(self, request: HTTPConnection) -> Viewer:
        credentials = await super().__call__(request)
        if credentials is None:
            raise UnauthorizedError
        return await authenticate_token(await get_context(request), credentials.credentials)

    async def __call__(self, request: HTTPConnection) -> Viewer:  # type: ignore[override]
        viewer = await self.authenticate_request(request)
        if request.scope["method"] != "GET":
            context = await get_context(request)
            now = context.gateways.clock.get_time()
            async with context.generic_plan_session_factory.begin() as session:
                await consume_rate_limit(session, WRITES_PER_USER, subject=viewer.id, now=now)
        return viewer


viewer_bearer = ViewerBearer(scheme_name="HTTPBearer", auto_error=False)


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


ViewerDep = Annotated[Viewer, Depends(viewer_bearer)]
ClientNetworkDep = Annotated[str, Depends(get_client_network)]
