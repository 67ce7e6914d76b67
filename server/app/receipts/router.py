from typing import Annotated

from fastapi import APIRouter, Path

from app.auth.dependencies import CurrentUser
from app.dependencies import BookingIdPath, TransactionDep
from app.pagination import CursorQuery, Page
from app.receipts import service
from app.receipts.schemas import BookingPayments, ReceiptView

router = APIRouter(tags=["receipts"])

ReceiptIdPath = Annotated[str, Path(alias="receiptId")]


@router.get("/receipts")
def list_receipts(
    user: CurrentUser, transaction: TransactionDep, cursor: CursorQuery = None
) -> Page[ReceiptView]:
    return service.list_receipts(transaction, user, cursor)


@router.get("/receipts/{receiptId}")
def get_receipt(
    user: CurrentUser, transaction: TransactionDep, receipt_id: ReceiptIdPath
) -> ReceiptView:
    return service.get_receipt(transaction, user, receipt_id)


@router.get("/bookings/{bookingId}/payments")
def get_booking_payments(
    user: CurrentUser, transaction: TransactionDep, booking_id: BookingIdPath
) -> BookingPayments:
    """The receipts of the booking's request, and of the booking itself if it was paid in cash."""
    return service.get_booking_payments(transaction, user, booking_id)
