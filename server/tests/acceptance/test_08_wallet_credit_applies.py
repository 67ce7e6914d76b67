from tests.bookings.helpers import create_booking, credit_wallet
from tests.factories import create_teacher
from tests.helpers import read_json


def test_600_baht_of_credit_pays_for_a_500_baht_lesson(client, learner):
    teacher = create_teacher(client, prices={"piano": 50_000})
    credit_wallet(client, learner, 60_000)

    booking = create_booking(client, learner, teacher, applyWalletCredit=True)

    assert booking["dueSatang"] == 0
    assert read_json(client.get("/wallet", headers=learner.headers))["balanceSatang"] == 10_000
