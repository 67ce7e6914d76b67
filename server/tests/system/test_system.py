from tests.helpers import read_error, read_json, replace_integrations


def test_health_succeeds_when_the_database_answers(client):
    assert read_json(client.get("/health")) == {"status": "ok"}


def test_config_offers_email_only_without_an_sms_sender(client):
    replace_integrations(client, sms_sender=None)

    assert read_json(client.get("/config"))["signInMethods"] == ["email"]


def test_config_offers_cash_only_without_a_payment_provider(client):
    replace_integrations(client, payment_provider=None)

    assert read_json(client.get("/config"))["paymentMethods"] == ["cash"]


def test_config_has_no_minimum_app_version_by_default(client):
    assert read_json(client.get("/config"))["minimumAppVersion"] is None


def test_config_reports_the_minimum_app_version(client, settings):
    settings.minimum_app_version = "1.2.0"

    assert read_json(client.get("/config"))["minimumAppVersion"] == "1.2.0"


def test_unknown_route_has_the_standard_error_body(client):
    assert read_error(client.get("/unknown")) == (404, "not_found")
