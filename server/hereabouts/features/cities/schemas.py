from hereabouts.core.schemas import ApiModel


class City(ApiModel):
    id: int
    name: str
    region_name: str | None
    country_name: str
    lat: float
    lng: float
    time_zone: str
