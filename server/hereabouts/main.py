import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from hereabouts.core import errors
from hereabouts.core.error_handlers import add_error_handlers
from hereabouts.core.limits import MAX_JSON_BODY_BYTES
from hereabouts.core.middleware import (
    CacheControlMiddleware,
    ProblemResponseMiddleware,
    RequestLogMiddleware,
)
from hereabouts.core.settings import Settings
from hereabouts.features.accounts.router import router as accounts_router
from hereabouts.features.areas.router import router as areas_router
from hereabouts.features.assistant.router import router as assistant_router
from hereabouts.features.auth.dependencies import viewer_bearer
from hereabouts.features.auth.router import router as auth_router
from hereabouts.features.chats.router import router as chats_router
from hereabouts.features.checkins.router import router as checkins_router
from hereabouts.features.cities.router import router as cities_router
from hereabouts.features.dependencies import AppContext, create_context
from hereabouts.features.discover.router import router as discover_router
from hereabouts.features.health.router import router as health_router
from hereabouts.features.imports.router import router as imports_router
from hereabouts.features.links.router import router as links_router
from hereabouts.features.lists.router import router as lists_router
from hereabouts.features.map.router import router as map_router
from hereabouts.features.meetups.router import router as meetups_router
from hereabouts.features.moderation.router import router as moderation_router
from hereabouts.features.notes.router import router as notes_router
from hereabouts.features.notifications.router import router as notifications_router
from hereabouts.features.offline.router import router as offline_router
from hereabouts.features.pages.router import router as pages_router
from hereabouts.features.photos.router import router as photos_router
from hereabouts.features.places.router import router as places_router
from hereabouts.features.plans.router import router as plans_router
from hereabouts.features.profiles.router import router as profiles_router
from hereabouts.features.purchases.router import router as purchases_router
from hereabouts.features.rankings.router import router as rankings_router
from hereabouts.features.realtime.router import router as realtime_router
from hereabouts.features.saves.router import router as saves_router
from hereabouts.features.social.router import router as social_router
from hereabouts.features.songs.router import router as songs_router
from hereabouts.gateways.registry import Gateways, create_gateways
from hereabouts.scheduler import create_scheduler

# At the default of 700 new objects, a large response is scanned many times while it is built.
GC_THRESHOLD = 20_000

AUTHENTICATED_ROUTERS = (
    map_router,
    photos_router,
    places_router,
    accounts_router,
    areas_router,
    assistant_router,
    chats_router,
    checkins_router,
    cities_router,
    discover_router,
    imports_router,
    links_router,
    lists_router,
    meetups_router,
    moderation_router,
    notes_router,
    notifications_router,
    offline_router,
    plans_router,
    profiles_router,
    purchases_router,
    rankings_router,
    saves_router,
    social_router,
    songs_router,
)


def create_routed_app() -> FastAPI:
    """The routes and middleware alone, which is all that the OpenAPI document needs."""
    app = FastAPI(
        title="Hereabouts API",
        version=version("hereabouts"),
        openapi_url=None,
        lifespan=run_worker,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses=errors.describe_errors(
            errors.BodyTooLargeError,
            errors.InvalidInputError,
            errors.RateLimitedError,
            errors.ServiceUnavailableError,
        ),
    )
    app.add_middleware(ProblemResponseMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(CacheControlMiddleware)
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    # The body limit is set per router: the app-level one answers outside the middleware, as text.
    # The socket authenticates with its first event.
    for router in (health_router, auth_router, realtime_router, pages_router):
        app.include_router(router, max_body_size=MAX_JSON_BODY_BYTES)
    for router in AUTHENTICATED_ROUTERS:
        app.include_router(
            router,
            max_body_size=MAX_JSON_BODY_BYTES,
            dependencies=[Depends(viewer_bearer)],
            responses=errors.describe_errors(errors.UnauthorizedError, errors.NotFoundError),
        )
    return app


@asynccontextmanager
async def run_worker(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    # A full collection would otherwise scan every module, pausing requests for 100 ms.
    gc.freeze()
    gc.set_threshold(GC_THRESHOLD)
    scheduler = create_scheduler(context)
    scheduler.start(paused=not app.state.is_scheduler_enabled)
    yield
    scheduler.shutdown()
    await context.close_connections()


def create_app(
    settings: Settings, gateways: Gateways, *, is_scheduler_enabled: bool = True
) -> FastAPI:
    app = create_routed_app()
    app.state.context = create_context(settings, gateways)
    app.state.is_scheduler_enabled = is_scheduler_enabled
    return app


def create_production_app() -> FastAPI:
    settings = Settings()
    return create_app(settings, create_gateways(settings))
