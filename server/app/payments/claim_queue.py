"""The staff queue of claims, each of which staff confirm or reject from the bank statement."""

from sqlmodel import col, select

from app.audit.models import StaffActionKind
from app.audit.service import record_staff_action
from app.bookings.enums import PAYABLE_STATES
from app.bookings.money.payment_quotes import split_payable_lessons
from app.bookings.presentation.summaries import build_booking_summaries
from app.database import get_entity
from app.notifications.kinds import NotificationKind
from app.notifications.service import notify_user
from app.pagination import Page, PageOrder, fetch_page
from app.payments.claims import close_claim
from app.payments.errors import PaymentClaimClosedError
from app.payments.locking import lock_payment
from app.payments.models import Payment, PaymentClaim, PaymentClaimState
from app.payments.schemas import (
    BankTransferInput,
    QueuedPaymentClaim,
    StaffPaymentClaim,
    TransferEffect,
)
from app.payments.service import get_due_satang
from app.payments.staff import build_admin_payments, confirm_payment, ensure_not_payer_or_teacher
from app.payments.views import build_claim_view, refresh_payment
from app.transaction import Transaction
from app.users.models import User
from app.users.service import load_user_summaries

OLDEST_FIRST = PageOrder(col(PaymentClaim.created_at), col(PaymentClaim.id), descending=False)


def list_queued_claims(transaction: Transaction, cursor: str | None) -> Page[QueuedPaymentClaim]:
    statement = select(PaymentClaim).filter_by(state=PaymentClaimState.PENDING)
    claims, next_cursor = fetch_page(transaction.session, statement, OLDEST_FIRST, cursor)
    payers = load_user_summaries(transaction, [claim.payer_id for claim in claims])
    items = [
        QueuedPaymentClaim(
            id=claim.id,
            payer=payers[claim.payer_id],
            amount_satang=claim.amount_satang,
            reference=claim.payment.reference,
            created_at=claim.created_at,
        )
        for claim in claims
    ]
    return Page(items=items, next_cursor=next_cursor)


def get_staff_claim(transaction: Transaction, claim_id: str) -> StaffPaymentClaim:
    claim = get_entity(transaction.session, PaymentClaim, claim_id)
    payment = claim.payment
    refresh_payment(transaction, payment)
    lessons = [payment.request.first_lesson] if payment.request else []
    return StaffPaymentClaim(
        **vars(build_claim_view(transaction, claim)),
        payment=build_admin_payments(transaction, [payment])[0],
        other_references=list_other_references(transaction, payment),
        booking=next(iter(build_booking_summaries(transaction, lessons)), None),
        transfer_effect=get_transfer_effect(transaction, payment),
    )


def confirm_claim(
    transaction: Transaction, admin: User, claim_id: str, body: BankTransferInput
) -> None:
    claim = lock_pending_claim(transaction, admin, claim_id)
    close_claim(transaction, claim, PaymentClaimState.CONFIRMED)
    confirm_payment(transaction, admin, claim.payment_id, body)


def reject_claim(transaction: Transaction, admin: User, claim_id: str, reason: str) -> None:
    claim = lock_pending_claim(transaction, admin, claim_id)
    close_claim(transaction, claim, PaymentClaimState.NOT_FOUND)
    claim.reject_reason = reason
    claim.rejected_by = admin.id
    record_staff_action(
        transaction,
        admin,
        StaffActionKind.REJECT_PAYMENT_CLAIM,
        affected_user_id=claim.payer_id,
        target_id=claim.payment_id,
        reason=reason,
    )
    notify_user(
        transaction,
        claim.payer_id,
        NotificationKind.PAYMENT_NOT_FOUND,
        target_id=claim.payment_id,
        amount_satang=claim.amount_satang,
    )


def lock_pending_claim(transaction: Transaction, admin: User, claim_id: str) -> PaymentClaim:
    claim = get_entity(transaction.session, PaymentClaim, claim_id)
    ensure_not_payer_or_teacher(admin, claim.payment)
    lock_payment(transaction, claim.payment)
    transaction.session.refresh(claim)
    if claim.state != PaymentClaimState.PENDING:
        raise PaymentClaimClosedError(f"{claim_id=} has state={claim.state}")
    return claim


def list_other_references(transaction: Transaction, payment: Payment) -> list[str]:
    """The payer may have paid a QR that they saved before regenerating it."""
    if payment.request_id is None:
        return []
    statement = select(Payment.reference).where(
        Payment.request_id == payment.request_id, Payment.id != payment.id
    )
    return list(transaction.session.exec(statement.order_by(col(Payment.id))))


def get_transfer_effect(transaction: Transaction, payment: Payment) -> TransferEffect:
    request = payment.request
    if request is None:
        has_debt = get_due_satang(transaction, payment) > 0
        return TransferEffect.REDUCES_DEBT if has_debt else TransferEffect.CREDITS_WALLET
    if request.state not in PAYABLE_STATES:
        return TransferEffect.CREDITS_WALLET
    payable_lessons, _ = split_payable_lessons(transaction, request)
    return TransferEffect.CONFIRMS_LESSONS if payable_lessons else TransferEffect.CREDITS_WALLET
