from tests.bookings.helpers import create_accepted_booking
from tests.helpers import read_json


def create_cash_lesson(client, learner, teacher, start="2027-03-01 10:00", **fields):
    return create_accepted_booking(client, learner, teacher, start, paymentMethod="cash", **fields)


def get_agenda(client, teacher):
    return read_json(client.get("/me/agenda", headers=teacher.headers))


def list_week_days(client, teacher, from_date="2027-03-01"):
    response = client.get("/me/week", params={"fromDate": from_date}, headers=teacher.headers)
    return read_json(response)["days"]


def get_brief(client, teacher, booking):
    return read_json(client.get(f"/bookings/{booking['id']}/brief", headers=teacher.headers))
