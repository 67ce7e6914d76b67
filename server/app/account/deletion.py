"""Deletes an account. Its row stays without personal data, because the ledger refers to it."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, exists, select, true, update

from app.account.errors import (
    AccountHasBalanceError,
    AccountHasDebtError,
    AccountHasOpenLessonError,
    AccountHasOpenReportError,
    AccountHasPendingWithdrawalError,
)
from app.addresses.models import SavedAddress
from app.applications.service import erase_teacher_data
from app.auth.sessions import revoke_user_sessions
from app.availability.models import AvailabilityException, AvailabilityRule
from app.blocks.carry_over import retain_blocks
from app.blocks.models import Block, RetainedBlock
from app.bookings.erasure import erase_booking_data
from app.bookings.lifecycle.expiry import close_overdue_request
from app.bookings.lifecycle.locking import lock_upcoming_bookings
from app.bookings.models import Booking
from app.bookings.queries import build_party_condition
from app.bookings.rules import is_payment_overdue
from app.chat.messages import erase_chat_data
from app.contacts.service import mark_contacts_affected
from app.favourites.models import Favourite
from app.idempotency.models import RequestKey
from app.learner_profiles.models import LearnerProfile
from app.ledger.balances import get_balance_satang
from app.media.service import release_user_files
from app.notes.service import erase_note_data
from app.notifications.models import Notification, NotificationOptOut
from app.payments.claims import erase_claim_data
from app.public_pages.models import PublicPage
from app.reports.service import erase_report_data
from app.reviews.models import Review
from app.transaction import Transaction
from app.translation.cache import erase_author_translations
from app.users.models import User
from app.wallet.models import Withdrawal, WithdrawalState
from app.wallet.withdrawals import erase_wallet_data


def delete_account(transaction: Transaction, user: User) -> None:
    upcoming_bookings = lock_upcoming_bookings(transaction, user.id)
    ensure_lessons_closed(user.id, upcoming_bookings)
    ensure_reports_resolved(transaction, user.id)
    ensure_wallet_settled(transaction, user.id)

    for booking in upcoming_bookings:
        if booking.is_pending:
            close_overdue_request(transaction, booking.request)
    revoke_user_sessions(transaction, user.id)
    mark_contacts_affected(transaction, user.id)
    for identifier in filter(None, [user.email, user.phone]):
        retain_blocks(transaction, user, identifier)
    delete_personal_rows(transaction, user.id)
    erase_review_texts(transaction, user.id)
    erase_teacher_data(transaction, user.id)
    erase_booking_data(transaction, user.id)
    erase_claim_data(transaction, user.id)
    erase_wallet_data(transaction, user.id)
    erase_chat_data(transaction, user.id)
    erase_note_data(transaction, user.id)
    erase_report_data(transaction, user.id)
    erase_author_translations(transaction, user.id)
    release_user_files(transaction, user.id)

    user.name = ""
    user.phone = None
    user.email = None
    user.avatar_url = None
    user.deleted_at = transaction.now


def has_row(transaction: Transaction, *conditions: ColumnElement[bool]) -> bool:
    return transaction.session.exec(select(exists().where(*conditions))).one()


def ensure_lessons_closed(user_id: str, upcoming_bookings: Sequence[Booking]) -> None:
    """A booking whose QR expired holds neither money nor a slot."""
    if not all(is_payment_overdue(booking) for booking in upcoming_bookings):
        raise AccountHasOpenLessonError(f"{user_id=} has an upcoming booking")


def ensure_reports_resolved(transaction: Transaction, user_id: str) -> None:
    """Resolving a report on a booking may refund or charge either party."""
    if has_row(
        transaction, build_party_condition([user_id]), col(Booking.has_open_report) == true()
    ):
        raise AccountHasOpenReportError(f"{user_id=} has a booking with an open report")


def ensure_wallet_settled(transaction: Transaction, user_id: str) -> None:
    is_pending = col(Withdrawal.state) == WithdrawalState.REQUESTED
    if has_row(transaction, col(Withdrawal.user_id) == user_id, is_pending):
        raise AccountHasPendingWithdrawalError(f"{user_id=} has an undecided withdrawal")
    balance_satang = get_balance_satang(transaction, user_id)
    if balance_satang > 0:
        raise AccountHasBalanceError(f"{user_id=} has {balance_satang=}")
    if balance_satang < 0:
        raise AccountHasDebtError(f"{user_id=} has {balance_satang=}")


def delete_personal_rows(transaction: Transaction, user_id: str) -> None:
    statements = [
        delete(SavedAddress).filter_by(user_id=user_id),
        delete(LearnerProfile).filter_by(user_id=user_id),
        delete(Notification).filter_by(user_id=user_id),
        delete(Notification).filter_by(other_user_id=user_id),
        delete(NotificationOptOut).filter_by(user_id=user_id),
        delete(RequestKey).filter_by(user_id=user_id),
        delete(PublicPage).filter_by(teacher_id=user_id),
        delete(Favourite).filter_by(learner_id=user_id),
        delete(Favourite).filter_by(teacher_id=user_id),
        delete(Block).filter_by(blocker_id=user_id),
        delete(Block).filter_by(blocked_id=user_id),
        delete(RetainedBlock).filter_by(blocker_id=user_id),
        delete(AvailabilityRule).filter_by(teacher_id=user_id),
        delete(AvailabilityException).filter_by(teacher_id=user_id),
    ]
    for statement in statements:
        transaction.session.exec(statement)


def erase_review_texts(transaction: Transaction, user_id: str) -> None:
    """The rows stay, because their stars count in a rating."""
    transaction.session.exec(update(Review).filter_by(learner_id=user_id).values(text=""))
