from tests.bookings.helpers import create_booking
from tests.factories import create_teacher
from tests.wallet.helpers import credit_wallet, get_wallet


def test_600_baht_of_credit_pays_for_a_500_baht_lesson(client, learner):
    teacher = create_teacher(client, prices={"piano": 50_000})
    credit_wallet(client, learner, 60_000)

    booking = create_booking(client, learner, teacher, applyWalletCredit=True)

    assert booking["dueSatang"] == 0
    assert get_wallet(client, learner)["balanceSatang"] == 10_000
