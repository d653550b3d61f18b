import pytest
from sqlalchemy import Integer, bindparam, literal, select

SELECT_SUM = select((bindparam("term", type_=Integer) + literal(2)).label("total"))


async def test_statement_gets_its_parameters_and_its_constants(context):
    [record] = await context.reader.fetch_records(SELECT_SUM, {"term": 5})

    assert record["total"] == 7


async def test_missing_parameter_is_not_sent_as_null(context):
    with pytest.raises(KeyError, match="term"):
        await context.reader.fetch_records(SELECT_SUM, {})
