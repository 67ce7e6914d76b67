import os
from unittest.mock import patch

import pytest

from app.config import load_settings
from app.integrations.production import create_production_integrations
from tests.settings import REQUIRED_VARIABLES, STRONG_SECRET


def load_settings_from(**variables):
    with patch.dict(os.environ, REQUIRED_VARIABLES | variables, clear=True):
        return load_settings()


def get_exit_message(**variables):
    with pytest.raises(SystemExit) as exit_info:
        load_settings_from(**variables)
    return exit_info.value.code


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(name):
    assert get_exit_message(**{name: ""}) == f"Invalid settings. {name}: Field required"


@pytest.mark.parametrize("name", ["SECRET_KEY", "PAYMENT_WEBHOOK_SECRET", "TURN_SECRET"])
@pytest.mark.parametrize("secret", [STRONG_SECRET[:31], "changeme" * 8])
def test_weak_secret_is_refused_without_being_printed(name, secret):
    assert get_exit_message(**{name: secret}) == (
        f"Invalid settings. {name}: must have at least 32 characters, 10 of them distinct "
        "(run `openssl rand -hex 32`)"
    )


@pytest.mark.parametrize(
    ("name", "value", "missing_name"),
    [
        ("SMTP_USERNAME", "jangwa", "SMTP_PASSWORD"),
        ("SMTP_PASSWORD", STRONG_SECRET, "SMTP_USERNAME"),
        ("TURN_URL", "turn:127.0.0.1:3478", "TURN_SECRET"),
        ("TURN_SECRET", STRONG_SECRET, "TURN_URL"),
        ("ANDROID_CERT_FINGERPRINTS", ":".join(["AB"] * 32), "ANDROID_PACKAGE"),
        ("LIBRETRANSLATE_API_KEY", STRONG_SECRET, "LIBRETRANSLATE_URL"),
    ],
)
def test_half_configured_service_is_refused(name, value, missing_name):
    message = get_exit_message(**{name: value})

    assert message == f"Invalid settings. {missing_name}: required when {name} is set"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://jangwa@127.0.0.1/jangwa"),
        ("KANNEL_URL", "127.0.0.1:13013/cgi-bin/sendsms"),
        ("REDIS_URL", "127.0.0.1:6379"),
        ("TURN_URL", "127.0.0.1:3478"),
        ("SMTP_FROM", "Jangwa"),
        ("PUBLIC_URL", "https://example.com/api"),
        ("IOS_APP_ID", "com.jangwa.app"),
        ("ANDROID_CERT_FINGERPRINTS", "AB:CD"),
        ("MINIMUM_APP_VERSION", "v1.2"),
        ("PROMPTPAY_BILLER_ID", "0812345678"),
    ],
)
def test_malformed_value_is_named(name, value):
    assert get_exit_message(**{name: value}).startswith(f"Invalid settings. {name}: ")


@pytest.mark.parametrize(
    ("integration_name", "variables"),
    [
        ("sms_sender", {"KANNEL_URL": "http://127.0.0.1:13013/cgi-bin/sendsms"}),
        ("payment_provider", {"PROMPTPAY_BILLER_ID": "012345678901200"}),
        ("translator", {"LIBRETRANSLATE_URL": "http://127.0.0.1:5000"}),
    ],
)
def test_optional_integration_exists_only_with_its_setting(integration_name, variables):
    default_integrations = create_production_integrations(load_settings_from())
    configured_integrations = create_production_integrations(load_settings_from(**variables))

    assert getattr(default_integrations, integration_name) is None
    assert getattr(configured_integrations, integration_name) is not None
