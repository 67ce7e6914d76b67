import hashlib
import hmac

from tests.helpers import START_TIME


def sign_body(settings, body, signed_at=START_TIME):
    timestamp = int(signed_at.timestamp())
    secret = settings.payment_webhook_secret.get_secret_value()
    digest = hmac.new(secret.encode(), f"{timestamp}.{body}".encode(), hashlib.sha256)
    return {"X-Webhook-Timestamp": str(timestamp), "X-Webhook-Signature": digest.hexdigest()}


def post_webhook(client, body, signature_headers):
    headers = signature_headers | {"Content-Type": "application/json"}
    return client.post("/payments/webhook", content=body, headers=headers)
