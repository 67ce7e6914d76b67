from datetime import timedelta

import pytest
from sqlmodel import SQLModel

from app.account import service
from app.account.schemas import AccountInput
from app.auth.sessions import authenticate_token
from app.errors import UnauthenticatedError
from tests.account.helpers import delete_account, request_deletion
from tests.applications.helpers import approve_application, submit_application
from tests.auth.helpers import EMAIL, PHONE, sign_in
from tests.bookings.helpers import (
    create_accepted_booking,
    create_booking,
    create_completed_booking,
    get_booking,
)
from tests.factories import create_user
from tests.helpers import (
    get_runtime,
    open_socket,
    read_error,
    read_json,
    run_periodic_jobs,
    run_transaction,
)
from tests.media.helpers import list_stored_files
from tests.payments.helpers import open_payment
from tests.reports.helpers import create_report
from tests.wallet.helpers import create_withdrawal, credit_wallet, get_reconciliation


def list_tables_containing(client, text):
    with get_runtime(client).engine.connect() as connection:
        return [
            table.name
            for table in SQLModel.metadata.sorted_tables
            if text in str([tuple(row) for row in connection.execute(table.select())])
        ]


@pytest.mark.parametrize("party", ["learner", "teacher"])
def test_open_request_prevents_deletion(client, learner, teacher, party):
    create_booking(client, learner, teacher)

    response = request_deletion(client, {"learner": learner, "teacher": teacher}[party])

    assert read_error(response) == (409, "account_has_open_lesson")


def test_overdue_request_does_not_prevent_deletion(client, clock, learner, teacher):
    create_booking(client, learner, teacher)
    clock.advance_time(timedelta(hours=24))

    assert request_deletion(client, learner).status_code == 204


def test_open_report_on_a_lesson_prevents_deletion(client, learner, teacher):
    booking = create_completed_booking(client, learner, teacher)
    create_report(client, learner, "booking", booking["id"])

    assert read_error(request_deletion(client, learner)) == (409, "account_has_open_report")


def test_balance_prevents_deletion(client, learner):
    credit_wallet(client, learner, 10_000)

    assert read_error(request_deletion(client, learner)) == (409, "account_has_balance")


def test_pending_withdrawal_prevents_deletion(client, learner):
    credit_wallet(client, learner, 10_000)
    create_withdrawal(client, learner, 10_000)

    assert read_error(request_deletion(client, learner)) == (409, "account_has_pending_withdrawal")


def test_cash_fee_debt_prevents_deletion(client, learner, teacher):
    create_completed_booking(client, learner, teacher, paymentMethod="cash")

    assert read_error(request_deletion(client, teacher)) == (409, "account_has_debt")


def test_only_the_staff_log_keeps_texts_of_a_deleted_learner(client, learner_with_history):
    delete_account(client, learner_with_history)

    assert list_tables_containing(client, "private") == ["staff_actions"]


def test_only_the_staff_log_keeps_texts_of_a_deleted_teacher(client, admin):
    teacher = create_user(client, name="private name")
    read_json(submit_application(client, teacher, bio="A private biography of a drum teacher."))
    read_json(approve_application(client, admin, teacher))

    delete_account(client, teacher)

    assert list_tables_containing(client, "private") == ["staff_actions"]


def test_deletion_keeps_the_ledger_totals(client, learner_with_history):
    expected_reconciliation = get_reconciliation(client)

    delete_account(client, learner_with_history)

    assert get_reconciliation(client) == expected_reconciliation


def test_review_of_a_deleted_learner_keeps_only_its_stars(client, teacher, learner_with_history):
    delete_account(client, learner_with_history)

    page = read_json(client.get(f"/teachers/{teacher.id}/reviews", headers=teacher.headers))
    assert [(review["stars"], review["text"]) for review in page["items"]] == [(4, "")]


def test_teacher_can_still_open_a_lesson_of_a_deleted_learner(client, learner, teacher):
    booking = create_completed_booking(client, learner, teacher)

    delete_account(client, learner)

    assert get_booking(client, teacher, booking)["learner"]["name"] == ""


def test_deletion_removes_the_files_from_the_disk(client, learner):
    read_json(submit_application(client, learner))

    delete_account(client, learner)
    run_periodic_jobs(client)

    assert list_stored_files(client) == []


def test_deletion_revokes_the_token(client, learner):
    delete_account(client, learner)

    assert read_error(client.get("/me", headers=learner.headers)) == (401, "unauthenticated")


def test_deletion_revokes_open_sockets(client, learner):
    with open_socket(client, learner) as socket:
        delete_account(client, learner)

        assert socket.receive_json() == {"type": "session.revoked", "code": "unauthenticated"}


@pytest.mark.parametrize("identifier", [EMAIL, PHONE])
def test_identifier_of_a_deleted_account_starts_a_new_one(client, identifier):
    user = create_user(client, email=EMAIL, phone=PHONE)

    delete_account(client, user)

    assert sign_in(client, identifier)["user"]["id"] != user.id


def test_deletion_closes_a_booking_whose_qr_expired(client, clock, learner, teacher):
    booking = create_accepted_booking(client, learner, teacher)
    clock.advance_time(timedelta(minutes=15))

    delete_account(client, teacher)

    assert read_error(open_payment(client, learner, booking)) == (409, "booking_expired")


def test_request_authenticated_before_the_deletion_stores_nothing(client, learner):
    def rename_across_deletion(transaction):
        user = authenticate_token(transaction, learner.token).user
        delete_account(client, learner)
        service.update_account(transaction, user, AccountInput(name="Hana Sato"))

    with pytest.raises(UnauthenticatedError):
        run_transaction(client, rename_across_deletion)
