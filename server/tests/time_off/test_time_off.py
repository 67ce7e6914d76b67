from functools import partial

import pytest

from tests.agenda.helpers import create_cash_lesson
from tests.availability.helpers import build_window
from tests.bookings.helpers import (
    advance_booking_to,
    cancel_booking,
    create_accepted_booking,
    create_booking,
    create_paid_booking,
    get_booking,
    list_bookings,
    list_start_dates,
    list_statuses,
    move_booking,
    request_booking,
)
from tests.factories import ALL_HOURS, create_teacher
from tests.helpers import parse_bangkok_time, read_error, run_in_parallel
from tests.notifications.helpers import list_notification_kinds, list_notifications
from tests.slots.helpers import list_slot_times
from tests.time_off.helpers import list_covered_lessons, list_ids, post_time_off, take_time_off
from tests.wallet.helpers import credit_wallet, get_balance_satang

TWO_WEEKS = ("2027-03-01", "2027-03-14")


def cancel_covered_lessons(client, teacher, *dates, **fields):
    lessons = list_covered_lessons(client, teacher, *dates)
    return take_time_off(client, teacher, *dates, cancel=lessons, **fields)


def test_preview_lists_the_lessons_and_requests_in_range(client, learner, other_learner, teacher):
    create_paid_booking(client, learner, teacher, weekCount=3)
    create_booking(client, other_learner, teacher, "2027-03-01 12:00")

    lessons = list_covered_lessons(client, teacher, *TWO_WEEKS)

    assert [lesson["status"] for lesson in lessons] == ["paid", "requested", "paid"]


@pytest.mark.parametrize(
    ("start", "end", "expected_count"),
    [("09:00", "10:00", 0), ("10:30", "11:00", 1), ("11:00", "12:00", 0)],
)
def test_hours_cover_a_lesson_that_overlaps(client, learner, teacher, start, end, expected_count):
    create_cash_lesson(client, learner, teacher, "2027-03-01 10:00")

    assert len(list_covered_lessons(client, teacher, **build_window(start, end))) == expected_count


def test_day_covers_a_lesson_that_runs_into_it(client, learner):
    teacher = create_teacher(client, rules=ALL_HOURS)
    create_cash_lesson(client, learner, teacher, "2027-02-28 23:30")

    assert list_start_dates(list_covered_lessons(client, teacher, "2027-03-01")) == ["2027-02-28"]


def test_lesson_being_taught_is_not_covered(client, learner, teacher):
    advance_booking_to(client, teacher, create_cash_lesson(client, learner, teacher), "teaching")

    assert list_covered_lessons(client, teacher) == []


def test_lesson_that_has_ended_is_not_covered(client, clock, learner, teacher):
    create_cash_lesson(client, learner, teacher, "2027-03-01 10:00")

    clock.set_time(parse_bangkok_time("2027-03-01 11:00"))

    assert list_covered_lessons(client, teacher) == []


def test_sick_day_refunds_in_full(client, clock, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)
    clock.set_time(parse_bangkok_time("2027-03-01 09:00"))

    take_time_off(client, teacher, cancel=[booking])

    assert get_booking(client, learner, booking)["cancelledBy"] == "teacher"
    assert get_balance_satang(client, learner) == 60_000


def test_cancelled_slot_does_not_go_back_on_sale(client, learner, teacher):
    take_time_off(client, teacher, cancel=[create_paid_booking(client, learner, teacher)])

    assert list_slot_times(client, learner, teacher) == []


def test_request_is_declined_and_returns_its_credit(client, learner, teacher):
    credit_wallet(client, learner, 20_000)
    booking = create_booking(client, learner, teacher, applyWalletCredit=True)

    take_time_off(client, teacher, cancel=[booking])

    assert list_statuses(client, learner) == ["declined"]
    assert get_balance_satang(client, learner) == 20_000


@pytest.mark.parametrize(
    ("create_series", "expected_statuses"),
    [
        (create_booking, ["requested", "declined"]),
        (create_accepted_booking, ["accepted", "cancelled"]),
        (create_paid_booking, ["paid", "cancelled"]),
    ],
)
def test_other_weeks_of_a_series_stay(client, learner, teacher, create_series, expected_statuses):
    create_series(client, learner, teacher, weekCount=2)

    cancel_covered_lessons(client, teacher, "2027-03-01")

    assert list_statuses(client, learner) == expected_statuses


