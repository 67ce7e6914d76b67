from datetime import timedelta
from functools import partial
from types import SimpleNamespace

import pytest

from app.auth.sessions import issue_token
from tests.blocks.helpers import block_user
from tests.bookings.helpers import create_accepted_booking, create_booking
from tests.calls.helpers import CALL_ID, OFFER_SDP, get_current_call, send_offer, take_outcome
from tests.chat.helpers import insert_messages, open_conversation
from tests.helpers import run_in_parallel, run_transaction


@pytest.fixture
def other_conversation_id(client, other_learner, teacher):
    create_accepted_booking(client, other_learner, teacher, start="2027-03-01 13:00")
    return open_conversation(client, other_learner, teacher)


def take_offer_event_types(device):
    events = device.take_events("call.ringing", "call.incoming", "error")
    return sorted(event["type"] for event in events)


def test_offer_rings_every_device_of_the_callee(
    accepted_booking, connect_device, teacher, learner_phone, conversation_id
):
    callee_devices = [connect_device(teacher), connect_device(teacher)]

    send_offer(learner_phone, conversation_id, kind="video")

    for device in callee_devices:
        call = device.take_event("call.incoming")["call"]
        assert (call["kind"], call["otherUser"]["name"]) == ("video", "Hana")


def test_offer_arrives_with_its_final_line_break(ringing_call, teacher_phone):
    assert teacher_phone.take_event("call.incoming")["call"]["remoteSdp"] == OFFER_SDP


def test_app_that_connects_later_gets_the_ringing_call(
    client, ringing_call, teacher, teacher_phone
):
    assert get_current_call(client, teacher) == teacher_phone.take_event("call.incoming")["call"]


def test_resent_offer_is_acknowledged_and_rings_once(
    ringing_call, learner_phone, teacher_phone, conversation_id
):
    send_offer(learner_phone, conversation_id)

    assert len(learner_phone.take_events("call.ringing")) == 2
    assert len(teacher_phone.take_events("call.incoming")) == 1


def test_offer_resent_after_the_end_does_not_ring(
    client, ringing_call, teacher, learner_phone, teacher_phone, conversation_id
):
    teacher_phone.send_frame("call.decline", callId=CALL_ID)

    send_offer(learner_phone, conversation_id)

    assert get_current_call(client, teacher) is None


def test_request_that_was_not_accepted_allows_no_call(
    client, learner, teacher, learner_phone, conversation_id
):
    create_booking(client, learner, teacher)

    send_offer(learner_phone, conversation_id)

    assert learner_phone.take_error_code() == "call_not_allowed"


def test_block_stops_calls(
    client, accepted_booking, learner, teacher, learner_phone, conversation_id
):
    block_user(client, teacher, learner)

    send_offer(learner_phone, conversation_id)

    assert learner_phone.take_error_code() == "user_blocked"


def test_offers_share_the_rate_limit_of_messages(
    client, accepted_booking, learner, learner_phone, conversation_id
):
    insert_messages(client, learner, conversation_id, 120)

    send_offer(learner_phone, conversation_id)

    assert learner_phone.take_error_code() == "message_rate_limited"


def test_third_user_cannot_ring_the_conversation(
    accepted_booking, connect_device, other_learner, conversation_id
):
    phone = connect_device(other_learner)

    send_offer(phone, conversation_id)

    assert phone.take_error_code() == "not_found"


def test_callee_in_another_call_is_busy(
    client, active_call, connect_device, other_learner, teacher, other_conversation_id
):
    phone = connect_device(other_learner)

    send_offer(phone, other_conversation_id, call_id="call-2")

    assert take_outcome(phone) == "busy"
    assert get_current_call(client, teacher)["id"] == CALL_ID


def test_user_in_a_call_cannot_start_another(active_call, teacher_phone, other_conversation_id):
    send_offer(teacher_phone, other_conversation_id, call_id="call-2")

    assert teacher_phone.take_error_code() == "already_in_call"


def test_timed_out_call_leaves_nobody_busy_even_before_the_job_runs(
    client, clock, active_call, connect_device, other_learner, teacher, other_conversation_id
):
    clock.advance_time(timedelta(seconds=45))

    send_offer(connect_device(other_learner), other_conversation_id, call_id="call-2")

    assert get_current_call(client, teacher)["id"] == "call-2"


@pytest.mark.parametrize("call_fixture", ["ringing_call", "active_call"])
def test_redial_after_an_app_restart_replaces_the_call(
    request, client, connect_device, learner, teacher, conversation_id, call_fixture
):
    request.getfixturevalue(call_fixture)

    send_offer(connect_device(learner), conversation_id, call_id="call-2")

    assert get_current_call(client, teacher)["id"] == "call-2"


@pytest.mark.parametrize("call_fixture", ["ringing_call", "active_call"])
@pytest.mark.parametrize("user_fixture", ["learner", "teacher"])
def test_second_phone_cannot_replace_the_call(
    request, client, connect_device, conversation_id, call_fixture, user_fixture
):
    request.getfixturevalue(call_fixture)
    user = request.getfixturevalue(user_fixture)
    token = run_transaction(client, issue_token, user.id)
    second_phone = connect_device(SimpleNamespace(id=user.id, token=token))

    send_offer(second_phone, conversation_id, call_id="call-2")

    assert second_phone.take_error_code() == "already_in_call"
    assert get_current_call(client, user)["id"] == CALL_ID


def test_users_who_call_each_other_at_once_get_one_call(
    accepted_booking, learner_phone, teacher_phone, conversation_id
):
    phones = [learner_phone, teacher_phone]

    run_in_parallel(
        [partial(send_offer, phone, conversation_id, call_id=phone.user.id) for phone in phones]
    )

    event_types = [take_offer_event_types(phone) for phone in phones]
    assert sorted(event_types) == [["call.incoming", "error"], ["call.ringing"]]
