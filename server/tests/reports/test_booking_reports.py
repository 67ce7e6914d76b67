from datetime import timedelta

import pytest

from tests.admin.helpers import list_staff_actions
from tests.bookings.helpers import (
    MONDAY_10,
    advance_booking,
    advance_booking_to,
    create_booking,
    create_completed_booking,
    create_paid_booking,
)
from tests.helpers import parse_bangkok_time, read_error, read_json
from tests.money.helpers import Amounts, get_amounts
from tests.notifications.helpers import list_notification_kinds
from tests.reports.helpers import (
    create_report,
    get_report_detail,
    list_open_reports,
    post_report,
    resolve_report,
)
from tests.wallet.helpers import create_withdrawal, get_wallet

LESSON_START = parse_bangkok_time(MONDAY_10)
AFTER_EARNING_HOLD = parse_bangkok_time("2027-03-03 10:00")


@pytest.fixture
def paid_booking(client, learner, teacher):
    return create_paid_booking(client, learner, teacher)


@pytest.fixture
def completed_booking(client, learner, teacher):
    return create_completed_booking(client, learner, teacher)


@pytest.fixture
def no_show_report(client, clock, learner, paid_booking):
    clock.set_time(LESSON_START)
    return create_report(client, learner, "booking", paid_booking["id"], "no_show")


def test_booking_cannot_be_reported_before_its_start(client, learner, paid_booking):
    response = post_report(client, learner, "booking", paid_booking["id"])

    assert read_error(response) == (409, "booking_not_reportable")


def test_booking_can_be_reported_from_travelling(client, clock, learner, teacher, paid_booking):
    clock.set_time(parse_bangkok_time("2027-03-01 09:00"))
    advance_booking(client, teacher, paid_booking, "travelling")

    assert create_report(client, learner, "booking", paid_booking["id"])["state"] == "open"


def test_only_a_party_can_report_a_booking(client, other_learner, completed_booking):
    response = post_report(client, other_learner, "booking", completed_booking["id"])

    assert read_error(response) == (404, "not_found")


def test_open_report_holds_the_earning(client, clock, learner, teacher, completed_booking):
    create_report(client, learner, "booking", completed_booking["id"])

    clock.set_time(AFTER_EARNING_HOLD)

    assert get_wallet(client, teacher)["spendableSatang"] == 0


@pytest.mark.usefixtures("no_show_report")
def test_open_report_holds_an_earning_credited_later(client, teacher, paid_booking):
    advance_booking_to(client, teacher, paid_booking, "completed")

    [pending_earning] = get_wallet(client, teacher)["pendingEarnings"]

    assert pending_earning["availableAt"] is None


def test_dismissal_releases_the_earning(client, clock, learner, teacher, admin, completed_booking):
    report = create_report(client, learner, "booking", completed_booking["id"])
    clock.set_time(AFTER_EARNING_HOLD)

    resolve_report(client, admin, report, "dismiss")

    assert get_wallet(client, teacher)["spendableSatang"] == 54_000


def test_dismissing_one_of_two_reports_keeps_the_hold(
    client, clock, learner, teacher, admin, completed_booking
):
    create_report(client, learner, "booking", completed_booking["id"])
    teacher_report = create_report(client, teacher, "booking", completed_booking["id"])
    clock.set_time(AFTER_EARNING_HOLD)

    resolve_report(client, admin, teacher_report, "dismiss")

    assert get_wallet(client, teacher)["spendableSatang"] == 0


def test_detail_shows_the_timeline(client, admin, no_show_report):
    timeline = get_report_detail(client, admin, no_show_report)["booking"]["timeline"]

    assert [entry["status"] for entry in timeline] == ["requested", "accepted", "paid"]


