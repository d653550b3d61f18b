from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

from hereabouts.core.database import create_alembic_config
from hereabouts.core.revision import list_revisions
from hereabouts.models import load_metadata


def compare_schema(connection):
    migration_context = MigrationContext.configure(
        connection, opts={"compare_server_default": True}
    )
    return compare_metadata(migration_context, load_metadata())


def test_migrations_have_one_head():
    assert len(ScriptDirectory.from_config(create_alembic_config("")).get_heads()) == 1


def test_file_names_give_the_revisions_in_order():
    scripts = ScriptDirectory.from_config(create_alembic_config("")).walk_revisions()

    assert list_revisions() == [script.revision for script in scripts][::-1]


async def test_migrated_schema_matches_the_models(context):
    async with context.engine.connect() as connection:
        differences = await connection.run_sync(compare_schema)

    assert differences == []
