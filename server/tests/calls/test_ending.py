from datetime import timedelta

import pytest

from tests.calls.helpers import CALL_ID, get_current_call, send_answer, take_outcome
from tests.chat.helpers import get_unread_message_count, list_messages
from tests.helpers import run_in_parallel, run_periodic_jobs
from tests.notifications.helpers import list_notification_kinds


def count_missed_call_notifications(client, user):
    return list_notification_kinds(client, user).count("missed_call")


def test_hang_up_ends_the_call_for_both(active_call, learner_phone, teacher_phone):
    teacher_phone.send_frame("call.hangup", callId=CALL_ID)

    assert take_outcome(learner_phone) == take_outcome(teacher_phone) == "completed"


def test_entry_counts_the_duration_from_the_answer(
    client, clock, ringing_call, learner, teacher_phone, conversation_id
):
    clock.advance_time(timedelta(seconds=40))
    send_answer(teacher_phone)
    clock.advance_time(timedelta(seconds=30))

    teacher_phone.send_frame("call.hangup", callId=CALL_ID)

    [entry] = list_messages(client, learner, conversation_id)
    assert entry["senderId"] == learner.id
    assert entry["call"] == {
        "kind": "voice",
        "outcome": "completed",
        "isMissed": False,
        "durationSeconds": 30,
    }


def test_both_users_hanging_up_leaves_one_entry(
    client, active_call, learner, learner_phone, teacher_phone, conversation_id
):
    teacher_phone.send_frame("call.hangup", callId=CALL_ID)
    learner_phone.send_frame("call.hangup", callId=CALL_ID)

    assert len(list_messages(client, learner, conversation_id)) == 1


@pytest.mark.parametrize("frame_type", ["call.decline", "call.hangup"])
def test_declined_call_is_not_missed(
    client, ringing_call, teacher, learner_phone, teacher_phone, frame_type
):
    teacher_phone.send_frame(frame_type, callId=CALL_ID)

    assert take_outcome(learner_phone) == "declined"
    assert get_unread_message_count(client, teacher) == 0
    assert count_missed_call_notifications(client, teacher) == 0


def test_cancelled_call_is_missed(client, ringing_call, teacher, learner_phone, teacher_phone):
    learner_phone.send_frame("call.hangup", callId=CALL_ID)

    assert take_outcome(teacher_phone) == "cancelled"
    assert get_unread_message_count(client, teacher) == 1
    assert count_missed_call_notifications(client, teacher) == 1


def test_call_still_rings_after_44_seconds(client, clock, ringing_call, teacher):
    clock.advance_time(timedelta(seconds=44))

    run_periodic_jobs(client)

    assert get_current_call(client, teacher)["id"] == CALL_ID


def test_parallel_jobs_end_an_unanswered_call_once(
    client, clock, ringing_call, teacher, learner_phone
):
    clock.advance_time(timedelta(seconds=45))

    run_in_parallel([lambda: run_periodic_jobs(client)] * 2)

    assert take_outcome(learner_phone) == "no_answer"
    assert count_missed_call_notifications(client, teacher) == 1


def test_overdue_call_is_not_current_before_the_job_runs(client, clock, ringing_call, teacher):
    clock.advance_time(timedelta(seconds=45))

    assert get_current_call(client, teacher) is None


def test_answer_after_the_deadline_ends_the_call(clock, ringing_call, learner_phone, teacher_phone):
    clock.advance_time(timedelta(seconds=45))

    send_answer(teacher_phone)

    assert take_outcome(learner_phone) == "no_answer"


def test_job_pings_both_sides_of_an_active_call(client, active_call, learner_phone, teacher_phone):
    run_periodic_jobs(client)

    for phone in (learner_phone, teacher_phone):
        assert phone.take_event("call.ping")["callId"] == CALL_ID


def test_pongs_of_both_sides_extend_the_call(
    client, clock, active_call, learner, learner_phone, teacher_phone
):
    for _ in range(3):
        clock.advance_time(timedelta(seconds=40))
        learner_phone.send_frame("call.pong", callId=CALL_ID)
        teacher_phone.send_frame("call.pong", callId=CALL_ID)

    assert get_current_call(client, learner)["id"] == CALL_ID


def test_call_ends_as_of_the_last_pong_of_a_disconnected_device(
    client, clock, active_call, learner_phone, teacher_phone
):
    clock.advance_time(timedelta(seconds=10))
    learner_phone.send_frame("call.pong", callId=CALL_ID)
    for _ in range(3):
        teacher_phone.send_frame("call.pong", callId=CALL_ID)
        clock.advance_time(timedelta(seconds=15))

    run_periodic_jobs(client)

    event = teacher_phone.take_event("call.ended")
    assert (event["outcome"], event["durationSeconds"]) == ("connection_lost", 10)


def test_call_that_never_connected_fails_without_a_duration(clock, active_call, learner_phone):
    clock.advance_time(timedelta(seconds=30))

    learner_phone.send_frame("call.hangup", callId=CALL_ID, hasConnected=False)

    event = learner_phone.take_event("call.ended")
    assert (event["outcome"], event["durationSeconds"]) == ("failed", None)


def test_one_side_reporting_media_completes_the_call(active_call, learner_phone, teacher_phone):
    teacher_phone.send_frame("call.pong", callId=CALL_ID, hasConnected=True)

    learner_phone.send_frame("call.hangup", callId=CALL_ID, hasConnected=False)

    assert take_outcome(learner_phone) == "completed"


def test_device_that_cannot_answer_has_not_declined(ringing_call, learner_phone, teacher_phone):
    teacher_phone.send_frame("call.decline", callId=CALL_ID, hasFailed=True)

    assert take_outcome(learner_phone) == "failed"
