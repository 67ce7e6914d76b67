from tests.helpers import read_error
from tests.wallet.helpers import credit_wallet, get_wallet, post_withdrawal


def test_withdrawing_80_baht_of_80_gives_the_minimum_amount_error(client, learner):
    credit_wallet(client, learner, 8_000)

    response = post_withdrawal(client, learner, 8_000)

    assert read_error(response) == (422, "withdrawal_below_minimum")
    assert get_wallet(client, learner)["balanceSatang"] == 8_000
