"""The formulas for prices, fees and refunds."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum

from app.bookings.models import Booking

EXTRA_LEARNER_RATE = Decimal("0.5")
PLATFORM_FEE_RATE = Decimal("0.1")
LATE_REFUND_RATE = Decimal("0.5")
MINUTES_PER_HOUR = 60


class Resolution(StrEnum):
    """An outcome that staff can give to a confirmed booking."""

    TEACHER_CANCELLATION = "teacher_cancellation"
    LATE_LEARNER_CANCELLATION = "late_learner_cancellation"
    COMPLETION = "completion"


@dataclass(frozen=True)
class Settlement:
    """A division of a booking's money: prepaid + cash collected = refund + earning + fee."""

    refund_satang: int = 0
    earning_satang: int = 0
    fee_satang: int = 0
    cash_collected_satang: int = 0


def round_to_satang(amount: Decimal) -> int:
    return int(amount.quantize(Decimal(1), ROUND_HALF_UP))


def calculate_total_satang(
    price_per_hour_satang: int, duration_min: int, learner_count: int
) -> int:
    learner_factor = 1 + EXTRA_LEARNER_RATE * (learner_count - 1)
    return round_to_satang(price_per_hour_satang * learner_factor * duration_min / MINUTES_PER_HOUR)


def calculate_fee_satang(amount_satang: int) -> int:
    return round_to_satang(amount_satang * PLATFORM_FEE_RATE)


def calculate_full_refund(booking: Booking) -> Settlement:
    return Settlement(refund_satang=booking.prepaid_satang)


def calculate_late_cancellation(booking: Booking) -> Settlement:
    refund_satang = round_to_satang(booking.prepaid_satang * LATE_REFUND_RATE)
    retained_satang = booking.prepaid_satang - refund_satang
    fee_satang = calculate_fee_satang(retained_satang)
    return Settlement(
        refund_satang=refund_satang,
        earning_satang=retained_satang - fee_satang,
        fee_satang=fee_satang,
    )


def calculate_completion(booking: Booking) -> Settlement:
    """A QR lesson is prepaid in full before it can be completed, so it collects no cash."""
    fee_satang = calculate_fee_satang(booking.total_satang)
    return Settlement(
        earning_satang=booking.total_satang - fee_satang,
        fee_satang=fee_satang,
        cash_collected_satang=booking.total_satang - booking.prepaid_satang,
    )


def calculate_settlement(booking: Booking, resolution: Resolution) -> Settlement:
    match resolution:
        case Resolution.TEACHER_CANCELLATION:
            return calculate_full_refund(booking)
        case Resolution.LATE_LEARNER_CANCELLATION:
            return calculate_late_cancellation(booking)
        case Resolution.COMPLETION:
            return calculate_completion(booking)
