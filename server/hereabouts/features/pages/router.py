"""Everything that a browser or an operating system requests. None of it is in the API document."""

import json
from importlib.resources import files
from urllib.parse import urlsplit

from fastapi import APIRouter, Request, Response
from fastapi.responses import JSONResponse

from hereabouts.core.errors import NotFoundError
from hereabouts.features.dependencies import ContextDep
from hereabouts.features.links.urls import PublicUrlDep, build_link_url
from hereabouts.features.pages import account_deletion, link_pages
from hereabouts.features.pages.rendering import READ_METHODS, PageRoute, render_page

# The app imports the same file.
LEGAL_DOCUMENTS = json.loads(files("hereabouts").joinpath("legal.json").read_bytes())
STATIC_DIRECTORY = files("hereabouts.features.pages") / "static"
STATIC_MEDIA_TYPES = {
    "bold.woff2": "font/woff2",
    "icon.png": "image/png",
    "medium.woff2": "font/woff2",
    "page.css": "text/css",
}

router = APIRouter(route_class=PageRoute, include_in_schema=False)
router.include_router(account_deletion.router)
router.include_router(link_pages.router)


@router.api_route("/terms", methods=READ_METHODS)
async def get_terms_page(request: Request) -> Response:
    return await render_page(request, "legal.html", document=LEGAL_DOCUMENTS["terms"])


@router.api_route("/privacy", methods=READ_METHODS)
async def get_privacy_page(request: Request) -> Response:
    return await render_page(request, "legal.html", document=LEGAL_DOCUMENTS["privacy"])


@router.api_route("/static/{name}", methods=READ_METHODS)
def get_static_file(name: str) -> Response:
    if name not in STATIC_MEDIA_TYPES:
        raise NotFoundError
    return Response(
        (STATIC_DIRECTORY / name).read_bytes(),
        media_type=STATIC_MEDIA_TYPES[name],
        headers={"Cache-Control": "public, max-age=3600"},
    )


@router.api_route("/.well-known/apple-app-site-association", methods=READ_METHODS)
async def get_apple_association(context: ContextDep, public_url: PublicUrlDep) -> Response:
    link_pattern = urlsplit(build_link_url(public_url, "*")).path
    # The calendar file and the photos open in the browser.
    components = [{"/": f"{link_pattern}/?*", "exclude": True}, {"/": link_pattern}]
    app_id = context.settings.apple_app_id
    details = [{"appIDs": [app_id], "components": components}] if app_id else []
    return JSONResponse({"applinks": {"details": details}})


@router.api_route("/.well-known/assetlinks.json", methods=READ_METHODS)
async def get_android_association(context: ContextDep) -> Response:
    fingerprints = context.settings.android_certificate_fingerprints
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": context.settings.android_package_name,
            "sha256_cert_fingerprints": fingerprints,
        },
    }
    return JSONResponse([statement] if fingerprints else [])
