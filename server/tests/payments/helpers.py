import hashlib
import hmac

from app.database import generate_id
from app.integrations.protocols import BankTransfer
from tests.helpers import START_TIME, get_runtime, read_json, wait_for_background_tasks


def open_payment(client, learner, booking, **fields):
    path = f"/bookings/{booking['id']}/payments"
    return client.post(path, json=fields or None, headers=learner.headers)


def open_debt_payment(client, user):
    return client.post("/payments/debt-settlement", headers=user.headers)


def get_payment(client, payer, payment):
    """Poll the payment, which applies the transfers that the provider reports."""
    response = client.get(f"/payments/{payment['id']}", headers=payer.headers)
    wait_for_background_tasks(client)
    return read_json(response)


def send_transfer(client, payment, *, amount_satang=None, bank_reference=None):
    """Pay the QR at the bank. The server learns of it at its next poll."""
    amount_satang = amount_satang or payment["amountSatang"]
    transfer = BankTransfer(bank_reference or generate_id(), amount_satang)
    get_runtime(client).integrations.payment_provider.add_transfer(payment["reference"], transfer)


def pay_booking(client, learner, booking):
    """Open the QR, pay it and poll it. Return the payment's JSON."""
    payment = read_json(open_payment(client, learner, booking))
    send_transfer(client, payment)
    return get_payment(client, learner, payment)


def confirm_transfer(client, admin, payment, bank_reference="BANK1", amount_satang=None):
    """Record a transfer as staff do from the bank statement."""
    body = {
        "bankReference": bank_reference,
        "amountSatang": amount_satang or payment["amountSatang"],
    }
    return client.post(f"/admin/payments/{payment['id']}/confirm", json=body, headers=admin.headers)


def sign_body(settings, body, signed_at=START_TIME):
    timestamp = int(signed_at.timestamp())
    secret = settings.payment_webhook_secret.get_secret_value()
    digest = hmac.new(secret.encode(), f"{timestamp}.{body}".encode(), hashlib.sha256)
    return {"X-Webhook-Timestamp": str(timestamp), "X-Webhook-Signature": digest.hexdigest()}


def post_webhook(client, body, signature_headers):
    headers = signature_headers | {"Content-Type": "application/json"}
    return client.post("/payments/webhook", content=body, headers=headers)


def claim_payment(client, payer, payment, **fields):
    return client.put(f"/payments/{payment['id']}/claim", json=fields, headers=payer.headers)


def withdraw_claim(client, payer, payment):
    return client.delete(f"/payments/{payment['id']}/claim", headers=payer.headers)


def list_queued_claims(client, admin):
    return read_json(client.get("/admin/payment-claims", headers=admin.headers))["items"]


def get_staff_claim(client, admin, claim):
    return read_json(client.get(f"/admin/payment-claims/{claim['id']}", headers=admin.headers))


def confirm_claim(client, admin, claim, bank_reference="BANK1"):
    body = {"bankReference": bank_reference, "amountSatang": claim["amountSatang"]}
    path = f"/admin/payment-claims/{claim['id']}/confirm"
    return client.post(path, json=body, headers=admin.headers)


def reject_claim(client, admin, claim):
    path = f"/admin/payment-claims/{claim['id']}/reject"
    return client.post(path, json={"reason": "Not in the statement."}, headers=admin.headers)


def receive_transfer(client, payer, payment, amount_satang=None):
    """Pay the QR at the bank and poll it. Return the payment's JSON."""
    send_transfer(client, payment, amount_satang=amount_satang)
    return get_payment(client, payer, payment)
