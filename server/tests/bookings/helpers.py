"""Arranges bookings through the API.

A `create_…`, `get_…` or `list_…` helper returns JSON, and an action returns its response. A time
is a Bangkok wall time such as "2027-03-01 10:00". Keyword arguments are JSON fields.
"""

from datetime import datetime
from itertools import islice, product

from app.clock import get_bangkok_date
from app.database import generate_id
from tests.factories import BANGKOK_CENTER
from tests.helpers import format_instant, get_runtime, read_json
from tests.payments.helpers import pay_booking

MONDAY_10 = "2027-03-01 10:00"


def build_booking_input(teacher, start=MONDAY_10, **fields):
    defaults = BANGKOK_CENTER | {
        "teacherId": teacher.id,
        "subjectId": teacher.subject_id,
        "startAt": format_instant(start),
        "durationMin": 60,
        "learnerCount": 1,
        "language": "en",
        "mediaAllowed": False,
        "address": "Tower B, floor 12",
        "paymentMethod": "qr",
        "applyWalletCredit": False,
    }
    return defaults | fields


def quote_booking(client, learner, teacher, start=MONDAY_10, **fields):
    body = build_booking_input(teacher, start, **fields)
    return client.post("/bookings/quote", json=body, headers=learner.headers)


def request_booking(client, learner, teacher, start=MONDAY_10, *, idempotency_key=None, **fields):
    """Without `expectedTotalSatang`, send the quote's total, as the app does."""
    body = build_booking_input(teacher, start, **fields)
    if "expectedTotalSatang" not in body:
        quote = quote_booking(client, learner, teacher, start, **fields).json()
        body["expectedTotalSatang"] = quote.get("totalSatang", 0)
    headers = learner.headers | {"Idempotency-Key": idempotency_key or generate_id()}
    return client.post("/bookings", json=body, headers=headers)


def post_booking_action(client, user, booking, action, **fields):
    return client.post(f"/bookings/{booking['id']}/{action}", json=fields, headers=user.headers)


def get_booking(client, user, booking):
    return read_json(client.get(f"/bookings/{booking['id']}", headers=user.headers))


def list_bookings(client, user, **params):
    return read_json(client.get("/bookings", params=params, headers=user.headers))["items"]


def list_statuses(client, user, **params):
    return [item["status"] for item in list_bookings(client, user, **params)]


def list_start_dates(lessons):
    """Return the Bangkok date of each lesson, such as "2027-03-01"."""
    return [str(get_bangkok_date(datetime.fromisoformat(lesson["startAt"]))) for lesson in lessons]


def accept_booking(client, teacher, booking):
    return post_booking_action(client, teacher, booking, "accept")


def decline_booking(client, teacher, booking):
    return post_booking_action(client, teacher, booking, "decline")


def advance_booking(client, teacher, booking, target_status):
    return post_booking_action(client, teacher, booking, "advance", targetStatus=target_status)


def advance_booking_to(client, teacher, booking, final_status):
    """Advance a confirmed booking step by step, moving the clock forward to its start if needed."""
    booking = get_booking(client, teacher, booking)
    clock = get_runtime(client).integrations.clock
    clock.set_time(max(clock.get_time(), datetime.fromisoformat(booking["startAt"])))
    while booking["status"] != final_status:
        booking = read_json(advance_booking(client, teacher, booking, booking["nextStatus"]))
    return booking


def cancel_booking(client, user, booking, **fields):
    """Cancel with the refund that the detail shows now."""
    refund_satang = get_booking(client, user, booking)["cancellationRefundSatang"]
    return post_booking_action(
        client, user, booking, "cancel", expectedRefundSatang=refund_satang, **fields
    )


def cancel_series(client, user, booking):
    refund = get_booking(client, user, booking)["series"]["cancellationRefundSatang"]
    return post_booking_action(client, user, booking, "cancel-series", expectedRefundSatang=refund)


def propose_reschedule(client, user, booking, new_start, **fields):
    new_start_at = format_instant(new_start)
    return post_booking_action(
        client, user, booking, "reschedules", newStartAt=new_start_at, **fields
    )


def answer_reschedule(client, user, proposal, action):
    """`action` is "accept", "decline" or "withdraw"."""
    return client.post(f"/reschedules/{proposal['id']}/{action}", headers=user.headers)


def move_booking(client, learner, teacher, booking, new_start, **fields):
    proposal = read_json(propose_reschedule(client, learner, booking, new_start, **fields))
    read_json(answer_reschedule(client, teacher, proposal, "accept"))


def create_booking(client, learner, teacher, start=MONDAY_10, **fields):
    return read_json(request_booking(client, learner, teacher, start, **fields))


def create_distinct_requests(client, learner, teacher, start, request_count):
    """Vary the duration and the learner count, because an identical request is refused."""
    terms = islice(product([60, 90, 120], range(1, 11)), request_count)
    return [
        create_booking(client, learner, teacher, start, durationMin=duration, learnerCount=count)
        for duration, count in terms
    ]


def create_accepted_booking(client, learner, teacher, start=MONDAY_10, **fields):
    booking = create_booking(client, learner, teacher, start, **fields)
    read_json(accept_booking(client, teacher, booking))
    return get_booking(client, learner, booking)


def create_paid_booking(client, learner, teacher, start=MONDAY_10, **fields):
    booking = create_accepted_booking(client, learner, teacher, start, **fields)
    if booking["status"] != "paid":
        pay_booking(client, learner, booking)
    return get_booking(client, learner, booking)


def create_completed_booking(client, learner, teacher, start=MONDAY_10, **fields):
    """Leaves the clock at the lesson's start."""
    if fields.get("paymentMethod") == "cash":
        booking = create_accepted_booking(client, learner, teacher, start, **fields)
    else:
        booking = create_paid_booking(client, learner, teacher, start, **fields)
    advance_booking_to(client, teacher, booking, "completed")
    return get_booking(client, learner, booking)
