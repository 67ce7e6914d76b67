"""Staff find a payment by its reference and confirm a transfer from the bank statement."""

from collections import defaultdict
from collections.abc import Sequence

from sqlmodel import col, or_, select

from app.audit.models import StaffActionKind
from app.audit.service import ensure_not_self_decision, record_staff_action
from app.bookings.models import Booking
from app.database import get_entity
from app.ledger.models import ReceivedTransfer
from app.pagination import Page, PageOrder, fetch_page
from app.payments.models import Payment
from app.payments.references import normalize_reference
from app.payments.schemas import (
    AdminPayment,
    AdminPaymentQuery,
    BankTransferInput,
    LessonLink,
    ReceivedTransferView,
)
from app.payments.transfers import receive_transfer
from app.payments.views import build_payment_summary
from app.transaction import Transaction
from app.users.models import User
from app.users.service import load_user_summaries

NEWEST_FIRST = PageOrder(col(Payment.created_at), col(Payment.id), descending=True)


def search_payments(transaction: Transaction, query: AdminPaymentQuery) -> Page[AdminPayment]:
    statement = select(Payment)
    if query.payer_id:
        statement = statement.where(Payment.payer_id == query.payer_id)
    if query.reference:
        reference = normalize_reference(query.reference)
        transfer_payment_id = select(ReceivedTransfer.payment_id).where(
            ReceivedTransfer.bank_reference == reference
        )
        statement = statement.where(
            or_(Payment.reference == reference, Payment.id == transfer_payment_id.scalar_subquery())
        )
    payments, next_cursor = fetch_page(transaction.session, statement, NEWEST_FIRST, query.cursor)
    return Page(items=build_admin_payments(transaction, payments), next_cursor=next_cursor)


def confirm_payment(
    transaction: Transaction, admin: User, payment_id: str, body: BankTransferInput
) -> AdminPayment:
    payment = get_entity(transaction.session, Payment, payment_id)
    ensure_not_payer_or_teacher(admin, payment)
    is_new_transfer = receive_transfer(transaction, payment.id, body.transfer)
    if is_new_transfer:
        record_staff_action(
            transaction,
            admin,
            StaffActionKind.CONFIRM_PAYMENT,
            affected_user_id=payment.payer_id,
            target_id=payment.id,
        )
    return build_admin_payments(transaction, [payment])[0]


def ensure_not_payer_or_teacher(admin: User, payment: Payment) -> None:
    ensure_not_self_decision(admin, payment.payer_id)
    if payment.request is not None:
        ensure_not_self_decision(admin, payment.request.teacher_id)


def load_lesson_links(
    transaction: Transaction, payments: Sequence[Payment]
) -> dict[str | None, list[LessonLink]]:
    """Return the lessons of the payments' requests, by request id."""
    rows = transaction.session.exec(
        select(Booking.request_id, Booking.id, Booking.start_at)
        .where(col(Booking.request_id).in_([payment.request_id for payment in payments]))
        .order_by(col(Booking.start_at))
    )
    links: dict[str | None, list[LessonLink]] = defaultdict(list)
    for request_id, booking_id, start_at in rows:
        links[request_id].append(LessonLink(booking_id=booking_id, start_at=start_at))
    return links


def build_admin_payments(
    transaction: Transaction, payments: Sequence[Payment]
) -> list[AdminPayment]:
    payers = load_user_summaries(transaction, [payment.payer_id for payment in payments])
    lessons = load_lesson_links(transaction, payments)
    transfers = transaction.session.exec(
        select(ReceivedTransfer)
        .where(col(ReceivedTransfer.payment_id).in_([payment.id for payment in payments]))
        .order_by(col(ReceivedTransfer.id))
    )
    transfers_by_payment_id = defaultdict(list)
    for transfer in transfers:
        transfer_view = ReceivedTransferView.model_validate(transfer)
        transfers_by_payment_id[transfer.payment_id].append(transfer_view)
    return [
        AdminPayment(
            **vars(build_payment_summary(payment, transaction.now)),
            payer=payers[payment.payer_id],
            lessons=lessons[payment.request_id],
            transfers=transfers_by_payment_id[payment.id],
            created_at=payment.created_at,
        )
        for payment in payments
    ]
