from tests.bookings.helpers import cancel_booking, create_paid_booking
from tests.helpers import read_json


def test_cancelling_three_days_ahead_refunds_600_baht(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher)

    cancel_booking(client, learner, booking)

    rows = read_json(client.get("/wallet/transactions", headers=learner.headers))["items"]
    assert [(row["type"], row["amountSatang"]) for row in rows] == [("refund", 60_000)]
    assert read_json(client.get("/wallet", headers=learner.headers))["balanceSatang"] == 60_000
