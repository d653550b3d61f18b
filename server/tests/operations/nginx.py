import ssl
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

from tests.operations.programs import (
    PROCESS_OPTIONS,
    create_program_directory,
    find_program,
    run_daemon,
)
from tests.support import find_free_port
from tests.system.processes import run_command

CONFIG_PATH = Path(__file__).parents[2] / "deploy" / "nginx.conf"
UPSTREAM_LINE = "server 127.0.0.1:8000 max_fails=3 fail_timeout=5s;"


@dataclass
class Nginx:
    port: int
    directory: Path
    ssl_context: ssl.SSLContext

    def build_client_options(self):
        return {
            "base_url": f"https://127.0.0.1:{self.port}",
            "verify": self.ssl_context,
            "timeout": 60,
            "trust_env": False,
        }

    def read_logs(self):
        return "".join(path.read_text() for path in self.directory.glob("*.log"))


def build_config(*, directory, port, upstream_ports):
    """The shipped file, with only its addresses, paths and number of processes replaced."""
    temporary_paths = "".join(
        f"{name}_temp_path {directory};"
        for name in ("client_body", "proxy", "fastcgi", "uwsgi", "scgi")
    )
    replacements = {
        "user www-data;": "daemon off;",
        "worker_processes auto;": "worker_processes 1;",
        "listen 443": f"listen 127.0.0.1:{port}",
        UPSTREAM_LINE: "".join(UPSTREAM_LINE.replace("8000", str(item)) for item in upstream_ports),
        "http {": f"http {{ {temporary_paths}",
    } | dict.fromkeys(("/run/", "/var/log/nginx/", "/etc/ssl/hereabouts/"), f"{directory}/")
    config = CONFIG_PATH.read_text()
    for original, replacement in replacements.items():
        assert original in config
        config = config.replace(original, replacement)
    return config


@asynccontextmanager
async def run_nginx(upstream_ports):
    program, port = find_program("nginx"), find_free_port()
    with create_program_directory() as directory:
        config_path, certificate_path = directory / "nginx.conf", directory / "fullchain.pem"
        config_path.write_text(
            build_config(directory=directory, port=port, upstream_ports=upstream_ports)
        )
        await run_command(
            *(find_program("openssl"), "req", "-x509", "-nodes", "-newkey", "rsa:2048"),
            *("-subj", "/CN=test", "-addext", "subjectAltName=IP:127.0.0.1"),
            *("-keyout", directory / "key.pem", "-out", certificate_path),
            **PROCESS_OPTIONS,
        )
        async with run_daemon(program, "-c", config_path, "-e", "stderr", port=port):
            yield Nginx(port, directory, ssl.create_default_context(cafile=certificate_path))
