import sys
from datetime import UTC, datetime

import pytest
from prometheus_client.parser import text_string_to_metric_families

from hereabouts.core import metrics
from tests.support import FLORENCE, find_free_port
from tests.system.processes import build_environment, create_client, run_command, run_server


async def read_samples(metrics_client, name, /, **labels):
    families = text_string_to_metric_families((await metrics_client.get("/metrics")).text)
    return [
        sample.value
        for family in families
        for sample in family.samples
        if sample.name == name and labels.items() <= sample.labels.items()
    ]


@pytest.mark.parametrize("worker_count", [1, 2])
async def test_metrics_port_covers_all_workers(
    context, clock, create_user, connect_socket, tmp_path, worker_count
):
    clock.time = datetime.now(UTC)
    alice, port, metrics_port = await create_user("alice"), find_free_port(), find_free_port()
    server = run_server(
        build_environment(context.settings, smtp_port=find_free_port()),
        directory=tmp_path,
        worker_count=worker_count,
        port=port,
        arguments=("--metrics-port", str(metrics_port)),
    )
    route = {"route": "/users/{user_id}", "status": "200"}

    async with (
        server as (_, base_url),
        create_client(base_url) as client,
        create_client(f"http://127.0.0.1:{metrics_port}") as metrics_client,
    ):
        # A new connection each time, so that any worker may answer.
        client.headers.update({**alice.headers, "Connection": "close"})
        for _ in range(20):
            await client.get(f"/users/{alice.id}", params=FLORENCE.model_dump())
        await client.get(f"/unknown/{alice.id}")
        await client.post("/auth/code", json={"email": "ada@example.com"})
        for _ in range(3):
            await (await connect_socket(port)).authenticate(alice)

        assert await read_samples(metrics_client, "hereabouts_requests_total", **route) == [20]
        assert await read_samples(metrics_client, "hereabouts_sockets") == [3]
        assert await read_samples(metrics_client, "hereabouts_mails_total", outcome="failed") == [1]
        assert await read_samples(metrics_client, "hereabouts_pool_wait_seconds_count") > [20]
        [completion_time] = await read_samples(
            metrics_client, "hereabouts_job_completion_timestamp_seconds", name="dispatch_pushes"
        )
        assert completion_time > clock.time.timestamp()
        text = (await metrics_client.get("/metrics")).text
        assert [value for value in (alice.id, "43.7696", "ada@") if value in text] == []
        assert (await client.get("/metrics")).status_code == 404


async def test_sockets_of_a_dead_worker_are_not_counted(tmp_path):
    program = "from hereabouts.core.metrics import SOCKETS; SOCKETS.inc()"
    await run_command(
        sys.executable, "-c", program, env={"PROMETHEUS_MULTIPROC_DIR": str(tmp_path)}
    )

    families = {family.name for family in metrics.WorkerCollector(str(tmp_path)).collect()}

    assert families & {"hereabouts_sockets", "hereabouts_mails"} == {"hereabouts_mails"}
