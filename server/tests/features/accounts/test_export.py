import asyncio
import io
import json
import struct
import zipfile
import zlib
from uuid import UUID
from xml.etree import ElementTree

import httpx
import pytest
from geojson_pydantic import FeatureCollection
from PIL import Image

from hereabouts.core import serving
from hereabouts.core.schemas import Position
from hereabouts.features.accounts.export import service
from hereabouts.features.accounts.export.archive import StreamingArchive
from hereabouts.gateways.photo_storage import PhotoSize
from tests.aggregates import create_places
from tests.features.photos.support import unmount_photo_directory
from tests.support import FLORENCE, read_error, read_json
from tests.system.scenario import create_plan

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


async def create_list(owner, place, *, member=None):
    shared_list = read_json(await owner.post("/lists", json={"name": "Rome"}))
    assert (await owner.put(f"/lists/{shared_list['id']}/places/{place['id']}")).is_success
    if member:
        await owner.put(f"/users/{member.id}/follow")
        await member.put(f"/users/{owner.id}/follow")
        assert (await owner.put(f"/lists/{shared_list['id']}/members/{member.id}")).is_success


async def test_list_entry_of_another_member_is_named_and_located(alice, bob):
    await create_list(bob, await bob.create_place(title=TITLE), member=alice)

    archive = await download_export(alice)

    [entry] = json.loads(archive.read("records/list-places.json"))
    assert (entry["listName"], entry["title"], entry["isAddedByUser"]) == ("Rome", TITLE, False)
    assert (entry["lat"], entry["lng"]) == (FLORENCE.lat, FLORENCE.lng)
    assert read_gpx_names(archive.read("list-places.gpx")) == [TITLE]


async def test_list_entry_does_not_reveal_a_blocked_users_place(alice, bob):
    await create_list(alice, await bob.create_place())
    assert (await bob.put(f"/users/{alice.id}/block")).is_success

    archive = await download_export(alice)

    [entry] = json.loads(archive.read("records/list-places.json"))
    assert (entry["title"], entry["lat"], entry["lng"]) == (None, None, None)
    assert read_gpx_names(archive.read("list-places.gpx")) == []


async def test_plan_stops_are_named_and_located_in_order(alice, bob):
    await create_places(bob, 3)
    await create_plan(alice)
    [plan] = read_json(await alice.get("/plans"))["items"]
    [day] = read_json(await alice.get(f"/plans/{plan['id']}"))["days"]

    archive = await download_export(alice)

    stops = json.loads(archive.read("records/plan-stops.json"))
    assert [(stop["title"], stop["lat"], stop["lng"]) for stop in stops] == [
        (stop["place"]["title"], stop["place"]["lat"], stop["place"]["lng"])
        for stop in day["stops"]
    ]
    assert read_gpx_names(archive.read("plan-stops.gpx")) == [stop["title"] for stop in stops]


@pytest.mark.parametrize(
    ("lat", "lng", "expected_attributes"),
    [(10, 180, {"lat": "10.0", "lon": "-180.0"}), (1e-5, 20, {"lat": "0.00001", "lon": "20.0"})],
)
async def test_gpx_coordinates_follow_the_schema(alice, lat, lng, expected_attributes):
    await alice.create_place(position=Position(lat=lat, lng=lng), visibility="private")

    [waypoint] = ElementTree.fromstring((await download_export(alice)).read("places.gpx"))

    assert waypoint.attrib == expected_attributes


async def test_rows_of_several_batches_form_one_document(alice, monkeypatch):
    monkeypatch.setattr(service, "ROW_BATCH_SIZE", 2)
    await create_places(alice, 3)

    assert len(json.loads((await download_export(alice)).read("places.geojson"))["features"]) == 3


def read_entries_sequentially(content):
    """Reads without the central directory, as Java's `ZipInputStream` does."""
    entries = {}
    while content.startswith(b"PK\3\4"):
        method, name_length, extra_length = struct.unpack_from("<8xH16xHH", content)
        assert method == zipfile.ZIP_DEFLATED
        name, decompressor = content[30 : 30 + name_length].decode(), zlib.decompressobj(-15)
        entries[name] = decompressor.decompress(content[30 + name_length + extra_length :])
        descriptor, content = decompressor.unused_data[:16], decompressor.unused_data[16:]
        assert descriptor[:8] == b"PK\7\x08" + struct.pack("<I", zlib.crc32(entries[name]))
    return entries


async def test_archive_opens_in_a_streaming_reader(alice):
    await alice.create_place()

    content = (await alice.get("/me/export")).content

    archive = zipfile.ZipFile(io.BytesIO(content))
    expected_entries = {name: archive.read(name) for name in archive.namelist()}
    assert read_entries_sequentially(content) == expected_entries


async def test_missing_photo_is_skipped_and_listed(alice, context):
    lost_key, stored_key = [(await alice.create_place())["photoKey"] for _ in range(2)]
    context.gateways.photo_storage.get_path(UUID(lost_key), PhotoSize.LARGE).unlink()

    archive = await download_export(alice)

    assert json.loads(archive.read("records/missing-photos.json")) == [{"photoKey": lost_key}]
    photo_names = [name for name in archive.namelist() if name.startswith("photos/")]
    assert photo_names == [f"photos/{stored_key}.jpg"]


async def test_unmounted_store_refuses_the_export(alice, context):
    await alice.create_place()

    with unmount_photo_directory(context):
        assert read_error(await alice.get("/me/export")) == (503, "service_unavailable")


async def test_unread_export_holds_no_database_connection_and_is_dropped(
    context, alice, server_port, monkeypatch
):
    monkeypatch.setattr(serving, "SOCKET_WRITE_TIMEOUT_S", 0.1)
    await create_places(alice, 2)
    connection_counts, is_closed = [], asyncio.Event()
    close_archive = StreamingArchive.close

    async def read_large_photo(keys, _):
        connection_counts.append(context.engine.pool.checkedout())
        # More than the kernel's buffers hold.
        return dict.fromkeys(keys, bytes(32 * 1024**2))

    def close_and_notify(archive):
        close_archive(archive)
        is_closed.set()

    monkeypatch.setattr(context.gateways.photo_storage, "read_photos", read_large_photo)
    monkeypatch.setattr(StreamingArchive, "close", close_and_notify)

    async with (
        httpx.AsyncClient(headers=alice.headers, timeout=60, trust_env=False) as client,
        client.stream("GET", f"http://127.0.0.1:{server_port}/me/export") as response,
    ):
        await asyncio.wait_for(is_closed.wait(), 60)
        with pytest.raises(httpx.TransportError):
            await response.aread()

    assert connection_counts == [0]
