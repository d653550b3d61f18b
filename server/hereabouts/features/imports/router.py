from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form

from hereabouts.core.errors import IdConflictError, describe_errors
from hereabouts.core.limits import MAX_IMPORT_FILE_BYTES, MULTIPART_OVERHEAD_BYTES
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.auth.upload_route import UploadRoute
from hereabouts.features.dependencies import NowDep, SessionDep
from hereabouts.features.imports import schemas, service, unlocated_places
from hereabouts.features.imports.errors import FILE_ERRORS
from hereabouts.features.imports.preview import create_preview
from hereabouts.features.places.detail import get_place_detail
from hereabouts.features.places.errors import PrivatePlaceLimitReachedError
from hereabouts.features.places.schemas import PlaceDetail

router = APIRouter(tags=["imports"], route_class=UploadRoute)


@router.post(
    "/imports/preview",
    max_body_size=MAX_IMPORT_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
    responses=describe_errors(*FILE_ERRORS),
)
async def preview_import(
    upload: Annotated[schemas.ImportUpload, Form(media_type="multipart/form-data")],
    viewer: ViewerDep,
    session: SessionDep,
    now: NowDep,
) -> schemas.ImportPreview:
    """Reads a file's places. Nothing is stored."""
    return await create_preview(session, viewer_id=viewer.id, upload=upload, now=now)


@router.post("/imports", status_code=201, responses=describe_errors(IdConflictError))
async def create_import(
    body: schemas.ImportCreation, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> schemas.ImportSummary:
    await service.create_import(
        session, viewer_id=viewer.id, import_id=body.id, file_names=body.file_names, now=now
    )
    return await service.get_import(session, viewer_id=viewer.id, import_id=body.id)


@router.get("/imports")
async def list_imports(
    page: PageQuery, viewer: ViewerDep, session: SessionDep
) -> Page[schemas.ImportSummary]:
    """The imports that still hold a place, newest first."""
    return await service.list_imports(session, viewer_id=viewer.id, page=page)


@router.post(
    "/imports/{import_id}/places", responses=describe_errors(PrivatePlaceLimitReachedError)
)
async def add_import_places(
    import_id: UUID, body: schemas.ImportBatch, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> schemas.ImportSummary:
    """Stores a preview's places and skips duplicates. Equal fingerprints in a batch are merged."""
    await service.add_import_places(
        session, viewer_id=viewer.id, import_id=import_id, candidates=body.places, now=now
    )
    return await service.get_import(session, viewer_id=viewer.id, import_id=import_id)


@router.delete("/imports/{import_id}", status_code=204)
async def undo_import(import_id: UUID, viewer: ViewerDep, session: SessionDep) -> None:
    """Deletes the import's places, except those with a check-in."""
    await service.undo_import(session, viewer_id=viewer.id, import_id=import_id)


@router.get("/unlocated-places")
async def list_unlocated_places(
    page: PageQuery, viewer: ViewerDep, session: SessionDep
) -> schemas.UnlocatedPlacePage:
    """The imported places that need a position, by title."""
    return await unlocated_places.list_unlocated_places(session, viewer_id=viewer.id, page=page)


@router.put(
    "/unlocated-places/{unlocated_id}/location",
    responses=describe_errors(IdConflictError, PrivatePlaceLimitReachedError),
)
async def locate_place(
    unlocated_id: UUID,
    body: schemas.PlaceLocation,
    viewer: ViewerDep,
    session: SessionDep,
    now: NowDep,
) -> PlaceDetail:
    """Turns it into a private place with the same id."""
    await unlocated_places.locate_place(
        session, viewer_id=viewer.id, place_id=unlocated_id, location=body, now=now
    )
    return await get_place_detail(session, viewer_id=viewer.id, place_id=unlocated_id, now=now)


@router.delete("/unlocated-places/{unlocated_id}", status_code=204)
async def delete_unlocated_place(
    unlocated_id: UUID, viewer: ViewerDep, session: SessionDep
) -> None:
    await unlocated_places.remove_unlocated_place(
        session, viewer_id=viewer.id, place_id=unlocated_id
    )
