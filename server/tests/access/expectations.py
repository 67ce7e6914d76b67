"""Reads expected_statuses.txt."""

from http import HTTPStatus
from pathlib import Path

CALLERS = ["anonymous", "suspended", "unrelated", "learner", "teacher", "admin"]


def load_expected_statuses():
    """Return the status code by route, such as "GET /me", and then by caller."""
    statuses_by_route = {}
    for line in Path(__file__).with_name("expected_statuses.txt").read_text().splitlines():
        if line.startswith("#"):
            continue
        method, path, *columns = line.split()
        statuses = [int(column) for column in columns]
        statuses_by_route[f"{method} {path}"] = dict(zip(CALLERS, statuses, strict=True))
    return statuses_by_route


EXPECTED_STATUSES = load_expected_statuses()


def get_permitted_caller(route):
    statuses = EXPECTED_STATUSES[str(route)]
    callers = ("learner", "teacher", "admin", "unrelated")
    return next(caller for caller in callers if statuses[caller] < HTTPStatus.BAD_REQUEST)
