"""The kinds of notification, and the screen that each one opens."""

from enum import StrEnum


class NotificationKind(StrEnum):
    """Each value names a section of the files in app/locales."""

    BOOKING_REQUESTED = "booking_requested"
    SERIES_REQUESTED = "series_requested"
    BOOKING_ACCEPTED = "booking_accepted"
    BOOKING_PAYMENT_DUE = "booking_payment_due"
    BOOKING_DECLINED = "booking_declined"
    BOOKING_PAID = "booking_paid"
    BOOKING_TRAVELLING = "booking_travelling"
    BOOKING_ARRIVED = "booking_arrived"
    BOOKING_TEACHING = "booking_teaching"
    BOOKING_COMPLETED = "booking_completed"
    BOOKING_CANCELLED = "booking_cancelled"
    SERIES_CANCELLED = "series_cancelled"
    BOOKING_EXPIRED = "booking_expired"
    BOOKING_REOPENED = "booking_reopened"
    RESCHEDULE_PROPOSED = "reschedule_proposed"
    RESCHEDULE_ACCEPTED = "reschedule_accepted"
    RESCHEDULE_DECLINED = "reschedule_declined"
    RESCHEDULE_WITHDRAWN = "reschedule_withdrawn"
    REMINDER_DAY = "reminder_day"
    REMINDER_HOUR = "reminder_hour"
    MESSAGE = "message"
    MISSED_CALL = "missed_call"
    LESSON_NOTE = "lesson_note"
    NEW_REVIEW = "new_review"
    WALLET_CREDIT = "wallet_credit"
    WITHDRAWAL_PAID = "withdrawal_paid"
    WITHDRAWAL_REJECTED = "withdrawal_rejected"
    APPLICATION_APPROVED = "application_approved"
    APPLICATION_REJECTED = "application_rejected"
    BOOKING_REPORT_RESOLVED = "booking_report_resolved"
    REPORT_RESOLVED = "report_resolved"


class NotificationTargetType(StrEnum):
    BOOKING = "booking"
    CONVERSATION = "conversation"
    WALLET = "wallet"
    APPLICATION = "application"
    HELP = "help"


def get_target_type(kind: NotificationKind) -> NotificationTargetType:
    match kind:
        case NotificationKind.MESSAGE | NotificationKind.MISSED_CALL:
            return NotificationTargetType.CONVERSATION
        case (
            NotificationKind.WALLET_CREDIT
            | NotificationKind.WITHDRAWAL_PAID
            | NotificationKind.WITHDRAWAL_REJECTED
        ):
            return NotificationTargetType.WALLET
        case NotificationKind.APPLICATION_APPROVED | NotificationKind.APPLICATION_REJECTED:
            return NotificationTargetType.APPLICATION
        case NotificationKind.REPORT_RESOLVED:
            return NotificationTargetType.HELP
        case _:
            return NotificationTargetType.BOOKING
