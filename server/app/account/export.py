"""Collects a user's own data from every domain."""

from typing import TypeVar

import sqlalchemy
from sqlmodel import SQLModel, col, select

from app.account.export_schemas import (
    AccountExport,
    ExportedAccount,
    ExportedBlock,
    ExportedBooking,
    ExportedBookingLearner,
    ExportedClosingReason,
    ExportedFavourite,
    ExportedLearnerBooking,
    ExportedLessonNote,
    ExportedMessage,
    ExportedNotification,
    ExportedPayment,
    ExportedPaymentClaim,
    ExportedReceipt,
    ExportedRecord,
    ExportedReport,
    ExportedReview,
    ExportedWalletTxn,
    ExportedWithdrawal,
)
from app.addresses.service import list_saved_addresses
from app.applications.service import get_own_application
from app.availability.service import get_availability
from app.blocks.models import Block
from app.bookings.models import Booking, BookingRequest, RequestLearner
from app.chat.models import Message
from app.favourites.models import Favourite
from app.learner_profiles.service import list_learner_profiles
from app.ledger.models import WalletTxn
from app.ledger.receipts import Receipt
from app.media.models import MediaFile
from app.media.schemas import MediaView
from app.media.service import load_media_views
from app.notes.models import LessonNote
from app.notifications.inbox import list_all_notifications
from app.notifications.preferences import list_disabled_groups
from app.payments.models import Payment, PaymentClaim
from app.public_pages.service import has_public_page
from app.reports.models import Report
from app.reviews.models import Review
from app.teachers.portfolio import load_portfolio
from app.transaction import Transaction
from app.users.models import User
from app.wallet.models import Withdrawal

RecordT = TypeVar("RecordT", bound=ExportedRecord)


def export_account(transaction: Transaction, user: User) -> AccountExport:
    def export_rows(schema: type[RecordT], table: type[SQLModel], **filters: str) -> list[RecordT]:
        columns = [getattr(table, field_name) for field_name in schema.model_fields]
        statement = sqlalchemy.select(*columns).filter_by(**filters).order_by("created_at")
        return [schema(**row) for row in transaction.session.execute(statement).mappings()]

    def export_bookings(schema: type[RecordT], **filters: str) -> list[RecordT]:
        columns = [
            getattr(Booking if name in Booking.model_fields else BookingRequest, name)
            for name in schema.model_fields
        ]
        statement = sqlalchemy.select(*columns).select_from(Booking).filter_by(**filters)
        statement = statement.join(BookingRequest).order_by(col(Booking.created_at))
        return [schema(**row) for row in transaction.session.execute(statement).mappings()]

    def export_closing_reasons(**filters: str) -> list[ExportedClosingReason]:
        return export_rows(
            ExportedClosingReason, Booking, closing_reason_author_id=user.id, **filters
        )

    return AccountExport(
        exported_at=transaction.now,
        account=ExportedAccount.model_validate(user),
        saved_addresses=list_saved_addresses(transaction, user.id),
        learner_profiles=list_learner_profiles(transaction, user.id),
        teacher_profile=get_own_application(transaction, user),
        portfolio=load_portfolio(transaction, user.id),
        availability=get_availability(transaction, user.id),
        bookings_as_learner=export_bookings(ExportedLearnerBooking, learner_id=user.id),
        bookings_as_teacher=export_bookings(ExportedBooking, teacher_id=user.id),
        booking_learners=list_booking_learners(transaction, user.id),
        closing_reasons=[
            *export_closing_reasons(learner_id=user.id),
            *export_closing_reasons(teacher_id=user.id),
        ],
        payments=export_rows(ExportedPayment, Payment, payer_id=user.id),
        payment_claims=export_rows(ExportedPaymentClaim, PaymentClaim, payer_id=user.id),
        receipts=export_rows(ExportedReceipt, Receipt, payer_id=user.id),
        wallet_transactions=export_rows(ExportedWalletTxn, WalletTxn, user_id=user.id),
        withdrawals=export_rows(ExportedWithdrawal, Withdrawal, user_id=user.id),
        reviews_written=export_rows(ExportedReview, Review, learner_id=user.id),
        messages_sent=export_rows(ExportedMessage, Message, sender_id=user.id),
        lesson_notes_written=export_rows(ExportedLessonNote, LessonNote, teacher_id=user.id),
        lesson_notes_received=export_rows(ExportedLessonNote, LessonNote, learner_id=user.id),
        favourites=export_rows(ExportedFavourite, Favourite, learner_id=user.id),
        blocks=export_rows(ExportedBlock, Block, blocker_id=user.id),
        reports_filed=export_rows(ExportedReport, Report, reporter_id=user.id),
        notifications=[
            ExportedNotification.model_validate(item)
            for item in list_all_notifications(transaction, user)
        ],
        disabled_notification_groups=list_disabled_groups(transaction, user.id),
        has_public_page=has_public_page(transaction, user.id),
        files=list_uploaded_files(transaction, user.id),
    )


def list_booking_learners(transaction: Transaction, user_id: str) -> list[ExportedBookingLearner]:
    rows = transaction.session.exec(
        select(Booking.id, RequestLearner.learner_profile_id)
        .join(RequestLearner, col(RequestLearner.request_id) == Booking.request_id)
        .where(Booking.learner_id == user_id)
    )
    return [
        ExportedBookingLearner(booking_id=booking_id, learner_profile_id=profile_id)
        for booking_id, profile_id in rows
    ]


def list_uploaded_files(transaction: Transaction, user_id: str) -> list[MediaView]:
    file_keys = transaction.session.exec(select(MediaFile.key).where(MediaFile.owner_id == user_id))
    return list(load_media_views(transaction, file_keys).values())
