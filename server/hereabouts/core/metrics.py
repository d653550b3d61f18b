"""Prometheus metrics. A label holds a name from the code, never an id, address or position."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from prometheus_client import CollectorRegistry, Counter, Gauge, Histogram, start_http_server
from prometheus_client.core import Metric
from prometheus_client.multiprocess import MultiProcessCollector, mark_process_dead

REGISTRY = CollectorRegistry()
DURATION_BUCKETS_S = (0.001, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10)

REQUESTS = Counter(
    "hereabouts_requests", "HTTP responses.", ["method", "route", "status"], registry=REGISTRY
)
REQUEST_DURATION = Histogram(
    "hereabouts_request_duration_seconds",
    "Time until the response's headers.",
    ["method", "route"],
    buckets=DURATION_BUCKETS_S,
    registry=REGISTRY,
)
POOL_WAIT = Histogram(
    "hereabouts_pool_wait_seconds",
    "Time to get a database connection, failed attempts included.",
    buckets=DURATION_BUCKETS_S,
    registry=REGISTRY,
)
JOB_COMPLETION_TIME = Gauge(
    "hereabouts_job_completion_timestamp_seconds",
    "When any worker last finished all of the job's due work. Its age is the job's lag.",
    ["name"],
    multiprocess_mode="max",
    registry=REGISTRY,
)
JOB_FAILURES = Counter(
    "hereabouts_job_failures", "Job runs that raised an exception.", ["name"], registry=REGISTRY
)
EXCEPTIONS = Counter(
    "hereabouts_exceptions",
    "Logged exceptions of requests, jobs, their items and sockets.",
    ["type"],
    registry=REGISTRY,
)
PUSHES = Counter(
    "hereabouts_pushes",
    "Pushes that were sent to the gateway, failed there, or were confirmed as delivered.",
    ["type", "outcome"],
    registry=REGISTRY,
)
SOCKETS = Gauge(
    "hereabouts_sockets", "Open WebSockets.", multiprocess_mode="livesum", registry=REGISTRY
)
MAILS = Counter(
    "hereabouts_mails",
    "Mails that were sent, were undeliverable to the mailbox, or failed at the SMTP server.",
    ["outcome"],
    registry=REGISTRY,
)
# An alert on a counter's increase misses the first failure unless the series starts at 0.
for outcome in ("sent", "undeliverable", "failed"):
    MAILS.labels(outcome)


def is_process_alive(process_id: int) -> bool:
    try:
        os.kill(process_id, 0)
    except ProcessLookupError:
        return False
    return True


class WorkerCollector:
    """Sums the files that the workers write. uvicorn has no hook for a worker's exit."""

    def __init__(self, directory: str) -> None:
        self.directory = directory

    def collect(self) -> Iterator[Metric]:
        for path in Path(self.directory).glob("gauge_live*.db"):
            process_id = int(path.stem.rpartition("_")[2])
            if not is_process_alive(process_id):
                mark_process_dead(process_id, self.directory)  # type: ignore[no-untyped-call]
        yield from MultiProcessCollector(None, self.directory).collect()  # type: ignore[no-untyped-call]


@contextmanager
def serve_metrics(*, host: str, port: int, worker_count: int) -> Iterator[None]:
    """Serves from a thread of this process, which is the only worker or spawns the workers."""
    with TemporaryDirectory(prefix="hereabouts-metrics-") as directory:
        registry = REGISTRY
        if worker_count > 1:
            os.environ["PROMETHEUS_MULTIPROC_DIR"] = directory
            registry = CollectorRegistry()
            registry.register(WorkerCollector(directory))
        start_http_server(port, host, registry)
        yield
