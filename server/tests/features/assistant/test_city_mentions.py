"""The expected cities are model-labelled."""

import pytest

from hereabouts.core.schemas import Position
from hereabouts.features.assistant.parser.cities import find_city_mention
from hereabouts.features.assistant.parser.word_sequence import split_word_sequence
from tests.support import FLORENCE

ATLANTA = Position(lat=33.75, lng=-84.39)
BOSTON = Position(lat=42.36, lng=-71.06)
BUENOS_AIRES = Position(lat=-34.6, lng=-58.42)
COLUMBUS = Position(lat=39.96, lng=-83)
DALLAS = Position(lat=32.78, lng=-96.8)
DETROIT = Position(lat=42.33, lng=-83.05)
LISBON = Position(lat=38.71, lng=-9.14)
LONDON = Position(lat=51.51, lng=-0.12)
MADRID = Position(lat=40.42, lng=-3.7)
MONTREAL = Position(lat=45.5, lng=-73.57)
NEW_YORK = Position(lat=40.75, lng=-73.98)
PARIS = Position(lat=48.86, lng=2.35)
SAN_ANTONIO = Position(lat=29.42, lng=-98.49)
TOKYO = Position(lat=35.68, lng=139.76)


@pytest.fixture
def read_city(context):
    async def find_city_label(text, center):
        async with context.session_factory() as session:
            mention = await find_city_mention(session, split_word_sequence(text), center)
        return mention and f"{mention.city.name}, {mention.city.country_code}"

    return find_city_label


@pytest.mark.parametrize(
    ("text", "center", "expected_city"),
    [
        ("2 days in Positano", NEW_YORK, "Positano, IT"),
        ("zermatt hikes", FLORENCE, "Zermatt, CH"),
        ("weekend in Banff", LONDON, "Banff, CA"),
        ("2 days in bled", FLORENCE, "Bled, SI"),
        ("a day in Vernazza", FLORENCE, "Vernazza, IT"),
        ("2 days in Chamonix", FLORENCE, "Chamonix-Mont-Blanc, FR"),
        ("a weekend in Lake Como", FLORENCE, "Como, IT"),
        ("2 days in Oia, Greece", NEW_YORK, "Oía, GR"),
        ("a day in Comfort", SAN_ANTONIO, "Comfort, US"),
    ],
)
async def test_small_town_is_found(read_city, text, center, expected_city):
    assert await read_city(text, center) == expected_city


@pytest.mark.parametrize(
    ("text", "center"),
    [
        ("dinner in Santa Croce", FLORENCE),
        ("dinner in santa croce", FLORENCE),
        ("cafes in Santa Maria Novella", FLORENCE),
        ("lunch in San Lorenzo", FLORENCE),
        ("drinks in Santo Spirito", FLORENCE),
        ("gelato near the Duomo", FLORENCE),
        ("coffee in Soho", NEW_YORK),
        ("dinner in Santa Ana", MADRID),
        ("drinks in Chueca", MADRID),
        ("dinner in La Boca", BUENOS_AIRES),
    ],
)
async def test_local_name_is_not_a_distant_town(read_city, text, center):
    assert await read_city(text, center) is None


@pytest.mark.parametrize(
    "text",
    ["viewpoints in Tuscany", "2 days in Tuscany", "beaches in Florida", "a week in Normandy"],
)
async def test_region_is_not_a_town(read_city, text):
    assert await read_city(text, FLORENCE) is None


@pytest.mark.parametrize(
    "text",
    ["dinner in comfort", "pizza margherita", "carbonara near me", "lunch with victoria", "mocha"],
)
async def test_ordinary_word_is_not_a_town(read_city, text):
    assert await read_city(text, SAN_ANTONIO) is None


@pytest.mark.parametrize(
    ("text", "center", "expected_city"),
    [
        ("pastries in Belém", LISBON, "Belém, PT"),
        ("coffee in Chelsea", NEW_YORK, "Chelsea, US"),
        ("weekend in Ronda", MADRID, "Ronda, ES"),
        ("cafes in Florence", NEW_YORK, "Florence, IT"),
        ("a day in Rye", LONDON, "Rye, GB"),
        ("3 days in Venice", NEW_YORK, "Venice, IT"),
    ],
)
async def test_namesakes_are_weighed_by_distance(read_city, text, center, expected_city):
    assert await read_city(text, center) == expected_city


