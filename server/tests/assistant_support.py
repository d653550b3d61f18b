from tests.support import FLORENCE, offset_position, read_json


async def ask_assistant(user, text, position=FLORENCE, **fields):
    body = {"text": text, **position.model_dump(), **fields}
    return read_json(await user.post("/assistant/search", json=body))


async def create_places(user, *categories, position=FLORENCE):
    """One place per category, 200 m apart, titled "Spot A", "Spot B" and so on."""
    return [
        await user.create_place(
            title=f"Spot {chr(ord('A') + index)}",
            category=category,
            position=offset_position(position, north_m=200 * index),
        )
        for index, category in enumerate(categories)
    ]


def list_titles(answer):
    return [place["title"] for place in answer["places"]]


def list_exact_titles(answer):
    return [place["title"] for place in answer["places"] if place["reason"]["isExact"]]


async def create_town(user, *places):
    """Each place is a title, a category and optionally a note. They stand 200 m apart."""
    return [
        await user.create_place(
            **dict(zip(("title", "category", "note"), place, strict=False)),
            position=offset_position(north_m=200 * index),
        )
        for index, place in enumerate(places)
    ]
