from tests.helpers import read_json


def get_account(client, user):
    return read_json(client.get("/me", headers=user.headers))


def update_account(client, user, **changes):
    return client.patch("/me", json=changes, headers=user.headers)


def request_deletion(client, user):
    return client.delete("/me", headers=user.headers)


def delete_account(client, user):
    response = request_deletion(client, user)
    assert response.status_code == 204, response.text
