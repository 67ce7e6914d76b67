from tests.helpers import read_json


def put_note(client, user, booking, **fields):
    body = {"coveredText": "C major scale"} | fields
    return client.put(f"/bookings/{booking['id']}/note", json=body, headers=user.headers)


def save_note(client, teacher, booking, **fields):
    return read_json(put_note(client, teacher, booking, **fields))["note"]


def get_booking_note(client, user, booking):
    return read_json(client.get(f"/bookings/{booking['id']}/note", headers=user.headers))


def list_notes(client, user):
    return read_json(client.get("/lesson-notes", headers=user.headers))["items"]