def test_learner_gets_one_notice_for_several_requests(client, learner, teacher):
    create_paid_booking(client, learner, teacher, "2027-03-01 10:00", weekCount=2)
    create_booking(client, learner, teacher, "2027-03-01 12:00")
    earlier_kinds = list_notification_kinds(client, learner)

    cancel_covered_lessons(client, teacher, *TWO_WEEKS)

    assert list_notification_kinds(client, learner) == [*earlier_kinds, "time_off_refunded"]
    assert list_notifications(client, learner)[0]["body"] == (
        "Ploy S. is taking time off. Lessons cancelled: 3, starting with Mon 1 Mar at 10:00. "
        "฿1,200 is back in your wallet."
    )


def test_cancelled_and_declined_lessons_carry_the_message(client, learner, teacher):
    create_paid_booking(client, learner, teacher, "2027-03-01 10:00")
    create_booking(client, learner, teacher, "2027-03-08 10:00")

    cancel_covered_lessons(client, teacher, *TWO_WEEKS, message="Away for Songkran")

    lessons = [get_booking(client, learner, item) for item in list_bookings(client, learner)]
    assert [lesson["closingReason"] for lesson in lessons] == ["Away for Songkran"] * 2


def test_unticked_lesson_stays_and_is_returned(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)

    result = take_time_off(client, teacher)

    assert list_ids(result["keptBookings"]) == [booking["id"]]
    assert list_statuses(client, learner) == ["paid"]


def test_lesson_booked_meanwhile_refuses_the_whole_change(client, learner, other_learner, teacher):
    booking = create_paid_booking(client, learner, teacher)
    create_booking(client, other_learner, teacher, "2027-03-01 13:00")

    response = post_time_off(client, teacher, cancel=[booking], keepBookingIds=[])

    assert read_error(response) == (409, "unreviewed_lessons")
    assert list_statuses(client, learner) == ["paid"]
    assert "13:00" in list_slot_times(client, learner, teacher)


def test_lesson_moved_out_meanwhile_is_not_cancelled(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)
    move_booking(client, learner, teacher, booking, "2027-03-08 10:00")

    response = post_time_off(client, teacher, cancel=[booking])

    assert read_error(response) == (409, "unreviewed_lessons")


def test_lesson_that_the_learner_cancelled_meanwhile_is_skipped(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)
    cancel_booking(client, learner, booking)

    take_time_off(client, teacher, cancel=[booking])

    assert get_booking(client, learner, booking)["cancelledBy"] == "learner"


def test_parallel_retries_act_once(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)
    send = partial(take_time_off, client, teacher, cancel=[booking], keepBookingIds=[])

    results = run_in_parallel([send] * 3)

    assert [len(result["availability"]["exceptions"]) for result in results] == [1, 1, 1]
    assert get_balance_satang(client, learner) == 60_000
    assert list_notification_kinds(client, learner).count("time_off_refunded") == 1


def test_time_off_and_a_parallel_request_exclude_each_other(client, learner, teacher):
    responses = run_in_parallel(
        [
            partial(post_time_off, client, teacher, keepBookingIds=[]),
            partial(request_booking, client, learner, teacher, expectedTotalSatang=60_000),
        ]
    )

    assert sorted(response.is_success for response in responses) == [False, True]


def test_lesson_of_another_teacher_is_not_found(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)

    response = post_time_off(client, create_teacher(client), cancel=[booking])

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("from_date", "to_date", "expected_code"),
    [
        ("2027-03-02", "2027-03-01", "invalid_input"),
        ("2027-03-01", "2028-03-01", "invalid_input"),
        ("2027-02-24", "2027-02-25", "time_off_passed"),
    ],
)
def test_impossible_range_is_refused(client, teacher, from_date, to_date, expected_code):
    assert read_error(post_time_off(client, teacher, from_date, to_date)) == (422, expected_code)


def test_date_limit_refuses_the_cancellations_too(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)
    take_time_off(client, teacher, "2028-01-01", "2028-12-31")

    response = post_time_off(client, teacher, cancel=[booking])

    assert read_error(response) == (422, "date_exception_limit")
    assert list_statuses(client, learner) == ["paid"]
