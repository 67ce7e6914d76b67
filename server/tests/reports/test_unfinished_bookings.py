from datetime import timedelta
from functools import partial

import pytest

from tests.bookings.helpers import advance_booking_to, create_accepted_booking, create_paid_booking
from tests.helpers import parse_bangkok_time, read_error, run_in_parallel, run_periodic_jobs
from tests.reports.helpers import create_report, list_open_reports, resolve_report

DAY_AFTER_END = parse_bangkok_time("2027-03-02 11:00")


@pytest.fixture
def overdue_booking(client, clock, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)
    clock.set_time(DAY_AFTER_END)
    return booking


def list_reports_after_jobs(client, admin):
    run_periodic_jobs(client)
    return list_open_reports(client, admin)


def test_booking_joins_the_queue_24_hours_after_its_end(client, admin, overdue_booking):
    [report] = list_reports_after_jobs(client, admin)

    assert report["targetId"] == overdue_booking["id"]
    assert (report["category"], report["reporter"]) == ("unfinished", None)


@pytest.mark.usefixtures("overdue_booking")
def test_booking_is_not_queued_a_second_earlier(client, clock, admin):
    clock.set_time(DAY_AFTER_END - timedelta(seconds=1))

    assert list_reports_after_jobs(client, admin) == []


@pytest.mark.usefixtures("overdue_booking")
def test_several_instances_queue_a_booking_once(client, admin):
    run_in_parallel([partial(run_periodic_jobs, client)] * 3)

    assert len(list_reports_after_jobs(client, admin)) == 1


def test_unpaid_booking_is_not_queued(client, clock, learner, teacher, admin):
    create_accepted_booking(client, learner, teacher)
    clock.set_time(DAY_AFTER_END)

    assert list_reports_after_jobs(client, admin) == []


def test_booking_is_queued_once_its_other_report_is_dismissed(
    client, learner, admin, overdue_booking
):
    report = create_report(client, learner, "booking", overdue_booking["id"])
    resolve_report(client, admin, report, "dismiss")

    assert [item["category"] for item in list_reports_after_jobs(client, admin)] == ["unfinished"]


@pytest.mark.usefixtures("overdue_booking")
def test_report_cannot_be_dismissed_while_the_booking_is_unfinished(client, admin):
    [report] = list_reports_after_jobs(client, admin)

    response = resolve_report(client, admin, report, "dismiss")

    assert read_error(response) == (409, "resolution_not_allowed")


def test_report_can_be_dismissed_after_a_late_completion(client, teacher, admin, overdue_booking):
    [report] = list_reports_after_jobs(client, admin)
    advance_booking_to(client, teacher, overdue_booking, "completed")

    resolve_report(client, admin, report, "dismiss")

    assert list_reports_after_jobs(client, admin) == []
