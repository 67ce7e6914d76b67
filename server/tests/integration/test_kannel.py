import re
from urllib.parse import unquote_to_bytes

import pytest

from app.integrations.kannel import KannelSmsSender
from tests.auth.helpers import PHONE, extract_code, request_code, verify_code
from tests.helpers import read_error, read_json, replace_integrations
from tests.integration.processes import find_free_port, run_process, wait_until

pytestmark = pytest.mark.integration

ADMIN_PORT = find_free_port()
SMSBOX_PORT = find_free_port()
SMSC_PORT = find_free_port()
SENDSMS_PORT = find_free_port()

# Debian installs these outside an ordinary user's PATH.
BEARERBOX_PATH = "/usr/sbin/bearerbox"
SMSBOX_PATH = "/usr/sbin/smsbox"
FAKESMSC_PATH = "/usr/lib/kannel/test/fakesmsc"

KANNEL_CONFIG = f"""
group = core
admin-port = {ADMIN_PORT}
admin-interface = 127.0.0.1
admin-password = admin-password
smsbox-port = {SMSBOX_PORT}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = {SMSC_PORT}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = {SENDSMS_PORT}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = jangwa
password = kannel-password
"""


@pytest.fixture(scope="module")
def smsc_log_path(tmp_path_factory):
    """Runs Kannel and its fake SMS centre, which logs every message that it receives."""
    directory = tmp_path_factory.mktemp("kannel")
    config_path = directory / "kannel.conf"
    config_path.write_text(KANNEL_CONFIG)
    # fakesmsc requires a message to send, and "-m 0" sends it zero times.
    smsc_command = [FAKESMSC_PATH, "-H", "127.0.0.1", "-r", str(SMSC_PORT), "-m", "0", "1 2 text a"]
    with (
        run_process(
            [BEARERBOX_PATH, config_path],
            ports=[SMSBOX_PORT, SMSC_PORT],
            log_path=directory / "bearerbox.log",
        ),
        run_process(
            [SMSBOX_PATH, config_path],
            ports=[SMSBOX_PORT, SENDSMS_PORT],
            log_path=directory / "smsbox.log",
        ),
        run_process(smsc_command, ports=[SMSC_PORT], log_path=directory / "smsc.log"),
    ):
        yield directory / "smsc.log"


def use_kannel_sender(client, password):
    query = f"username=jangwa&password={password}&from=Jangwa"
    sender = KannelSmsSender(f"http://127.0.0.1:{SENDSMS_PORT}/cgi-bin/sendsms?{query}")
    replace_integrations(client, sms_sender=sender)


def receive_sms(log_path, phone):
    """fakesmsc logs a message as <SENDER RECIPIENT ucs-2 TEXT>, with URL-encoded UTF-16."""
    pattern = re.compile(rf"<Jangwa {re.escape(phone)} ucs-2 (\S+)>")
    encoded_text = wait_until(lambda: pattern.search(log_path.read_text())).group(1)
    return unquote_to_bytes(encoded_text.replace("+", " ")).decode("utf-16-be")


def test_code_in_thai_arrives_intact(client, smsc_log_path):
    use_kannel_sender(client, "kannel-password")

    read_json(request_code(client, PHONE, language="th"))

    text = receive_sms(smsc_log_path, PHONE)
    code = extract_code(text)
    assert text == f"รหัส Jangwa ของคุณคือ {code} ใช้ได้ 10 นาที โปรดอย่าบอกผู้อื่น"
    assert verify_code(client, code, PHONE).status_code == 200


def test_refused_login_is_a_failed_delivery(client, smsc_log_path):
    use_kannel_sender(client, "wrong-password")

    assert read_error(request_code(client, PHONE)) == (503, "code_delivery_failed")
