from datetime import timedelta
from functools import partial

import pytest

from app.bookings.jobs import expire_overdue_bookings
from tests.bookings.helpers import (
    accept_booking,
    create_accepted_booking,
    create_booking,
    get_booking,
    list_statuses,
)
from tests.helpers import (
    START_TIME,
    format_instant,
    get_runtime,
    parse_bangkok_time,
    read_error,
    run_in_parallel,
    run_periodic_jobs,
)
from tests.notifications.helpers import list_notification_kinds
from tests.wallet.helpers import credit_wallet


@pytest.mark.parametrize(
    ("requested_at", "now", "expected_status"),
    [
        ("2027-02-26 09:00", "2027-02-27 08:59:59", "requested"),
        ("2027-02-26 09:00", "2027-02-27 09:00", "expired"),
        ("2027-03-01 08:00", "2027-03-01 10:00", "expired"),
    ],
)
def test_request_expires_after_24_hours_or_at_its_start(
    client, clock, learner, teacher, requested_at, now, expected_status
):
    clock.set_time(parse_bangkok_time(requested_at))
    booking = create_booking(client, learner, teacher, "2027-03-01 10:00")

    clock.set_time(parse_bangkok_time(now))

    assert get_booking(client, learner, booking)["status"] == expected_status


def test_overdue_request_cannot_be_accepted_before_the_job_runs(client, clock, learner, teacher):
    booking = create_booking(client, learner, teacher)
    clock.advance_time(timedelta(hours=24))

    assert read_error(accept_booking(client, teacher, booking)) == (409, "booking_expired")


def test_job_on_several_instances_expires_a_request_once(client, clock, learner, teacher):
    create_booking(client, learner, teacher)
    clock.advance_time(timedelta(hours=24))

    run_in_parallel([partial(client.portal.call, expire_overdue_bookings, get_runtime(client))] * 3)

    assert list_notification_kinds(client, learner) == ["booking_expired"]


def test_timeline_dates_the_expiry_at_its_deadline(client, clock, learner, teacher):
    booking = create_booking(client, learner, teacher)

    clock.advance_time(timedelta(hours=30))

    last_entry = get_booking(client, learner, booking)["timeline"][-1]
    assert last_entry["createdAt"] == format_instant("2027-02-27 09:00")


def test_credit_of_an_overdue_request_pays_for_the_next_request(client, clock, learner, teacher):
    credit_wallet(client, learner, 20_000)
    create_booking(client, learner, teacher, applyWalletCredit=True)
    clock.advance_time(timedelta(hours=24))

    booking = create_booking(
        client, learner, teacher, applyWalletCredit=True, expectedTotalSatang=60_000
    )

    assert booking["walletAppliedSatang"] == 20_000


@pytest.mark.parametrize(
    ("elapsed_time", "expected_tab"),
    [(timedelta(hours=23, minutes=59), "upcoming"), (timedelta(hours=24), "cancelled")],
)
def test_unpaid_booking_stays_upcoming_for_24_hours(
    client, clock, learner, teacher, elapsed_time, expected_tab
):
    create_accepted_booking(client, learner, teacher)
    clock.set_time(START_TIME + timedelta(minutes=15))
    run_periodic_jobs(client)

    clock.set_time(START_TIME + elapsed_time)

    assert list_statuses(client, learner, tab=expected_tab) == ["expired"]
