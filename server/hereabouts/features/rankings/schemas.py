from hereabouts.core.schemas import ApiModel
from hereabouts.features.rankings.ranks import RankingRow


class Ranking(ApiModel):
    """The top rows in order, followed by the viewer's row if it is not among them."""

    rows: list[RankingRow]


class Badges(ApiModel):
    photo_checkin_count: int
    places_level: int
    # Photo check-ins per level, and how many the next level still needs.
    photos_per_level: int
    required_photo_count: int
    # Also the level of the Areas badge.
    owned_area_count: int
    areas_rank: int | None
