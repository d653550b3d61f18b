"""Reads the top rows of a ranking and one user's rank in it."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.schemas import ApiModel
from hereabouts.queries.summaries import UserSummary, load_user_summaries


class RankingRow(ApiModel):
    # Null for a viewer who has no score.
    rank: int | None
    # Null for a user whom the viewer may not see.
    user: UserSummary | None
    score: int


@dataclass(frozen=True)
class RankingSource:
    """The rows that match `condition`, by descending `score`, then ascending `tie_breakers`."""

    condition: ColumnElement[bool]
    user_id: SQLColumnExpression[UUID]
    score: SQLColumnExpression[int]
    tie_breakers: Sequence[SQLColumnExpression[Any]]

    def select_columns(self, *columns: SQLColumnExpression[Any]) -> Select[*tuple[Any, ...]]:
        return select(*columns).where(self.condition, self.score > 0)


async def get_rank_and_score(
    session: AsyncSession, source: RankingSource, user_id: UUID
) -> tuple[int | None, int]:
    tie_breakers = (*source.tie_breakers, source.user_id)
    result = await session.execute(
        source.select_columns(source.score, *tie_breakers).where(source.user_id == user_id)
    )
    if (row := result.first()) is None:
        return None, 0
    score, *tie_values = row
    # Each count is one index range; a single count with OR would filter the whole ranking.
    counts = source.select_columns(func.count())
    higher_count = counts.where(source.score > score)
    tied_count = counts.where(source.score == score, tuple_(*tie_breakers) < tuple(tie_values))
    rank = await session.scalar(
        select(higher_count.scalar_subquery() + tied_count.scalar_subquery() + 1)
    )
    return rank, score


async def list_top_scores(
    session: AsyncSession, source: RankingSource, row_count: int
) -> list[tuple[UUID, int]]:
    rows = await session.execute(
        source.select_columns(source.user_id, source.score)
        .order_by(source.score.desc(), *source.tie_breakers, source.user_id)
        .limit(row_count)
    )
    return [(user_id, score) for user_id, score in rows]


async def load_ranking_rows(
    session: AsyncSession, source: RankingSource, *, viewer_id: UUID, row_count: int
) -> dict[UUID, RankingRow]:
    """The first `row_count` rows in order, followed by the viewer's if it is not among them."""
    top_scores = await list_top_scores(session, source, row_count)
    ranks: dict[UUID, tuple[int | None, int]] = {
        user_id: (rank, score) for rank, (user_id, score) in enumerate(top_scores, start=1)
    }
    if viewer_id not in ranks:
        ranks[viewer_id] = await get_rank_and_score(session, source, viewer_id)
    users = await load_user_summaries(session, viewer_id=viewer_id, user_ids=list(ranks))
    return {
        user_id: RankingRow(rank=rank, user=users.get(user_id), score=score)
        for user_id, (rank, score) in ranks.items()
    }
