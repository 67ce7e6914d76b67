import pytest
from sqlmodel import update

from app.ledger.models import FeeEntry, WalletTxn
from tests.bookings.helpers import create_completed_booking, create_paid_booking
from tests.helpers import read_json, record_sql_statements, run_transaction
from tests.wallet.helpers import (
    approve_withdrawal,
    create_withdrawal,
    credit_wallet,
    get_reconciliation,
)


def test_summary_shows_both_sides_of_the_equation(client, learner, teacher, admin):
    create_completed_booking(client, learner, teacher)
    create_paid_booking(client, learner, teacher, "2027-03-08 10:00", durationMin=90)
    credit_wallet(client, learner, 35_000)
    approve_withdrawal(client, admin, create_withdrawal(client, learner, 10_000))
    create_withdrawal(client, learner, 20_000)

    assert read_json(client.get("/admin/reconciliation", headers=admin.headers)) == {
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
    }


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
