from tests.helpers import read_json

MINT = {"name": "Mint", "birthYear": 2020, "level": "beginner"}


def post_profile(client, user, **fields):
    return client.post("/me/learner-profiles", json=MINT | fields, headers=user.headers)


def create_profile(client, user, **fields):
    return read_json(post_profile(client, user, **fields))


def list_profiles(client, user):
    return read_json(client.get("/me/learner-profiles", headers=user.headers))["items"]


def delete_profile(client, user, profile):
    return client.delete(f"/me/learner-profiles/{profile['id']}", headers=user.headers)
