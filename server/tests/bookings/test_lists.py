from datetime import timedelta

from tests.agenda.helpers import create_cash_lesson
from tests.bookings.helpers import (
    create_accepted_booking,
    create_booking,
    create_completed_booking,
    create_paid_booking,
    decline_booking,
    list_bookings,
    list_statuses,
)
from tests.factories import create_teacher
from tests.helpers import format_instant, parse_bangkok_time, read_json, record_sql_statements


def get_next_lesson(client, learner):
    return read_json(client.get("/me/next-lesson", headers=learner.headers))["booking"]


def test_each_tab_lists_its_statuses(client, learner, teacher):
    create_completed_booking(client, learner, teacher, "2027-03-01 10:00")
    create_booking(client, learner, teacher, "2027-03-08 10:00")
    decline_booking(client, teacher, create_booking(client, learner, teacher, "2027-03-15 10:00"))

    assert list_statuses(client, learner, tab="upcoming") == ["requested"]
    assert list_statuses(client, learner, tab="past") == ["completed"]
    assert list_statuses(client, learner, tab="cancelled") == ["declined"]
    assert list_statuses(client, learner) == ["declined", "requested", "completed"]


def test_upcoming_pages_run_from_the_earliest_lesson(client, learner, teacher):
    create_booking(client, learner, teacher, "2027-03-01 13:00", weekCount=11)
    create_booking(client, learner, teacher, "2027-03-01 10:00", weekCount=11)
    first_page = read_json(client.get("/bookings?tab=upcoming", headers=learner.headers))

    items = list_bookings(client, learner, tab="upcoming", cursor=first_page["nextCursor"])

    assert [item["startAt"] for item in items] == [
        format_instant("2027-05-10 10:00"),
        format_instant("2027-05-10 13:00"),
    ]


def test_role_separates_teaching_from_learning(client, learner, teacher):
    create_paid_booking(client, learner, teacher)
    create_booking(client, teacher, create_teacher(client))

    assert list_statuses(client, teacher, role="teacher") == ["paid"]
    assert list_statuses(client, teacher, role="learner") == ["requested"]


def test_list_filters_by_the_other_user(client, learner, other_learner, teacher):
    create_booking(client, learner, teacher)
    create_booking(client, other_learner, teacher)

    items = list_bookings(client, teacher, otherUserId=other_learner.id)

    assert [item["learner"]["name"] for item in items] == ["Leo"]


def test_statement_count_does_not_grow_with_the_page(client, learner, other_learner, teacher):
    create_booking(client, learner, teacher)
    with record_sql_statements(client) as short_page_statements:
        list_bookings(client, teacher)

    create_booking(client, other_learner, teacher, weekCount=12)
    with record_sql_statements(client) as long_page_statements:
        list_bookings(client, teacher)

    assert len(long_page_statements) == len(short_page_statements)


def test_next_lesson_skips_requests_and_lessons_that_ended(client, clock, learner, teacher):
    create_cash_lesson(client, learner, teacher, "2027-03-01 10:00", weekCount=3)
    clock.set_time(parse_bangkok_time("2027-03-01 11:00"))
    create_booking(client, learner, teacher, "2027-03-01 13:00")

    assert get_next_lesson(client, learner)["startAt"] == format_instant("2027-03-08 10:00")


def test_next_lesson_omits_a_booking_past_its_payment_deadline(client, clock, learner, teacher):
    create_accepted_booking(client, learner, teacher)

    clock.advance_time(timedelta(minutes=15))

    assert get_next_lesson(client, learner) is None
