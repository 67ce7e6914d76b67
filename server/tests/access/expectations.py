"""Reads expected_statuses.txt."""

from http import HTTPStatus
from pathlib import Path

CALLERS = ["anonymous", "suspended", "unrelated", "learner", "teacher", "admin"]


def load_expected_statuses():
    lines = Path(__file__).with_name("expected_statuses.txt").read_text().splitlines()
    rows = [line.split() for line in lines if not line.startswith("#")]
    return {
        f"{method} {path}": dict(zip(CALLERS, map(int, statuses), strict=True))
        for method, path, *statuses in rows
    }


EXPECTED_STATUSES = load_expected_statuses()


def get_permitted_caller(route):
    statuses = EXPECTED_STATUSES[str(route)]
    callers = ("learner", "teacher", "admin")
    return next(caller for caller in callers if statuses[caller] < HTTPStatus.BAD_REQUEST)
