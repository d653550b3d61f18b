"""Passes collections as array parameters, since a statement takes at most 32,767 parameters."""

from collections.abc import Collection
from typing import Any

from sqlalchemy import ColumnElement, Select, SelectBase, any_, func, literal, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute


def is_any_of(column: InstrumentedAttribute[Any], values: Collection[Any]) -> ColumnElement[bool]:
    return column == any_(literal(list(values), ARRAY(column.type)))


def is_in_subquery(column: InstrumentedAttribute[Any], values: SelectBase) -> ColumnElement[bool]:
    """Unlike `IN`, evaluates `values` first, and then probes an index on `column` with each."""
    return column == any_(func.array(values.scalar_subquery()))


def select_tuples(
    columns: Collection[InstrumentedAttribute[Any]], tuples: Collection[tuple[Any, ...]]
) -> Select[*tuple[Any, ...]]:
    """Selects `tuples` as rows that have the names and types of `columns`."""
    arrays = [
        literal([values[index] for values in tuples], ARRAY(column.type))
        for index, column in enumerate(columns)
    ]
    table = func.unnest(*arrays).table_valued(*(column.key for column in columns))
    return select(*table.render_derived().c)


def is_any_tuple_of(
    columns: Collection[InstrumentedAttribute[Any]], tuples: Collection[tuple[Any, ...]]
) -> ColumnElement[bool]:
    return tuple_(*columns).in_(select_tuples(columns, tuples))
