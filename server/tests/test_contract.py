"""Outside programs send exactly these fields, so any field that is added must be optional."""

import json

import pytest

from dev.database import SERVER_DIRECTORY

OPENAPI = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())
FIELDS_BY_ROUTE = {
    "post /auth/request-code": "identifier",
    "post /auth/verify": "identifier code",
    "post /auth/sign-out": "",
    "patch /me": "name language",
    "delete /me": "",
    "put /me/teacher-application": (
        "bio yearsTeaching languages location radiusKm acceptsQr acceptsCash subjects documents"
    ),
    "put /me/availability": "rules exceptions",
    "get /teachers": (
        "lat lng radiusKm subject minPriceSatang maxPriceSatang minRating language query cursor"
    ),
    "get /teachers/{teacherId}": "",
    "get /teachers/{teacherId}/reviews": "",
    "get /teachers/{teacherId}/slots": "fromDate toDate durationMin bookingId",
    "get /favourites": "",
    "put /favourites/{teacherId}": "",
    "post /bookings/quote": "teacherId subjectId durationMin learnerCount",
    "post /bookings": (
        "teacherId subjectId startAt durationMin learnerCount language mediaAllowed address "
        "lat lng paymentMethod applyWalletCredit expectedTotalSatang Idempotency-Key"
    ),
    "get /bookings": "",
    "post /bookings/{bookingId}/accept": "",
    "post /bookings/{bookingId}/decline": "",
    "post /bookings/{bookingId}/advance": "targetStatus",
    "post /bookings/{bookingId}/cancel": "expectedRefundSatang",
    "post /bookings/{bookingId}/payments": "",
    "post /bookings/{bookingId}/reschedules": "newStartAt",
    "post /reschedules/{rescheduleId}/accept": "",
    "post /reschedules/{rescheduleId}/decline": "",
    "put /bookings/{bookingId}/review": "stars text",
    "get /wallet/transactions": "",
    "post /withdrawals": "bankCode accountName accountNumber amountSatang Idempotency-Key",
    "post /media": "purpose file",
    "post /conversations": "userId",
    "get /conversations/{conversationId}/messages": "",
    "put /blocks/{userId}": "",
    "post /admin/applications/{teacherId}/approve": "",
    "post /admin/applications/{teacherId}/reject": "reason",
    "post /admin/withdrawals/{withdrawalId}/approve": "bankReference",
    "post /admin/withdrawals/{withdrawalId}/reject": "reason",
    "post /admin/payments/{paymentId}/confirm": "bankReference amountSatang",
}


def get_body_schema(request_body):
    [content] = request_body["content"].values()
    schema = content["schema"]
    if "$ref" in schema:
        return OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]]
    return schema


def get_required_flags(route):
    """Return by name whether each query parameter, header and body field is required."""
    method, path = route.split()
    operation = OPENAPI["paths"][path][method]
    flags = {
        parameter["name"]: parameter["required"]
        for parameter in operation.get("parameters", [])
        if parameter["in"] != "path"
    }
    request_body = operation.get("requestBody", {})
    if request_body.get("required"):
        schema = get_body_schema(request_body)
        flags |= {name: name in schema.get("required", []) for name in schema["properties"]}
    return flags


@pytest.mark.parametrize("route", FIELDS_BY_ROUTE)
def test_route_accepts_the_published_fields_and_requires_no_other(route):
    flags = get_required_flags(route)
    required_names = {name for name, is_required in flags.items() if is_required}

    assert required_names <= set(FIELDS_BY_ROUTE[route].split()) <= set(flags)
