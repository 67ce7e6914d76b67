from tests.bookings.helpers import (
    answer_reschedule,
    cancel_booking,
    create_paid_booking,
    move_booking,
    propose_reschedule,
)
from tests.factories import ALL_HOURS, create_teacher
from tests.helpers import format_instant, read_error, read_json
from tests.notifications.helpers import list_notifications
from tests.series.helpers import list_start_times, preview_move, preview_proposal

TUESDAY_16 = "2027-03-02 16:00"
MONDAYS = ["03-01 10:00", "03-08 10:00", "03-15 10:00", "03-22 10:00"]
TUESDAYS = ["03-02 16:00", "03-09 16:00", "03-16 16:00", "03-23 16:00"]


def propose_tuesdays(client, user, series, **fields):
    return propose_reschedule(client, user, series, TUESDAY_16, includeFollowing=True, **fields)


def list_obstacles(preview):
    return [move["obstacle"] for move in preview["moves"]]


def test_one_answer_moves_every_following_lesson(client, learner, teacher, series):
    move_booking(client, learner, teacher, series, TUESDAY_16, includeFollowing=True)

    assert list_start_times(client, learner, series) == TUESDAYS


def test_earlier_lessons_stay(client, learner, teacher, series, lessons):
    move_booking(client, learner, teacher, lessons[2], "2027-03-16 16:00", includeFollowing=True)

    assert list_start_times(client, learner, series) == [*MONDAYS[:2], *TUESDAYS[2:]]


def test_lessons_move_onto_the_times_that_the_others_leave(client, learner, teacher, series):
    move_booking(client, learner, teacher, series, "2027-03-08 10:00", includeFollowing=True)

    assert list_start_times(client, learner, series) == [*MONDAYS[1:], "03-29 10:00"]


def test_calendar_offers_the_times_of_the_following_lessons(client, learner, teacher, series):
    params = {"fromDate": "2027-03-08", "toDate": "2027-03-08", "durationMin": 60}
    params |= {"bookingId": series["id"], "includeFollowing": True}

    response = client.get(f"/teachers/{teacher.id}/slots", params=params, headers=learner.headers)

    assert format_instant("2027-03-08 10:00") in read_json(response)["days"][0]["startTimes"]


def test_lesson_that_stays_blocks_the_move_onto_it(client, learner, other_learner, teacher, series):
    create_paid_booking(client, other_learner, teacher, "2027-03-29 10:00")

    preview = preview_move(client, learner, series, "2027-03-08 10:00", includeFollowing=True)

    assert list_obstacles(preview) == ["slot_taken"] * 4


def test_both_parties_see_which_lesson_stays(client, learner, other_learner, teacher, series):
    create_paid_booking(client, other_learner, teacher, "2027-03-16 16:00")
    preview = preview_move(client, learner, series, TUESDAY_16, includeFollowing=True)

    proposal = read_json(propose_tuesdays(client, learner, series))

    assert list_obstacles(preview) == [None, None, "slot_taken", None]
    assert preview_proposal(client, teacher, proposal)["moves"] == preview["moves"]


def test_lesson_shown_as_staying_stays_once_its_time_is_free(
    client, learner, other_learner, teacher, series
):
    other_booking = create_paid_booking(client, other_learner, teacher, "2027-03-16 16:00")
    proposal = read_json(propose_tuesdays(client, learner, series))
    cancel_booking(client, other_learner, other_booking)

    answer_reschedule(client, teacher, proposal, "accept")

    assert list_start_times(client, learner, series) == [*TUESDAYS[:2], MONDAYS[2], TUESDAYS[3]]


def test_date_taken_since_the_preview_moves_nothing(
    client, learner, other_learner, teacher, series, lessons
):
    proposal = read_json(propose_tuesdays(client, learner, series))
    create_paid_booking(client, other_learner, teacher, "2027-03-16 16:00")
    body = {"expectedBookingIds": [lesson["id"] for lesson in lessons]}

    path = f"/reschedules/{proposal['id']}/accept"
    response = client.post(path, json=body, headers=teacher.headers)

    assert read_error(response) == (409, "reschedule_changed")
    assert list_start_times(client, learner, series) == MONDAYS


def test_proposal_for_other_lessons_than_the_preview_is_refused(client, learner, series):
    response = propose_tuesdays(client, learner, series, expectedBookingIds=[series["id"]])

    assert read_error(response) == (409, "reschedule_changed")


def test_lesson_that_was_moved_alone_joins_the_new_time(client, learner, teacher, series, lessons):
    move_booking(client, learner, teacher, lessons[1], "2027-03-13 09:00")

    move_booking(client, learner, teacher, series, TUESDAY_16, includeFollowing=True)

    assert list_start_times(client, learner, series) == TUESDAYS


def test_lesson_with_its_own_proposal_stays(client, learner, teacher, series, lessons):
    read_json(propose_reschedule(client, teacher, lessons[3], "2027-03-22 15:00"))

    preview = preview_move(client, learner, series, TUESDAY_16, includeFollowing=True)

    assert list_obstacles(preview) == [None, None, None, "reschedule_pending"]


def test_cancelled_lesson_is_not_moved(client, learner, teacher, series, lessons):
    cancel_booking(client, learner, lessons[3])

    move_booking(client, learner, teacher, series, TUESDAY_16, includeFollowing=True)

    assert list_start_times(client, learner, series) == [*TUESDAYS[:3], MONDAYS[3]]


def test_proposer_gets_one_notification_with_the_count(client, learner, teacher, series):
    move_booking(client, learner, teacher, series, TUESDAY_16, includeFollowing=True)

    [body] = [
        item["body"] for item in list_notifications(client, learner) if "reschedule" in item["kind"]
    ]
    assert body.startswith("4 lessons with")


def test_only_the_learner_is_warned_of_their_other_lesson(client, learner, teacher, series):
    other_teacher = create_teacher(client, rules=ALL_HOURS)
    other_booking = create_paid_booking(client, learner, other_teacher, "2027-03-09 16:30")

    proposal = read_json(propose_tuesdays(client, teacher, series))

    [overlap] = preview_proposal(client, learner, proposal)["overlaps"]
    assert overlap["id"] == other_booking["id"]
    assert preview_proposal(client, teacher, proposal)["overlaps"] == []


def test_moved_lessons_do_not_overlap_themselves(client, learner, series):
    preview = preview_move(client, learner, series, "2027-03-01 10:30", includeFollowing=True)

    assert preview["overlaps"] == []
