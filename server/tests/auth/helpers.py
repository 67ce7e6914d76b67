import re

from tests.helpers import get_runtime, read_json, wait_for_background_tasks

EMAIL = "hana@example.com"
PHONE = "+66812345678"
JAPANESE_PHONE = "+819012345678"


def request_code(client, identifier=EMAIL, **fields):
    return client.post("/auth/request-code", json={"identifier": identifier, **fields})


def verify_code(client, code, identifier=EMAIL, **fields):
    return client.post("/auth/verify", json={"identifier": identifier, "code": code, **fields})


def extract_code(text):
    return re.search(r"[0-9]{6}", text).group()


def receive_code(client, identifier=EMAIL):
    """Request a code and return it from the fake sender."""
    read_json(request_code(client, identifier))
    wait_for_background_tasks(client)
    integrations = get_runtime(client).integrations
    if "@" in identifier:
        return extract_code(integrations.email_sender.messages[-1].body)
    return extract_code(integrations.sms_sender.messages[-1].text)


def sign_in(client, identifier=EMAIL, **fields):
    return read_json(verify_code(client, receive_code(client, identifier), identifier, **fields))
