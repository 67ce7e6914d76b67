"""The states of a request, a lesson and a proposal, and the roles that change them."""

from enum import StrEnum


class BookingStatus(StrEnum):
    REQUESTED = "requested"
    ACCEPTED = "accepted"
    PAID = "paid"
    TRAVELLING = "travelling"
    ARRIVED = "arrived"
    TEACHING = "teaching"
    COMPLETED = "completed"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


SLOT_HOLDING_STATUSES = (
    BookingStatus.ACCEPTED,
    BookingStatus.PAID,
    BookingStatus.TRAVELLING,
    BookingStatus.ARRIVED,
    BookingStatus.TEACHING,
)
OPEN_STATUSES = (BookingStatus.REQUESTED, *SLOT_HOLDING_STATUSES)


class RequestState(StrEnum):
    AWAITING_ANSWER = "awaiting_answer"
    AWAITING_PAYMENT = "awaiting_payment"
    # The lessons are `expired` and hold no slot, but those that are still free can be paid.
    PAYMENT_OVERDUE = "payment_overdue"
    CONFIRMED = "confirmed"
    # Declined, cancelled or expired before confirmation.
    CLOSED = "closed"


# Until a request is confirmed or closed, its lessons change status together.
PENDING_STATUS_BY_STATE = {
    RequestState.AWAITING_ANSWER: BookingStatus.REQUESTED,
    RequestState.AWAITING_PAYMENT: BookingStatus.ACCEPTED,
    RequestState.PAYMENT_OVERDUE: BookingStatus.EXPIRED,
}
PAYABLE_STATES = (RequestState.AWAITING_PAYMENT, RequestState.PAYMENT_OVERDUE)


class PaymentMethod(StrEnum):
    QR = "qr"
    CASH = "cash"


class Party(StrEnum):
    LEARNER = "learner"
    TEACHER = "teacher"


class ActorRole(StrEnum):
    LEARNER = "learner"
    TEACHER = "teacher"
    STAFF = "staff"
    SYSTEM = "system"


class BookingTab(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"
    CANCELLED = "cancelled"


class RescheduleState(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"
    LAPSED = "lapsed"
