"""Generates inputs that differ from a valid one in one field, so that they reach the handler."""

import base64
import json
import os

# For a longer search, set this variable to 100, which tries every value in every field.
SAMPLE_SIZE = int(os.environ.get("BAD_VALUE_COUNT", "2"))

BAD_NUMBERS = [0, -1, 0.5, 1e-320, 2**31, 2**63, -(2**63) - 1, 10**30, 10**400, 1e308]
BAD_NUMBERS += [float("inf"), float("nan")]
BAD_TEXTS = ["", " ", "\0", "a\0b", "\ud800", "\u202e\u200b", "İß", "²", "๑๒๓", "..", "%", "_\\"]
BAD_TEXTS += ["' OR 1=1 --", '"{0}%s${x}', "a\r\nb: c", "@", "a@b@c", "+", "+0", "9" * 40]
BAD_TEXTS += [character * length for character in "🎹ßﷺ" for length in (32, 64, 80, 300, 2000)]
BAD_TIMES = ["0001-01-01", "9999-12-31", "2027-02-30", "2000-01-01", "2199-12-31"]
BAD_TIMES += ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00", "2199-12-31T23:30:00Z"]
BAD_TIMES += ["2027-03-03T03:00:00", "2027-03-03T03:00:00.000001Z", "2000-01-01T00:00:00+23:59"]
BAD_SHAPES = [None, True, [], {}, [None], [[]], {"": {}}, ["a"] * 400, ["a", "a"]]

BAD_RAW_BODIES = [b"", b"{", b"\xff\xfe", b"[" * 50_000, b"9" * 5000, b"--x\r\n\r\n--x--"]
BAD_HEADERS = [
    {"Authorization": "Bearer"},
    {"Authorization": "Bearer ก.ข.ค"},
    {"Authorization": "Bearer eyJhbGciOiJub25lIn0.eyJzaWQiOjF9."},
    {"Content-Type": "multipart/form-data"},
    {"Content-Type": "multipart/form-data; boundary=x; charset=unknown"},
    {"Content-Type": "multipart/form-data; boundary=" + "x" * 5000},
    {"Content-Type": "application/x-www-form-urlencoded"},
    {"Content-Type": "ก/;=;"},
    {"Range": "bytes=9-1,ก"},
    {"X-Webhook-Signature": "ก", "X-Webhook-Timestamp": "9" * 5000},
]

# The fields of every list's cursor. A list ignores those of the others.
CURSOR_FIELDS = {
    "time": "2027-02-26T02:00:00Z",
    "id": "a",
    "sequence": 1,
    "distanceM": 1,
    "teacherId": "a",
}


def sample_values(random_source, values):
    return random_source.sample(values, min(SAMPLE_SIZE, len(values)))


def generate_variants(random_source, value):
    """Yield bad replacements of `value`, then copies of it with one nested value replaced."""
    similar_values = BAD_NUMBERS if isinstance(value, int | float) else BAD_TEXTS + BAD_TIMES
    all_values = BAD_NUMBERS + BAD_TEXTS + BAD_SHAPES
    yield from sample_values(random_source, similar_values)
    yield from sample_values(
        random_source, [bad for bad in all_values if bad not in similar_values]
    )
    if isinstance(value, dict):
        yield from generate_field_variants(random_source, value)
    if isinstance(value, list) and value:
        yield value * 2
        yield from ([variant] for variant in generate_variants(random_source, value[0]))


def generate_field_variants(random_source, fields):
    for name, value in fields.items():
        yield from (fields | {name: variant} for variant in generate_variants(random_source, value))


def generate_bad_requests(random_source, request):
    for location in ("path", "query", "header"):
        for fields in generate_field_variants(random_source, request[location]):
            yield request | {location: fields}
    if request["body"] is not None:
        for body in generate_variants(random_source, request["body"]):
            yield request | {"body": body}
    if "cursor" in request["query"]:
        for fields in generate_field_variants(random_source, CURSOR_FIELDS):
            cursor = base64.urlsafe_b64encode(json.dumps(fields).encode()).decode()
            yield request | {"query": request["query"] | {"cursor": cursor}}
