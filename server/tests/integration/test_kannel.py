import pytest

from app.integrations.kannel import KannelSmsSender
from tests.auth.helpers import PHONE, extract_code, request_code, verify_code
from tests.helpers import read_error, read_json, replace_integrations
from tests.integration.kannel import build_sendsms_url, read_received_text, run_kannel
from tests.integration.processes import wait_until

pytestmark = pytest.mark.integration


@pytest.fixture(scope="module")
def smsc_log_path(tmp_path_factory):
    with run_kannel(tmp_path_factory.mktemp("kannel")) as log_path:
        yield log_path


def use_kannel_sender(client, password):
    replace_integrations(client, sms_sender=KannelSmsSender(build_sendsms_url(password)))


def test_code_in_thai_arrives_intact(client, smsc_log_path):
    use_kannel_sender(client, "kannel-password")

    read_json(request_code(client, PHONE, language="th"))

    text = wait_until(lambda: read_received_text(smsc_log_path, PHONE))
    code = extract_code(text)
    assert text == f"รหัส Jangwa ของคุณคือ {code} ใช้ได้ 10 นาที โปรดอย่าบอกผู้อื่น"
    assert verify_code(client, code, PHONE).status_code == 200


def test_refused_login_is_a_failed_delivery(client, smsc_log_path):
    use_kannel_sender(client, "wrong-password")

    assert read_error(request_code(client, PHONE)) == (503, "code_delivery_failed")
