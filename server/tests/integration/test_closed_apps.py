"""The production entry reaches people who have no socket open, through SMTP and Kannel."""

import re
import socket
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, text
from sqlmodel import SQLModel, select

from app.clock import get_bangkok_date
from app.database import PreciseDateTime
from app.notifications.models import Delivery
from app.users.models import User
from tests.bookings.helpers import accept_booking, create_booking, get_booking
from tests.factories import ALL_HOURS, create_teacher, create_user, update_user
from tests.fakes import FakeClock, FakePaymentProvider
from tests.helpers import get_runtime, read_json, select_rows
from tests.integration.clients import open_api_client
from tests.integration.kannel import build_sendsms_url, read_received_text, run_kannel
from tests.integration.mailpit import SMTP_PORT, list_emails, run_mailpit
from tests.integration.processes import WAIT_TIMEOUT_SECONDS, find_free_port, wait_until
from tests.integration.servers import build_server_environment, run_api_server
from tests.notifications.helpers import list_notification_kinds
from tests.payments.helpers import claim_payment, confirm_claim, list_queued_claims, open_payment

pytestmark = pytest.mark.integration

API_PORT = find_free_port()
LEARNER_EMAIL = "hana@example.com"
TEACHER_EMAIL = "ploy@example.com"
TEACHER_PHONE = "+66812345678"
STAFF_EMAIL = "nok@example.com"


@pytest.fixture
def clock():
    """`client` only arranges rows here. Its clock agrees with the production entry's."""
    return FakeClock(datetime.now(UTC))


@pytest.fixture
def lesson_start(clock):
    return f"{get_bangkok_date(clock.get_time()) + timedelta(days=3)} 10:00"


@pytest.fixture
def learner(client):
    return create_user(client, name="Hana", email=LEARNER_EMAIL)


@pytest.fixture
def teacher(client):
    teacher = create_teacher(client, language="th", rules=ALL_HOURS)
    update_user(client, teacher, email=TEACHER_EMAIL)
    return teacher


@pytest.fixture
def run_server(settings, tmp_path):
    environment = build_server_environment(settings) | {
        "SMTP_PORT": str(SMTP_PORT),
        "SMTP_SECURITY": "none",
        "KANNEL_URL": build_sendsms_url(),
        "PROMPTPAY_BILLER_ID": FakePaymentProvider.BILLER_ID,
        "PUBLIC_URL": "https://jangwa.example.com",
    }
    return lambda: run_api_server(tmp_path, API_PORT, environment)


@pytest.fixture
def api():
    with open_api_client(API_PORT) as api_client:
        yield api_client


def backdate_rows(client, **duration):
    """Let time pass for a server on the system clock: backdate all but the lessons' times."""
    interval = text(f"INTERVAL {timedelta(**duration).total_seconds()} SECOND")
    with get_runtime(client).engine.begin() as connection:
        connection.execute(select(User).with_for_update())
        for table in SQLModel.metadata.tables.values():
            values = {
                column: func.date_sub(column, interval)
                for column in table.columns
                if isinstance(column.type, PreciseDateTime) and column.name != "start_at"
            }
            if values:
                connection.execute(table.update().values(values))


def leave_unread(client, user, kind):
    """Wait until the server has notified `user`, and let 30 seconds pass."""
    wait_until(lambda: kind in list_notification_kinds(client, user))
    backdate_rows(client, seconds=30)


def receive_email(address, subject):
    def find_email():
        return next((item for item in list_emails(address) if subject in item["Subject"]), None)

    return wait_until(find_email)["Text"]


def receive_sms(log_path, phrase):
    """Wait for the last part of the SMS that has `phrase`, which ends with a link."""
    pattern = re.compile(rf"{phrase}.*?/open/booking/\w{{32}}")
    return wait_until(lambda: pattern.search(read_received_text(log_path, TEACHER_PHONE))).group()


def parse_booking_link(message):
    return {"id": re.search(r"https://jangwa.example.com/open/booking/(\w{32})", message).group(1)}


def test_request_becomes_a_paid_lesson_with_the_learner_two_hours_late(
    client, api, run_server, tmp_path, learner, teacher, lesson_start
):
    update_user(client, teacher, email=None, phone=TEACHER_PHONE)
    admin = create_user(client, role="admin", email=STAFF_EMAIL)

    with run_mailpit(tmp_path), run_kannel(tmp_path) as sms_log_path, run_server():
        create_booking(api, learner, teacher, lesson_start)

        leave_unread(client, teacher, "booking_requested")
        request_sms = receive_sms(sms_log_path, "Hana ขอจองคาบเรียน")
        read_json(accept_booking(api, teacher, parse_booking_link(request_sms)))

        leave_unread(client, learner, "booking_payment_due")
        receive_email(LEARNER_EMAIL, "Accepted: pay to confirm")
        backdate_rows(client, hours=2)
        leave_unread(client, learner, "booking_payment_overdue")
        overdue_email = receive_email(LEARNER_EMAIL, "You can still pay")
        payment = read_json(open_payment(api, learner, parse_booking_link(overdue_email)))
        read_json(claim_payment(api, learner, payment))

        leave_unread(client, admin, "payments_queued")
        assert "/open/staff_queue/payments" in receive_email(STAFF_EMAIL, "Payment")
        read_json(confirm_claim(api, admin, list_queued_claims(api, admin)[0]))

        leave_unread(client, learner, "booking_paid")
        paid_email = receive_email(LEARNER_EMAIL, "Payment received")
        paid_sms = receive_sms(sms_log_path, "ได้รับการยืนยันแล้ว")
        assert get_booking(api, learner, parse_booking_link(paid_email))["status"] == "paid"
        assert get_booking(api, teacher, parse_booking_link(paid_sms))["status"] == "paid"


def count_emails_after_restart(client, run_server, directory):
    backdate_rows(client, seconds=30)
    with run_mailpit(directory), run_server():
        wait_until(lambda: select_rows(client, select(Delivery.due_at)) == [None])
        return len(list_emails(TEACHER_EMAIL))


def test_kill_between_commit_and_delivery_loses_no_email(
    client, api, run_server, tmp_path, learner, teacher, lesson_start
):
    with run_server() as process:
        create_booking(api, learner, teacher, lesson_start)
        process.kill()

    assert count_emails_after_restart(client, run_server, tmp_path) == 1


def test_kill_during_the_smtp_conversation_loses_no_email(
    client, api, run_server, tmp_path, learner, teacher, lesson_start
):
    with socket.create_server(("127.0.0.1", SMTP_PORT)) as hanging_server, run_server() as process:
        create_booking(api, learner, teacher, lesson_start)
        backdate_rows(client, seconds=30)
        hanging_server.settimeout(WAIT_TIMEOUT_SECONDS)
        connection, _ = hanging_server.accept()
        with connection:
            process.kill()

    assert count_emails_after_restart(client, run_server, tmp_path) == 1
