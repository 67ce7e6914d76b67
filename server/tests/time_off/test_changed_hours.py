from tests.agenda.helpers import create_cash_lesson
from tests.availability.helpers import (
    MONDAY,
    build_blocked_day,
    build_extra_window,
    build_rule,
    put_availability,
)
from tests.bookings.helpers import create_paid_booking, list_start_dates, list_statuses
from tests.helpers import read_error, read_json
from tests.wallet.helpers import get_balance_satang


def list_covered_dates(client, teacher, *, rules=(), exceptions=()):
    body = {"rules": rules, "exceptions": exceptions}
    response = client.post("/me/availability/preview", json=body, headers=teacher.headers)
    return list_start_dates(read_json(response)["items"])


def test_shorter_hours_cover_only_the_lessons_that_no_longer_fit(client, learner, teacher):
    create_cash_lesson(client, learner, teacher, "2027-03-01 10:00")
    create_cash_lesson(client, learner, teacher, "2027-03-08 12:00", weekCount=2)

    dates = list_covered_dates(client, teacher, rules=[build_rule(MONDAY, "10:00", "12:30")])

    assert dates == ["2027-03-08", "2027-03-15"]


def test_removed_extra_hours_cover_their_lesson(client, learner, teacher):
    extra_hours = build_extra_window("2027-03-02", "10:00", "11:00")
    put_availability(client, teacher, exceptions=[extra_hours])
    create_cash_lesson(client, learner, teacher, "2027-03-02 10:00")

    assert list_covered_dates(client, teacher) == ["2027-03-02"]


def test_lesson_kept_earlier_is_not_covered_by_an_unrelated_change(client, learner, teacher):
    create_cash_lesson(client, learner, teacher)
    put_availability(client, teacher, rules=[])

    assert list_covered_dates(client, teacher, exceptions=[build_blocked_day("2027-03-02")]) == []


def test_new_day_off_covers_a_lesson_outside_the_hours(client, learner, teacher):
    create_cash_lesson(client, learner, teacher)
    put_availability(client, teacher, rules=[])

    dates = list_covered_dates(client, teacher, exceptions=[build_blocked_day("2027-03-01")])

    assert dates == ["2027-03-01"]


def test_change_that_covers_an_unreviewed_lesson_is_refused(client, learner, teacher):
    create_cash_lesson(client, learner, teacher)

    response = put_availability(client, teacher, rules=[], keepBookingIds=[])

    assert read_error(response) == (409, "unreviewed_lessons")


def test_change_cancels_the_chosen_lesson_with_a_refund(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)

    put_availability(client, teacher, rules=[], cancelBookingIds=[booking["id"]])

    assert list_statuses(client, learner) == ["cancelled"]
    assert get_balance_satang(client, learner) == 60_000
