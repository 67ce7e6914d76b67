from tests.factories import BANGKOK_CENTER
from tests.helpers import read_json

HISTORY_ENTRY = {
    "title": "Drum teacher",
    "organization": "Silom Music School",
    "startYear": 2020,
    "endYear": None,
}

PROFILE_FIELDS = {
    "bio": "Session drummer. I teach rock, funk and reading.",
    "yearsTeaching": 7,
    "languages": ["th"],
    "ageGroups": ["teenagers", "adults"],
    "minNoticeHours": 0,
    "location": BANGKOK_CENTER,
    "radiusKm": 15,
    "acceptsQr": True,
    "acceptsCash": False,
    "subjects": [{"subject": "drums", "pricePerHourSatang": 45_000}],
}


def get_own_profile(client, teacher):
    return read_json(client.get("/me/teacher-profile", headers=teacher.headers))


def update_profile(client, teacher, **fields):
    return client.put("/me/teacher-profile", json=PROFILE_FIELDS | fields, headers=teacher.headers)


def add_portfolio_item(client, teacher, media, caption=""):
    body = {"fileKey": media["fileKey"], "caption": caption}
    return client.post("/me/portfolio", json=body, headers=teacher.headers)
