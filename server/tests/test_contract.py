"""Outside programs send and read these fields, so any new request field must be optional."""

import pytest

from tests.openapi import ROUTES, resolve_schema

ROUTES_BY_TITLE = {str(route): route for route in ROUTES}

REQUEST_FIELDS_BY_ROUTE = {
    "GET /health": "",
    "GET /config": "",
    "POST /auth/request-code": "identifier",
    "POST /auth/verify": "identifier code",
    "POST /auth/sign-out": "",
    "GET /me": "",
    "PATCH /me": "name language",
    "DELETE /me": "",
    "PUT /me/teacher-application": (
        "bio yearsTeaching languages location radiusKm acceptsQr acceptsCash subjects documents"
    ),
    "PUT /me/availability": "rules exceptions",
    "GET /teachers": (
        "lat lng radiusKm subject minPriceSatang maxPriceSatang minRating language query cursor"
    ),
    "GET /teachers/{teacherId}": "",
    "GET /teachers/{teacherId}/reviews": "",
    "GET /teachers/{teacherId}/slots": "fromDate toDate durationMin bookingId",
    "GET /favourites": "",
    "PUT /favourites/{teacherId}": "",
    "DELETE /favourites/{teacherId}": "",
    "POST /bookings/quote": "teacherId subjectId durationMin learnerCount",
    "POST /bookings": (
        "teacherId subjectId startAt durationMin learnerCount language mediaAllowed address "
        "lat lng paymentMethod applyWalletCredit expectedTotalSatang Idempotency-Key"
    ),
    "GET /bookings": "",
    "GET /bookings/{bookingId}": "",
    "POST /bookings/{bookingId}/accept": "",
    "POST /bookings/{bookingId}/decline": "",
    "POST /bookings/{bookingId}/advance": "targetStatus",
    "POST /bookings/{bookingId}/cancel": "expectedRefundSatang",
    "POST /bookings/{bookingId}/payments": "",
    "GET /payments/{paymentId}": "",
    "POST /bookings/{bookingId}/reschedules": "newStartAt",
    "POST /reschedules/{rescheduleId}/accept": "",
    "POST /reschedules/{rescheduleId}/decline": "",
    "PUT /bookings/{bookingId}/review": "stars text",
    "GET /wallet": "",
    "GET /wallet/transactions": "",
    "POST /withdrawals": "bankCode accountName accountNumber amountSatang Idempotency-Key",
    "POST /media": "purpose file",
    "GET /media/{key}": "",
    "POST /conversations": "userId",
    "GET /conversations/{conversationId}/messages": "",
    "PUT /blocks/{userId}": "",
    "DELETE /blocks/{userId}": "",
    "POST /admin/applications/{teacherId}/approve": "",
    "POST /admin/applications/{teacherId}/reject": "reason",
    "POST /admin/withdrawals/{withdrawalId}/approve": "bankReference",
    "POST /admin/withdrawals/{withdrawalId}/reject": "reason",
    "POST /admin/payments/{paymentId}/confirm": "bankReference amountSatang",
}

BOOKING_FIELDS = "id status totalSatang dueSatang cancellationRefundSatang allowedActions"
PAYMENT_FIELDS = "id qrPayload amountSatang expiresAt state"
# For a list, these are the fields of one item.
RESPONSE_FIELDS_BY_ROUTE = {
    "POST /auth/verify": "token user",
    "GET /me": "id name language",
    "GET /teachers": "id distanceKm nextSlotAt",
    "GET /teachers/{teacherId}": "subjects ratingAvg ratingCount",
    "GET /teachers/{teacherId}/slots": "days",
    "POST /bookings": BOOKING_FIELDS,
    "GET /bookings": BOOKING_FIELDS,
    "GET /bookings/{bookingId}": BOOKING_FIELDS,
    "POST /bookings/{bookingId}/payments": PAYMENT_FIELDS,
    "GET /payments/{paymentId}": PAYMENT_FIELDS,
    "POST /bookings/{bookingId}/reschedules": "id state",
    "GET /wallet": "balanceSatang",
    "POST /media": "fileKey url",
    "POST /conversations": "id",
    "GET /conversations/{conversationId}/messages": "text",
}


def get_body_schema(body):
    [content] = body["content"].values()
    return resolve_schema(content["schema"])


def get_required_flags(route):
    """Return by name whether each query parameter, header and body field is required."""
    flags = {
        parameter["name"]: parameter["required"]
        for parameter in route.parameters
        if parameter["in"] != "path"
    }
    request_body = route.operation.get("requestBody", {})
    if request_body.get("required"):
        schema = get_body_schema(request_body)
        flags |= {name: name in schema.get("required", []) for name in schema["properties"]}
    return flags


def get_response_fields(route):
    responses = route.operation["responses"]
    fields = get_body_schema(responses.get("200") or responses["201"])["properties"]
    if fields.keys() == {"items", "nextCursor"}:
        fields = resolve_schema(fields["items"]["items"])["properties"]
    return set(fields)


@pytest.mark.parametrize("title", REQUEST_FIELDS_BY_ROUTE)
def test_route_accepts_the_published_fields_and_requires_no_other(title):
    published_fields = set(REQUEST_FIELDS_BY_ROUTE[title].split())

    flags = get_required_flags(ROUTES_BY_TITLE[title])

    assert published_fields <= set(flags)
    assert {name for name, is_required in flags.items() if is_required} <= published_fields


@pytest.mark.parametrize("title", RESPONSE_FIELDS_BY_ROUTE)
def test_route_returns_the_published_fields(title):
    published_fields = set(RESPONSE_FIELDS_BY_ROUTE[title].split())

    assert published_fields <= get_response_fields(ROUTES_BY_TITLE[title])
