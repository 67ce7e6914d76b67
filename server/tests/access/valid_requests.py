"""For every route of the OpenAPI file, a request that succeeds for a permitted caller."""

from dataclasses import dataclass

from tests.addresses.helpers import HOME
from tests.auth.helpers import EMAIL
from tests.availability.helpers import MONDAY, build_extra_window, build_rule
from tests.bookings.helpers import build_booking_input
from tests.factories import BANGKOK_CENTER
from tests.helpers import format_instant
from tests.learner_profiles.helpers import MINT
from tests.openapi import ROUTES
from tests.teachers.helpers import HISTORY_ENTRY, PROFILE_FIELDS
from tests.wallet.helpers import BANK_ACCOUNT

FREE_TIME = "2027-03-03 10:00"


@dataclass(frozen=True)
class RequestValues:
    """Unencoded values by name. A parameter whose value is None is not sent."""

    path: dict
    query: dict
    headers: dict
    body: object


def build_default_parameters(users, resources):
    """Return the value that every route takes for a parameter of that name."""
    return BANGKOK_CENTER | {
        "addressId": resources.address["id"],
        "bookingId": resources.paid_series["id"],
        "claimId": resources.claim["id"],
        "conversationId": resources.conversation_id,
        "group": "reminders",
        "itemId": resources.portfolio_item["id"],
        "key": resources.avatar_file["fileKey"],
        "kind": "phone",
        "notificationId": resources.notification["id"],
        "paymentId": resources.payment["id"],
        "profileId": resources.learner_profile["id"],
        "receiptId": resources.receipt["id"],
        "reportId": resources.report["id"],
        "rescheduleId": resources.proposal["id"],
        "reviewId": resources.review["id"],
        "studentId": users.learner.id,
        "teacherId": users.teacher.id,
        "translationId": resources.translation["id"],
        "userId": users.applicant.id,
        "withdrawalId": resources.withdrawal["id"],
        "durationMin": 60,
        "year": 2027,
        "month": 2,
        "fromDate": "2027-03-01",
        "toDate": "2027-03-02",
        "newStartAt": format_instant(FREE_TIME),
        "purpose": "avatar",
        "query": "Ploy",
        "Idempotency-Key": "key-1",
    }


def build_parameter_overrides(users, resources):
    """Return, by route name, the parameters that need a resource in another state."""
    completed_booking = {"bookingId": resources.completed_booking["id"]}
    requested_booking = {"bookingId": resources.requested_booking["id"]}
    return {
        "accept_booking": requested_booking,
        "decline_booking": requested_booking,
        "open_booking_payment": {"bookingId": resources.accepted_booking["id"]},
        "get_booking_note": completed_booking,
        "save_lesson_note": completed_booking,
        "get_booking_review": completed_booking,
        "get_received_review": completed_booking,
        "get_report_decision": {"reportId": resources.resolved_report["id"]},
        "save_booking_review": completed_booking,
        "get_application_review": {"teacherId": users.applicant.id},
        "approve_application": {"teacherId": users.applicant.id},
        "reject_application": {"teacherId": users.applicant.id},
        "list_students": {"group": "current"},
        "restore_user": {"userId": users.suspended.id},
        "pay_out_suspended_account": {"userId": users.suspended.id},
        "record_debt_transfer": {"userId": users.teacher.id},
    }


def build_account_bodies(resources, sign_in_code):
    profile = PROFILE_FIELDS | {"teachingHistory": [HISTORY_ENTRY]}
    document = {"kind": "id", "fileKey": resources.document_file["fileKey"]}
    availability = {
        "rules": [build_rule(MONDAY, "10:00", "14:00")],
        "exceptions": [build_extra_window("2027-03-02", "10:00", "14:00")],
    }
    return {
        "request_code": {"identifier": "leo@example.com", "language": "th"},
        "verify_code": {"identifier": EMAIL, "code": sign_in_code, "language": "th"},
        "update_me": {"name": "Hana", "language": "ja", "acceptedTermsVersion": "2027-01-09"},
        "change_identifier": {"identifier": EMAIL, "code": sign_in_code},
        "replace_user_identifier": {"identifier": "new@example.com", "reason": "Lost SIM"},
        "set_avatar": {"fileKey": resources.avatar_file["fileKey"]},
        "create_saved_address": HOME,
        "update_saved_address": HOME,
        "create_learner_profile": MINT,
        "update_learner_profile": MINT,
        "register_device_token": {"token": "device-1", "platform": "ios"},
        "update_notification_group": {"isEnabled": False},
        "update_public_page": {"isEnabled": True},
        "submit_teacher_application": profile | {"documents": [document]},
        "update_own_teacher_profile": profile,
        "add_portfolio_item": {"fileKey": resources.portfolio_file["fileKey"], "caption": "Gig"},
        "update_portfolio_caption": {"caption": "Recital"},
        "replace_availability": availability,
        "preview_availability": availability,
        "take_time_off": {
            "fromDate": "2027-03-01",
            "toDate": "2027-03-02",
            "cancelBookingIds": [resources.requested_booking["id"]],
            "message": "Away",
        },
    }


