from app.bookings.lifecycle.locking import lock_request, lock_user_with_deadlines
from app.payments.models import Payment
from app.transaction import Transaction


def lock_payment(transaction: Transaction, payment: Payment) -> None:
    """Lock the affected users, and refresh `payment` and its request."""
    if payment.request is None:
        lock_user_with_deadlines(transaction, payment.payer_id)
    else:
        lock_request(transaction, payment.request)
    transaction.session.refresh(payment)
