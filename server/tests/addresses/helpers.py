HOME = {"name": "Home", "address": "12/3 ซอยสุขุมวิท 31, floor 8", "lat": 13.737421, "lng": 100.565987}


def save_address(client, user, **fields):
    return client.post("/me/addresses", json=HOME | fields, headers=user.headers)
