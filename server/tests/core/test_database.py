import asyncpg


async def test_request_succeeds_after_the_pooled_connections_are_cut(settings, alice):
    connection = await asyncpg.connect(settings.database_url)
    await connection.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND pid <> pg_backend_pid()"
    )
    await connection.close()

    assert (await alice.get("/me")).status_code == 200
