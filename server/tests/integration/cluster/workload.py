"""Learners who concurrently chat, book, pay, cancel and withdraw, competing for one teacher."""

import json
import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from random import Random
from threading import Event

import httpx2
from sqlmodel import select
from websockets import WebSocketException

from app.bookings.models import BookingTransition
from app.chat.models import Message
from app.clock import get_bangkok_date
from app.database import generate_id
from app.ledger.models import ReceivedTransfer
from app.wallet.models import Withdrawal
from tests.bookings import helpers as bookings
from tests.chat.helpers import open_conversation
from tests.helpers import read_error, read_json, select_rows
from tests.integration.clients import connect_remote_device, open_api_client
from tests.integration.cluster.cluster import API_PORTS
from tests.integration.processes import wait_until
from tests.payments.helpers import open_payment, post_webhook, sign_body
from tests.wallet.helpers import create_withdrawal

RETRY_DELAY_SECONDS = 0.2
ROUND_COUNT_PER_INSTANCE = 4
# Far enough ahead, at any hour, for a cancellation to refund everything.
FIRST_DAY_OFFSET = 3
# Every learner competes for the same day until it has this many payments.
PAYMENT_COUNT_PER_DAY = 4
START_HOURS = range(10, 23)


class ServiceUnavailableError(Exception):
    pass


OUTAGE_ERRORS = (ServiceUnavailableError, httpx2.TransportError, WebSocketException, OSError)


def raise_if_unavailable(response):
    if response.status_code == HTTPStatus.SERVICE_UNAVAILABLE:
        raise ServiceUnavailableError


def list_stored_writes(client):
    """Return the database's rows in the form of `Workload.acknowledged_writes`."""
    statements = [
        select(BookingTransition.booking_id + ":" + BookingTransition.status),
        select(ReceivedTransfer.bank_reference),
        select(Message.client_message_id),
        select(Withdrawal.id),
    ]
    return {key for statement in statements for key in select_rows(client, statement)}


class Workload:
    """In one round, a learner sends a message and books a lesson through a random instance."""

    def __init__(self, settings, teacher):
        self.settings = settings
        self.teacher = teacher
        # One key for each write that the server reported as committed.
        self.acknowledged_writes = set()
        self.transfers = []
        self.round_counts = Counter()
        self.futures = []
        self.stop_event = Event()

    @contextmanager
    def run_learners(self, learners):
        with ThreadPoolExecutor(len(learners)) as executor:
            for seed, learner in enumerate(learners):
                self.futures.append(executor.submit(self.run_rounds, learner, Random(seed)))
            try:
                yield
            finally:
                self.stop_event.set()
        self.raise_learner_errors()

    def raise_learner_errors(self):
        for future in self.futures:
            if future.done():
                future.result()

    def wait_for_rounds_on_each_instance(self):
        def has_enough_rounds():
            self.raise_learner_errors()
            return all(self.round_counts[port] >= ROUND_COUNT_PER_INSTANCE for port in API_PORTS)

        self.round_counts.clear()
        wait_until(has_enough_rounds)

    def run_rounds(self, learner, random_source):
        while not self.stop_event.is_set():
            port = random_source.choice(API_PORTS)
            try:
                with open_api_client(port, event_hooks={"response": [raise_if_unavailable]}) as api:
                    self.send_chat_message(api, learner)
                    self.book_lesson(api, learner, random_source)
                self.round_counts[port] += 1
            except OUTAGE_ERRORS:
                time.sleep(RETRY_DELAY_SECONDS)

    def send_chat_message(self, api, learner):
        conversation_id = open_conversation(api, learner, self.teacher)
        client_message_id = generate_id()
        with connect_remote_device(api.base_url.port, learner) as device:
            device.send_message(conversation_id, client_message_id, "See you")
            device.wait_for_acknowledgement(client_message_id)
            self.acknowledged_writes.add(client_message_id)

    def choose_start(self, random_source):
        day_offset = FIRST_DAY_OFFSET + len(self.transfers) // PAYMENT_COUNT_PER_DAY
        day = get_bangkok_date(datetime.now(UTC)) + timedelta(days=day_offset)
        return f"{day} {random_source.choice(START_HOURS)}:00"

    def book_lesson(self, api, learner, random_source):
        start = self.choose_start(random_source)
        response = bookings.request_booking(api, learner, self.teacher, start)
        if not self.record_booking_response(response):
            return
        booking = response.json()
        if not self.record_booking_response(bookings.accept_booking(api, self.teacher, booking)):
            self.record_booking_response(bookings.decline_booking(api, self.teacher, booking))
            return
        self.pay_booking(api, learner, booking)
        if random_source.choice([True, False]):
            self.record_booking_response(bookings.cancel_booking(api, learner, booking))
            withdrawal = create_withdrawal(api, learner, booking["totalSatang"])
            self.acknowledged_writes.add(withdrawal["id"])

    def record_booking_response(self, response):
        """Return False if another learner has taken the slot."""
        if read_error(response) in [
            (409, "slot_taken"),
            (409, "duplicate_request"),
            (429, "request_rate_limited"),
        ]:
            return False
        booking = read_json(response)
        self.acknowledged_writes.add(f"{booking['id']}:{booking['status']}")
        return True

    def pay_booking(self, api, learner, booking):
        payment = read_json(open_payment(api, learner, booking))
        transfer = {
            "reference": payment["reference"],
            "bankReference": generate_id().upper(),
            "amountSatang": payment["amountSatang"],
        }
        self.transfers.append(transfer)
        self.send_webhook(api, transfer)

    def send_webhook(self, api, transfer):
        body = json.dumps(transfer)
        response = post_webhook(api, body, sign_body(self.settings, body, datetime.now(UTC)))
        assert response.status_code == 204, response.text
        self.acknowledged_writes.add(transfer["bankReference"])

    def resend_unacknowledged_webhooks(self):
        with open_api_client(API_PORTS[0]) as api:
            for transfer in self.transfers:
                if transfer["bankReference"] not in self.acknowledged_writes:
                    self.send_webhook(api, transfer)
