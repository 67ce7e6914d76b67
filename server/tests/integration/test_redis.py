"""Two instances on one database and one Redis: the learner uses one, the teacher the other."""

from contextlib import ExitStack, suppress

import pytest
from fastapi import WebSocketDisconnect, status
from fastapi.testclient import TestClient

from app.factory import create_app
from tests.auth.helpers import request_code
from tests.bookings.helpers import create_accepted_booking, create_booking, request_booking
from tests.calls.helpers import ANSWER_SDP, OFFER_SDP, send_answer, send_offer
from tests.chat.helpers import insert_messages, send_message
from tests.devices import open_device
from tests.helpers import open_socket, read_error, read_json, receive_event
from tests.integration.processes import find_free_port, wait_until
from tests.integration.servers import run_redis
from tests.notifications.helpers import notify_wallet_credits
from tests.settings import create_test_settings

pytestmark = pytest.mark.integration

REDIS_PORT = find_free_port()


@pytest.fixture
def start_redis(tmp_path):
    with ExitStack() as processes:
        yield lambda: processes.enter_context(run_redis(tmp_path, REDIS_PORT))


@pytest.fixture
def redis_process(start_redis):
    return start_redis()


@pytest.fixture
def settings(redis_process, database_url, tmp_path):
    return create_test_settings(database_url, tmp_path, redis_url=f"redis://127.0.0.1:{REDIS_PORT}")


@pytest.fixture
def second_client(client, settings, integrations):
    with TestClient(create_app(settings, integrations)) as test_client:
        yield test_client


@pytest.fixture
def teacher_phone(second_client, teacher):
    with open_device(second_client, teacher) as device:
        yield device


def stop_redis(redis_process):
    redis_process.kill()
    redis_process.wait()


def test_message_crosses_instances(learner_phone, teacher_phone, conversation_id):
    send_message(learner_phone, conversation_id, "See you")

    assert receive_event(teacher_phone.socket, "message.new")["message"]["text"] == "See you"


def test_instance_delivers_its_own_event_once(learner_phone, teacher_phone, conversation_id):
    """A second copy of the question, returned by Redis, would precede the answer."""
    send_message(learner_phone, conversation_id, "Question")
    learner_phone.take_event("message.new")
    receive_event(teacher_phone.socket, "message.new")

    send_message(teacher_phone, conversation_id, "Answer")

    assert receive_event(learner_phone.socket, "message.new")["message"]["text"] == "Answer"


def test_call_is_offered_and_answered_across_instances(
    client, learner, teacher, learner_phone, teacher_phone, conversation_id
):
    create_accepted_booking(client, learner, teacher)

    send_offer(learner_phone, conversation_id)
    assert receive_event(teacher_phone.socket, "call.incoming")["call"]["remoteSdp"] == OFFER_SDP

    send_answer(teacher_phone)
    assert receive_event(learner_phone.socket, "call.answered")["sdp"] == ANSWER_SDP


def test_booking_event_crosses_instances(client, learner, teacher, teacher_phone):
    booking = create_booking(client, learner, teacher)

    assert receive_event(teacher_phone.socket, "booking.status")["bookingId"] == booking["id"]


def test_sign_out_closes_the_socket_on_the_other_instance(client, teacher, teacher_phone):
    client.post("/auth/sign-out", headers=teacher.headers)

    assert teacher_phone.wait_for_close_code() == status.WS_1008_POLICY_VIOLATION


def test_instances_share_the_code_rate_limit(client, second_client):
    read_json(request_code(client))

    assert read_error(request_code(second_client)) == (429, "code_rate_limited")


def test_instances_share_the_message_rate_limit(client, teacher, teacher_phone, conversation_id):
    insert_messages(client, teacher, conversation_id, 120)

    send_message(teacher_phone, conversation_id)

    assert teacher_phone.take_error_code() == "message_rate_limited"


def test_request_succeeds_while_redis_is_stopped(client, redis_process, learner, teacher):
    stop_redis(redis_process)

    assert request_booking(client, learner, teacher).is_success


def test_message_is_acknowledged_while_redis_is_stalled(
    redis_process, learner_phone, conversation_id
):
    redis_process.suspend()

    send_message(learner_phone, conversation_id, "See you")

    assert learner_phone.take_event("message.new")["message"]["text"] == "See you"


def test_long_outage_closes_sockets(monkeypatch, redis_process, learner_phone):
    monkeypatch.setattr("app.realtime.redis_bus.FAILURES_PER_LOCAL_RESET", 2)

    stop_redis(redis_process)

    assert learner_phone.wait_for_close_code() == status.WS_1013_TRY_AGAIN_LATER


def test_redis_restart_closes_the_sockets_of_both_instances(
    start_redis, redis_process, learner_phone, teacher_phone
):
    stop_redis(redis_process)

    start_redis()

    assert learner_phone.wait_for_close_code() == status.WS_1013_TRY_AGAIN_LATER
    assert teacher_phone.wait_for_close_code() == status.WS_1013_TRY_AGAIN_LATER


def test_events_cross_instances_again_after_a_redis_restart(
    client, second_client, start_redis, redis_process, teacher
):
    def receive_notification():
        # The reset of either instance may close the socket, after which an app reconnects.
        with suppress(WebSocketDisconnect), open_socket(second_client, teacher) as socket:
            notify_wallet_credits(client, teacher)
            return receive_event(socket, "notification.new")["notification"]

    stop_redis(redis_process)

    start_redis()

    assert wait_until(receive_notification)["kind"] == "wallet_credit"
