from tests.agenda.helpers import create_cash_lesson, list_week_days
from tests.availability.helpers import build_window
from tests.bookings.helpers import cancel_booking, create_booking, create_completed_booking
from tests.factories import ALL_HOURS, create_teacher
from tests.helpers import parse_bangkok_time, record_sql_statements
from tests.time_off.helpers import take_time_off


def test_day_lists_completed_booked_and_requested_lessons(client, learner, teacher):
    create_completed_booking(client, learner, teacher, "2027-03-01 10:00")
    create_booking(client, learner, teacher, "2027-03-01 13:00")
    create_cash_lesson(client, learner, teacher, "2027-03-01 11:30")

    monday, *_ = list_week_days(client, teacher)

    statuses = [lesson["status"] for lesson in monday["lessons"]]
    assert statuses == ["completed", "accepted", "requested"]


def test_cancelled_lesson_is_omitted(client, learner, teacher):
    cancel_booking(client, learner, create_cash_lesson(client, learner, teacher))

    monday, *_ = list_week_days(client, teacher)

    assert monday["lessons"] == []


def test_week_runs_between_bangkok_midnights(client, learner):
    teacher = create_teacher(client, rules=ALL_HOURS)
    for start in ["2027-02-28 22:30", "2027-03-01 00:00", "2027-03-07 22:30", "2027-03-08 00:00"]:
        create_cash_lesson(client, learner, teacher, start)

    days = list_week_days(client, teacher)

    assert [len(day["lessons"]) for day in days] == [1, 0, 0, 0, 0, 0, 1]


def test_blocked_hours_split_the_working_hours(client, teacher):
    take_time_off(client, teacher, "2027-03-01", **build_window("11:00", "12:00"))

    monday, *_ = list_week_days(client, teacher)

    assert monday["blockedWindows"] == [build_window("11:00", "12:00")]
    assert monday["workingWindows"] == [
        build_window("10:00", "11:00"),
        build_window("12:00", "14:00"),
    ]


def test_past_day_off_outlasts_a_later_change(client, clock, teacher):
    take_time_off(client, teacher, "2027-03-01")
    clock.set_time(parse_bangkok_time("2027-03-02 08:00"))

    take_time_off(client, teacher, "2027-03-02")

    monday, *_ = list_week_days(client, teacher)
    assert monday["blockedWindows"] == [build_window("00:00", "24:00")]


def test_statement_count_does_not_grow_with_the_lessons(client, learner, other_learner, teacher):
    create_cash_lesson(client, learner, teacher)
    with record_sql_statements(client) as one_lesson_statements:
        list_week_days(client, teacher)

    create_cash_lesson(client, other_learner, teacher, "2027-03-01 12:00")
    with record_sql_statements(client) as two_lesson_statements:
        list_week_days(client, teacher)

    assert len(two_lesson_statements) == len(one_lesson_statements)
