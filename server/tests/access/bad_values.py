"""Generates inputs that differ from a valid one in one field, so that they reach the handler."""

import base64
import json
import os
from dataclasses import replace

# For a longer search, set this variable to 100, which tries every value in every field.
SAMPLE_SIZE = int(os.environ.get("BAD_VALUE_COUNT", "2"))

# Beyond the ranges of MySQL's INT and BIGINT, and of a float.
OVERFLOWING_INTEGERS = [2**31, 2**63, -(2**63) - 1, 10**30, 10**400]
EXTREME_FLOATS = [1e-320, 1e308, float("inf"), float("nan")]
BAD_NUMBERS = [0, -1, 0.5, *OVERFLOWING_INTEGERS, *EXTREME_FLOATS]

UNPRINTABLE_TEXTS = ["", " ", "\0", "a\0b", "\ud800", "\u202e\u200b"]
UNUSUAL_LETTERS_AND_DIGITS = ["İß", "²", "๑๒๓", "9" * 40]
# Significant in a path, a LIKE pattern, SQL, a template or a header.
METACHARACTER_TEXTS = ["..", "%", "_\\", "' OR 1=1 --", '"{0}%s${x}', "a\r\nb: c"]
MALFORMED_IDENTIFIERS = ["@", "a@b@c", "+", "+0"]
# Each grows when it is encoded, case-folded or normalised.
EXPANDING_CHARACTERS = "🎹ßﷺ"
COMMON_MAX_LENGTHS = [32, 64, 80, 300, 2000]
MAX_LENGTH_TEXTS = [
    character * length for character in EXPANDING_CHARACTERS for length in COMMON_MAX_LENGTHS
]
BAD_TEXTS = [
    *UNPRINTABLE_TEXTS,
    *UNUSUAL_LETTERS_AND_DIGITS,
    *METACHARACTER_TEXTS,
    *MALFORMED_IDENTIFIERS,
    *MAX_LENGTH_TEXTS,
]

BAD_DATES = ["0001-01-01", "9999-12-31", "2027-02-30", "2000-01-01", "2199-12-31"]
BAD_INSTANTS = [
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-14:00",
    "2199-12-31T23:30:00Z",
    "2027-03-03T03:00:00",
    "2027-03-03T03:00:00.000001Z",
    "2000-01-01T00:00:00+23:59",
]
BAD_STRUCTURES = [None, True, [], {}, [None], [[]], {"": {}}, ["a"] * 400, ["a", "a"]]

# Longer than the 4,300 digits that Python converts to an integer.
UNPARSABLE_INTEGER = "9" * 5000
# Nested more deeply than the JSON parser's recursion limit.
DEEPLY_NESTED_JSON = b"[" * 50_000
# {"alg": "none"} and {"sid": 1}, without a signature.
UNSIGNED_TOKEN = "eyJhbGciOiJub25lIn0.eyJzaWQiOjF9."

BAD_RAW_BODIES = [
    b"",
    b"{",
    b"\xff\xfe",
    b"--x\r\n\r\n--x--",
    DEEPLY_NESTED_JSON,
    UNPARSABLE_INTEGER.encode(),
]
BAD_HEADERS = [
    {"Authorization": "Bearer"},
    {"Authorization": "Bearer ก.ข.ค"},
    {"Authorization": f"Bearer {UNSIGNED_TOKEN}"},
    {"Content-Type": "multipart/form-data"},
    {"Content-Type": "multipart/form-data; boundary=x; charset=unknown"},
    {"Content-Type": "multipart/form-data; boundary=" + "x" * 5000},
    {"Content-Type": "application/x-www-form-urlencoded"},
    {"Content-Type": "ก/;=;"},
    {"Range": "bytes=9-1,ก"},
    {"X-Webhook-Signature": "ก", "X-Webhook-Timestamp": UNPARSABLE_INTEGER},
]

# The fields of every list's cursor. A list ignores those of the others.
CURSOR_FIELDS = {
    "time": "2027-02-26T02:00:00Z",
    "id": "a",
    "sequence": 1,
    "distanceM": 1,
    "teacherId": "a",
}


def sample_replacements(random_source, value):
    """Yield bad values of the JSON type of `value`, then values of other types."""
    if isinstance(value, int | float):
        candidate_lists = [BAD_NUMBERS, BAD_TEXTS + BAD_STRUCTURES]
    else:
        candidate_lists = [BAD_TEXTS + BAD_DATES + BAD_INSTANTS, BAD_NUMBERS + BAD_STRUCTURES]
    for candidates in candidate_lists:
        yield from random_source.sample(candidates, min(SAMPLE_SIZE, len(candidates)))


def generate_variants(random_source, value):
    """Yield bad replacements of `value`, then copies of it with one nested value replaced."""
    yield from sample_replacements(random_source, value)
    if isinstance(value, dict):
        yield from generate_field_variants(random_source, value)
    if isinstance(value, list) and value:
        yield [*value, *value]
        for item_variant in generate_variants(random_source, value[0]):
            yield [item_variant]


def generate_field_variants(random_source, fields):
    for name, value in fields.items():
        for variant in generate_variants(random_source, value):
            yield fields | {name: variant}


def generate_bad_requests(random_source, request):
    for path in generate_field_variants(random_source, request.path):
        yield replace(request, path=path)
    for query in generate_field_variants(random_source, request.query):
        yield replace(request, query=query)
    for headers in generate_field_variants(random_source, request.headers):
        yield replace(request, headers=headers)
    if request.body is not None:
        for body in generate_variants(random_source, request.body):
            yield replace(request, body=body)
    if "cursor" in request.query:
        for fields in generate_field_variants(random_source, CURSOR_FIELDS):
            cursor = base64.urlsafe_b64encode(json.dumps(fields).encode()).decode()
            yield replace(request, query=request.query | {"cursor": cursor})
