import json
from unittest.mock import AsyncMock, Mock

import anyio
import pytest
from fastapi import WebSocket, WebSocketDisconnect, status
from sqlalchemy import event

from app.auth.sessions import authenticate_token, revoke_user_sessions
from app.gateway.connection import serve_connection
from app.ledger.events import WalletUpdatedEvent
from app.realtime.bus import SUBSCRIBER_BUFFER_SIZE
from tests.chat.helpers import list_messages, send_message
from tests.helpers import get_runtime, receive_event, run_transaction


def build_message_frame(conversation_id, text):
    return {
        "type": "message.send",
        "conversationId": conversation_id,
        "clientMessageId": text,
        "frameId": text,
        "text": text,
    }


def drop_connection_at_next_commit(client):
    def kill_connection(connection):
        connection.exec_driver_sql("KILL CONNECTION_ID()")

    event.listen(get_runtime(client).engine, "commit", kill_connection, once=True)


def serve_faulty_socket(client, user, send_pong):
    """Serve an authenticated socket whose pongs go to `send_pong`; return the unread frames."""
    frames = [{"type": "auth", "token": user.token}, {"type": "ping"}, {"type": "ping"}]
    messages = [{"type": "websocket.connect"}]
    messages += [{"type": "websocket.receive", "text": json.dumps(frame)} for frame in frames]

    async def receive():
        return messages.pop(0)

    async def send(message):
        if "pong" in message.get("text", ""):
            await send_pong()

    websocket = WebSocket({"type": "websocket"}, receive, send)
    client.portal.call(serve_connection, websocket, get_runtime(client))
    return messages


def test_database_outage_is_reported_for_the_frame(client, learner_phone, conversation_id):
    drop_connection_at_next_commit(client)

    learner_phone.socket.send_json(build_message_frame(conversation_id, "first"))

    error = receive_event(learner_phone.socket, "error")
    assert (error["code"], error["frameId"]) == ("service_unavailable", "first")


def test_database_outage_closes_the_socket_before_a_later_frame_is_stored(
    client, learner, learner_phone, conversation_id
):
    drop_connection_at_next_commit(client)

    learner_phone.socket.send_json(build_message_frame(conversation_id, "first"))
    with pytest.raises(WebSocketDisconnect) as disconnection:
        send_message(learner_phone, conversation_id, "second")

    assert disconnection.value.code == status.WS_1013_TRY_AGAIN_LATER
    assert list_messages(client, learner, conversation_id) == []


def test_unexpected_exception_is_reported_and_keeps_the_socket_open(
    monkeypatch, learner_phone, conversation_id
):
    monkeypatch.setattr("app.gateway.connection.send_message", Mock(side_effect=KeyError))

    send_message(learner_phone, conversation_id)

    assert learner_phone.take_error_code() == "internal_error"


def test_revocation_during_authentication_is_not_missed(monkeypatch, client, learner):
    def authenticate_and_revoke(transaction, token):
        identity = authenticate_token(transaction, token)
        revoke_user_sessions(transaction, learner.id)
        return identity

    monkeypatch.setattr("app.gateway.connection.authenticate_token", authenticate_and_revoke)

    with client.websocket_connect("/ws") as socket:
        socket.send_json({"type": "auth", "token": learner.token})

        assert receive_event(socket, "session.revoked")["code"] == "unauthenticated"


def test_socket_whose_buffer_overflows_is_closed(client, learner, learner_phone):
    def publish_events(transaction):
        for _ in range(2 * SUBSCRIBER_BUFFER_SIZE):
            transaction.publish_event(learner.id, WalletUpdatedEvent())

    run_transaction(client, publish_events)

    assert learner_phone.wait_for_close_code() == status.WS_1013_TRY_AGAIN_LATER


def test_stalled_reader_is_dropped(monkeypatch, client, learner):
    monkeypatch.setattr("app.gateway.transport.SEND_TIMEOUT_SECONDS", 0)

    unread_frames = serve_faulty_socket(client, learner, anyio.sleep_forever)

    assert len(unread_frames) == 1


@pytest.mark.parametrize("error_class", [OSError, RuntimeError])
def test_send_after_close_ends_the_connection_without_an_exception(client, learner, error_class):
    unread_frames = serve_faulty_socket(client, learner, AsyncMock(side_effect=error_class))

    assert len(unread_frames) == 1
