"""Overdue bookings whose slip waits for staff."""

from datetime import timedelta

from app.bookings.enums import BookingStatus
from app.bookings.lifecycle.locking import apply_request_deadline
from app.media.models import MediaPurpose
from app.payments.claims import claim_payment
from app.payments.service import open_booking_payment
from dev.data_files import load_records
from dev.seed.availability import set_unrestricted_availability
from dev.seed.bookings import BookingRecord, apply_status, request_booking
from dev.seed.context import SeedContext

TRANSFER_DURATION = timedelta(minutes=8)


class ClaimedBookingRecord(BookingRecord):
    slip: str


def seed_claimed_bookings(context: SeedContext) -> None:
    transaction = context.transaction
    for record in load_records("claimed_bookings.json", ClaimedBookingRecord):
        learner = context.users[record.learner]
        set_unrestricted_availability(context, record.teacher)
        booking = request_booking(context, record)
        apply_status(context, record, booking, BookingStatus.ACCEPTED)
        payment = open_booking_payment(transaction, learner, booking.id)
        context.set_time(transaction.now + TRANSFER_DURATION)
        slip = context.upload_asset(learner, MediaPurpose.PAYMENT_SLIP, record.slip)
        claim_payment(transaction, payment, slip.key)
        context.set_time(payment.expires_at)
        apply_request_deadline(transaction, booking.request)