def test_detail_says_what_each_resolution_would_pay(client, admin, no_show_report):
    *options, dismissal = get_report_detail(client, admin, no_show_report)["resolutionOptions"]

    settlements = {option["resolution"]: option["settlement"] for option in options}
    refunds_and_earnings = {
        resolution: (settlement["refundSatang"], settlement["earningSatang"])
        for resolution, settlement in settlements.items()
    }
    assert refunds_and_earnings == {
        "teacher_cancellation": (60_000, 0),
        "late_learner_cancellation": (30_000, 27_000),
        "completion": (0, 54_000),
    }
    assert dismissal == {"resolution": "dismiss", "settlement": None}


@pytest.mark.parametrize("status", ["paid", "completed"])
@pytest.mark.parametrize(
    ("resolution", "expected_amounts"),
    [
        ("teacher_cancellation", Amounts(qr=60_000, learner=60_000)),
        (
            "late_learner_cancellation",
            Amounts(qr=60_000, learner=30_000, teacher=27_000, fee=3_000),
        ),
        ("completion", Amounts(qr=60_000, teacher=54_000, fee=6_000)),
    ],
)
def test_resolution_pays_the_same_whether_or_not_the_booking_was_settled(
    client, learner, teacher, admin, paid_booking, status, resolution, expected_amounts
):
    advance_booking_to(client, teacher, paid_booking, status)
    report = create_report(client, learner, "booking", paid_booking["id"])

    resolve_report(client, admin, report, resolution)

    assert get_amounts(client, learner, teacher) == expected_amounts


def test_reversing_a_withdrawn_earning_leaves_a_debt(
    client, clock, learner, teacher, admin, completed_booking
):
    clock.set_time(AFTER_EARNING_HOLD)
    create_withdrawal(client, teacher, 54_000)
    report = create_report(client, learner, "booking", completed_booking["id"], "false_completion")

    resolve_report(client, admin, report, "teacher_cancellation")

    assert get_wallet(client, teacher)["debtSatang"] == 54_000


def test_outcome_closes_the_report_of_the_other_party(client, teacher, admin, no_show_report):
    create_report(client, teacher, "booking", no_show_report["targetId"], "no_show")

    resolve_report(client, admin, no_show_report, "teacher_cancellation")

    assert list_open_reports(client, admin) == []


def test_resolution_notifies_both_parties(client, learner, teacher, admin, no_show_report):
    resolve_report(client, admin, no_show_report, "teacher_cancellation")

    assert list_notification_kinds(client, learner)[-1] == "booking_report_resolved"
    assert list_notification_kinds(client, teacher)[-1] == "booking_report_resolved"


def test_resolution_is_recorded_on_the_reported_user(client, teacher, admin, no_show_report):
    resolve_report(client, admin, no_show_report, "teacher_cancellation")

    [action] = list_staff_actions(client, admin, userId=teacher.id)

    assert (action["kind"], action["targetId"]) == ("resolve_report", no_show_report["id"])


def test_report_is_decided_once(client, admin, no_show_report):
    resolve_report(client, admin, no_show_report, "dismiss")

    response = resolve_report(client, admin, no_show_report, "completion")

    assert read_error(response) == (409, "report_already_resolved")


def test_admin_cannot_resolve_a_report_on_their_own_booking(client, teacher, admin):
    booking = create_completed_booking(client, admin, teacher)
    report = create_report(client, admin, "booking", booking["id"])

    response = resolve_report(client, admin, report, "teacher_cancellation")

    assert read_error(response) == (403, "self_decision")


def test_booking_that_was_never_confirmed_cannot_be_reported(client, clock, learner, teacher):
    booking = create_booking(client, learner, teacher)
    clock.advance_time(timedelta(days=4))

    response = post_report(client, learner, "booking", booking["id"])

    assert read_error(response) == (409, "booking_not_reportable")


def test_queue_gives_the_time_of_a_reported_lesson(client, admin, no_show_report):
    assert list_open_reports(client, admin)[0]["lessonStartAt"] == "2027-03-01T03:00:00Z"


def test_booking_refers_staff_to_its_open_report(client, admin, paid_booking, no_show_report):
    response = client.get(f"/admin/bookings/{paid_booking['id']}", headers=admin.headers)

    assert read_json(response)["openReportId"] == no_show_report["id"]
