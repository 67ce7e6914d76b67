from tests.auth.helpers import receive_code

NEW_EMAIL = "hana.new@example.com"
NEW_PHONE = "+66898765432"


def post_identifier(client, user, identifier, code):
    body = {"identifier": identifier, "code": code}
    return client.post("/me/identifiers", json=body, headers=user.headers)


def change_identifier(client, user, identifier):
    return post_identifier(client, user, identifier, receive_code(client, identifier))


def remove_identifier(client, user, kind):
    return client.delete(f"/me/identifiers/{kind}", headers=user.headers)


def replace_identifier(client, admin, user, identifier):
    body = {"identifier": identifier, "reason": "Lost SIM"}
    return client.post(f"/admin/users/{user.id}/identifiers", json=body, headers=admin.headers)
