"""Staff record a repayment that arrived by an ordinary bank transfer, without a QR."""

from app.bookings.lifecycle.locking import lock_user_with_deadlines
from app.bookings.rules import PAYMENT_TIMEOUT
from app.ledger.balances import get_debt_satang
from app.payments.errors import NothingDueError
from app.payments.models import Payment, PaymentState
from app.payments.references import generate_reference
from app.payments.schemas import BankTransferInput
from app.payments.staff import confirm_payment
from app.transaction import Transaction
from app.users.models import User
from app.users.service import get_user


def record_debt_transfer(
    transaction: Transaction, admin: User, user_id: str, body: BankTransferInput
) -> Payment:
    """The transfer gets a payment of its own, which gives it a receipt and lets staff find it."""
    user = get_user(transaction, user_id)
    lock_user_with_deadlines(transaction, user.id)
    if get_debt_satang(transaction, user.id) == 0:
        raise NothingDueError(f"{user_id=} has no debt")
    payment = Payment(
        payer_id=user.id,
        reference=generate_reference(),
        amount_satang=body.amount_satang,
        state=PaymentState.PENDING,
        expires_at=transaction.now + PAYMENT_TIMEOUT,
        created_at=transaction.now,
    )
    transaction.session.add(payment)
    confirm_payment(transaction, admin, payment.id, body)
    return payment
