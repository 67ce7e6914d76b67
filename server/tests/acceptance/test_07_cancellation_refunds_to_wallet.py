from tests.bookings.helpers import cancel_booking, create_paid_booking
from tests.wallet.helpers import get_wallet, list_wallet_txns


def test_cancelling_three_days_ahead_refunds_600_baht(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)

    cancel_booking(client, learner, booking)

    rows = list_wallet_txns(client, learner)
    assert [(row["type"], row["amountSatang"]) for row in rows] == [("refund", 60_000)]
    assert get_wallet(client, learner)["balanceSatang"] == 60_000
