from tests.helpers import read_json


def list_receipts(client, payer):
    return read_json(client.get("/receipts", headers=payer.headers))["items"]
