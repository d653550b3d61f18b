"""Creates records through the real services, for the demo seed and end-to-end tests."""

import io
from datetime import datetime
from uuid import UUID, uuid4

from fastapi import UploadFile
from PIL import Image
from sqlalchemy.ext.asyncio import AsyncSession

from dev.jpeg import add_sensor_noise, create_jpeg
from hereabouts.core.schemas import Position
from hereabouts.features.accounts.service import set_onboarding_step, set_username
from hereabouts.features.auth.sessions import get_or_create_user
from hereabouts.features.photos.schemas import PhotoUpload
from hereabouts.features.photos.uploads import create_photo
from hereabouts.gateways.photo_storage import PhotoStorage
from hereabouts.models.photos import PhotoPurpose
from hereabouts.models.users import OnboardingStep, User


async def create_onboarded_user(session: AsyncSession, *, username: str, now: datetime) -> User:
    user = await get_or_create_user(session, email=f"{username}@example.com", now=now)
    await set_username(session, user_id=user.id, username=username)
    await set_onboarding_step(session, user_id=user.id, step=OnboardingStep.DONE)
    return user


async def upload_capture(
    session: AsyncSession,
    *,
    storage: PhotoStorage,
    uploader_id: UUID,
    image: Image.Image,
    position: Position,
    purpose: PhotoPurpose,
    now: datetime,
) -> UUID:
    jpeg = create_jpeg(add_sensor_noise(image), position=position, captured_at=now)
    upload = PhotoUpload(
        id=uuid4(),
        file=UploadFile(io.BytesIO(jpeg)),
        purpose=purpose,
        lat=position.lat,
        lng=position.lng,
        accuracy_m=8,
        captured_at=now,
    )
    return await create_photo(
        session, storage=storage, uploader_id=uploader_id, upload=upload, now=now
    )
