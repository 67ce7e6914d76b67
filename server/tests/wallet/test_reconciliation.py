from datetime import timedelta

import pytest
from sqlmodel import update
from structlog.testing import capture_logs

from app.ledger.models import FeeEntry, WalletTxn
from tests.bookings.helpers import create_completed_booking, create_paid_booking
from tests.helpers import (
    START_TIME,
    insert_row,
    read_json,
    record_sql_statements,
    run_periodic_jobs,
    run_transaction,
)
from tests.wallet.helpers import (
    create_withdrawal,
    credit_wallet,
    get_reconciliation,
    pay_withdrawal,
)


def get_report(client, admin):
    return read_json(client.get("/admin/reconciliation", headers=admin.headers))


def test_summary_shows_both_sides_of_the_equation(client, learner, teacher, admin):
    create_completed_booking(client, learner, teacher)
    create_paid_booking(client, learner, teacher, "2027-03-08 10:00", durationMin=90)
    credit_wallet(client, learner, 35_000)
    pay_withdrawal(client, admin, create_withdrawal(client, learner, 10_000))
    create_withdrawal(client, learner, 20_000)

    assert get_report(client, admin) == {
        "qrReceivedSatang": 185_000,
        "withdrawalsPaidSatang": 10_000,
        "netReceivedSatang": 175_000,
        "walletBalancesSatang": 59_000,
        "walletTxnsSatang": 59_000,
        "escrowSatang": 90_000,
        "withdrawalsPendingSatang": 20_000,
        "platformFeesSatang": 6_000,
        "allocatedSatang": 175_000,
        "isBalanced": True,
        "checkedAt": "2027-03-01T03:00:00Z",
        "months": [
            {"startDate": "2027-03-01", "lessonCount": 1, "salesSatang": 60_000, "feeSatang": 6_000}
        ],
    }


@pytest.mark.parametrize(("elapsed_min", "expected_satang"), [(4, 0), (5, 10_000)])
def test_job_repeats_the_check_every_five_minutes(
    client, clock, learner, admin, elapsed_min, expected_satang
):
    run_periodic_jobs(client)
    credit_wallet(client, learner, 10_000)
    clock.advance_time(timedelta(minutes=elapsed_min))

    run_periodic_jobs(client)

    assert get_report(client, admin)["netReceivedSatang"] == expected_satang


def test_staff_can_repeat_the_check_at_once(client, learner, admin):
    run_periodic_jobs(client)
    credit_wallet(client, learner, 10_000)

    client.post("/admin/reconciliation", headers=admin.headers)

    assert get_report(client, admin)["netReceivedSatang"] == 10_000


def test_job_logs_an_unbalanced_ledger(client):
    insert_row(client, FeeEntry(event_key="unfunded", amount_satang=1, created_at=START_TIME))

    with capture_logs() as logs:
        run_periodic_jobs(client)

    assert "ledger_unbalanced" in [log["event"] for log in logs]


@pytest.mark.parametrize("table", [FeeEntry, WalletTxn])
def test_row_altered_by_one_satang_is_detected(client, learner, teacher, table):
    create_completed_booking(client, learner, teacher)
    statement = update(table).values(amount_satang=table.amount_satang + 1)

    run_transaction(client, lambda transaction: transaction.session.exec(statement))

    assert not get_reconciliation(client).is_balanced


def test_every_sum_comes_from_one_statement_and_so_one_snapshot(client):
    with record_sql_statements(client) as statements:
        get_reconciliation(client)

    assert len(statements) == 1
