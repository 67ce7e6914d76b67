from tests.helpers import read_json


def list_ids(bookings):
    return [booking["id"] for booking in bookings]


def post_time_off(client, teacher, from_date="2027-03-01", to_date=None, *, cancel=(), **fields):
    body = {
        "fromDate": from_date,
        "toDate": to_date or from_date,
        "cancelBookingIds": list_ids(cancel),
    }
    return client.post("/me/time-off", json=body | fields, headers=teacher.headers)


def take_time_off(client, teacher, *dates, **fields):
    return read_json(post_time_off(client, teacher, *dates, **fields))


def list_covered_lessons(client, teacher, from_date="2027-03-01", to_date=None, **params):
    params |= {"fromDate": from_date, "toDate": to_date or from_date}
    response = client.get("/me/time-off/preview", params=params, headers=teacher.headers)
    return read_json(response)["items"]
