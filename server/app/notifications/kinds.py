"""The kinds of notification and their classifications. `rules.py` relates them."""

from enum import StrEnum


class NotificationKind(StrEnum):
    """Each value names a section of the files in app/locales."""

    BOOKING_REQUESTED = "booking_requested"
    SERIES_REQUESTED = "series_requested"
    BOOKING_ACCEPTED = "booking_accepted"
    BOOKING_PAYMENT_DUE = "booking_payment_due"
    BOOKING_PAYMENT_OVERDUE = "booking_payment_overdue"
    BOOKING_PAYMENT_REMINDER = "booking_payment_reminder"
    BOOKING_PAYMENT_INCOMPLETE = "booking_payment_incomplete"
    BOOKING_PAYMENT_RETURNED = "booking_payment_returned"
    BOOKING_TIME_RELEASED = "booking_time_released"
    BOOKING_TIME_TAKEN = "booking_time_taken"
    BOOKING_DECLINED = "booking_declined"
    BOOKING_PAID = "booking_paid"
    BOOKING_TRAVELLING = "booking_travelling"
    BOOKING_ARRIVED = "booking_arrived"
    BOOKING_TEACHING = "booking_teaching"
    BOOKING_COMPLETED = "booking_completed"
    BOOKING_CANCELLED = "booking_cancelled"
    SERIES_CANCELLED = "series_cancelled"
    TIME_OFF = "time_off"
    TIME_OFF_REFUNDED = "time_off_refunded"
    BOOKING_EXPIRED = "booking_expired"
    BOOKING_REOPENED = "booking_reopened"
    RESCHEDULE_PROPOSED = "reschedule_proposed"
    SERIES_RESCHEDULE_PROPOSED = "series_reschedule_proposed"
    RESCHEDULE_ACCEPTED = "reschedule_accepted"
    SERIES_RESCHEDULE_ACCEPTED = "series_reschedule_accepted"
    RESCHEDULE_DECLINED = "reschedule_declined"
    RESCHEDULE_WITHDRAWN = "reschedule_withdrawn"
    RESCHEDULE_LAPSED = "reschedule_lapsed"
    REMINDER_DAY = "reminder_day"
    REMINDER_HOUR = "reminder_hour"
    CONTINUATION_DUE = "continuation_due"
    CONTINUATION_SUGGESTED = "continuation_suggested"
    MESSAGE = "message"
    MISSED_CALL = "missed_call"
    LESSON_NOTE = "lesson_note"
    NEW_REVIEW = "new_review"
    PAYMENT_NOT_FOUND = "payment_not_found"
    FEES_PAID = "fees_paid"
    WALLET_CREDIT = "wallet_credit"
    WITHDRAWAL_PAID = "withdrawal_paid"
    WITHDRAWAL_REJECTED = "withdrawal_rejected"
    APPLICATION_APPROVED = "application_approved"
    APPLICATION_REJECTED = "application_rejected"
    NAME_APPROVED = "name_approved"
    NAME_REJECTED = "name_rejected"
    CONTENT_REMOVED = "content_removed"
    BOOKING_REPORT_RESOLVED = "booking_report_resolved"
    REPORT_RESOLVED = "report_resolved"
    APPLICATIONS_QUEUED = "applications_queued"
    NAMES_QUEUED = "names_queued"
    PAYMENTS_QUEUED = "payments_queued"
    WITHDRAWALS_QUEUED = "withdrawals_queued"
    REPORTS_QUEUED = "reports_queued"


class NotificationTargetType(StrEnum):
    BOOKING = "booking"
    CONTINUATION = "continuation"
    CONVERSATION = "conversation"
    PAYMENT = "payment"
    WALLET = "wallet"
    APPLICATION = "application"
    NAME = "name"
    REVIEW = "review"
    REPORT = "report"
    STAFF_QUEUE = "staff_queue"


class NotificationGroup(StrEnum):
    """The unit in which a user turns e-mail and SMS off."""

    BOOKINGS = "bookings"
    PAYMENTS = "payments"
    REMINDERS = "reminders"
    LESSON_DAY = "lesson_day"
    MESSAGES = "messages"
    DECISIONS = "decisions"
    STAFF_QUEUES = "staff_queues"


class NotificationTopic(StrEnum):
    """A property of the target, of which only the latest notification is still true."""

    STATUS = "status"
    PROPOSAL = "proposal"
    START_TIME = "start_time"
    REMINDER = "reminder"
    QUEUE_SIZE = "queue_size"


class Channel(StrEnum):
    PUSH = "push"
    EMAIL = "email"
    SMS = "sms"
