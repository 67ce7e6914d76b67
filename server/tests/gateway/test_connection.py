from dataclasses import replace

import jwt
import pytest
from fastapi import WebSocketDisconnect

from app.auth.sessions import TOKEN_ALGORITHM, decode_token, revoke_user_sessions
from app.ledger.events import WalletUpdatedEvent
from tests.bookings.helpers import create_accepted_booking
from tests.calls.helpers import send_offer
from tests.helpers import open_socket, run_transaction


def publish_wallet_event(transaction, user):
    transaction.publish_event(user.id, WalletUpdatedEvent())


def test_invalid_token_gets_an_error_event(client):
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"type": "auth", "token": "invalid"})

        assert socket.receive_json()["code"] == "unauthenticated"


def test_first_frame_must_be_auth(client):
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"type": "ping"})

        assert socket.receive_json()["code"] == "unauthenticated"


def test_event_reaches_every_socket_of_the_user(client, learner):
    with open_socket(client, learner) as phone, open_socket(client, learner) as tablet:
        run_transaction(client, publish_wallet_event, learner)

        assert phone.receive_json() == tablet.receive_json() == {"type": "wallet.updated"}


def test_token_without_a_subject_receives_events(client, settings, learner):
    claims = {"sid": decode_token(settings, learner.token)["sid"]}
    token = jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)

    with open_socket(client, replace(learner, token=token)) as socket:
        run_transaction(client, publish_wallet_event, learner)

        assert socket.receive_json() == {"type": "wallet.updated"}


def test_event_of_a_rolled_back_transaction_is_not_sent(client, learner):
    def publish_and_fail(transaction):
        publish_wallet_event(transaction, learner)
        raise RuntimeError("rollback")

    with open_socket(client, learner) as socket:
        with pytest.raises(RuntimeError):
            run_transaction(client, publish_and_fail)
        socket.send_json({"type": "ping"})

        assert socket.receive_json() == {"type": "pong"}


@pytest.mark.parametrize("text", ["not json", "[]", '{"type": "unknown"}'])
def test_malformed_frame_gets_an_error_event(client, learner, text):
    with open_socket(client, learner) as socket:
        socket.send_text(text)

        assert socket.receive_json()["code"] == "invalid_input"


def test_error_event_echoes_the_frame_id(client, learner):
    with open_socket(client, learner) as socket:
        socket.send_json({"type": "unknown", "frameId": "frame-1"})

        assert socket.receive_json()["frameId"] == "frame-1"


def test_oversized_frame_gets_an_error_event(client, learner):
    with open_socket(client, learner) as socket:
        socket.send_text("x" * 65_537)

        assert socket.receive_json()["code"] == "payload_too_large"


def test_connection_stays_open_after_a_binary_frame(client, learner):
    with open_socket(client, learner) as socket:
        socket.send_bytes(b"\x00")
        socket.receive_json()

        socket.send_json({"type": "ping"})

        assert socket.receive_json() == {"type": "pong"}


def test_revocation_closes_the_socket(client, learner):
    with open_socket(client, learner) as socket:
        run_transaction(client, revoke_user_sessions, learner.id)

        assert socket.receive_json() == {"type": "session.revoked", "code": "unauthenticated"}
        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()


def test_connection_reports_a_ringing_call(
    client, learner, teacher, learner_phone, conversation_id
):
    create_accepted_booking(client, learner, teacher, paymentMethod="cash")
    send_offer(learner_phone, conversation_id)

    with client.websocket_connect("/ws") as socket:
        socket.send_json({"type": "auth", "token": teacher.token})

        assert socket.receive_json()["hasCall"] is True
