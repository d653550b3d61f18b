import socket
from uuid import uuid4

import pytest
from pydantic import SecretStr, ValidationError

from hereabouts.core.errors import ServiceUnavailableError
from hereabouts.core.settings import PhotoS3Settings, Settings
from hereabouts.gateways.photo_storage import DiskPhotoStorage, PhotoSize
from hereabouts.gateways.photo_storage_s3 import S3PhotoStorage

FILES = {size: size.encode() * 1000 for size in PhotoSize}
S3_VALUES = {
    "photo_s3_endpoint": "http://127.0.0.1:1",
    "photo_s3_bucket": "photos",
    "photo_s3_access_key_id": "key",
    "photo_s3_secret_access_key": "secret",
}


@pytest.fixture(params=["directory", "s3"])
def storage(request, tmp_path):
    if request.param == "s3":
        return S3PhotoStorage(request.getfixturevalue("s3_settings"))
    return DiskPhotoStorage(tmp_path / "photos")


async def read_sizes(storage, key):
    return {size: (await storage.read_photos([key], size)).get(key) for size in PhotoSize}


async def test_written_photo_is_read_back_in_every_size(storage):
    key = uuid4()

    await storage.write_photo(key, FILES)

    assert await read_sizes(storage, key) == FILES


async def test_unknown_photo_reads_as_none(storage):
    assert await storage.read_photos([uuid4()], PhotoSize.SMALL) == {}


async def test_deletion_removes_one_photo_and_can_be_repeated(storage):
    deleted_key, kept_key = uuid4(), uuid4()
    for key in (deleted_key, kept_key):
        await storage.write_photo(key, FILES)

    for _ in range(2):
        await storage.delete_photo(deleted_key)

    assert await read_sizes(storage, deleted_key) == dict.fromkeys(PhotoSize)
    assert await read_sizes(storage, kept_key) == FILES


async def test_new_store_is_not_initialized(storage):
    assert not await storage.is_initialized()


async def test_store_stays_initialized_after_its_last_photo(storage):
    key = uuid4()
    await storage.initialize()
    await storage.write_photo(key, FILES)

    await storage.delete_photo(key)

    assert await storage.is_initialized()


async def test_new_file_system_is_not_initialized(tmp_path):
    (tmp_path / "lost+found").mkdir()

    assert not await DiskPhotoStorage(tmp_path).is_initialized()


async def test_wrong_s3_key_is_not_a_missing_photo(s3_settings):
    changes = {"photo_s3_secret_access_key": SecretStr("wrong")}
    storage = S3PhotoStorage(s3_settings.model_copy(update=changes))

    with pytest.raises(ServiceUnavailableError):
        await storage.read_photos([uuid4()], PhotoSize.SMALL)


async def test_stopped_s3_server_is_unavailable():
    with socket.socket() as non_listening_socket:
        non_listening_socket.bind(("127.0.0.1", 0))
        endpoint = f"http://127.0.0.1:{non_listening_socket.getsockname()[1]}"
        storage = S3PhotoStorage(PhotoS3Settings(**S3_VALUES | {"photo_s3_endpoint": endpoint}))

        with pytest.raises(ServiceUnavailableError):
            await storage.is_initialized()


@pytest.mark.parametrize(
    "values",
    [
        pytest.param({"photo_directory": None}, id="no store"),
        pytest.param(S3_VALUES, id="two stores"),
        pytest.param({"photo_directory": None, "photo_s3_bucket": "photos"}, id="no key"),
    ],
)
def test_settings_require_one_complete_store(settings, values):
    with pytest.raises(ValidationError, match="PHOTO_S3_BUCKET"):
        Settings(**dict(settings) | values)
