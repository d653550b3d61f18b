"""Regression tests, through HTTP, for faults that were reported for similar apps."""

import io
from uuid import uuid4

import pytest
from PIL import Image
from PIL.ExifTags import GPS, IFD
from PIL.TiffImagePlugin import IFDRational

from dev.jpeg import build_exif
from tests.aggregates import list_ranks
from tests.support import FLORENCE, read_error, read_json


def encode_jpeg(**options):
    file = io.BytesIO()
    Image.new("RGB", (40, 30)).save(file, "JPEG", **options)
    return file.getvalue()


async def test_blank_gps_is_no_location(alice):
    exif = build_exif(position=FLORENCE)
    blank_value = (IFDRational(0, 0),) * 3
    exif[IFD.GPSInfo] |= {GPS.GPSLatitude: blank_value, GPS.GPSLongitude: blank_value}

    response = await alice.post_photo(encode_jpeg(exif=exif))

    assert read_error(response) == (422, "photo_location_missing")


async def test_retry_after_a_lost_response_gives_one_place_and_ten_points(alice):
    body = await alice.build_place_body()
    await alice.post("/places", json=body)

    place = read_json(await alice.post("/places", json=body))

    assert len(read_json(await alice.get(f"/users/{alice.id}/places"))["items"]) == 1
    assert await list_ranks(alice, f"/areas/{place['areaId']}/ranking") == [(1, "alice", 10)]


@pytest.mark.parametrize("size", ["small", "medium", "large"])
async def test_avatar_is_served_without_metadata_or_file_name(alice, bob, size):
    content = encode_jpeg(exif=build_exif(position=FLORENCE), comment="At home")
    form = {"id": str(uuid4()), "purpose": "avatar"}
    files = {"file": ("IMG_20190704_1830.jpg", content)}
    upload = read_json(await alice.post("/photos", data=form, files=files))
    profile = read_json(await alice.patch("/me", json=upload))

    response = await bob.get(f"/photos/{upload['photoKey']}", params={"size": size})

    assert not Image.open(io.BytesIO(response.content)).getexif()
    served_bytes = response.content + f"{response.headers}{profile}".encode()
    assert not any(text in served_bytes for text in (b"At home", b"IMG_2019"))
