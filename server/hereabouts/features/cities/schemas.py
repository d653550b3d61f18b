from hereabouts.core.schemas import ApiModel


class City(ApiModel):
    id: int
    name: str
    region_name: str | None
    country_code: str
    country_name: str
    lat: float
    lng: float
    time_zone: str
    # A larger city nearby, where search results would otherwise look the same.
    nearby_city_name: str | None = None
