from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.area_grid import AreaCell
from hereabouts.core.pagination import Page, PageRequest
from hereabouts.features.areas.schemas import AreaDetail, AreaRanking, AreaRankingRow
from hereabouts.features.areas.scoring import build_tie_breakers
from hereabouts.features.areas.standings import calculate_required_place_count, get_contest
from hereabouts.features.cities.service import find_city
from hereabouts.features.rankings.ranks import RankingSource, load_ranking_rows
from hereabouts.models.areas import Area, AreaScore
from hereabouts.models.places import Place
from hereabouts.queries.disclosure import disclose_area_time
from hereabouts.queries.summaries import PlaceSummary, fetch_place_page, load_user_summaries
from hereabouts.queries.visibility import is_place_listed_for

RANKING_ROW_COUNT = 50


async def get_area_detail(session: AsyncSession, *, viewer_id: UUID, cell: AreaCell) -> AreaDetail:
    """Returns an empty area, not a 404, for a cell without a row."""
    score = AreaScore.score
    result = await session.execute(
        select(
            Area.owner_id,
            Area.owned_since,
            func.count(),
            func.sum(AreaScore.place_count),
            func.sum(AreaScore.love_count),
            func.max(score),
            func.coalesce(func.max(score).filter(AreaScore.user_id != Area.owner_id), 0),
            func.coalesce(func.max(score).filter(AreaScore.user_id == viewer_id), 0),
        )
        .join(AreaScore, AreaScore.area_id == Area.id)
        .where(Area.id == cell.id)
        .group_by(Area.id)
    )
    owner_id, owned_since, *totals = result.first() or (None, None, 0, 0, 0, 0, 0, 0)
    explorer_count, place_count, love_count, leader_score, runner_up_score, viewer_score = totals
    owners = await load_user_summaries(
        session, viewer_id=viewer_id, user_ids=[owner_id] if owner_id else []
    )
    is_viewer_owner = owner_id == viewer_id
    required_place_count = calculate_required_place_count(
        leader_score=leader_score, challenger_score=viewer_score
    )
    return AreaDetail(
        id=cell.id,
        bounds=cell.bounds,
        owner=next(iter(owners.values()), None),
        owned_since=owned_since
        and disclose_area_time(owned_since, cell.id, is_own=is_viewer_owner),
        contest=get_contest(
            is_viewer_owner=is_viewer_owner,
            viewer_score=viewer_score,
            rival_score=runner_up_score if is_viewer_owner else leader_score,
        ),
        city_name=(await find_city(session, cell.center)).name,
        place_count=place_count,
        love_count=love_count,
        explorer_count=explorer_count,
        leader_score=leader_score,
        viewer_score=viewer_score,
        required_place_count=0 if is_viewer_owner else required_place_count,
        lead_points=leader_score - runner_up_score,
    )


async def get_area_ranking(
    session: AsyncSession, *, viewer_id: UUID, cell: AreaCell
) -> AreaRanking:
    is_in_area = AreaScore.area_id == cell.id
    owner_id = select(Area.owner_id).where(Area.id == cell.id).scalar_subquery()
    source = RankingSource(
        is_in_area, AreaScore.user_id, AreaScore.score, build_tie_breakers(owner_id)
    )
    rows = await load_ranking_rows(
        session, source, viewer_id=viewer_id, row_count=RANKING_ROW_COUNT
    )
    scores = await session.execute(
        select(AreaScore.user_id, AreaScore.place_count, AreaScore.love_count).where(
            is_in_area, AreaScore.user_id.in_(rows)
        )
    )
    counts = {user_id: (place_count, love_count) for user_id, place_count, love_count in scores}
    area_rows = []
    for user_id, row in rows.items():
        place_count, love_count = counts.get(user_id, (0, 0))
        area_rows.append(
            AreaRankingRow(**dict(row), place_count=place_count, love_count=love_count)
        )
    return AreaRanking(rows=area_rows)


async def list_area_places(
    session: AsyncSession, *, viewer_id: UUID, cell: AreaCell, page: PageRequest
) -> Page[PlaceSummary]:
    statement = select(Place.id).where(Place.area_id == cell.id, is_place_listed_for(viewer_id))
    return await fetch_place_page(
        session, statement, viewer_id=viewer_id, sort_keys=[Place.created_at, Place.id], page=page
    )
