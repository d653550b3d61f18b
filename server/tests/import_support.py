import io
import json
import zipfile
from uuid import uuid4

from hereabouts.features.imports.candidates import read_candidates
from hereabouts.features.imports.parsers.records import SpreadsheetOptions
from tests.support import read_json


def parse_content(content, file_name="places", **options):
    content = content.encode() if isinstance(content, str) else content
    return read_candidates(content, file_name, SpreadsheetOptions(**options))


def parse_place(content, file_name="places", **options):
    (place,) = parse_content(content, file_name, **options).places
    return place


def get_warnings(parsed_file):
    return {warning.code: warning.count for warning in parsed_file.warnings}


def build_zip(members, compression=zipfile.ZIP_DEFLATED):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", compression) as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def build_feature(lng, lat, **properties):
    geometry = {"type": "Point", "coordinates": [lng, lat]}
    return {"type": "Feature", "geometry": geometry, "properties": properties}


def build_geojson(*features, **members):
    return json.dumps({"type": "FeatureCollection", "features": features, **members})


def build_kml(body):
    return f'<kml xmlns="http://www.opengis.net/kml/2.2"><Document>{body}</Document></kml>'


def build_placemark(name, coordinates="11.25,43.77", body=""):
    point = f"<Point><coordinates>{coordinates}</coordinates></Point>"
    return f"<Placemark><name>{name}</name>{point}{body}</Placemark>"


async def post_preview(user, content, file_name="places.csv", **fields):
    return await user.post("/imports/preview", files={"file": (file_name, content)}, data=fields)


async def preview_file(user, content, file_name="places.csv", **fields):
    return read_json(await post_preview(user, content, file_name, **fields))


async def post_places(user, places, import_id=None):
    import_id = import_id or str(uuid4())
    read_json(await user.post("/imports", json={"id": import_id, "fileNames": ["places.csv"]}))
    return await user.post(f"/imports/{import_id}/places", json={"places": places})


async def import_file(user, content, file_name="places.csv"):
    """Returns the import's summary."""
    preview = await preview_file(user, content, file_name)
    return read_json(await post_places(user, preview["places"]))


async def list_private_places(user):
    return read_json(await user.get("/me/map", params={"section": "private"}))["items"]


async def list_unlocated_places(user):
    return read_json(await user.get("/unlocated-places"))["items"]
