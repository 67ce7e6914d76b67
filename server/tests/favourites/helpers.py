from tests.helpers import read_json


def add_favourite(client, user, teacher):
    return client.put(f"/favourites/{teacher.id}", headers=user.headers)


def get_favourites(client, user, **params):
    return read_json(client.get("/favourites", params=params, headers=user.headers))


def list_favourite_names(client, user, **params):
    return [item["name"] for item in get_favourites(client, user, **params)["items"]]
