"""A database and photo directory as version 0.1.0 (commit 637193c, revision 0001) wrote them.

That version's own API produced everything in `release_0001/`, so never edit or regenerate it:
`data.sql` fills every table, `responses.json` is what it answered to each user's GET requests, and
`manifest.json` holds the time, the users' tokens, a pending sign-in code and the records' ids.
"""

import asyncio
import json
from datetime import datetime
from pathlib import Path

import asyncpg
from alembic import command

from dev.database import create_database
from hereabouts.core.database import create_alembic_config

RELEASE_DIRECTORY = Path(__file__).with_name("release_0001")
MANIFEST = json.loads((RELEASE_DIRECTORY / "manifest.json").read_text("utf-8"))
IDS = MANIFEST["ids"]
RELEASE_TIME = datetime.fromisoformat(MANIFEST["time"])
RELEASED_RESPONSES = json.loads((RELEASE_DIRECTORY / "responses.json").read_text("utf-8"))


async def create_released_database(database_url):
    await create_database(database_url, is_recreated=True)
    await asyncio.to_thread(command.upgrade, create_alembic_config(database_url), "0001")
    connection = await asyncpg.connect(database_url)
    try:
        # `extra.sql` adds rows in the same schema, for cases that `data.sql` lacks.
        for path in (RELEASE_DIRECTORY / "data.sql", Path(__file__).with_name("extra.sql")):
            await connection.execute(path.read_text("utf-8"))
    finally:
        await connection.close()


def read_released_photo(name, size):
    key = IDS[name]
    return (RELEASE_DIRECTORY / "photos" / key[:2] / f"{key}-{size}.jpg").read_bytes()