@pytest.mark.parametrize(("center", "expected_city"), [(TOKYO, "Kyoto, JP"), (FLORENCE, None)])
async def test_spelling_is_corrected_within_the_continent(read_city, center, expected_city):
    assert await read_city("2 days in kyotoo", center) == expected_city


@pytest.mark.parametrize(
    ("text", "center", "expected_city"),
    [
        ("a day in Whitby", LONDON, "Whitby, GB"),
        ("2 days in Newcastle", LONDON, "Newcastle upon Tyne, GB"),
        ("2 days in Cordoba", MADRID, "Córdoba, ES"),
        ("3 days in Amsterdam", NEW_YORK, "Amsterdam, NL"),
    ],
)
async def test_weekend_trip_beats_a_slightly_larger_namesake(
    read_city, text, center, expected_city
):
    assert await read_city(text, center) == expected_city


@pytest.mark.parametrize(
    ("text", "center", "expected_city"),
    [
        ("beaches in Lagos", LISBON, "Lagos, PT"),
        ("a weekend in lagos", LISBON, "Lagos, PT"),
        ("museums in Merida", MADRID, "Mérida, ES"),
        ("cafes in Kingston", MONTREAL, "Kingston, CA"),
    ],
)
async def test_domestic_destination_beats_a_larger_overseas_namesake(
    read_city, text, center, expected_city
):
    assert await read_city(text, center) == expected_city


@pytest.mark.parametrize(
    ("text", "center", "expected_city"),
    [
        ("Paris", DALLAS, "Paris, FR"),
        ("London", NEW_YORK, "London, GB"),
        ("weekend in Rome", ATLANTA, "Rome, IT"),
        ("3 days in Palermo", FLORENCE, "Palermo, IT"),
        ("clubs in Berlin", BOSTON, "Berlin, DE"),
        ("pubs in London", COLUMBUS, "London, GB"),
    ],
)
async def test_famous_city_beats_a_minor_regional_namesake(read_city, text, center, expected_city):
    assert await read_city(text, center) == expected_city


async def test_capital_beats_a_domestic_destination(read_city):
    assert await read_city("3 days in Washington", LONDON) == "Washington, US"


async def test_town_across_a_border_is_no_domestic_destination(read_city):
    assert await read_city("pubs in London", DETROIT) == "London, GB"


async def test_country_overrides_a_domestic_destination(read_city):
    assert await read_city("beaches in Lagos, Nigeria", LISBON) == "Lagos, NG"


@pytest.mark.parametrize(
    ("text", "center", "expected_city"),
    [
        ("Hay-on-Wye", LONDON, "Hay, GB"),
        ("books in hay on wye", FLORENCE, "Hay, GB"),
        ("2 days in Hay-on-Wye", NEW_YORK, "Hay, GB"),
        ("cafes in Bourton-on-the-Water", LONDON, "Bourton on the Water, GB"),
        ("pubs in Henley-upon-Thames", LONDON, "Henley-on-Thames, GB"),
        ("markets in Isle-sur-la-Sorgue", PARIS, "L'Isle-sur-la-Sorgue, FR"),
    ],
)
async def test_compound_name_is_found(read_city, text, center, expected_city):
    assert await read_city(text, center) == expected_city


@pytest.mark.parametrize(
    ("center", "expected_city"), [(MADRID, "Hondarribia, ES"), (NEW_YORK, None)]
)
async def test_alternate_name_of_a_small_town_is_regional(read_city, center, expected_city):
    assert await read_city("2 days in Fuenterrabía", center) == expected_city


@pytest.mark.parametrize("text", ["tacos in la", "tacos in LA Silverlake"])
async def test_initials_name_a_city(read_city, text):
    assert await read_city(text, NEW_YORK) == "Los Angeles, US"


@pytest.mark.parametrize("name", ["San Sebastian", "Donostia"])
async def test_either_part_of_a_bilingual_name_is_found(read_city, name):
    assert await read_city(f"a day in {name}", MADRID) == "Donostia / San Sebastián, ES"
