from tests.blocks.helpers import block_user
from tests.calls.helpers import (
    ANSWER_SDP,
    CALL_ID,
    build_candidate,
    get_current_call,
    send_answer,
    send_candidate,
)


def test_answer_reaches_the_caller(active_call, learner_phone):
    assert learner_phone.take_event("call.answered")["sdp"] == ANSWER_SDP


def test_slower_device_learns_which_device_answered(
    ringing_call, connect_device, teacher, teacher_phone
):
    tablet = connect_device(teacher)

    send_answer(teacher_phone, "phone")
    send_answer(tablet, "tablet")

    assert tablet.take_event("call.answered")["deviceId"] == "phone"


def test_late_decline_on_another_device_keeps_the_call(
    client, active_call, connect_device, teacher
):
    connect_device(teacher).send_frame("call.decline", callId=CALL_ID)

    assert get_current_call(client, teacher)["id"] == CALL_ID


def test_caller_cannot_answer(ringing_call, learner_phone):
    send_answer(learner_phone)

    assert learner_phone.take_error_code() == "forbidden"


def test_block_during_ringing_stops_the_answer(
    client, ringing_call, learner, teacher, teacher_phone
):
    block_user(client, learner, teacher)

    send_answer(teacher_phone)

    assert teacher_phone.take_error_code() == "user_blocked"


def test_third_user_cannot_hang_up_the_call(active_call, connect_device, other_learner):
    phone = connect_device(other_learner)

    phone.send_frame("call.hangup", callId=CALL_ID)

    assert phone.take_error_code() == "not_found"


def test_candidates_sent_during_ringing_follow_the_answer(
    ringing_call, learner_phone, teacher_phone
):
    send_candidate(teacher_phone, "host")

    send_answer(teacher_phone)

    events = learner_phone.take_events("call.answered", "call.candidate")
    assert [event["type"] for event in events] == ["call.answered", "call.candidate"]


def test_device_that_connects_during_ringing_gets_every_candidate(
    ringing_call, connect_device, teacher, learner_phone
):
    send_candidate(learner_phone, "before the connection")
    tablet = connect_device(teacher)
    send_candidate(learner_phone, "before the answer")
    send_answer(tablet)
    send_candidate(learner_phone, "after the answer")

    assert [event["candidate"] for event in tablet.take_events("call.candidate")] == [
        build_candidate("before the connection"),
        build_candidate("before the answer"),
        build_candidate("after the answer"),
    ]


def test_resent_candidate_is_relayed_once(active_call, learner_phone, teacher_phone):
    send_candidate(learner_phone, "host")
    send_candidate(learner_phone, "host")

    assert len(teacher_phone.take_events("call.candidate")) == 1


def test_candidate_count_is_limited(monkeypatch, ringing_call, learner_phone):
    monkeypatch.setattr("app.calls.signalling.MAX_CANDIDATES_PER_PARTICIPANT", 1)

    send_candidate(learner_phone, "first")
    send_candidate(learner_phone, "second")

    assert learner_phone.take_error_code() == "invalid_input"


def test_media_state_reaches_the_other_user(active_call, learner_phone, teacher_phone):
    media = {"isMuted": True, "isCameraOn": False}

    learner_phone.send_frame("call.media", callId=CALL_ID, media=media)

    assert teacher_phone.take_event("call.media")["media"] == media


def test_reconnected_caller_recovers_what_the_callee_sent(
    client, active_call, learner, teacher_phone
):
    media = {"isMuted": True, "isCameraOn": True}
    send_candidate(teacher_phone, "host")
    teacher_phone.send_frame("call.media", callId=CALL_ID, media=media)

    call = get_current_call(client, learner)

    assert call["remoteSdp"] == ANSWER_SDP
    assert call["remoteCandidates"] == [build_candidate("host")]
    assert call["remoteMedia"] == media
