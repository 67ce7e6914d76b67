"""Runs mailpit, a real SMTP server whose mailbox is readable over HTTP."""

import httpx2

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


def get_latest_email():
    return httpx2.get(f"http://127.0.0.1:{API_PORT}/api/v1/message/latest").json()
