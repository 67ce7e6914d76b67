from datetime import datetime

from app.clock import BANGKOK_TIMEZONE
from tests.helpers import read_json

MONDAY_DATE = "2027-03-01"


def get_slots(client, user, teacher, **params):
    defaults = {"fromDate": MONDAY_DATE, "toDate": MONDAY_DATE, "durationMin": 60}
    return client.get(
        f"/teachers/{teacher.id}/slots", params=defaults | params, headers=user.headers
    )


def list_slot_times(client, user, teacher, date=MONDAY_DATE, **params):
    """Return the free starts of one date as Bangkok wall times, such as "10:30"."""
    response = get_slots(client, user, teacher, fromDate=date, toDate=date, **params)
    [day] = read_json(response)["days"]
    starts = [datetime.fromisoformat(start_time) for start_time in day["startTimes"]]
    return [f"{start_at.astimezone(BANGKOK_TIMEZONE):%H:%M}" for start_at in starts]
