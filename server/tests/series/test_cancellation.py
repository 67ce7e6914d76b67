from tests.bookings.helpers import (
    cancel_booking,
    create_booking,
    get_booking,
)
from tests.helpers import parse_bangkok_time, read_error
from tests.notifications.helpers import list_notifications
from tests.series.helpers import cancel_lessons, list_lessons
from tests.wallet.helpers import get_balance_satang


def list_statuses(client, user, series):
    return [lesson["status"] for lesson in list_lessons(client, user, series)]


def test_only_the_listed_lessons_are_cancelled(client, learner, series, lessons):
    cancel_lessons(client, learner, [lessons[1], lessons[3]], 120_000)

    assert list_statuses(client, learner, series) == ["paid", "cancelled", "paid", "cancelled"]


def test_each_lesson_is_refunded_by_its_own_rule(client, clock, learner, lessons):
    clock.set_time(parse_bangkok_time("2027-03-01 08:00"))

    cancel_lessons(client, learner, lessons[:2], 90_000)

    assert get_balance_satang(client, learner) == 90_000


def test_lesson_cancelled_meanwhile_cancels_no_other(client, learner, teacher, series, lessons):
    cancel_booking(client, teacher, lessons[1])

    response = cancel_lessons(client, learner, lessons[:2], 120_000)

    assert read_error(response) == (409, "invalid_transition")
    assert list_statuses(client, learner, series) == ["paid", "cancelled", "paid", "paid"]


def test_lesson_of_another_request_is_refused(client, learner, teacher, lessons):
    other_booking = create_booking(client, learner, teacher, "2027-03-02 10:00")

    response = cancel_lessons(client, learner, [lessons[0], other_booking], 60_000)

    assert read_error(response) == (409, "invalid_transition")


def test_other_party_gets_one_notification_with_the_count(client, learner, teacher, lessons):
    cancel_lessons(client, learner, lessons[1:3], 120_000)

    [body] = [
        item["body"] for item in list_notifications(client, teacher) if "cancel" in item["kind"]
    ]
    assert body.startswith("2 of your weekly lessons with Hana were cancelled.")


def test_every_cancelled_lesson_carries_the_reason(client, learner, teacher, lessons):
    cancel_lessons(client, learner, lessons[1:3], 120_000, reason="School trip")

    reasons = [get_booking(client, teacher, lesson)["closingReason"] for lesson in lessons]
    assert reasons == ["", "School trip", "School trip", ""]
