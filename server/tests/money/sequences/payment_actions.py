"""Actions that move money between the bank and the platform."""

from datetime import timedelta

from app.bookings.rules import is_awaiting_payment
from app.database import generate_id
from app.wallet.withdrawals import MIN_WITHDRAWAL_SATANG
from tests.helpers import read_json
from tests.money.sequences.preconditions import is_payable
from tests.payments import helpers as payments
from tests.wallet import helpers as wallet


def open_payment(simulation, action_name, learner, booking):
    """Return the payment, or None if it was refused or wallet credit covered it."""
    fields = {"applyWalletCredit": simulation.random.choice([None, True, False])}
    response = payments.open_payment(simulation.client, learner, booking, **fields)
    if simulation.record_outcome(action_name, response) and response.json()["state"] == "pending":
        simulation.payments.append(response.json())
        return response.json()
    return None


def send_transfer(simulation, payment, difference_satang=0):
    client, admin = simulation.client, simulation.admin
    amount_satang = max(payment["amountSatang"] + difference_satang, 1)
    read_json(payments.confirm_transfer(client, admin, payment, generate_id(), amount_satang))
    simulation.bank_balance_satang += amount_satang


def regenerate_payment(simulation, learner, booking, payment):
    simulation.clock.advance_time(timedelta(minutes=15))
    late_difference_satang = simulation.random.choice([None, 0, -100])
    if late_difference_satang is not None:
        send_transfer(simulation, payment, late_difference_satang)
    open_payment(simulation, "regenerate", learner, booking)


def pay_booking(simulation):
    booking, learner, _ = simulation.draw_booking(is_awaiting_payment)
    if payment := open_payment(simulation, "pay", learner, booking):
        send_transfer(simulation, payment, simulation.random.choice([0, -100, 100]))


def expire_and_regenerate(simulation):
    booking, learner, _ = simulation.draw_booking(is_payable)
    if payment := open_payment(simulation, "open_qr", learner, booking):
        regenerate_payment(simulation, learner, booking, payment)


def pay_saved_qr(simulation):
    """The QR may have expired, been paid or been replaced since it was saved."""
    send_transfer(simulation, simulation.random.choice(simulation.payments))


def claim_and_check_payment(simulation):
    client, admin = simulation.client, simulation.admin
    booking, learner, _ = simulation.draw_booking(is_payable)
    if not (payment := open_payment(simulation, "open_qr", learner, booking)):
        return
    read_json(payments.claim_payment(client, learner, payment))
    simulation.clock.advance_time(timedelta(minutes=simulation.random.choice([0, 40])))
    [claim] = payments.list_queued_claims(client, admin)
    if simulation.draw_boolean():
        read_json(payments.confirm_claim(client, admin, claim, generate_id()))
        simulation.bank_balance_satang += claim["amountSatang"]
    else:
        read_json(payments.reject_claim(client, admin, claim))
    simulation.coverage.add("check_claim")


def withdraw_or_settle_debt(simulation):
    client = simulation.client
    user_ids = {row.user_id for row in simulation.snapshot.wallets if row.balance_satang}
    users = [user for user in simulation.users.values() if user.id in user_ids]
    user = simulation.random.choice(users)
    summary = wallet.get_wallet(client, user)
    if summary["debtSatang"] > 0:
        send_transfer(simulation, read_json(payments.open_debt_payment(client, user)))
        return
    max_amount_satang = max(summary["spendableSatang"], MIN_WITHDRAWAL_SATANG)
    amount_satang = simulation.random.choice([MIN_WITHDRAWAL_SATANG, max_amount_satang])
    response = wallet.post_withdrawal(client, user, amount_satang)
    if simulation.record_outcome("withdraw", response):
        simulation.withdrawals.append(response.json())


def decide_withdrawal(simulation):
    withdrawal = simulation.withdrawals.pop()
    if simulation.draw_boolean():
        read_json(wallet.pay_withdrawal(simulation.client, simulation.admin, withdrawal))
        simulation.bank_balance_satang -= withdrawal["amountSatang"]
    else:
        read_json(wallet.reject_withdrawal(simulation.client, simulation.admin, withdrawal))
