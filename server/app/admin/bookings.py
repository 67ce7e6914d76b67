"""Staff look-up of bookings."""

from sqlmodel import desc, func, select

from app.admin.schemas import BookingSettlement, StaffBookingDetail, StaffReview
from app.bookings.input_schemas import BookingListQuery
from app.bookings.lifecycle.locking import apply_request_deadline
from app.bookings.models import Booking
from app.bookings.presentation.lists import list_bookings
from app.bookings.presentation.summaries import build_booking_summaries, build_timeline
from app.bookings.schemas import BookingSummary
from app.database import get_entity
from app.pagination import Page
from app.payments.models import Payment
from app.payments.staff import build_admin_payments
from app.reports.models import Report, ReportState
from app.reviews.models import Review
from app.transaction import Transaction
from app.translation.service import load_translation
from app.users.models import User
from app.users.service import get_user


def list_user_bookings(
    transaction: Transaction, user_id: str, query: BookingListQuery
) -> Page[BookingSummary]:
    page = list_bookings(transaction, get_user(transaction, user_id), query)
    return Page[BookingSummary](items=[*page.items], next_cursor=page.next_cursor)


def get_booking_detail(
    transaction: Transaction, admin: User, booking_id: str
) -> StaffBookingDetail:
    booking = get_entity(transaction.session, Booking, booking_id)
    apply_request_deadline(transaction, booking.request)
    return build_booking_detail(transaction, admin, booking)


def build_booking_detail(
    transaction: Transaction, admin: User, booking: Booking
) -> StaffBookingDetail:
    review = transaction.session.exec(select(Review).where(Review.booking_id == booking.id)).first()
    payments = transaction.session.exec(
        select(Payment).filter_by(request_id=booking.request_id).order_by(desc(Payment.id))
    ).all()
    open_report_id = transaction.session.exec(
        select(func.min(Report.id)).filter_by(target_id=booking.id, state=ReportState.OPEN)
    ).one()
    return StaffBookingDetail(
        summary=build_booking_summaries(transaction, [booking])[0],
        address=booking.request.address,
        wallet_applied_satang=booking.wallet_applied_satang,
        qr_paid_satang=booking.qr_paid_satang,
        has_open_report=booking.has_open_report,
        open_report_id=open_report_id,
        settlement=BookingSettlement.model_validate(booking) if booking.settled_at else None,
        payments=build_admin_payments(transaction, payments),
        timeline=build_timeline(booking),
        review=build_staff_review(transaction, admin, review) if review else None,
    )


def build_staff_review(transaction: Transaction, admin: User, review: Review) -> StaffReview:
    return StaffReview(
        id=review.id,
        booking_id=review.booking_id,
        stars=review.stars,
        text=review.text,
        translation=load_translation(transaction, admin, review.text, review.learner_id),
        created_at=review.created_at,
        hidden_at=review.hidden_at,
    )
