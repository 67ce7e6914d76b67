from tests.helpers import read_json


def suspend_user(client, admin, user):
    path = f"/admin/users/{user.id}/suspend"
    return client.post(path, json={"reason": "Repeated no-shows."}, headers=admin.headers)


def restore_user(client, admin, user):
    path = f"/admin/users/{user.id}/restore"
    return client.post(path, json={"reason": "Appeal accepted."}, headers=admin.headers)


def get_staff_user(client, admin, user):
    return read_json(client.get(f"/admin/users/{user.id}", headers=admin.headers))


def list_staff_actions(client, admin, **params):
    return read_json(client.get("/admin/actions", params=params, headers=admin.headers))["items"]


def list_staff_action_kinds(client, admin, **params):
    return [action["kind"] for action in list_staff_actions(client, admin, **params)]
