"""A booking response reads no more rows for a learner with a long history."""

import pytest
from sqlalchemy import insert, text

from app.bookings.input_schemas import BookingInput
from app.bookings.models import Booking, BookingRequest
from app.bookings.presentation.views import build_booking_detail
from app.bookings.requesting.requests import create_booking
from app.database import generate_id
from app.users.service import get_user
from tests.bookings.helpers import build_booking_input, create_paid_booking
from tests.factories import create_teacher
from tests.helpers import parse_bangkok_time, run_transaction

PAST_REQUEST_COUNT = 1000


def copy_request(transaction, booking_id):
    request = transaction.session.get_one(Booking, booking_id).request
    columns = request.model_dump() | {"created_at": parse_bangkok_time("2026-01-01 09:00")}
    rows = [
        columns | {"id": generate_id(), "idempotency_key": generate_id()}
        for _ in range(PAST_REQUEST_COUNT)
    ]
    transaction.session.execute(insert(BookingRequest), rows)
    transaction.session.execute(text("ANALYZE TABLE booking_requests"))


def count_row_reads(transaction):
    counters = transaction.session.execute(text("SHOW SESSION STATUS LIKE 'Handler_read%'"))
    return sum(int(value) for _, value in counters)


def count_reads_of_new_request(transaction, learner, teacher):
    user = get_user(transaction, learner.id)
    fields = build_booking_input(teacher, "2027-03-08 10:00", expectedTotalSatang=60_000)
    initial_count = count_row_reads(transaction)
    booking = create_booking(transaction, user, BookingInput(**fields), generate_id())
    build_booking_detail(transaction, user, booking)
    return count_row_reads(transaction) - initial_count


@pytest.fixture(autouse=True)
def history(client, learner, teacher):
    run_transaction(client, copy_request, create_paid_booking(client, learner, teacher)["id"])


def test_request_to_the_regular_teacher_does_not_read_the_history(client, learner, teacher):
    assert run_transaction(client, count_reads_of_new_request, learner, teacher) < 100


def test_request_to_a_new_teacher_does_not_read_the_history(client, learner):
    new_teacher = create_teacher(client)

    assert run_transaction(client, count_reads_of_new_request, learner, new_teacher) < 100
