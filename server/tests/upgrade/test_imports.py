from tests.import_support import import_file
from tests.support import read_json


async def test_released_place_is_recognized_by_an_import(alice):
    place = read_json(await alice.get("/me/map", params={"section": "private"}))["items"][0]
    rows = f'"{place["title"]}",{place["lat"]},{place["lng"]}\nNew pin,1,2'

    summary = await import_file(alice, f"name,lat,lng\n{rows}")

    assert (place["privateNote"], summary["placeCount"]) == (None, 1)
    assert (await alice.delete(f"/imports/{summary['id']}")).status_code == 204
