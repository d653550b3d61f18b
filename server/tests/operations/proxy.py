import asyncio
from contextlib import asynccontextmanager, suppress

from sqlalchemy import make_url


class DatabaseProxy:
    """Forwards TCP to the test database, and imitates the network faults of a failover."""

    def __init__(self, database_url):
        self.target = make_url(database_url)
        self.writers = []
        self.silenced_writers = set()
        self.are_writes_reset = False

    def silence_connections(self, *, are_writes_reset):
        """The open connections stay open for the client, but no longer reach the server."""
        self.silenced_writers.update(self.writers)
        self.are_writes_reset = are_writes_reset

    async def copy_stream(self, reader, source, destination):
        with suppress(OSError):
            while data := await reader.read(65_536):
                if source not in self.silenced_writers:
                    destination.write(data)
                elif self.are_writes_reset:
                    break
        source.close()
        destination.close()

    async def forward_connection(self, reader, writer):
        target_address = (self.target.host, self.target.port or 5432)
        target_reader, target_writer = await asyncio.open_connection(*target_address)
        self.writers += [writer, target_writer]
        await asyncio.gather(
            self.copy_stream(reader, writer, target_writer),
            self.copy_stream(target_reader, target_writer, writer),
        )


@asynccontextmanager
async def run_database_proxy(database_url):
    proxy = DatabaseProxy(database_url)
    async with await asyncio.start_server(proxy.forward_connection, "127.0.0.1", 0) as server:
        url = proxy.target.set(host="127.0.0.1", port=server.sockets[0].getsockname()[1])
        proxy.database_url = url.render_as_string(hide_password=False)
        yield proxy
        for writer in proxy.writers:
            writer.close()
