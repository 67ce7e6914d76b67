import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.bookings.models import Booking
from app.bookings.money.pricing import (
    Resolution,
    calculate_fee_satang,
    calculate_late_cancellation,
    calculate_settlement,
    calculate_total_satang,
)

amounts = st.integers(0, 50_000_000)


@pytest.mark.parametrize(
    ("price_per_hour_satang", "duration_min", "learner_count", "expected_total_satang"),
    [(33_333, 90, 2, 74_999), (60_000, 240, 10, 1_320_000), (5_003, 90, 1, 7_505)],
)
def test_total_follows_the_price_duration_and_learner_count(
    price_per_hour_satang, duration_min, learner_count, expected_total_satang
):
    total_satang = calculate_total_satang(price_per_hour_satang, duration_min, learner_count)

    assert total_satang == expected_total_satang


@given(
    price_satang=st.integers(5_000, 2_000_000),
    duration_min=st.sampled_from(range(60, 241, 30)),
    learner_count=st.integers(1, 10),
)
def test_total_rounds_half_up(price_satang, duration_min, learner_count):
    expected_satang = (price_satang * duration_min * (learner_count + 1) + 60) // 120

    assert calculate_total_satang(price_satang, duration_min, learner_count) == expected_satang


@given(amount_satang=amounts)
def test_fee_rounds_half_up(amount_satang):
    assert calculate_fee_satang(amount_satang) == (amount_satang + 5) // 10


@given(prepaid_satang=amounts)
def test_late_refund_rounds_half_up(prepaid_satang):
    settlement = calculate_late_cancellation(Booking(qr_paid_satang=prepaid_satang))

    assert settlement.refund_satang == (prepaid_satang + 1) // 2


@given(prepaid_satang=amounts, cash_satang=amounts, resolution=st.sampled_from(Resolution))
def test_settlement_pays_out_exactly_what_was_paid_in(prepaid_satang, cash_satang, resolution):
    booking = Booking(
        total_satang=prepaid_satang + cash_satang, wallet_applied_satang=prepaid_satang
    )

    settlement = calculate_settlement(booking, resolution)

    paid_out_satang = settlement.refund_satang + settlement.earning_satang + settlement.fee_satang
    assert paid_out_satang == prepaid_satang + settlement.cash_collected_satang
