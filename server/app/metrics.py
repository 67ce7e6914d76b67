"""The Prometheus metrics of this process."""

from collections.abc import Iterator
from contextlib import contextmanager

from prometheus_client import Counter, Gauge, Histogram, start_http_server

# The metrics have no authentication, so only this host can read them.
METRICS_HOST = "127.0.0.1"

REQUEST_DURATION = Histogram(
    "jangwa_request_duration_seconds",
    "Duration of an HTTP request.",
    ["method", "route", "status"],
)
QUEUE_WAIT = Histogram(
    "jangwa_queue_wait_seconds", "Time that a transaction waited for a database connection."
)
OPEN_SOCKETS = Gauge("jangwa_open_sockets", "Open WebSockets.")
JOB_LAG = Gauge(
    "jangwa_job_lag_seconds", "How overdue the oldest row of a job's last batch was.", ["operation"]
)
FAILED_DELIVERIES = Counter(
    "jangwa_failed_deliveries", "Failed attempts to send a notification.", ["channel"]
)


@contextmanager
def serve_metrics(port: int | None) -> Iterator[None]:
    """Serve from a thread of its own, which still answers while the API is overloaded."""
    if port is None:
        yield
        return
    server, _ = start_http_server(port, METRICS_HOST)
    with server:
        yield
        server.shutdown()
