"""The most frequent reads, which run on asyncpg: a session costs more than their statements."""

from collections.abc import Mapping, Sequence
from contextlib import closing
from dataclasses import dataclass
from functools import cache
from typing import Any

import asyncpg
from sqlalchemy import SelectBase
from sqlalchemy.ext.asyncio import AsyncEngine

from hereabouts.core.database import ENGINE_URL


@dataclass(frozen=True)
class CompiledStatement:
    sql: str
    parameter_names: Sequence[str]
    # The values that the statement holds itself.
    constants: Mapping[str, object]

    def list_arguments(self, parameters: Mapping[str, object]) -> list[object]:
        values = {**self.constants, **parameters}
        return [values[name] for name in self.parameter_names]


@cache
def compile_statement(statement: SelectBase) -> CompiledStatement:
    compiled = statement.compile(dialect=ENGINE_URL.get_dialect()())
    required_names = {name for name, parameter in compiled.binds.items() if parameter.required}
    state = compiled.construct_expanded_state(dict.fromkeys(required_names))
    constants = {name: state.parameters[name] for name in state.parameters.keys() - required_names}
    return CompiledStatement(state.statement, state.positiontup or (), constants)


@dataclass(frozen=True)
class DirectReader:
    engine: AsyncEngine

    async def fetch_records(
        self, statement: SelectBase, parameters: Mapping[str, object]
    ) -> list[asyncpg.Record]:
        """Holds a connection for this one statement, outside any transaction.

        `statement` must be built once, since its SQL is cached by identity. Values are not
        converted by column type: an enum column is read as a string.
        """
        compiled = compile_statement(statement)
        arguments = compiled.list_arguments(parameters)
        with closing(await self.engine.raw_connection()) as pooled_connection:
            connection: Any = pooled_connection.driver_connection
            try:
                records: list[asyncpg.Record] = await connection.fetch(compiled.sql, *arguments)
            except BaseException:
                # The server may be unresponsive. The pool replaces a closed connection.
                connection.terminate()
                raise
        return records
