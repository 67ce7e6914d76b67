from datetime import datetime

from app.clock import BANGKOK_TIMEZONE
from tests.bookings.helpers import advance_booking_to, post_booking_action
from tests.helpers import format_instant, read_json


def get_series(client, user, booking):
    return read_json(client.get(f"/bookings/{booking['id']}/series", headers=user.headers))


def list_lessons(client, user, booking):
    return [lesson["booking"] for lesson in get_series(client, user, booking)["lessons"]]


def list_start_times(client, user, booking):
    """Return the Bangkok start of each lesson of the series, such as "03-01 10:00"."""
    starts = (
        datetime.fromisoformat(item["startAt"]) for item in list_lessons(client, user, booking)
    )
    return [f"{start_at.astimezone(BANGKOK_TIMEZONE):%m-%d %H:%M}" for start_at in starts]


def complete_lessons(client, teacher, booking, lesson_count):
    for lesson in booking["series"]["lessons"][:lesson_count]:
        advance_booking_to(client, teacher, lesson, "completed")


def cancel_lessons(client, user, lessons, refund_satang, **fields):
    fields |= {
        "bookingIds": [item["id"] for item in lessons],
        "expectedRefundSatang": refund_satang,
    }
    return post_booking_action(client, user, lessons[0], "cancel-series", **fields)


def preview_move(client, user, booking, new_start, **params):
    params["newStartAt"] = format_instant(new_start)
    path = f"/bookings/{booking['id']}/reschedule-preview"
    return read_json(client.get(path, params=params, headers=user.headers))


def preview_proposal(client, user, proposal):
    return read_json(client.get(f"/reschedules/{proposal['id']}/preview", headers=user.headers))


def get_continuation(client, learner, booking):
    return read_json(client.get(f"/bookings/{booking['id']}/continuation", headers=learner.headers))


def list_regular_teachers(client, learner):
    return read_json(client.get("/me/teachers", headers=learner.headers))["items"]
