"""Splits a job's work into transactions, so that one failure or backlog blocks nothing else."""

from collections.abc import Awaitable, Callable, Iterable
from typing import TypeVar

from sqlalchemy import ColumnElement, any_, delete, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.error_handlers import is_connection_failure, log_exception
from hereabouts.models.base import Base

DELETION_BATCH_SIZE = 5_000

ItemT = TypeVar("ItemT")


async def delete_batch(
    session: AsyncSession, model: type[Base], *conditions: ColumnElement[bool]
) -> bool:
    """Skips locked rows, so it waits for no request or worker. Returns whether more may remain."""
    row_id: ColumnElement[object] = literal_column("ctid")
    row_ids = (
        select(row_id)
        .select_from(model)
        .where(*conditions)
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
        .correlate(None)
    )
    connection = await session.connection()
    result = await connection.execute(
        delete(model).where(row_id == any_(func.array(row_ids.scalar_subquery())))
    )
    return result.rowcount == DELETION_BATCH_SIZE


async def commit_each_item(
    session: AsyncSession,
    items: Iterable[ItemT],
    process_item: Callable[[ItemT], Awaitable[object]],
) -> None:
    """Logs and skips an item that fails. Its rollback expires ORM instances, so pass keys."""
    for item in items:
        try:
            await process_item(item)
            await session.commit()
        except Exception as exception:
            if is_connection_failure(exception):
                raise
            log_exception(exception)
            await session.rollback()