def build_lesson_bodies(users, resources):
    booking = build_booking_input(
        users.teacher,
        FREE_TIME,
        addressLabel="Home",
        weekCount=3,
        skippedStartTimes=[format_instant("2027-03-10 10:00")],
        expectedTotalSatang=120_000,
        expectedDueSatang=120_000,
        learnerProfileIds=[resources.learner_profile["id"]],
        message="Mint has never played.",
    )
    series = resources.paid_series
    cancellation = {"expectedRefundSatang": series["cancellationRefundSatang"], "reason": "Fever"}
    return {
        "quote_booking": booking,
        "create_booking": booking,
        "advance_booking": {"targetStatus": "travelling"},
        "decline_booking": {"reason": "On tour"},
        "cancel_booking": cancellation,
        "cancel_series": cancellation | {"bookingIds": [series["id"]]},
        "accept_reschedule": {"expectedBookingIds": [resources.proposal["bookingId"]]},
        "propose_reschedule": {"newStartAt": format_instant(FREE_TIME)},
        "save_lesson_note": {"coveredText": "Scales", "practiceText": "Chords", "fileKeys": []},
        "save_booking_review": {"stars": 4, "text": "Patient"},
        "open_conversation": {"userId": users.teacher.id},
        "mark_conversation_read": {"sequence": 1},
        "create_report": {
            "targetKind": "booking",
            "targetId": resources.completed_booking["id"],
            "category": "conduct",
            "description": "Left early",
        },
    }


def build_money_and_staff_bodies(resources):
    reason = {"reason": "Checked with both sides."}
    transfer = {"bankReference": "KB1", "amountSatang": 60_000}
    withdrawal = BANK_ACCOUNT | {"amountSatang": 10_000}
    return {
        "receive_payment_webhook": transfer | {"reference": resources.payment["reference"]},
        "confirm_payment": transfer,
        "open_booking_payment": {"applyWalletCredit": False},
        "claim_payment": {"slipFileKey": None},
        "confirm_payment_claim": transfer,
        "reject_payment_claim": reason,
        "request_withdrawal": withdrawal,
        "pay_out_suspended_account": withdrawal,
        "create_closing_payout": BANK_ACCOUNT | {"amountSatang": 8_000},
        "record_debt_transfer": transfer,
        "take_withdrawal": {"expectedAssigneeId": "colleague"},
        "approve_withdrawal": {"bankReference": "KB2"},
        "reject_withdrawal": reason,
        "reject_application": reason,
        "approve_name_change": {"expectedName": "Ploy Srisuk"},
        "reject_name_change": reason | {"expectedName": "Ploy Srisuk"},
        "suspend_user": reason,
        "restore_user": reason,
        "hide_review": reason,
        "resolve_report": reason | {"resolution": "dismiss"},
    }


def select_parameters(route, location, values):
    names = [parameter["name"] for parameter in route.parameters if parameter["in"] == location]
    return {name: values.get(name) for name in names}


def build_valid_requests(users, resources, sign_in_code):
    """Return the `RequestValues` of each route by its name."""
    default_parameters = build_default_parameters(users, resources)
    parameter_overrides = build_parameter_overrides(users, resources)
    bodies = (
        build_account_bodies(resources, sign_in_code)
        | build_lesson_bodies(users, resources)
        | build_money_and_staff_bodies(resources)
    )

    requests = {}
    for route in ROUTES:
        values = default_parameters | parameter_overrides.get(route.name, {})
        requests[route.name] = RequestValues(
            path=select_parameters(route, "path", values),
            query=select_parameters(route, "query", values),
            headers=select_parameters(route, "header", values),
            body=bodies.get(route.name),
        )
    return requests
