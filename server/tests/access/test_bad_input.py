import json
from contextlib import contextmanager
from dataclasses import replace
from random import Random

import pytest

from tests.access.bad_values import (
    BAD_HEADERS,
    BAD_RAW_BODIES,
    generate_bad_requests,
    generate_variants,
)
from tests.access.expectations import get_permitted_caller
from tests.calls.helpers import ANSWER_SDP, CALL_ID, OFFER_SDP, build_candidate, send_offer
from tests.devices import open_device
from tests.openapi import ROUTES

# One route for each way in which the server reads headers and a body.
TRANSPORT_ROUTE_NAMES = ["update_me", "upload_media", "download_media", "receive_payment_webhook"]
TRANSPORT_ROUTES = [route for route in ROUTES if route.name in TRANSPORT_ROUTE_NAMES]

FIELDS_BY_FRAME_TYPE = {
    "message.send": {"clientMessageId": "message-1", "text": "Hello", "fileKey": None},
    "call.offer": {"callId": CALL_ID, "kind": "voice", "sdp": OFFER_SDP},
}
FIELDS_BY_RINGING_FRAME_TYPE = {
    "call.answer": {"deviceId": "phone", "sdp": ANSWER_SDP},
    "call.candidate": {"candidate": build_candidate("candidate-1")},
    "call.restart": {"restartNumber": 1, "sdp": ANSWER_SDP},
    "call.media": {"media": {"isMuted": True, "isCameraOn": False}},
    "call.pong": {},
    "call.decline": {},
    "call.hangup": {"frameId": "frame-1"},
}


@contextmanager
def report_input_on_failure(bad_input):
    try:
        yield
    except Exception as error:
        error.add_note(f"input={bad_input!a}")
        raise


def assert_frame_is_handled(device, frame):
    with report_input_on_failure(frame):
        device.send_text(json.dumps(frame))
        assert "internal_error" not in [error["code"] for error in device.take_events("error")]


@pytest.fixture
def learner_phone(scenario):
    with open_device(scenario.client, scenario.users.learner) as device:
        yield device


@pytest.fixture
def teacher_phone(scenario):
    with open_device(scenario.client, scenario.users.teacher) as device:
        yield device


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_bad_field_produces_no_server_error(scenario, route):
    caller = get_permitted_caller(route)

    for request in generate_bad_requests(Random(route.name), scenario.valid_requests[route.name]):
        with report_input_on_failure(request):
            assert not scenario.send_request(route, caller, request).is_server_error


@pytest.mark.parametrize("route", TRANSPORT_ROUTES, ids=str)
def test_bad_header_produces_no_server_error(scenario, route):
    for headers in BAD_HEADERS:
        request = replace(scenario.valid_requests[route.name], headers=headers)
        with report_input_on_failure(headers):
            assert not scenario.send_request(route, "learner", request).is_server_error


@pytest.mark.parametrize("route", TRANSPORT_ROUTES, ids=str)
def test_malformed_body_produces_no_server_error(scenario, route):
    request = scenario.valid_requests[route.name]

    for raw_body in BAD_RAW_BODIES:
        with report_input_on_failure(raw_body):
            assert not scenario.send_request(route, "learner", request, raw_body).is_server_error


def test_bad_first_frame_is_refused(scenario):
    for frame in generate_variants(Random("auth"), {"type": "auth", "token": "token"}):
        with report_input_on_failure(frame), scenario.client.websocket_connect("/ws") as socket:
            socket.send_text(json.dumps(frame))
            assert socket.receive_json()["code"] in ("invalid_input", "unauthenticated")


@pytest.mark.parametrize("frame_type", FIELDS_BY_FRAME_TYPE)
def test_bad_frame_produces_no_server_error(scenario, learner_phone, frame_type):
    valid_frame = {"type": frame_type, "conversationId": scenario.resources.conversation_id}
    valid_frame |= FIELDS_BY_FRAME_TYPE[frame_type]

    for frame in generate_variants(Random(frame_type), valid_frame):
        assert_frame_is_handled(learner_phone, frame)
        scenario.restore_rows()


@pytest.mark.parametrize("frame_type", FIELDS_BY_RINGING_FRAME_TYPE)
def test_bad_frame_in_a_ringing_call_produces_no_server_error(
    scenario, learner_phone, teacher_phone, frame_type
):
    valid_frame = {"type": frame_type, "callId": CALL_ID} | FIELDS_BY_RINGING_FRAME_TYPE[frame_type]

    for frame in generate_variants(Random(frame_type), valid_frame):
        send_offer(learner_phone, scenario.resources.conversation_id)
        assert_frame_is_handled(teacher_phone, frame)
        scenario.restore_rows()
