from tests.calls.helpers import (
    ANSWER_SDP,
    CALL_ID,
    OFFER_SDP,
    build_candidate,
    get_current_call,
    send_candidate,
)


def send_restart(device, sdp):
    device.send_frame("call.restart", callId=CALL_ID, restartNumber=2, sdp=sdp)


def test_restart_offer_reaches_the_callee(active_call, learner_phone, teacher_phone):
    send_restart(learner_phone, OFFER_SDP)

    event = teacher_phone.take_event("call.restart")

    assert event["restartNumber"] == 2
    assert event["sdp"] == OFFER_SDP


def test_restart_answer_reaches_the_caller(active_call, learner_phone, teacher_phone):
    send_restart(teacher_phone, ANSWER_SDP)

    assert learner_phone.take_event("call.restart")["sdp"] == ANSWER_SDP


def test_restart_of_a_ringing_call_is_not_relayed(ringing_call, learner_phone, teacher_phone):
    send_restart(learner_phone, OFFER_SDP)

    assert teacher_phone.take_events("call.restart") == []


def test_restart_discards_the_earlier_candidates(client, active_call, learner_phone, teacher):
    send_candidate(learner_phone, "wifi")

    send_restart(learner_phone, OFFER_SDP)
    send_candidate(learner_phone, "cellular")

    assert get_current_call(client, teacher)["remoteCandidates"] == [build_candidate("cellular")]
