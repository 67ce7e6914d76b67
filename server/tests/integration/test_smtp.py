import socket
import subprocess

import anyio
import pytest

from app.integrations import smtp
from app.integrations.protocols import Email, IntegrationError
from tests.integration.mailpit import SMTP_PORT, fetch_json, get_latest_email, run_mailpit
from tests.settings import create_test_settings

pytestmark = [pytest.mark.integration, pytest.mark.anyio]

UNSUBSCRIBE_URL = f"https://example.com/unsubscribe/{'a' * 100}"
EMAIL = Email("รหัสของคุณ", text="012345", html="<p>012345</p>", unsubscribe_url=UNSUBSCRIBE_URL)
TLS_MODES = [("starttls", "--smtp-require-starttls"), ("tls", "--smtp-require-tls")]


@pytest.fixture
def send_email(tmp_path):
    async def send_with_settings(**overrides):
        settings = create_test_settings(
            "mysql+pymysql://", tmp_path, smtp_port=SMTP_PORT, **overrides
        )
        await smtp.SmtpEmailSender(settings).send("hana@example.com", EMAIL)

    return send_with_settings


@pytest.fixture
def tls_options(tmp_path):
    """mailpit's options for a self-signed certificate, which is written to certificate.pem."""
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
        " -subj /CN=mailpit -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(command.split(), cwd=tmp_path, check=True, capture_output=True)
    return [f"--smtp-tls-cert={tmp_path}/certificate.pem", f"--smtp-tls-key={tmp_path}/key.pem"]


@pytest.fixture
def hanging_server(monkeypatch):
    monkeypatch.setattr(smtp, "SEND_TIMEOUT_SECONDS", 1)
    with socket.create_server(("127.0.0.1", SMTP_PORT)) as server:
        yield server


@pytest.mark.parametrize(("security", "mode_option"), TLS_MODES)
async def test_email_is_delivered_over_tls_with_a_login(
    send_email, tmp_path, monkeypatch, tls_options, security, mode_option
):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))
    monkeypatch.setenv("MP_SMTP_AUTH", "jangwa:smtp-password")

    with run_mailpit(tmp_path, mode_option, *tls_options):
        await send_email(
            smtp_security=security, smtp_username="jangwa", smtp_password="smtp-password"
        )

        assert get_latest_email()["Subject"] == "รหัสของคุณ"


@pytest.mark.parametrize(("security", "mode_option"), TLS_MODES)
async def test_untrusted_certificate_is_refused(
    send_email, tmp_path, tls_options, security, mode_option
):
    with (
        run_mailpit(tmp_path, mode_option, *tls_options),
        pytest.raises(IntegrationError, match="SSLCertVerificationError"),
    ):
        await send_email(smtp_security=security)


async def test_server_without_starttls_is_refused_by_default(send_email, tmp_path):
    with run_mailpit(tmp_path), pytest.raises(IntegrationError, match="SMTPNotSupportedError"):
        await send_email()


async def test_hanging_server_times_out(send_email, hanging_server):
    with pytest.raises(IntegrationError):
        await send_email()


async def test_hanging_server_holds_no_request_thread(send_email, hanging_server):
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(send_email)
        await anyio.wait_readable(hanging_server)

        assert anyio.to_thread.current_default_thread_limiter().borrowed_tokens == 0
        task_group.cancel_scope.cancel()


async def test_long_unsubscribe_url_arrives_unencoded(send_email, tmp_path):
    with run_mailpit(tmp_path):
        await send_email(smtp_security="none")

        headers = fetch_json("/message/latest/headers")

    assert headers["List-Unsubscribe"] == [f"<{UNSUBSCRIBE_URL}>"]
    assert headers["List-Unsubscribe-Post"] == ["List-Unsubscribe=One-Click"]
