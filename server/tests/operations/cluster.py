from contextlib import asynccontextmanager

from tests.operations.programs import PROCESS_OPTIONS, create_program_directory, find_program
from tests.support import find_free_port
from tests.system.processes import run_command


class Cluster:
    """A PostgreSQL cluster with default durability, which a test may stop."""

    def __init__(self, directory):
        self.data_directory = directory / "data"
        self.log_path = directory / "postgresql.log"
        self.port = find_free_port()
        self.database_url = f"postgresql://postgres@127.0.0.1:{self.port}/postgres"
        self.is_running = False

    async def run_program(self, name, *arguments):
        await run_command(
            find_program(name), "--pgdata", self.data_directory, *arguments, **PROCESS_OPTIONS
        )

    async def start(self):
        options = f"-p {self.port} -h 127.0.0.1 -k ''"
        await self.run_program("pg_ctl", "start", "--log", self.log_path, "--options", options)
        self.is_running = True

    async def stop(self, mode):
        await self.run_program("pg_ctl", "stop", "--mode", mode)
        self.is_running = False


@asynccontextmanager
async def run_cluster():
    with create_program_directory() as directory:
        cluster = Cluster(directory)
        options = ("--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale")
        await cluster.run_program("initdb", "--no-sync", *options)
        await cluster.start()
        try:
            yield cluster
        finally:
            if cluster.is_running:
                await cluster.stop("immediate")
