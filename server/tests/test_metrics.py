import httpx2
import pytest
from prometheus_client.parser import text_string_to_metric_families

from tests.integration.processes import find_free_port
from tests.settings import create_test_settings


@pytest.fixture
def settings(database_url, tmp_path):
    return create_test_settings(database_url, tmp_path, metrics_port=find_free_port())


def read_metric(settings, name, **labels):
    text = httpx2.get(f"http://127.0.0.1:{settings.metrics_port}/metrics", trust_env=False).text
    return sum(
        sample.value
        for family in text_string_to_metric_families(text)
        for sample in family.samples
        if (sample.name, sample.labels) == (name, labels)
    )


def test_request_is_counted_under_its_route_template(client, settings, learner, teacher):
    name = "jangwa_request_duration_seconds_count"
    labels = {"method": "GET", "route": "/teachers/{teacherId}", "status": "200"}
    initial_count = read_metric(settings, name, **labels)

    client.get(f"/teachers/{teacher.id}", headers=learner.headers)

    assert read_metric(settings, name, **labels) == initial_count + 1


def test_public_port_serves_no_metrics(client):
    assert client.get("/metrics").status_code == 404
