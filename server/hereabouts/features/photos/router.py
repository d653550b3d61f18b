from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, Response

from hereabouts.core.errors import IdConflictError, NotFoundError, describe_errors
from hereabouts.core.limits import MAX_PHOTO_BYTES, MULTIPART_OVERHEAD_BYTES
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.auth.upload_route import UploadRoute
from hereabouts.features.dependencies import ContextDep, NowDep, SessionDep
from hereabouts.features.photos import errors
from hereabouts.features.photos.access import list_readable_keys
from hereabouts.features.photos.schemas import (
    JpegSize,
    PhotoUpload,
    Thumbnail,
    ThumbnailSelection,
    UploadedPhoto,
)
from hereabouts.features.photos.store import read_photo_file
from hereabouts.features.photos.thumbnails import read_thumbnails
from hereabouts.features.photos.uploads import create_photo
from hereabouts.gateways.photo_storage import PhotoSize

router = APIRouter(tags=["photos"], route_class=UploadRoute)


@router.post(
    "/photos",
    status_code=201,
    max_body_size=MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
    responses=describe_errors(
        IdConflictError,
        errors.PhotoUnreadableError,
        errors.PhotoTooLargeError,
        errors.PhotoLocationMissingError,
        errors.PhotoDistanceExceededError,
        errors.PhotoCaptureExpiredError,
        errors.LocationInaccurateError,
        errors.DeviceClockInvalidError,
    ),
)
async def upload_photo(
    upload: Annotated[PhotoUpload, Form(media_type="multipart/form-data")],
    viewer: ViewerDep,
    session: SessionDep,
    context: ContextDep,
    now: NowDep,
) -> UploadedPhoto:
    key = await create_photo(
        session,
        storage=context.gateways.photo_storage,
        uploader_id=viewer.id,
        upload=upload,
        now=now,
    )
    return UploadedPhoto(photo_key=key)


@router.get(
    "/photos/{key}", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}}
)
async def get_photo(
    key: UUID, viewer: ViewerDep, context: ContextDep, size: JpegSize = JpegSize.LARGE
) -> Response:
    now = context.gateways.clock.get_time()
    if not await list_readable_keys(context.reader, viewer_id=viewer.id, keys=[key], now=now):
        raise NotFoundError
    content = await read_photo_file(context.gateways.photo_storage, key, PhotoSize(size))
    if content is None:
        raise NotFoundError
    return Response(
        content,
        media_type="image/jpeg",
        headers={"Cache-Control": "private, max-age=2592000, immutable"},
    )


@router.get("/thumbnails")
async def list_thumbnails(
    selection: Annotated[ThumbnailSelection, Query()], viewer: ViewerDep, context: ContextDep
) -> list[Thumbnail]:
    """The small size of those photos that the viewer may see, in no particular order."""
    now = context.gateways.clock.get_time()
    keys = await list_readable_keys(
        context.reader, viewer_id=viewer.id, keys=selection.key, now=now
    )
    return await read_thumbnails(context.gateways.photo_storage, keys)
