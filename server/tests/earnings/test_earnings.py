import pytest

from tests.bookings.helpers import create_completed_booking
from tests.factories import ALL_HOURS, create_teacher
from tests.helpers import parse_bangkok_time, read_json
from tests.reports.helpers import create_report, resolve_report
from tests.wallet.helpers import create_withdrawal


@pytest.fixture
def teacher(client):
    return create_teacher(client, rules=ALL_HOURS)


def get_earnings(client, teacher):
    return read_json(client.get("/me/earnings", headers=teacher.headers))


def get_totals_satang(client, teacher):
    earnings = get_earnings(client, teacher)
    return {period: earnings[f"{period}Satang"] for period in ("today", "month", "total")}


def list_chart_values(periods):
    return [(period["startDate"], period["amountSatang"]) for period in periods]


def test_today_and_this_month_start_at_bangkok_midnight(client, learner, teacher):
    create_completed_booking(client, learner, teacher, "2027-02-28 22:30")
    create_completed_booking(client, learner, teacher, "2027-03-01 00:00", durationMin=90)

    totals = get_totals_satang(client, teacher)

    assert totals == {"today": 81_000, "month": 81_000, "total": 135_000}


def test_cash_lesson_counts_as_its_total_less_the_fee(client, learner, teacher):
    create_completed_booking(client, learner, teacher, paymentMethod="cash")

    assert get_totals_satang(client, teacher) == {"today": 54_000, "month": 54_000, "total": 54_000}


def test_withdrawal_does_not_reduce_earnings(client, clock, learner, teacher):
    create_completed_booking(client, learner, teacher)
    clock.set_time(parse_bangkok_time("2027-03-03 10:00"))

    create_withdrawal(client, teacher, 54_000)

    assert get_totals_satang(client, teacher) == {"today": 0, "month": 54_000, "total": 54_000}


def test_reversal_removes_the_earning_from_its_own_day(client, clock, learner, teacher, admin):
    booking = create_completed_booking(client, learner, teacher)
    report = create_report(client, learner, "booking", booking["id"], "false_completion")
    clock.set_time(parse_bangkok_time("2027-03-03 10:00"))

    resolve_report(client, admin, report, "teacher_cancellation")

    assert get_totals_satang(client, teacher) == {"today": 0, "month": 0, "total": 0}


def test_lessons_of_another_teacher_are_not_counted(client, learner, teacher):
    create_completed_booking(client, learner, create_teacher(client))

    assert get_totals_satang(client, teacher) == {"today": 0, "month": 0, "total": 0}


def test_daily_chart_has_the_last_seven_days(client, learner, teacher):
    create_completed_booking(client, learner, teacher, "2027-02-26 10:00")
    create_completed_booking(client, learner, teacher, "2027-02-27 10:00")
    create_completed_booking(client, learner, teacher, "2027-03-05 10:00", durationMin=90)

    assert list_chart_values(get_earnings(client, teacher)["days"]) == [
        ("2027-02-27", 54_000),
        ("2027-02-28", 0),
        ("2027-03-01", 0),
        ("2027-03-02", 0),
        ("2027-03-03", 0),
        ("2027-03-04", 0),
        ("2027-03-05", 81_000),
    ]


def test_monthly_chart_has_the_last_six_months_across_a_new_year(client, clock, learner, teacher):
    clock.set_time(parse_bangkok_time("2027-07-30 10:00"))
    create_completed_booking(client, learner, teacher, "2027-07-31 10:00")
    create_completed_booking(client, learner, teacher, "2027-08-01 10:00")
    create_completed_booking(client, learner, teacher, "2027-08-31 10:00")
    clock.set_time(parse_bangkok_time("2028-01-31 10:00"))

    assert list_chart_values(get_earnings(client, teacher)["months"]) == [
        ("2027-08-01", 108_000),
        ("2027-09-01", 0),
        ("2027-10-01", 0),
        ("2027-11-01", 0),
        ("2027-12-01", 0),
        ("2028-01-01", 0),
    ]
