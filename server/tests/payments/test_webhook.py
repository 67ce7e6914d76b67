import json
from datetime import timedelta
from functools import partial

from tests.bookings.helpers import get_booking
from tests.helpers import START_TIME, read_error, run_in_parallel
from tests.payments.helpers import post_webhook, sign_body
from tests.wallet.helpers import get_balance_satang


def build_body(payment, **fields):
    defaults = {"reference": payment["reference"], "bankReference": "BANK1", "amountSatang": 60_000}
    return json.dumps(defaults | fields)


def test_signed_webhook_pays_the_booking(client, settings, learner, booking, payment):
    body = build_body(payment)

    post_webhook(client, body, sign_body(settings, body))

    assert get_booking(client, learner, booking)["status"] == "paid"


def test_replayed_webhook_succeeds_and_credits_nothing(client, settings, learner, payment):
    body = build_body(payment)
    send_webhook = partial(post_webhook, client, body, sign_body(settings, body))

    responses = run_in_parallel([send_webhook] * 5)

    assert [response.status_code for response in responses] == [204] * 5
    assert get_balance_satang(client, learner) == 0


def test_unsigned_webhook_is_refused(client, payment):
    assert read_error(post_webhook(client, build_body(payment), {})) == (401, "invalid_signature")


def test_body_that_differs_from_the_signed_one_is_refused(client, settings, payment):
    headers = sign_body(settings, build_body(payment))

    response = post_webhook(client, build_body(payment, amountSatang=90_000), headers)

    assert read_error(response) == (401, "invalid_signature")


def test_signature_older_than_five_minutes_is_refused(client, settings, payment):
    body = build_body(payment)
    headers = sign_body(settings, body, signed_at=START_TIME - timedelta(seconds=301))

    assert read_error(post_webhook(client, body, headers)) == (401, "invalid_signature")


def test_server_without_a_secret_refuses_every_webhook(client, settings, payment):
    body = build_body(payment)
    headers = sign_body(settings, body)
    settings.payment_webhook_secret = None

    assert read_error(post_webhook(client, body, headers)) == (401, "invalid_signature")


def test_unknown_reference_is_not_acknowledged(client, settings):
    body = build_body({"reference": "UNKNOWN"})

    assert read_error(post_webhook(client, body, sign_body(settings, body))) == (404, "not_found")
