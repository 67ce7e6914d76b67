"""A signed-in socket whose methods return only when the server has finished, so no test waits."""

import json
from contextlib import contextmanager

from fastapi import WebSocketDisconnect

from app.database import generate_id
from app.realtime.bus import get_user_topic
from tests.helpers import get_runtime, open_socket, wait_for_background_tasks


class Device:
    def __init__(self, client, user, socket):
        self.client = client
        self.user = user
        self.socket = socket
        self.events = []

    def send_frame(self, frame_type, **fields):
        self.send_text(json.dumps({"type": frame_type, **fields}, ensure_ascii=False))

    def send_text(self, text):
        self.socket.send_text(text)
        # Frames are handled in order, so the pong follows the frame's commit.
        self.socket.send_json({"type": "ping"})
        self.receive_until({"type": "pong"})

    def take_events(self, *event_types):
        """Remove and return the events of these types that the server has published so far."""
        wait_for_background_tasks(self.client)
        # Events arrive in order, so every earlier event precedes the sentinel.
        sentinel = {"type": generate_id()}
        publish = get_runtime(self.client).event_bus.publish
        self.client.portal.call(publish, get_user_topic(self.user.id), json.dumps(sentinel))
        self.receive_until(sentinel)

        taken_events = [event for event in self.events if event["type"] in event_types]
        self.events = [event for event in self.events if event["type"] not in event_types]
        return taken_events

    def take_event(self, event_type):
        events = self.take_events(event_type)
        assert len(events) == 1, f"expected one {event_type}; got {events}, besides {self.events}"
        return events[0]

    def take_error_code(self):
        return self.take_event("error")["code"]

    def wait_for_close_code(self):
        try:
            while True:
                self.events.append(self.socket.receive_json())
        except WebSocketDisconnect as disconnection:
            return disconnection.code

    def receive_until(self, last_event):
        while (event := self.socket.receive_json()) != last_event:
            self.events.append(event)


@contextmanager
def open_device(client, user):
    with open_socket(client, user) as socket:
        yield Device(client, user, socket)
