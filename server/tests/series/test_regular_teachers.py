from datetime import timedelta

from tests.blocks.helpers import block_user
from tests.bookings.helpers import create_booking, create_completed_booking, create_paid_booking
from tests.helpers import format_instant
from tests.learner_profiles.helpers import create_profile
from tests.notes.helpers import save_note
from tests.series.helpers import complete_lessons, list_regular_teachers


def test_unanswered_request_lists_no_teacher(client, learner, teacher):
    create_booking(client, learner, teacher)

    assert list_regular_teachers(client, learner) == []


def test_teacher_has_the_next_lesson_and_latest_practice(client, learner, teacher, series, lessons):
    complete_lessons(client, teacher, series, 2)
    save_note(client, teacher, lessons[0], practiceText="Scales")
    save_note(client, teacher, lessons[1], practiceText="Bars 1 to 8")

    [item] = list_regular_teachers(client, learner)

    assert (item["booking"]["id"], item["practiceText"]) == (lessons[2]["id"], "Bars 1 to 8")


def test_ending_series_can_be_continued(client, learner, teacher, series):
    complete_lessons(client, teacher, series, 2)

    [item] = list_regular_teachers(client, learner)

    assert item["continuedStartAt"] == format_instant("2027-03-01 10:00")


def test_two_terms_count_as_one_teacher(client, learner, teacher, series):
    create_paid_booking(client, learner, teacher, "2027-03-29 10:00", weekCount=4)

    assert [item["remainingCount"] for item in list_regular_teachers(client, learner)] == [8]


def test_each_weekly_time_is_listed(client, learner, teacher, series):
    create_paid_booking(client, learner, teacher, "2027-03-04 10:00", weekCount=8)

    assert [item["remainingCount"] for item in list_regular_teachers(client, learner)] == [4, 8]


def test_single_lesson_does_not_hide_the_offer_of_a_series(client, learner, teacher, series):
    complete_lessons(client, teacher, series, 2)
    create_paid_booking(client, learner, teacher, "2027-03-11 10:00")

    starts = [item["continuedStartAt"] for item in list_regular_teachers(client, learner)]

    assert starts == [None, format_instant("2027-03-01 10:00")]


def test_series_replaces_a_completed_lesson_and_keeps_its_practice(client, learner, teacher):
    first_lesson = create_completed_booking(client, learner, teacher)
    save_note(client, teacher, first_lesson, practiceText="Scales")
    series = create_paid_booking(client, learner, teacher, "2027-03-11 10:00", weekCount=4)

    [item] = list_regular_teachers(client, learner)

    assert (item["booking"]["id"], item["practiceText"]) == (series["id"], "Scales")


def test_each_child_is_listed_with_the_soonest_first(client, learner, teacher, series):
    profile = create_profile(client, learner)
    fields = {"learnerProfileIds": [profile["id"]]}
    create_paid_booking(client, learner, teacher, "2027-02-28 10:00", **fields)

    items = list_regular_teachers(client, learner)

    assert [item["booking"]["learnerProfiles"] for item in items] == [[profile], []]


def test_teacher_leaves_sixty_days_after_the_last_lesson(client, clock, learner, teacher):
    create_completed_booking(client, learner, teacher)
    assert len(list_regular_teachers(client, learner)) == 1

    clock.advance_time(timedelta(days=60))

    assert list_regular_teachers(client, learner) == []


def test_blocked_teacher_without_a_lesson_is_left_out(client, learner, teacher):
    create_completed_booking(client, learner, teacher)

    block_user(client, learner, teacher)

    assert list_regular_teachers(client, learner) == []
