import pytest

from tests.bookings.helpers import cancel_booking, create_completed_booking, create_paid_booking
from tests.factories import ALL_HOURS, create_teacher, renew_session
from tests.helpers import parse_bangkok_time
from tests.reports.helpers import create_report, resolve_report
from tests.statements.helpers import get_statement, get_year_summary, omit_zeros
from tests.wallet.helpers import create_withdrawal, credit_wallet, reject_withdrawal


@pytest.fixture
def teacher(client):
    return create_teacher(client, rules=ALL_HOURS)


def get_month_totals(client, teacher, month):
    return omit_zeros(get_statement(client, teacher, year=2027, month=month)["totals"])


def test_month_separates_prepaid_and_cash_lessons(client, learner, teacher):
    create_completed_booking(client, learner, teacher, "2027-03-01 10:00", durationMin=90)
    create_completed_booking(client, learner, teacher, "2027-03-02 10:00", paymentMethod="cash")

    assert get_month_totals(client, teacher, 3) == {
        "lessonCount": 2,
        "prepaidSatang": 90_000,
        "cashCollectedSatang": 60_000,
        "feeSatang": 15_000,
        "earnedSatang": 135_000,
    }


def test_wallet_credit_in_a_cash_lesson_counts_as_prepaid(client, learner, teacher):
    credit_wallet(client, learner, 20_000)

    create_completed_booking(client, learner, teacher, paymentMethod="cash", applyWalletCredit=True)

    totals = get_month_totals(client, teacher, 3)
    assert (totals["prepaidSatang"], totals["cashCollectedSatang"]) == (20_000, 40_000)


def test_late_cancellation_earns_without_counting_as_a_lesson(client, clock, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)
    clock.set_time(parse_bangkok_time("2027-03-01 09:00"))

    cancel_booking(client, learner, booking)

    assert get_month_totals(client, teacher, 3) == {
        "prepaidSatang": 30_000,
        "feeSatang": 3_000,
        "earnedSatang": 27_000,
    }


def test_reversal_belongs_to_the_month_of_the_decision(client, clock, learner, teacher, admin):
    booking = create_completed_booking(client, learner, teacher, "2027-02-27 10:00")
    report = create_report(client, learner, "booking", booking["id"])
    clock.set_time(parse_bangkok_time("2027-03-02 10:00"))

    resolve_report(client, admin, report, "teacher_cancellation")

    assert get_month_totals(client, teacher, 2)["earnedSatang"] == 54_000
    assert get_month_totals(client, teacher, 3) == {
        "lessonCount": -1,
        "prepaidSatang": -60_000,
        "feeSatang": -6_000,
        "earnedSatang": -54_000,
    }


def test_returned_withdrawal_is_not_withdrawn(client, teacher, admin):
    credit_wallet(client, teacher, 50_000)
    create_withdrawal(client, teacher, 20_000)

    reject_withdrawal(client, admin, create_withdrawal(client, teacher, 10_000))

    assert get_month_totals(client, teacher, 2) == {"withdrawnSatang": 20_000}


def test_line_names_the_lesson_and_the_learner(client, learner, teacher):
    create_completed_booking(client, learner, teacher, paymentMethod="cash")

    [line] = get_statement(client, teacher, year=2027)["lines"]

    assert (line["booking"]["subject"], line["booking"]["otherUser"]["name"]) == ("piano", "Hana")


def test_months_start_at_bangkok_midnight_and_are_listed_newest_first(client, learner, teacher):
    create_completed_booking(client, learner, teacher, "2027-02-28 22:30")
    create_completed_booking(client, learner, teacher, "2027-03-01 00:00", durationMin=90)

    months = get_year_summary(client, teacher, 2027)["months"]

    assert [(month["startDate"], month["totals"]["earnedSatang"]) for month in months] == [
        ("2027-03-01", 81_000),
        ("2027-02-01", 54_000),
    ]


def test_year_excludes_the_last_evening_of_the_year_before(client, clock, learner, teacher):
    clock.set_time(parse_bangkok_time("2027-12-30 10:00"))
    parties = (client, renew_session(client, learner), teacher := renew_session(client, teacher))
    create_completed_booking(*parties, "2027-12-31 22:30")
    create_completed_booking(*parties, "2028-01-01 00:00", durationMin=90)

    summary = get_year_summary(client, teacher, 2028)

    assert (summary["firstYear"], summary["totals"]["earnedSatang"]) == (2027, 81_000)


def test_lessons_of_another_teacher_are_not_counted(client, learner, teacher):
    create_completed_booking(client, learner, create_teacher(client))

    summary = get_year_summary(client, teacher, 2027)

    assert (summary["firstYear"], summary["months"]) == (None, [])
