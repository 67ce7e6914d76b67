def put_block(client, blocker, blocked_user):
    return client.put(f"/blocks/{blocked_user.id}", headers=blocker.headers)


def block_user(client, blocker, blocked_user):
    assert put_block(client, blocker, blocked_user).status_code == 204
