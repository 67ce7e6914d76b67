from sqlmodel import col, or_, select

from app.bookings.enums import Party, RequestState
from app.bookings.models import BookingRequest
from app.bookings.queries import get_booking_as_party
from app.errors import NotFoundError
from app.ledger.receipts import Receipt
from app.pagination import Page, PageOrder, fetch_page
from app.payments.claims import find_latest_claim
from app.payments.models import Payment, PaymentClaimState, PaymentState
from app.payments.providers import is_confirmation_automatic
from app.receipts.schemas import BookingPayments, ReceiptView, UnconfirmedPayment
from app.receipts.views import build_receipt_views
from app.transaction import Transaction
from app.users.models import User

NEWEST_FIRST = PageOrder(col(Receipt.created_at), col(Receipt.id), descending=True)


def list_receipts(transaction: Transaction, payer: User, cursor: str | None) -> Page[ReceiptView]:
    statement = select(Receipt).filter_by(payer_id=payer.id)
    receipts, next_cursor = fetch_page(transaction.session, statement, NEWEST_FIRST, cursor)
    return Page(items=build_receipt_views(transaction, receipts), next_cursor=next_cursor)


def get_receipt(transaction: Transaction, payer: User, receipt_id: str) -> ReceiptView:
    statement = select(Receipt).filter_by(id=receipt_id, payer_id=payer.id)
    receipt = transaction.session.exec(statement).first()
    if receipt is None:
        raise NotFoundError(f"{receipt_id=} is not a receipt of the caller")
    return build_receipt_views(transaction, [receipt])[0]


def get_booking_payments(
    transaction: Transaction, learner: User, booking_id: str
) -> BookingPayments:
    booking = get_booking_as_party(transaction, learner, booking_id, Party.LEARNER)
    payments = transaction.session.exec(
        select(Payment).filter_by(request_id=booking.request_id).order_by(col(Payment.id))
    ).all()
    is_for_request = col(Receipt.payment_id).in_([payment.id for payment in payments])
    receipts = transaction.session.exec(
        select(Receipt)
        .where(or_(is_for_request, Receipt.booking_id == booking.id))
        .order_by(col(Receipt.number))
    ).all()
    unconfirmed_payment = None
    if payments:
        unconfirmed_payment = find_unconfirmed_payment(transaction, booking.request, payments[-1])
    return BookingPayments(
        receipts=build_receipt_views(transaction, receipts), unconfirmed_payment=unconfirmed_payment
    )


def find_unconfirmed_payment(
    transaction: Transaction, request: BookingRequest, last_payment: Payment
) -> UnconfirmedPayment | None:
    if request.claimed_payment_id is not None:
        claim_state = PaymentClaimState.PENDING
        return UnconfirmedPayment(id=request.claimed_payment_id, claim_state=claim_state)
    if request.state == RequestState.CONFIRMED or last_payment.state == PaymentState.REFUNDED:
        return None
    claim = find_latest_claim(transaction, last_payment)
    if claim is not None and claim.state == PaymentClaimState.NOT_FOUND:
        return UnconfirmedPayment(id=last_payment.id, claim_state=claim.state)
    if is_confirmation_automatic(transaction.runtime):
        return None
    return UnconfirmedPayment(id=last_payment.id, claim_state=None)
