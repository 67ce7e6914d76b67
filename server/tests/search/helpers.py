from tests.factories import BANGKOK_CENTER
from tests.helpers import read_json


def search_teachers(client, user, **params):
    return client.get("/teachers", params=BANGKOK_CENTER | params, headers=user.headers)


def search_items(client, user, **params):
    return read_json(search_teachers(client, user, **params))["items"]


def search_names(client, user, **params):
    return [item["name"] for item in search_items(client, user, **params)]


def get_teacher(client, user, teacher, **params):
    return client.get(f"/teachers/{teacher.id}", params=params, headers=user.headers)


def list_pages(client, user, **params):
    """Follow the cursors to the end, and return the items of each page."""
    pages = []
    while True:
        page = read_json(search_teachers(client, user, **params))
        pages.append(page["items"])
        if page["nextCursor"] is None:
            return pages
        params["cursor"] = page["nextCursor"]
