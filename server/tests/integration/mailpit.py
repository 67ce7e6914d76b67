"""Runs mailpit, a real SMTP server whose mailbox is readable over HTTP."""

from tests.integration.clients import open_api_client
from tests.integration.processes import find_free_port, run_process

SMTP_PORT = find_free_port()
API_PORT = find_free_port()


def run_mailpit(directory, *options):
    command = [
        "mailpit",
        f"--smtp=127.0.0.1:{SMTP_PORT}",
        f"--listen=127.0.0.1:{API_PORT}",
        f"--database={directory / 'mailpit.db'}",
        "--disable-version-check",
        "--smtp-disable-rdns",
        *options,
    ]
    return run_process(command, ports=[SMTP_PORT, API_PORT], log_path=directory / "mailpit.log")


def fetch_json(path):
    with open_api_client(API_PORT) as api:
        return api.get(f"/api/v1{path}").json()


def get_latest_email():
    return fetch_json("/message/latest")


def list_emails(address):
    """Return the e-mails to `address`, newest first."""
    summaries = fetch_json("/messages")["messages"]
    ids = [summary["ID"] for summary in summaries if summary["To"][0]["Address"] == address]
    return [fetch_json(f"/message/{message_id}") for message_id in ids]
