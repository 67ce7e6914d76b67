from datetime import timedelta

from tests.bookings.helpers import (
    cancel_booking,
    create_accepted_booking,
    create_booking,
    create_paid_booking,
    get_booking,
    move_booking,
)
from tests.helpers import format_instant
from tests.notes.helpers import save_note
from tests.series.helpers import complete_lessons, get_series


def test_series_sums_what_was_paid_and_refunded(client, learner, series, lessons):
    cancel_booking(client, learner, lessons[3])

    detail = get_series(client, learner, series)

    assert (detail["paidSatang"], detail["refundedSatang"]) == (240_000, 60_000)


def test_amount_due_leaves_out_a_taken_date(client, clock, learner, other_learner, teacher):
    booking = create_accepted_booking(client, learner, teacher, weekCount=4)
    clock.advance_time(timedelta(minutes=15))

    create_paid_booking(client, other_learner, teacher, "2027-03-08 10:00")

    detail = get_series(client, learner, booking)
    assert detail["dueSatang"] == 180_000
    assert detail["paymentDue"]["takenStartTimes"] == [format_instant("2027-03-08 10:00")]


def test_payment_due_is_hidden_from_the_teacher(client, learner, teacher):
    booking = create_accepted_booking(client, learner, teacher, weekCount=4)

    assert get_series(client, teacher, booking)["paymentDue"] is None


def test_remaining_count_leaves_out_final_lessons(client, learner, teacher, series, lessons):
    cancel_booking(client, learner, lessons[3])
    complete_lessons(client, teacher, series, 1)

    assert get_series(client, learner, series)["remainingCount"] == 2


def test_each_lesson_has_its_note(client, learner, teacher, series):
    complete_lessons(client, teacher, series, 1)
    save_note(client, teacher, series, coveredText="Middle C")

    texts = [lesson["noteText"] for lesson in get_series(client, learner, series)["lessons"]]

    assert texts == ["Middle C", "", "", ""]


def test_single_move_keeps_the_weekly_time(client, learner, teacher, series):
    move_booking(client, learner, teacher, series, "2027-03-01 12:00")

    detail = get_series(client, learner, series)

    assert detail["weeklyStartAt"] == format_instant("2027-03-08 10:00")
    assert detail["lessons"][0]["movedFromAt"] == format_instant("2027-03-01 10:00")


def test_teacher_sees_the_earning_of_the_whole_request(client, learner, teacher):
    booking = create_booking(client, learner, teacher, weekCount=12)

    assert get_booking(client, teacher, booking)["series"]["unconfirmedEarningSatang"] == 648_000
    assert booking["series"]["unconfirmedEarningSatang"] is None
