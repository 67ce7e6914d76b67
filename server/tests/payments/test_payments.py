from app.integrations.promptpay import PromptPayProvider
from app.integrations.protocols import IntegrationError
from app.payments.jobs import poll_pending_payments
from tests.bookings.helpers import (
    cancel_booking,
    create_accepted_booking,
    create_booking,
    get_booking,
)
from tests.helpers import (
    format_instant,
    get_runtime,
    parse_bangkok_time,
    read_error,
    read_json,
    record_sql_statements,
    replace_integrations,
    run_periodic_jobs,
)
from tests.payments.helpers import get_payment, open_payment, pay_booking, send_transfer
from tests.wallet.helpers import credit_wallet, get_balance_satang


def test_payment_says_what_it_pays_for(payment):
    [lesson] = payment["bookings"]

    assert (payment["purpose"], payment["amountSatang"]) == ("lessons", 60_000)
    assert (lesson["subject"], lesson["teacher"]["name"]) == ("piano", "Ploy S.")


def test_only_the_first_visit_restarts_the_15_minutes(client, clock, learner, booking):
    clock.set_time(parse_bangkok_time("2027-02-26 09:10"))
    open_payment(client, learner, booking)
    clock.set_time(parse_bangkok_time("2027-02-26 09:20"))

    payment = read_json(open_payment(client, learner, booking))

    assert payment["expiresAt"] == format_instant("2027-02-26 09:25")
    assert get_booking(client, learner, booking)["expiresAt"] == format_instant("2027-02-26 09:25")


def test_paid_booking_returns_its_succeeded_payment(client, learner, booking):
    pay_booking(client, learner, booking)

    assert read_json(open_payment(client, learner, booking))["state"] == "succeeded"


def test_request_cannot_be_paid_before_acceptance(client, learner, teacher):
    booking = create_booking(client, learner, teacher)

    assert read_error(open_payment(client, learner, booking)) == (409, "nothing_due")


def test_cash_booking_has_no_qr(client, learner, teacher):
    booking = create_accepted_booking(client, learner, teacher, paymentMethod="cash")

    assert read_error(open_payment(client, learner, booking)) == (409, "nothing_due")


def test_teacher_cannot_open_the_payment(client, teacher, booking):
    assert read_error(open_payment(client, teacher, booking)) == (403, "forbidden")


def test_only_the_payer_reads_a_payment(client, teacher, payment):
    response = client.get(f"/payments/{payment['id']}", headers=teacher.headers)

    assert read_error(response) == (404, "not_found")


def test_cancellation_fails_the_pending_payment(client, learner, teacher, booking, payment):
    cancel_booking(client, teacher, booking)

    payment = get_payment(client, learner, payment)

    assert (payment["state"], payment["canRegenerate"]) == ("failed", False)


def test_job_confirms_a_payment_that_the_app_does_not_poll(client, learner, booking, payment):
    send_transfer(client, payment)

    run_periodic_jobs(client)

    assert get_booking(client, learner, booking)["status"] == "paid"


def test_provider_outage_leaves_the_payment_pending(client, integrations, learner, payment):
    integrations.payment_provider.error = IntegrationError("provider is unavailable")

    assert get_payment(client, learner, payment)["state"] == "pending"


def test_poll_holds_no_connection_while_the_provider_answers(
    client, integrations, learner, payment
):
    connection_counts = []

    async def record_connection_count(reference):
        connection_counts.append(get_runtime(client).engine.pool.checkedout())
        return []

    integrations.payment_provider.get_status = record_connection_count

    get_payment(client, learner, payment)

    assert connection_counts == [0]


def test_wallet_credit_that_the_request_left_off_can_be_used(client, learner, booking):
    credit_wallet(client, learner, 20_000)

    payment = read_json(open_payment(client, learner, booking, applyWalletCredit=True))

    assert (payment["amountSatang"], get_balance_satang(client, learner)) == (40_000, 0)


def test_wallet_credit_that_covers_an_open_qr_pays_the_lesson(client, learner, booking, payment):
    credit_wallet(client, learner, 70_000)

    payment = read_json(open_payment(client, learner, booking, applyWalletCredit=True))

    assert (payment["state"], get_balance_satang(client, learner)) == ("succeeded", 10_000)


def test_provider_without_a_status_query_is_not_polled(client, payment):
    replace_integrations(client, payment_provider=PromptPayProvider("000000000000000"))

    with record_sql_statements(client) as statements:
        client.portal.call(poll_pending_payments, get_runtime(client))

    assert statements == []


def test_confirmation_is_manual_without_a_status_query_or_webhook(client, learner, payment):
    runtime = get_runtime(client)
    runtime.settings = runtime.settings.model_copy(update={"payment_webhook_secret": None})
    replace_integrations(client, payment_provider=PromptPayProvider("000000000000000"))

    assert get_payment(client, learner, payment)["isConfirmationAutomatic"] is False
