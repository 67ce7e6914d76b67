from dataclasses import replace

from fastapi.testclient import TestClient

from app.factory import create_app
from tests.helpers import read_error, read_json


def get_server_config(settings, integrations):
    with TestClient(create_app(settings, integrations)) as client:
        return read_json(client.get("/config"))


def test_health_succeeds_when_the_database_answers(client):
    assert read_json(client.get("/health")) == {"status": "ok"}


def test_config_offers_email_only_without_an_sms_sender(settings, integrations):
    config = get_server_config(settings, replace(integrations, sms_sender=None))

    assert config["signInMethods"] == ["email"]


def test_config_offers_cash_only_without_a_payment_provider(settings, integrations):
    config = get_server_config(settings, replace(integrations, payment_provider=None))

    assert config["paymentMethods"] == ["cash"]


def test_unknown_route_has_the_standard_error_body(client):
    assert read_error(client.get("/unknown")) == (404, "not_found")
