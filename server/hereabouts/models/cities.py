"""The gazetteer: reference data that `features/cities/loader.py` creates and fills.

It has its own schema and `MetaData`, because no migration, export or deletion concerns it.
"""

from sqlalchemy import Boolean, Column, Double, Index, Integer, MetaData, Table, Text, text

GAZETTEER_SCHEMA = "gazetteer"
# Half the size of a box that contains a city's extent, in degrees. One of latitude exceeds 111 km.
HALF_SIZE_SQL = "point(extent_m / (111000 * cosd(abs(lat) + 1)), extent_m / 111000.0)"
EXTENT_BOX_SQL = f"box(point(lng, lat) - {HALF_SIZE_SQL}, point(lng, lat) + {HALF_SIZE_SQL})"

metadata = MetaData(schema=GAZETTEER_SCHEMA)

cities = Table(
    "cities",
    metadata,
    # A GeoNames id.
    Column("id", Integer, primary_key=True, autoincrement=False),
    Column("name", Text, nullable=False),
    Column("lat", Double, nullable=False),
    Column("lng", Double, nullable=False),
    Column("population", Integer, nullable=False),
    Column("extent_m", Integer, nullable=False),
    Column("time_zone", Text, nullable=False),
    Column("country_code", Text, nullable=False),
    Column("region_code", Text, nullable=False),
    Column("alternate_name_count", Integer, nullable=False),
    Index("ix_cities_extent_box", text(EXTENT_BOX_SQL), postgresql_using="gist"),
)

city_names = Table(
    "city_names",
    metadata,
    # In `normalize_city_name` form. The C collation makes a prefix one range of the index.
    Column("name", Text(collation="C"), nullable=False),
    Column("city_id", Integer, nullable=False),
    Column("is_primary", Boolean, nullable=False),
    # Whether misspellings are corrected to this name.
    Column("is_typo_matched", Boolean, nullable=False),
    # A copy of `cities.population`, so that a short prefix is ranked without a join.
    Column("population", Integer, nullable=False),
    Index("ix_city_names_name", "name"),
)
Index(
    "ix_city_names_typo_matched", city_names.c.name, postgresql_where=city_names.c.is_typo_matched
)

# A row for each completed step of `hereabouts migrate` that depends on the gazetteer.
versions = Table(
    "versions",
    metadata,
    Column("step", Text, primary_key=True),
    Column("version", Text, nullable=False),
)
