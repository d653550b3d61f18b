import io
import json
import zipfile
from xml.etree import ElementTree

import pytest
from geojson_pydantic import FeatureCollection
from PIL import Image

from tests.support import FLORENCE, read_error

TITLE = 'Ben’s "<b>&</b>" 🌅'
GPX_NAMESPACES = {"": "http://www.topografix.com/GPX/1/1"}


async def download_export(user):
    response = await user.get("/me/export")
    assert response.headers["content-type"] == "application/zip"
    return zipfile.ZipFile(io.BytesIO(response.content))


def read_gpx_names(content):
    waypoints = ElementTree.fromstring(content).findall("wpt", GPX_NAMESPACES)
    return [waypoint.findtext("name", namespaces=GPX_NAMESPACES) for waypoint in waypoints]


@pytest.fixture
async def archive(alice):
    place = await alice.create_place(title=TITLE, note="Bring a jacket")
    checkin = {"source": "live", "accuracyM": 8, **FLORENCE.model_dump()}
    await alice.post(f"/places/{place['id']}/checkins", json=checkin)
    return await download_export(alice)


@pytest.mark.parametrize("name", ["places", "saves", "checkins"])
def test_geojson_keeps_the_title_and_position(archive, name):
    [feature] = FeatureCollection.model_validate_json(archive.read(f"{name}.geojson")).features

    assert feature.properties["title"] == TITLE
    assert tuple(feature.geometry.coordinates) == (FLORENCE.lng, FLORENCE.lat)


@pytest.mark.parametrize("name", ["places", "saves", "checkins"])
def test_gpx_keeps_the_title(archive, name):
    assert read_gpx_names(archive.read(f"{name}.gpx")) == [TITLE]


def test_other_records_are_json(archive):
    assert json.loads(archive.read("records/notes.json"))[0]["text"] == "Bring a jacket"


def test_photo_is_named_by_its_key(archive):
    key = json.loads(archive.read("places.geojson"))["features"][0]["properties"]["photoKey"]

    assert Image.open(archive.open(f"photos/{key}.jpg")).format == "JPEG"


async def test_control_character_does_not_break_the_gpx(alice):
    await alice.create_place(title="Bell\x07tower", visibility="private")

    assert read_gpx_names((await download_export(alice)).read("places.gpx")) == ["Bell\ufffdtower"]


async def test_export_does_not_name_who_viewed_the_profile(alice, bob):
    await bob.post(f"/users/{alice.id}/views")

    archive = await download_export(alice)

    content = b"".join(archive.read(name) for name in archive.namelist()).decode()
    assert "bob" not in content
    assert bob.id not in content


async def test_sixth_export_in_an_hour_is_refused(alice):
    for _ in range(5):
        await download_export(alice)

    assert read_error(await alice.get("/me/export")) == (429, "rate_limited")
